import type { AxiosAdapter } from 'axios';

import { seedAccount, type AccountSeed } from '../../dev/account/seedAccount';
import { FakeApi } from '../../dev/fake-api/FakeApi';
import { MemoryStorage } from '../../dev/memoryStorage';
import { createPlainTokenStorage } from '../../dev/plainTokenStorage';
import { createApiClient } from '../../src/api/createApiClient';
import { FakeBilling } from '../fakes/FakeBilling';
import { createTestStore } from './createTestStore';

/** Returns what src/account needs, signed in. `beforeResponse` runs while a response is in transit. */
export async function createAccountDependencies(seed?: AccountSeed) {
  const api = new FakeApi();
  const connection = api.createConnection();
  const { store, storage } = await createTestStore();
  const tokenStorage = createPlainTokenStorage(new MemoryStorage());
  const { userId } = await seedAccount(store, { api: connection, tokenStorage }, seed);

  const beforeResponse = jest.fn();
  const adapter: AxiosAdapter = (config) => connection.adapter!(config).finally(beforeResponse);
  const client = createApiClient({
    ...connection,
    adapter,
    tokenStorage,
    onSessionExpired: jest.fn(),
  });

  return {
    store,
    client,
    tokenStorage,
    billing: new FakeBilling(),
    api,
    storage,
    userId,
    beforeResponse,
  };
}
