import { loadStandaloneStore } from '../../../dev/loadStandaloneStore';
import { buildEntry, buildGroup } from '../../../test/support/builders';
import { createTestStore } from '../../../test/support/createTestStore';
import { recordVisit } from '../actions/visitActions';
import { putRecords } from '../putRecords';
import { WRITE_RETRY_DELAY_MS } from './startPersistence';
import { SHARD_KEY_PREFIX, STORAGE_KEYS } from './storageFormat';

let store;
let storage;

function getWrittenKeys() {
  return storage.multiSet.mock.calls.map(([pairs]) => pairs.map(([key]) => key));
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store, storage } = await createTestStore({
    entries: [buildEntry({ id: 'place-01' }), buildEntry({ id: 'place-02' })],
  }));
  jest.spyOn(storage, 'multiSet');
});

it('writes a visit as one value', async () => {
  recordVisit(store, 'place-01');
  await store.flushWrites();

  expect(getWrittenKeys()).toEqual([[`${SHARD_KEY_PREFIX}01`]]);
});

it('writes groups, then places, then the sync cursor', async () => {
  store.setState(({ sync }) => ({ sync: { ...sync, cursor: '2027-01-01T00:00:00.000Z' } }));
  putRecords(store, {
    groups: [buildGroup({ id: 'new' })],
    entries: [buildEntry({ id: 'place-03', groupId: 'new' })],
  });
  await store.flushWrites();

  expect(getWrittenKeys()).toEqual([
    [STORAGE_KEYS.groups],
    [`${SHARD_KEY_PREFIX}03`],
    [STORAGE_KEYS.sync],
  ]);
});

describe('when the disk is full', () => {
  beforeEach(async () => {
    storage.isDiskFull = true;
    recordVisit(store, 'place-01');
    await jest.advanceTimersByTimeAsync(0);
  });

  it('rejects a flush', async () => {
    await expect(store.flushWrites()).rejects.toThrow('Writing to device storage failed');
  });

  it('leaves the older data intact', async () => {
    const reloadedStore = await loadStandaloneStore(storage);

    expect(reloadedStore.getState().entries.size).toBe(2);
  });

  it('writes the change by itself once there is space', async () => {
    storage.isDiskFull = false;
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    const reloadedStore = await loadStandaloneStore(storage);

    expect(reloadedStore.getState()).toEqual(store.getState());
  });
});
