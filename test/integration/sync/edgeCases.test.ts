import { getVisitDays } from '../../../src/domain/visitHistory';
import { deletePlace, updatePlace } from '../../../src/store/actions/placeActions';
import { deleteVisits, recordVisit, restoreVisits } from '../../../src/store/actions/visitActions';
import { setUpSharedGroup } from '../../support/setUpSharedGroup';
import { syncInOrder } from '../../support/SyncDevice';
import { setUpDevServer } from '../support/setUpDevServer';

const FIVE_MINUTES_MS = 300_000;
const DATE = '2025-03-01';

const devServer = setUpDevServer();
const setUpDevices = () => setUpSharedGroup(devServer.createConnection());

it('delivers an offline edit that is older than the last pull', async () => {
  const { owner, member, place } = await setUpDevices();
  updatePlace(member.store, place.id, { name: 'Café Soleil' });
  recordVisit(owner.store, place.id, DATE);

  await syncInOrder(owner, member, owner);

  expect(owner.listPlaces()).toMatchObject([{ name: 'Café Soleil' }]);
});

it('delivers the whole history to a member whose cursor has passed it', async () => {
  const { owner, member, ownerUser, memberUser } = await setUpDevices();
  const group = owner.addGroup('Dinner');
  recordVisit(owner.store, owner.addPlace('Horno Sur', { groupId: group.id }).id, DATE);
  member.addGroup('Coffee');
  await syncInOrder(owner, member);

  await ownerUser.addMember(group.id, memberUser);
  await member.sync();

  expect(member.listPlaces()).toContainEqual({ name: 'Horno Sur', group: 'Dinner', dates: [DATE] });
});

it('keeps a place deleted after a rename from a fast clock', async () => {
  const { owner, member, place } = await setUpDevices();
  member.clockOffsetMs = FIVE_MINUTES_MS;
  updatePlace(member.store, place.id, { name: 'Café Soleil' });
  await syncInOrder(member, owner);

  deletePlace(owner.store, place.id);
  await syncInOrder(owner, member);

  expect([owner.listPlaces(), member.listPlaces()]).toEqual([[], []]);
});

it('returns a visit to every device when its synced deletion is undone', async () => {
  const { owner, member, place } = await setUpDevices();
  const { visitId } = recordVisit(owner.store, place.id, DATE);
  deleteVisits(owner.store, place.id, [visitId]);
  await syncInOrder(owner, member);

  restoreVisits(owner.store, place.id, [visitId]);
  await syncInOrder(owner, member);

  expect(owner.listPlaces()).toMatchObject([{ dates: [DATE] }]);
  expect(member.listPlaces()).toMatchObject([{ dates: [DATE] }]);
});

it('shows one history row with both authors for the same date recorded offline', async () => {
  const { owner, member, ownerUser, memberUser, place } = await setUpDevices();
  recordVisit(owner.store, place.id, DATE);
  recordVisit(member.store, place.id, DATE);

  await syncInOrder(owner, member, owner);

  expect(getVisitDays(owner.state.entries.get(place.id))).toMatchObject([
    { date: DATE, visits: [{ createdBy: ownerUser.userCode }, { createdBy: memberUser.userCode }] },
  ]);
});

it('keeps a place private when another device renames it after the move', async () => {
  const { owner, member, place, installOwnerDevice } = await setUpDevices();
  const tablet = await installOwnerDevice();
  tablet.clockOffsetMs = FIVE_MINUTES_MS;
  updatePlace(owner.store, place.id, { groupId: owner.addGroup('Private').id });
  updatePlace(tablet.store, place.id, { name: 'Café Soleil' });

  await syncInOrder(owner, tablet, member);

  expect(tablet.listPlaces()).toMatchObject([{ name: 'Café Soleil', group: 'Private' }]);
  expect(member.listPlaces()).toEqual([]);
});
