import { eq, type SQL, sql } from 'drizzle-orm';

import type { SessionUser } from '../auth/session.guard.js';
import type { Transaction } from '../database/database.js';
import { loadMemberIds } from '../sharing/membership.queries.js';
import { FeedUpdate } from './feed-update.js';
import { groupTable } from './records.table.js';
import type { RecordReference } from './sync.schemas.js';
import { assertGroupsLocked, lockGroups, lockUser } from './write-transaction.js';

type ChangedRecord = RecordReference & { groupId: string };

/** Includes groups that the user has left, since the user's records stay in them. */
function selectAffectedGroupIds(user: SessionUser): SQL {
  return sql`
    SELECT group_id FROM membership WHERE user_id = ${user.id}
    UNION
    SELECT group_id FROM invitation WHERE to_code = ${user.userCode} AND status = 'pending'
    UNION
    SELECT group_id FROM place WHERE created_by = ${user.userCode}
    UNION
    SELECT group_id FROM place
    WHERE id IN (SELECT place_id FROM visit WHERE created_by = ${user.userCode})`;
}

/** In other users' groups, erases the user's visits and attributes the user's places to the owner. */
async function removeAuthorship(
  transaction: Transaction,
  userCode: string,
): Promise<ChangedRecord[]> {
  const { rows } = await transaction.execute<ChangedRecord>(sql`
    WITH transferred_place AS (
      UPDATE place SET created_by = place_group.owner_code
      FROM place_group
      WHERE place.created_by = ${userCode}
        AND place_group.id = place.group_id AND place_group.owner_code <> ${userCode}
      RETURNING place.id, place.group_id
    ), erased_visit AS (
      DELETE FROM visit
      USING place JOIN place_group ON place_group.id = place.group_id
      WHERE visit.created_by = ${userCode}
        AND place.id = visit.place_id AND place_group.owner_code <> ${userCode}
      RETURNING visit.id, place.group_id
    )
    SELECT 'place' AS type, id, group_id AS "groupId" FROM transferred_place
    UNION ALL
    SELECT 'visit', id, group_id FROM erased_visit`);

  return rows;
}

/** Call inside `runWriteTransaction`, before the user's row is deleted. */
export async function deleteUserRecords(
  transaction: Transaction,
  user: SessionUser,
): Promise<void> {
  await lockUser(transaction, user.id, 'update');

  const lockedGroupIds = await lockGroups(transaction, selectAffectedGroupIds(user));
  const groups = await transaction
    .select()
    .from(groupTable)
    .where(sql`${groupTable.id} IN (${selectAffectedGroupIds(user)})`);
  const groupIds = groups.map((group) => group.id);
  assertGroupsLocked(groupIds, lockedGroupIds);

  const memberIds = await loadMemberIds(transaction, groupIds);
  const feedUpdate = new FeedUpdate();

  function getOtherMemberIds(groupId: string): string[] {
    return memberIds.get(groupId)?.filter((memberId) => memberId !== user.id) ?? [];
  }

  for (const { id, ownerCode } of groups) {
    if (ownerCode === user.userCode) {
      feedUpdate.addRecordWithDescendants(getOtherMemberIds(id), { type: 'group', id });
    } else {
      feedUpdate.addRecord(getOtherMemberIds(id), { type: 'group', id });
    }
  }

  for (const { groupId, ...record } of await removeAuthorship(transaction, user.userCode)) {
    feedUpdate.addRecord(getOtherMemberIds(groupId), record);
  }

  // The feed statement reads the places and visits of the user's groups, so it runs first.
  await feedUpdate.writeEntries(transaction);
  await transaction.delete(groupTable).where(eq(groupTable.ownerCode, user.userCode));
}
