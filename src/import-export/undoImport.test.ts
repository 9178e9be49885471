import { FakeApi } from '../../dev/fake-api/FakeApi';
import { buildEntry, buildPlaceInput, TEST_GROUP_ID } from '../../test/support/builders';
import { createTestStore } from '../../test/support/createTestStore';
import { buildCsv, importFile, listGroupNames, listPlaces } from '../../test/support/importFiles';
import { SyncDevice, syncInOrder } from '../../test/support/SyncDevice';
import { deleteGroup } from '../store/actions/groupActions';
import { addPlace, updatePlace } from '../store/actions/placeActions';
import { recordVisit } from '../store/actions/visitActions';
import { undoImport } from './undoImport';

const CSV = buildCsv('Sur,10,20,Tapas,2025-12-22', 'Norte,11,21,Coffee,2025-12-23');

it('restores the groups, places and visits from before the import', async () => {
  const entry = buildEntry({ name: 'Sur', lat: 10, lng: 20, visitedDaysAgo: [1] });
  const { store } = await createTestStore({ entries: [entry] });
  const receipt = await importFile(store, CSV);

  undoImport(store, receipt);

  expect(listPlaces(store)).toEqual([{ name: 'Sur', group: 'Lunch', dates: ['2027-01-08'] }]);
  expect(listGroupNames(store)).toEqual(['Lunch']);
});

it('gives a fresh install its default group back', async () => {
  const { store } = await createTestStore();
  const receipt = await importFile(store, CSV);

  undoImport(store, receipt);

  expect(listGroupNames(store)).toEqual(['My places']);
});

it.each([
  ['visited', (store, placeId) => recordVisit(store, placeId)],
  ['edited', (store, placeId) => updatePlace(store, placeId, { note: 'Soup' })],
])('keeps a place that was %s after the import', async (_, changePlace) => {
  const { store } = await createTestStore();
  const receipt = await importFile(store, CSV);
  changePlace(store, receipt.addedEntries[0].place.id);

  const { keptPlaceCount } = undoImport(store, receipt);

  expect(keptPlaceCount).toBe(1);
  expect(listPlaces(store)).toMatchObject([{ name: 'Sur' }]);
});

it('keeps an imported group that has received another place', async () => {
  const { store } = await createTestStore();
  const receipt = await importFile(store, CSV);
  const groupId = receipt.addedGroups[0].id;
  addPlace(store, buildPlaceInput({ groupId }));

  undoImport(store, receipt);

  expect(store.getState().groups.get(groupId)?.deletedAt).toBeNull();
});

it('leaves one group when the user has deleted their own', async () => {
  const { store } = await createTestStore({ entries: [] });
  const receipt = await importFile(store, CSV);
  deleteGroup(store, TEST_GROUP_ID, null);

  undoImport(store, receipt);

  expect(listGroupNames(store)).toHaveLength(1);
});

it.each([
  ['after the import has synced', true],
  ['before the import has synced', false],
])('reaches another phone %s', async (_, isImportSynced) => {
  const api = new FakeApi();
  const phone = await SyncDevice.installSynced(api.createConnection(), 'user-a');
  const tablet = await SyncDevice.installSynced(api.createConnection(), 'user-a');
  phone.addPlace('Sur', { lat: 10, lng: 20 });
  const receipt = await importFile(phone.store, CSV);
  await syncInOrder(...(isImportSynced ? [phone, tablet] : []));

  undoImport(phone.store, receipt);
  await syncInOrder(phone, tablet);

  expect(tablet.listPlaces()).toEqual([{ name: 'Sur', group: 'My places', dates: [] }]);
  expect(tablet.listGroupNames()).toEqual(['My places']);
});
