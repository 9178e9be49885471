import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../services/TokenStorage';

const TOKEN_KEY = 'verdue.sessionToken';

/** Readable by a request that outlives a screen lock, and never restored to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
