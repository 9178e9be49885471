import type { KeyValueStorage } from '../src/services/KeyValueStorage';
import type { TokenStorage } from '../src/services/TokenStorage';

const TOKEN_KEY = 'dev:sessionToken';

/** Stands in for SecureStore, without encryption. */
export function createPlainTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: async () => new Map(await storage.multiGet([TOKEN_KEY])).get(TOKEN_KEY) ?? null,
    setToken: (token) => storage.multiSet([[TOKEN_KEY, token]]),
    deleteToken: () => storage.multiRemove([TOKEN_KEY]),
  };
}
