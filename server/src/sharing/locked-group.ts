import { eq } from 'drizzle-orm';

import type { SessionUser } from '../auth/session.guard.js';
import type { Transaction } from '../database/database.js';
import { FeedUpdate } from '../sync/feed-update.js';
import { type GroupRow, groupTable } from '../sync/records.table.js';
import {
  addMemberships,
  deleteMembership,
  listMembers,
  type Member,
} from './membership.queries.js';
import { SharingException } from './sharing-exception.js';

/** A group whose records, members and invitations no other transaction can change. */
export interface LockedGroup extends GroupRow {
  members: Member[];
}

export async function lockGroup(transaction: Transaction, groupId: string): Promise<LockedGroup> {
  const [group] = await transaction
    .select()
    .from(groupTable)
    .where(eq(groupTable.id, groupId))
    .for('update');
  if (!group) {
    throw new SharingException('group_not_found');
  }

  return { ...group, members: await listMembers(transaction, groupId) };
}

/** A non-member gets the same answer as for a group that does not exist. */
export function assertMember(members: Member[], user: SessionUser): void {
  if (!members.some((member) => member.userId === user.id)) {
    throw new SharingException('group_not_found');
  }
}

/**
 * Sends the group to its members again, because its `shared` field may have changed. The users in
 * `changedMemberIds` gained or lost access, so their feeds also get its places and visits.
 */
export async function publishGroup(
  transaction: Transaction,
  group: LockedGroup,
  changedMemberIds: string[] = [],
): Promise<void> {
  const memberIds = group.members.map((member) => member.userId);
  const feedUpdate = new FeedUpdate();

  feedUpdate.addRecord(memberIds, { type: 'group', id: group.id });
  feedUpdate.addRecordWithDescendants(changedMemberIds, { type: 'group', id: group.id });
  await feedUpdate.writeEntries(transaction);
}

export async function grantAccess(
  transaction: Transaction,
  group: LockedGroup,
  userId: string,
): Promise<void> {
  await addMemberships(transaction, [group.id], userId);
  await publishGroup(transaction, group, [userId]);
}

export async function revokeAccess(
  transaction: Transaction,
  group: LockedGroup,
  userId: string,
): Promise<void> {
  await deleteMembership(transaction, group.id, userId);
  await publishGroup(transaction, group, [userId]);
}
