import { FakeApi } from '../../dev/fake-api/FakeApi';
import { setUpSharedGroup } from '../../test/support/setUpSharedGroup';
import { SyncDevice } from '../../test/support/SyncDevice';
import {
  EDIT_DEBOUNCE_MS,
  FIRST_RETRY_DELAY_MS,
  MAX_RETRY_DELAY_MS,
  POLL_INTERVAL_MS,
  startSyncSchedule,
} from './startSyncSchedule';

const HOUR_MS = 3_600_000;

let api: FakeApi;

async function startSchedule(device: SyncDevice) {
  const stopSchedule = startSyncSchedule(device.store, device.engine);
  await jest.advanceTimersByTimeAsync(0);
  api.requestLog.length = 0;

  return { phone: device, stopSchedule };
}

async function startPrivateSchedule() {
  return startSchedule(await SyncDevice.installSynced(api.createConnection(), 'user-a'));
}

beforeEach(() => {
  jest.useFakeTimers();
  api = new FakeApi();
});

afterEach(() => jest.clearAllTimers());

it('sends edits made in quick succession in one push', async () => {
  const { phone } = await startPrivateSchedule();

  phone.addPlace('Café Lune');
  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS - 1);
  phone.addPlace('Horno Sur');
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(api.requestLog).toEqual(['POST /sync', expect.stringMatching(/^GET \/sync/)]);
});

it('does not poll without a shared group', async () => {
  await startPrivateSchedule();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(api.requestLog).toEqual([]);
});

it('polls while a group is shared', async () => {
  await startSchedule((await setUpSharedGroup(api.createConnection())).member);

  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(api.requestLog).toHaveLength(3);
});

it('doubles the delay after each failure', async () => {
  const { phone } = await startPrivateSchedule();
  api.availability = 'offline';

  await phone.engine.syncNow();
  await jest.advanceTimersByTimeAsync((1 + 2 + 4) * FIRST_RETRY_DELAY_MS);

  expect(api.requestLog).toHaveLength(4);
});

it('recovers within the longest delay after a long outage', async () => {
  const { phone } = await startPrivateSchedule();
  api.availability = 'slow';
  phone.addPlace('Café Lune');
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  api.availability = 'online';
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(phone.pendingCount).toBe(0);
});

it('sends nothing once it is stopped', async () => {
  const { member } = await setUpSharedGroup(api.createConnection());
  const { stopSchedule } = await startSchedule(member);
  member.addPlace('Horno Sur');

  stopSchedule();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(api.requestLog).toEqual([]);
});
