import { GROUP_NAMES } from '../../dev/createStandaloneEngine';
import { setUpSharedGroup } from '../../test/support/setUpSharedGroup';
import { MEMBER_DATE, setUpVisitedPlace } from '../../test/support/setUpVisitedPlace';
import { syncInOrder } from '../../test/support/SyncDevice';
import { deleteGroup } from '../store/actions/groupActions';
import { deletePlace, updatePlace } from '../store/actions/placeActions';
import { recordVisit } from '../store/actions/visitActions';
import { removeLeftGroup } from './revocations';

const LATER_DATE = '2025-03-03';
const EXPECTED_COPY = { name: 'Café Lune', group: 'Lunch (copy)', dates: [MEMBER_DATE] };

describe('a member keeps a visited place with their own visits', () => {
  it.each([
    ['is removed', ({ removeMember }) => removeMember()],
    [
      'sees the place moved to a private group',
      ({ owner, place }) => updatePlace(owner.store, place.id, { groupId: owner.addGroup('A').id }),
    ],
    [
      'sees the group deleted',
      ({ owner, group }) => deleteGroup(owner.store, group.id, owner.addGroup('A').id),
    ],
  ])('when the member %s', async (_, endAccess) => {
    const context = await setUpVisitedPlace();

    await endAccess(context);
    await syncInOrder(context.owner, context.member);

    expect(context.member.listPlaces()).toEqual([EXPECTED_COPY]);
  });

  it('when the member leaves while sync cannot run', async () => {
    const { member, group } = await setUpVisitedPlace();

    removeLeftGroup(member.store, group.id, GROUP_NAMES);

    expect(member.listPlaces()).toEqual([EXPECTED_COPY]);
    expect(member.listGroupNames()).toEqual(['Lunch (copy)', 'My places']);
  });

  it.each([1, 2, 3, 4, 5, 6, 7])('when the app is killed after %i writes', async (writeCount) => {
    const { member, removeMember } = await setUpVisitedPlace();
    await removeMember();

    await member.crashDuring(() => member.syncWithLostResponse(1), writeCount);
    await member.sync();

    expect(member.listPlaces()).toEqual([EXPECTED_COPY]);
  });
});

describe('a removed member', () => {
  it('loses the group and the places that they never touched', async () => {
    const { member, removeMember } = await setUpSharedGroup();

    await removeMember();
    await member.sync();

    expect(member.listGroupNames()).toEqual(['My places']);
    expect(member.state.entries.size).toBe(0);
  });

  it('keeps a visit that had not synced', async () => {
    const { member, place, removeMember } = await setUpVisitedPlace();
    await removeMember();

    recordVisit(member.store, place.id, LATER_DATE);
    await member.sync();

    expect(member.listPlaces()).toEqual([{ ...EXPECTED_COPY, dates: [LATER_DATE, MEMBER_DATE] }]);
  });

  it('keeps a place that had not synced', async () => {
    const { member, group, removeMember } = await setUpSharedGroup();
    await removeMember();

    member.addPlace('Horno Sur', { groupId: group.id });
    await member.sync();

    expect(member.listPlaces()).toEqual([{ name: 'Horno Sur', group: 'Lunch (copy)', dates: [] }]);
  });

  it('gets no copy of a deleted place', async () => {
    const { owner, member, place, removeMember } = await setUpVisitedPlace();
    deletePlace(owner.store, place.id);
    await syncInOrder(owner, member);

    await removeMember();
    await member.sync();

    expect(member.listPlaces()).toEqual([]);
  });

  it('gets a new default group if the lost group was the last one', async () => {
    const { member, removeMember } = await setUpSharedGroup();
    const [defaultGroupId] = member.state.groups.keys();
    deleteGroup(member.store, defaultGroupId, null);

    await removeMember();
    await member.sync();

    expect(member.listGroupNames()).toEqual(['My places']);
  });

  it('gets one copy on two devices, with the visits of both', async () => {
    const { member, place, removeMember, installMemberDevice } = await setUpVisitedPlace();
    const tablet = await installMemberDevice();
    recordVisit(tablet.store, place.id, LATER_DATE);

    await removeMember();
    await syncInOrder(member, tablet, member);

    expect(member.listPlaces()).toEqual([{ ...EXPECTED_COPY, dates: [LATER_DATE, MEMBER_DATE] }]);
  });

  it('does not get a deleted copy back from a device that syncs late', async () => {
    const { member, removeMember, installMemberDevice } = await setUpVisitedPlace();
    const tablet = await installMemberDevice();
    await removeMember();
    await member.sync();
    const [copyId] = member.state.entries.keys();

    deletePlace(member.store, copyId);
    await syncInOrder(member, tablet, member);

    expect([member.listPlaces(), tablet.listPlaces()]).toEqual([[], []]);
  });
});
