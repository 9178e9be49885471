import { buildEntry, buildGroup, TEST_GROUP_ID, TEST_NOW } from '../../test/support/builders';
import { buildViewerSeed, OTHER_USER_CODE } from '../../test/support/buildViewerSeed';
import { createTestStore, type StoreSeed } from '../../test/support/createTestStore';
import {
  buildCsv,
  importFile,
  listGroupNames,
  listPlaces,
  planFile,
} from '../../test/support/importFiles';
import { recordVisit } from '../store/actions/visitActions';
import { putRecords } from '../store/putRecords';
import { applyImport } from './applyImport';

const CSV = buildCsv('Sur,10,20,Lunch,2026-12-22', 'Norte,11,21,Coffee');
const SHARED_GROUP = buildGroup({ shared: true, ownerCode: OTHER_USER_CODE });

async function createStore(seed: StoreSeed = {}) {
  return (await createTestStore({ getNow: () => TEST_NOW, ...seed })).store;
}

it('adds groups, places and visits in one store change', async () => {
  const store = await createStore();
  const listener = jest.fn();
  store.subscribe(listener);

  await importFile(store, CSV);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(listPlaces(store)).toEqual([
    { name: 'Sur', group: 'Lunch', dates: ['2026-12-22'] },
    { name: 'Norte', group: 'Coffee', dates: [] },
  ]);
});

it('removes the unused default group of a fresh install', async () => {
  const store = await createStore();

  await importFile(store, CSV);

  expect(listGroupNames(store)).toEqual(['Coffee', 'Lunch']);
});

it('reuses a saved group of the same name', async () => {
  const store = await createStore({ groups: [buildGroup({ name: 'LUNCH' })] });

  await importFile(store, CSV);

  expect(listGroupNames(store)).toEqual(['Coffee', 'LUNCH']);
});

it('puts every place in the one group that the user picked', async () => {
  const store = await createStore({ groups: [buildGroup({ name: 'Dinner' })] });

  await importFile(store, CSV, TEST_GROUP_ID);

  expect(listPlaces(store)).toMatchObject([{ group: 'Dinner' }, { group: 'Dinner' }]);
});

it('imports both of two places of one name that are 2 km apart', async () => {
  const store = await createStore();

  await importFile(store, buildCsv('Sur,10,20', 'Sur,10.018,20'));

  expect(listPlaces(store)).toHaveLength(2);
});

it('finds nothing to add when the same file is imported twice', async () => {
  const store = await createStore();
  await importFile(store, CSV);

  const { counts } = await planFile(store, CSV);

  expect(counts).toEqual({ groupCount: 0, placeCount: 0, visitCount: 0 });
});

it('adds only the missing visit to a place that is saved a few meters away', async () => {
  const entry = buildEntry({ name: 'sur', lat: 10.0001, lng: 20, visitedDaysAgo: [1] });
  const store = await createStore({ entries: [entry] });

  await importFile(store, buildCsv('Sur,10,20,Other,2026-12-22'));

  expect(listPlaces(store)).toEqual([
    { name: 'sur', group: 'Lunch', dates: ['2026-12-22', '2027-01-08'] },
  ]);
});

it('keeps a visit that was recorded after the preview', async () => {
  const entry = buildEntry({ name: 'Sur', lat: 10, lng: 20 });
  const store = await createStore({ entries: [entry] });
  const plan = await planFile(store, CSV);
  recordVisit(store, entry.place.id);

  await applyImport(store, plan);

  expect(listPlaces(store)[0].dates).toEqual(['2026-12-22', '2027-01-09']);
});

it('skips a row whose last visit is tomorrow', async () => {
  const plan = await planFile(await createStore(), buildCsv('Sur,10,20,,2027-01-10'));

  expect(plan).toMatchObject({ destinations: [], skippedRows: [{ reason: 'futureDate' }] });
});

describe('a shared group', () => {
  const createSharedStore = (plan: 'active' | 'lapsed', entries = []) =>
    createStore({ ...buildViewerSeed(plan), groups: [SHARED_GROUP], entries });

  it('receives no place because of its name', async () => {
    const plan = await planFile(await createSharedStore('active'), CSV);

    expect(plan.destinations).toMatchObject([{ groupId: null }, { groupId: null }]);
  });

  it.each([
    ['no visit unless it is picked', null, []],
    ['a visit when it is picked', TEST_GROUP_ID, ['2026-12-22']],
  ])('receives %s', async (_, targetGroupId, expectedDates) => {
    const store = await createSharedStore('active', [
      buildEntry({ name: 'Sur', lat: 10, lng: 20 }),
    ]);

    await importFile(store, CSV, targetGroupId);

    expect(listPlaces(store)[0].dates).toEqual(expectedDates);
  });

  it('refuses the import while the plan has lapsed', async () => {
    const store = await createSharedStore('lapsed');

    await expect(importFile(store, CSV, TEST_GROUP_ID)).rejects.toHaveProperty('code', 'readOnly');
  });

  it('receives nothing when it became shared after the preview', async () => {
    const store = await createStore({ ...buildViewerSeed('active'), groups: [buildGroup()] });
    const plan = await planFile(store, CSV);
    putRecords(store, { groups: [SHARED_GROUP] });

    await expect(applyImport(store, plan)).rejects.toThrow('no longer private');

    expect(listPlaces(store)).toEqual([]);
  });
});
