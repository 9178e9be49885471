import { buildEntry } from '../../test/support/builders';
import { setUpSharedGroup } from '../../test/support/setUpSharedGroup';
import { syncInOrder } from '../../test/support/SyncDevice';
import { editRecord } from '../domain/records';
import { updatePlace } from '../store/actions/placeActions';
import { putRecords } from '../store/putRecords';

describe('an edit that the server does not allow', () => {
  async function pushForbiddenRename() {
    const { member, group } = await setUpSharedGroup();
    const renamedGroup = editRecord(
      member.state.groups.get(group.id),
      { name: 'Mine' },
      Date.now(),
    );
    putRecords(member.store, { groups: [renamedGroup] });
    await member.sync();

    return member;
  }

  it('is replaced by the stored record', async () => {
    const member = await pushForbiddenRename();

    expect(member.listGroupNames()).toEqual(['Lunch', 'My places']);
    expect(member.pendingCount).toBe(0);
  });

  it('is reported', async () => {
    const member = await pushForbiddenRename();

    expect(member.lastReport.revertedCount).toBe(1);
  });
});

describe('an invalid record that the server has never stored', () => {
  async function pushInvalidPlace() {
    const { owner, member, group } = await setUpSharedGroup();
    const entry = buildEntry({ name: 'x'.repeat(81), groupId: group.id });
    putRecords(owner.store, { entries: [entry] });
    await owner.sync();

    return { owner, member, entry };
  }

  it('stays on the phone, pending', async () => {
    const { owner, entry } = await pushInvalidPlace();

    expect(owner.state.entries.get(entry.place.id)).toEqual(entry);
  });

  it('does not block later edits', async () => {
    const { owner, member } = await pushInvalidPlace();

    owner.addPlace('Horno Sur');
    await syncInOrder(owner, member);

    expect(member.listPlaces()).toMatchObject([{ name: 'Café Lune' }, { name: 'Horno Sur' }]);
  });

  it('is reported once', async () => {
    const { owner } = await pushInvalidPlace();
    const firstReport = owner.lastReport;

    await owner.sync();

    expect([firstReport.refusedCount, owner.lastReport.refusedCount]).toEqual([1, 0]);
  });

  it('syncs once it is corrected', async () => {
    const { owner, entry } = await pushInvalidPlace();

    updatePlace(owner.store, entry.place.id, { name: 'Horno Sur' });
    await owner.sync();

    expect(owner.pendingCount).toBe(0);
  });
});

it('returns a place to its private group when its move into a lost group is rejected', async () => {
  const { member, group, removeMember } = await setUpSharedGroup();
  const place = member.addPlace('Horno Sur', { groupId: member.addGroup('Dinner').id });
  await member.sync();
  await removeMember();

  await member.syncWithInterruption(() =>
    updatePlace(member.store, place.id, { groupId: group.id }),
  );

  expect(member.listPlaces()).toEqual([{ name: 'Horno Sur', group: 'Dinner', dates: [] }]);
  expect(member.listGroupNames()).toEqual(['Dinner', 'My places']);
});
