import { and, eq, ne, sql } from 'drizzle-orm';

import { userTable } from '../auth/user.table.js';
import type { Database, Transaction } from '../database/database.js';
import { matchAnyId } from '../sync/array-sql.js';
import { groupTable } from '../sync/records.table.js';
import { membershipTable } from './membership.table.js';

export interface Member {
  userId: string;
  userCode: string;
  isOwner: boolean;
  joinedAt: Date;
}

/** Ordered by `joinedAt`, so the owner is first. */
export function listMembers(database: Database | Transaction, groupId: string): Promise<Member[]> {
  return database
    .select({
      userId: userTable.id,
      userCode: userTable.userCode,
      isOwner: sql<boolean>`${userTable.userCode} = ${groupTable.ownerCode}`,
      joinedAt: membershipTable.joinedAt,
    })
    .from(membershipTable)
    .innerJoin(userTable, eq(userTable.id, membershipTable.userId))
    .innerJoin(groupTable, eq(groupTable.id, membershipTable.groupId))
    .where(eq(membershipTable.groupId, groupId))
    .orderBy(membershipTable.joinedAt);
}

/** Returns user IDs by group ID. */
export async function loadMemberIds(
  transaction: Transaction,
  groupIds: string[],
): Promise<Map<string, string[]>> {
  const memberIds = new Map<string, string[]>(groupIds.map((groupId) => [groupId, []]));
  if (groupIds.length === 0) {
    return memberIds;
  }

  const memberships = await transaction
    .select()
    .from(membershipTable)
    .where(matchAnyId(membershipTable.groupId, groupIds));

  for (const { groupId, userId } of memberships) {
    memberIds.get(groupId)?.push(userId);
  }

  return memberIds;
}

export async function addMemberships(
  transaction: Transaction,
  groupIds: string[],
  userId: string,
): Promise<void> {
  await transaction
    .insert(membershipTable)
    .values(groupIds.map((groupId) => ({ groupId, userId })));
}

export async function deleteMembership(
  transaction: Transaction,
  groupId: string,
  userId: string,
): Promise<void> {
  await transaction
    .delete(membershipTable)
    .where(and(eq(membershipTable.groupId, groupId), eq(membershipTable.userId, userId)));
}

export async function deleteOtherMemberships(
  transaction: Transaction,
  groupIds: string[],
  ownerId: string,
): Promise<void> {
  await transaction
    .delete(membershipTable)
    .where(and(matchAnyId(membershipTable.groupId, groupIds), ne(membershipTable.userId, ownerId)));
}
