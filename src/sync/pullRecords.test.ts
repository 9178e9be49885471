import { FakeApi } from '../../dev/fake-api/FakeApi';
import { buildEntry } from '../../test/support/builders';
import { setUpSharedGroup } from '../../test/support/setUpSharedGroup';
import { SyncDevice, syncInOrder } from '../../test/support/SyncDevice';
import { updateGroup } from '../store/actions/groupActions';
import { updatePlace } from '../store/actions/placeActions';
import { ORPHAN_KEY_PREFIX } from '../store/persistence/storageFormat';
import { putRecords } from '../store/putRecords';

const PAGE_SIZE = 1000;
const PLACE_COUNT = 50;
const VISITS_PER_PLACE = 30;

function addVisitedPlaces(device: SyncDevice, groupId: string) {
  const visitedDaysAgo = [...Array(VISITS_PER_PLACE).keys()];
  const entries = Array.from({ length: PLACE_COUNT }, () =>
    buildEntry({ groupId, visitedDaysAgo }),
  );
  putRecords(device.store, { entries });
}

/** `editRecords` runs after the upload, so that the records it edits come last in the feed. */
async function setUpDownload(editRecords?: (tablet: SyncDevice, groupId: string) => void) {
  const api = new FakeApi();
  const tablet = await SyncDevice.installSynced(api.createConnection(), 'user-a');
  const group = tablet.addGroup('Lunch');
  addVisitedPlaces(tablet, group.id);
  await tablet.sync();
  editRecords?.(tablet, group.id);
  await tablet.sync();

  const phone = await SyncDevice.install(api.createConnection());
  await phone.signIn('user-a');

  return { api, tablet, phone };
}

function renamePlaces({ store, state }: SyncDevice) {
  state.entries.forEach(({ place }) => updatePlace(store, place.id, { name: 'Horno Sur' }));
}

function renameGroup({ store }: SyncDevice, groupId: string) {
  updateGroup(store, groupId, { name: 'Brunch' });
}

it('reports the number of records received', async () => {
  const { phone } = await setUpDownload();
  let progress;

  await phone.syncWithInterruption(() => ({ progress } = phone.engine.activity.getState()), 1);

  expect(progress).toEqual({ direction: 'download', recordCount: PAGE_SIZE });
});

it('resumes an interrupted download after a restart', async () => {
  const { api, phone } = await setUpDownload();
  await phone.syncWithLostResponse(1);
  const failedRequest = api.requestLog.at(-1);
  api.requestLog.length = 0;

  await phone.restart();
  await phone.sync();

  expect(api.requestLog[0]).toBe(failedRequest);
});

it.each([2, 20, 60])('completes a download that was killed after %i writes', async (writeCount) => {
  const { tablet, phone } = await setUpDownload(renamePlaces);

  await phone.crashDuring(() => phone.engine.syncNow(), writeCount);
  await phone.sync();

  expect(phone.listPlaces()).toEqual(tablet.listPlaces());
});

describe.each([
  ['visits that arrive before their place', renamePlaces],
  ['places that arrive before their group', renameGroup],
])('%s', (_, editRecords) => {
  it('are hidden', async () => {
    const { phone } = await setUpDownload(editRecords);

    await phone.syncWithLostResponse(1);

    expect(phone.listPlaces()).toEqual([]);
  });

  it('are kept across a restart', async () => {
    const { tablet, phone } = await setUpDownload(editRecords);
    await phone.syncWithLostResponse(1);

    await phone.restart();
    await phone.sync();

    expect(phone.listPlaces()).toEqual(tablet.listPlaces());
  });
});

it('spreads visits without a place over many storage values', async () => {
  const { phone } = await setUpDownload(renamePlaces);

  await phone.syncWithLostResponse(1);
  await phone.store.flushWrites();

  const keys = [...phone.storage.values.keys()].filter((key) => key.startsWith(ORPHAN_KEY_PREFIX));
  expect(keys.length).toBeGreaterThan(10);
});

it('copies the places of a lost group across a page boundary and a restart', async () => {
  const { owner, member, group, removeMember } = await setUpSharedGroup();
  const entries = Array.from({ length: PAGE_SIZE }, () => buildEntry({ groupId: group.id }));
  putRecords(owner.store, { entries });
  member.addPlace('Horno Sur', { groupId: group.id });
  await syncInOrder(owner, member);
  await removeMember();

  await member.syncWithLostResponse(1);
  await member.restart();
  await member.sync();

  expect(member.listPlaces()).toEqual([{ name: 'Horno Sur', group: 'Lunch (copy)', dates: [] }]);
  expect(member.listGroupNames()).toEqual(['Lunch (copy)', 'My places']);
});
