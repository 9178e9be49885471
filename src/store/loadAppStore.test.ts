import { loadStandaloneStore } from '../../dev/loadStandaloneStore';
import { MemoryStorage } from '../../dev/memoryStorage';
import { buildEntry, buildPlace } from '../../test/support/builders';
import { createTestStore } from '../../test/support/createTestStore';
import { getVisits } from '../domain/placeEntry';
import { STORAGE_KEYS, UnsupportedStorageVersionError } from './persistence/storageFormat';
import { selectVisibleGroups } from './selectors';

it('gives a fresh install one group, "My places", at 14 days', async () => {
  const store = await loadStandaloneStore(new MemoryStorage());

  expect(selectVisibleGroups(store.getState())).toMatchObject([
    { name: 'My places', intervalDays: 14 },
  ]);
});

it('loads the state that was written', async () => {
  const { store, storage } = await createTestStore({
    entries: [buildEntry({ visitedDaysAgo: [1, 5] })],
    settings: { unit: 'mi' },
  });

  const reloadedStore = await loadStandaloneStore(storage);

  expect(reloadedStore.getState()).toEqual(store.getState());
});

it('refuses a newer format version and leaves storage unchanged', async () => {
  const { storage } = await createTestStore();
  storage.values.set(STORAGE_KEYS.groups, '{"version":2,"data":{}}');
  const expectedValues = new Map(storage.values);

  await expect(loadStandaloneStore(storage)).rejects.toThrow(UnsupportedStorageVersionError);
  expect(storage.values).toEqual(expectedValues);
});

describe('with 10,000 places and 200,000 visits', () => {
  let storage: MemoryStorage;

  beforeAll(async () => {
    const visitedDaysAgo = Array.from({ length: 20 }, (_, index) => index);
    const template = buildEntry({ visitedDaysAgo });
    const entries = Array.from({ length: 10_000 }, () => ({ ...template, place: buildPlace() }));

    ({ storage } = await createTestStore({ entries }));
  });

  it('loads every visit after a relaunch', async () => {
    const { entries } = (await loadStandaloneStore(storage)).getState();

    expect([...entries.values()].flatMap(getVisits).length).toBe(200_000);
  });

  it('keeps every value below a quarter of the 2 MB limit', () => {
    const byteCounts = [...storage.values.values()].map((value) => Buffer.byteLength(value));

    expect(Math.max(...byteCounts)).toBeLessThan(500_000);
  });
});
