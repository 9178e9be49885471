import { GROUP_NAMES } from '../../dev/createStandaloneEngine';
import { setUpSharedGroup } from '../../test/support/setUpSharedGroup';
import { syncInOrder } from '../../test/support/SyncDevice';
import { updateGroup } from '../store/actions/groupActions';
import { deletePlace, updatePlace } from '../store/actions/placeActions';
import { recordVisit } from '../store/actions/visitActions';
import { getGroupEntries } from './draft';
import { copyGroupPrivately } from './privateCopies';

const DATE = '2025-03-01';

async function setUpCopy() {
  const context = await setUpSharedGroup();
  const groupCopy = copyGroupPrivately(context.member.store, context.group.id, GROUP_NAMES);
  const [{ place: placeCopy }] = getGroupEntries(context.member.state, groupCopy.id);
  await context.member.sync();

  return { ...context, groupCopy, placeCopy };
}

async function visitAndLoseAccess({ owner, member, place, removeMember }) {
  await member.sync();
  await removeMember();
  recordVisit(member.store, place.id, DATE);
  await syncInOrder(member, owner);
}

it('copies every place of the group, without the visits of other members', async () => {
  const { owner, member, group, place } = await setUpSharedGroup();
  recordVisit(owner.store, place.id, DATE);
  await syncInOrder(owner, member);

  copyGroupPrivately(member.store, group.id, GROUP_NAMES);

  expect(member.listPlaces()).toEqual([
    { name: 'Café Lune', group: 'Lunch', dates: [DATE] },
    { name: 'Café Lune', group: 'Lunch (copy)', dates: [] },
  ]);
});

it('shortens a long group name to fit the suffix', async () => {
  const { owner, group } = await setUpSharedGroup();
  updateGroup(owner.store, group.id, { name: '🍜'.repeat(40) });

  const { name } = copyGroupPrivately(owner.store, group.id, GROUP_NAMES);

  expect(name).toBe(`${'🍜'.repeat(33)} (copy)`);
});

it('changes nothing when the group is copied again', async () => {
  const { member, group } = await setUpCopy();

  copyGroupPrivately(member.store, group.id, GROUP_NAMES);

  expect(member.pendingCount).toBe(0);
});

describe('losing access after making a copy', () => {
  it('adds the newer visits to the edited copy', async () => {
    const context = await setUpCopy();
    updatePlace(context.member.store, context.placeCopy.id, { name: 'My café' });

    await visitAndLoseAccess(context);

    expect(context.member.listPlaces()).toEqual([
      { name: 'My café', group: 'Lunch (copy)', dates: [DATE] },
    ]);
  });

  it('restores a copy that was deleted as a duplicate', async () => {
    const context = await setUpCopy();
    deletePlace(context.member.store, context.placeCopy.id);

    await visitAndLoseAccess(context);

    expect(context.member.listPlaces()).toMatchObject([{ name: 'Café Lune', dates: [DATE] }]);
  });

  it('adds nothing to a copy that the user has since shared', async () => {
    const context = await setUpCopy();
    await context.memberUser.addMember(context.groupCopy.id, context.ownerUser);

    await visitAndLoseAccess(context);

    expect(context.owner.listPlaces().flatMap(({ dates }) => dates)).toEqual([]);
    expect(context.member.listPlaces().flatMap(({ dates }) => dates)).toEqual([DATE]);
  });

  it('backs up a new copy when the earlier one is now in a group of someone else', async () => {
    const context = await setUpCopy();
    const { owner, member, group, placeCopy } = context;
    updatePlace(member.store, placeCopy.id, { groupId: group.id });
    await syncInOrder(member, owner);
    updatePlace(owner.store, placeCopy.id, { groupId: owner.addGroup('Private').id });
    await owner.sync();

    await visitAndLoseAccess(context);

    const newPhone = await context.installMemberDevice();
    expect(newPhone.listPlaces().flatMap(({ dates }) => dates)).toEqual([DATE]);
  });
});
