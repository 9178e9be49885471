import { generateDemoGroups } from '../../dev/demo/generateDemoGroups';
import { seedDemoData } from '../../dev/demo/seedDemoData';
import { FakeApi } from '../../dev/fake-api/FakeApi';
import { buildEntry, buildGroup, TEST_TODAY } from '../../test/support/builders';
import { OTHER_USER_CODE } from '../../test/support/buildViewerSeed';
import { createTestStore, type StoreSeed } from '../../test/support/createTestStore';
import { createBackupText, importFile, listPlaces, planFile } from '../../test/support/importFiles';
import { SyncDevice, syncInOrder } from '../../test/support/SyncDevice';
import { MAX_NOTE_LENGTH } from '../domain/inputs';
import { deletePlace, updatePlace } from '../store/actions/placeActions';
import { selectVisibleGroups } from '../store/selectors';
import { exportBackup } from './exportBackup';

// The last two tests each write and read a backup of many megabytes.
jest.setTimeout(180_000);

async function restoreOnFreshInstall(seed: StoreSeed) {
  const source = await createTestStore(seed);
  const { store } = await createTestStore();
  const text = await createBackupText(source.store);
  await importFile(store, text);

  return { store, text };
}

it('writes GeoJSON points that other map apps can read', async () => {
  const { store } = await createTestStore({ entries: [buildEntry()] });

  expect(JSON.parse(await createBackupText(store))).toMatchObject({
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [-56.1612, -34.9035] },
        properties: { name: 'Café Lune', group: 'Lunch' },
      },
    ],
  });
});

it('replaces the default group with the backup’s group of the same name', async () => {
  const { store } = await restoreOnFreshInstall({
    groups: [buildGroup({ name: 'My places', intervalDays: 3 })],
  });

  expect(selectVisibleGroups(store.getState())).toMatchObject([
    { name: 'My places', intervalDays: 3 },
  ]);
});

it('restores a shared group as a private one', async () => {
  const { store } = await restoreOnFreshInstall({
    groups: [buildGroup({ shared: true, ownerCode: OTHER_USER_CODE })],
  });

  expect(selectVisibleGroups(store.getState())).toMatchObject([{ shared: false, ownerCode: null }]);
});

it('adds no copy of a shared group that is still on the phone', async () => {
  const { store } = await createTestStore({
    groups: [buildGroup({ shared: true })],
    entries: [buildEntry()],
  });

  const { destinations } = await planFile(store, await createBackupText(store));

  expect(destinations).toEqual([]);
});

it('recognizes a place that was renamed after the backup', async () => {
  const entry = buildEntry();
  const { store } = await createTestStore({ entries: [entry] });
  const text = await createBackupText(store);
  updatePlace(store, entry.place.id, { name: 'Café Soleil' });

  await importFile(store, text);

  expect(listPlaces(store)).toMatchObject([{ name: 'Café Soleil' }]);
});

it('restores only the missing one of two places of one name at one position', async () => {
  const entries = [buildEntry({ visitedDaysAgo: [1] }), buildEntry({ visitedDaysAgo: [2] })];
  const { store, text } = await restoreOnFreshInstall({ entries });
  const [firstPlaceId] = store.getState().entries.keys();
  deletePlace(store, firstPlaceId);

  await importFile(store, text);

  expect(listPlaces(store)).toMatchObject([{ dates: ['2027-01-07'] }, { dates: ['2027-01-08'] }]);
});

it('syncs a backup that was made under another account', async () => {
  const api = new FakeApi();
  const [source, phone, tablet] = await Promise.all(
    ['user-a', 'user-b', 'user-b'].map((subject) =>
      SyncDevice.installSynced(api.createConnection(), subject),
    ),
  );
  source.addPlace('Sur');
  await source.sync();

  await importFile(phone.store, await createBackupText(source.store));
  await syncInOrder(phone, tablet);

  expect(tablet.listPlaces()).toEqual(source.listPlaces());
});

it('restores 10,000 places with 200,000 visits from one file', async () => {
  const source = await createTestStore();
  const { store } = await createTestStore();
  const visitedDaysAgo = Array.from({ length: 20 }, (_, index) => index);
  const groups = generateDemoGroups(10_000).map((group) => ({
    ...group,
    places: group.places.map((place) => ({ ...place, visitedDaysAgo })),
  }));
  seedDemoData(source.store, groups);

  await importFile(store, await createBackupText(source.store));

  expect(listPlaces(store).length).toBe(10_000);
  expect(listPlaces(store).flatMap(({ dates }) => dates).length).toBe(200_000);
});

it('splits a backup above the import limit into files that together restore every place', async () => {
  const note = '🍜'.repeat(MAX_NOTE_LENGTH);
  const names = Array.from({ length: 1400 }, (_, index) => `Place ${index}`);
  const source = await createTestStore({
    entries: [...names, ...names].map((name) => buildEntry({ name, note })),
  });
  const { store } = await createTestStore();

  const files = await exportBackup(source.store.getState(), TEST_TODAY);
  for (const { text } of files) {
    await importFile(store, text);
  }

  expect(files.length).toBe(2);
  expect(listPlaces(store).length).toBe(2800);
});
