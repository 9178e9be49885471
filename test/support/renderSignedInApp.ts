import { seedAccount, type AccountSeed } from '../../dev/account/seedAccount';
import { FakeApi } from '../../dev/fake-api/FakeApi';
import type { Services } from '../../src/services/Services';
import { createTestServices } from './createTestServices';
import { createTestStore, type StoreSeed } from './createTestStore';
import { launchApp } from './renderApp';

interface SignedInSeed extends StoreSeed, AccountSeed {
  api?: FakeApi;
  services?: Partial<Services>;
}

/** Returns the services of a phone that is signed in, by default as `user-a` without a plan. */
export async function createSignedInServices({
  api = new FakeApi(),
  services: overrides,
  ...seed
}: SignedInSeed = {}) {
  const { store, storage } = await createTestStore(seed);
  const services = createTestServices({ storage, api: api.createConnection(), ...overrides });

  const account = await seedAccount(store, services, { subject: 'user-a', ...seed });
  await store.flushWrites();

  return { services, api, account };
}

export async function renderSignedInApp(seed?: SignedInSeed) {
  const { services, api, account } = await createSignedInServices(seed);

  return { ...(await launchApp(services)), api, account };
}
