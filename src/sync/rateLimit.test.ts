import { FakeApi } from '../../dev/fake-api/FakeApi';
import { buildEntry, buildGroup } from '../../test/support/builders';
import { SyncDevice } from '../../test/support/SyncDevice';
import { putRecords } from '../store/putRecords';
import { MAX_RETRY_DELAY_MS, startSyncSchedule } from './startSyncSchedule';
import { linkAccount } from './syncSetup';

const PLACE_COUNT = 10_000;
const RATE_LIMIT_WINDOW_MS = 60_000;

/** Starts a first upload whose pushes get a 429 for one minute, once half of it is stored. */
async function startRateLimitedUpload() {
  const api = new FakeApi();
  const phone = await SyncDevice.install(api.createConnection());
  const entries = Array.from({ length: PLACE_COUNT }, () => buildEntry({ isPending: true }));
  putRecords(phone.store, { groups: [buildGroup({ isPending: true })], entries });
  await phone.signIn('user-a');
  linkAccount(phone.store, 'upload');

  const unsubscribe = phone.engine.activity.subscribe(() => {
    if (api.database.places.size >= PLACE_COUNT / 2) {
      unsubscribe();
      const restorePush = api.failRoute('post', /^\/sync$/, 429, 'too_many_requests');
      setTimeout(restorePush, RATE_LIMIT_WINDOW_MS);
    }
  });

  startSyncSchedule(phone.store, phone.engine);
  await jest.advanceTimersByTimeAsync(0);

  return { api, phone };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('leaves only the unsent records pending when the rate limit interrupts an upload', async () => {
  const { api, phone } = await startRateLimitedUpload();

  expect(phone.engine.activity.getState().state).toBe('failed');
  expect(phone.pendingCount).toBe(PLACE_COUNT - api.database.places.size);
});

it('finishes the upload by itself after the rate limit ends', async () => {
  const { api, phone } = await startRateLimitedUpload();

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(api.database.places.size).toBe(PLACE_COUNT);
  expect(phone.pendingCount).toBe(0);
});
