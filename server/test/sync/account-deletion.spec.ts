import {
  buildGroup,
  buildMove,
  buildPlace,
  buildVisit,
} from '../../dev/sync-client/record-builders.js';
import { invitationTable } from '../../src/sharing/invitation.table.js';
import { membershipTable } from '../../src/sharing/membership.table.js';
import { syncEntryTable, userSyncStateTable } from '../../src/sync/feed.table.js';
import { groupTable, placeTable, visitTable } from '../../src/sync/records.table.js';
import { getIds, it } from '../support/sync-fixture.js';

const TABLES = [
  groupTable,
  placeTable,
  visitTable,
  membershipTable,
  invitationTable,
  syncEntryTable,
  userSyncStateTable,
];

describe('DELETE /account', () => {
  it("revokes an owner's groups from their members", async ({ shared }) => {
    const { owner, member, group, place, visit } = shared;

    await owner.sendRequest('DELETE', '/account');

    expect(getIds((await member.pullPage()).revokedRecords)).toEqual(getIds([group, place, visit]));
  });

  it('does not let an offline move recreate an erased place', async ({ shared }) => {
    const { owner, member, place } = shared;
    const privateGroup = buildGroup();
    await owner.sendRequest('DELETE', '/account');

    const { rejectedRecords } = await member.pushRecords({
      groups: [privateGroup],
      places: [buildMove(place, privateGroup.id, 1)],
    });

    expect(rejectedRecords).toEqual([{ type: 'place', id: place.id, code: 'no_access' }]);
  });

  it("erases a member's visits and gives their places to the owner", async ({ shared }) => {
    const { owner, member, group } = shared;
    const place = buildPlace(group.id);
    const visit = buildVisit(place.id);
    await member.pushRecords({ places: [place], visits: [visit] });
    await owner.pullPage();

    await member.sendRequest('DELETE', '/account');

    expect(await owner.pullPage()).toMatchObject({
      groups: [{ shared: false }],
      places: [{ id: place.id, createdBy: owner.userCode }],
      revokedRecords: [{ type: 'visit', id: visit.id }],
    });
  });

  it.for(['owner', 'member'] as const)(
    'leaves no row that names a former %s',
    async (role, { shared, database }) => {
      const { owner, member, group, place } = shared;
      const { userId, userCode } = shared[role];
      await member.pushRecords({ places: [buildPlace(group.id)], visits: [buildVisit(place.id)] });
      await owner.removeMember(group.id, member.userCode);
      await owner.inviteUser(group.id, member.userCode);

      await shared[role].sendRequest('DELETE', '/account');

      const rows = await Promise.all(TABLES.map((table) => database.select().from(table)));
      expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${userId}|${userCode}`));
    },
  );
});
