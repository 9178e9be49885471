import { FakeApi } from '../../dev/fake-api/FakeApi';
import { buildEntry } from '../../test/support/builders';
import { SyncDevice } from '../../test/support/SyncDevice';
import { putRecords } from '../store/putRecords';

const PLACE_COUNT = 600;
const RECORD_COUNT = 1 + 2 * PLACE_COUNT;

async function setUpUpload() {
  const api = new FakeApi();
  const phone = await SyncDevice.installSynced(api.createConnection(), 'user-a');
  const groupId = phone.addGroup('Lunch').id;
  const entries = Array.from({ length: PLACE_COUNT }, () =>
    buildEntry({ groupId, visitedDaysAgo: [1] }),
  );
  putRecords(phone.store, { entries });

  return { api, phone };
}

it('uploads parents before children across batches', async () => {
  const { api, phone } = await setUpUpload();

  await phone.sync();

  expect(api.database.visits.size).toBe(PLACE_COUNT);
  expect(phone.pendingCount).toBe(0);
});

it('reports the number of records sent', async () => {
  const { phone } = await setUpUpload();
  let progress;

  await phone.syncWithInterruption(() => ({ progress } = phone.engine.activity.getState()), 1);

  expect(progress).toEqual({ direction: 'upload', recordCount: 500, totalCount: RECORD_COUNT });
});

it('keeps the acknowledgements that arrived before a failure', async () => {
  const { phone } = await setUpUpload();

  await phone.syncWithLostResponse(2);

  expect(phone.pendingCount).toBe(RECORD_COUNT - 1000);
});

it('halves the batch after a request gets no response', async () => {
  const { phone } = await setUpUpload();
  await phone.syncWithLostResponse(0);

  await phone.syncWithLostResponse(1);

  expect(phone.pendingCount).toBe(RECORD_COUNT - 250);
});
