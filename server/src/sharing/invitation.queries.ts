import { and, eq, gt, lte, type SQL } from 'drizzle-orm';

import type { Database, Transaction } from '../database/database.js';
import { DAY_MS } from '../subscription/plan.js';
import { matchAnyId } from '../sync/array-sql.js';
import { type GroupRow, groupTable } from '../sync/records.table.js';
import { type InvitationRow, invitationTable } from './invitation.table.js';
import type { Invitation, InvitationStatus } from './sharing.schemas.js';

const INVITATION_LIFETIME_MS = 14 * DAY_MS;

function getStatus({ status, expiresAt }: InvitationRow): InvitationStatus {
  return status === 'pending' && expiresAt <= new Date() ? 'expired' : status;
}

function serializeInvitation(invitation: InvitationRow, group: GroupRow): Invitation {
  return {
    ...invitation,
    groupName: group.name,
    fromCode: group.ownerCode,
    status: getStatus(invitation),
    createdAt: invitation.createdAt.toISOString(),
    expiresAt: invitation.expiresAt.toISOString(),
  };
}

async function listInvitations(
  database: Database | Transaction,
  ...conditions: SQL[]
): Promise<Invitation[]> {
  const rows = await database
    .select({ invitation: invitationTable, group: groupTable })
    .from(invitationTable)
    .innerJoin(groupTable, eq(groupTable.id, invitationTable.groupId))
    .where(and(...conditions))
    .orderBy(invitationTable.createdAt);

  return rows.map(({ invitation, group }) => serializeInvitation(invitation, group));
}

export function listPendingInvitations(
  database: Database | Transaction,
  filter: { toCode: string } | { groupId: string },
): Promise<Invitation[]> {
  return listInvitations(
    database,
    'toCode' in filter
      ? eq(invitationTable.toCode, filter.toCode)
      : eq(invitationTable.groupId, filter.groupId),
    eq(invitationTable.status, 'pending'),
    gt(invitationTable.expiresAt, new Date()),
  );
}

/** Returns the invitations that are still stored as pending after their `expiresAt`. */
export function listOverdueInvitations(
  database: Database,
  ownerCode: string,
): Promise<Invitation[]> {
  return listInvitations(
    database,
    eq(groupTable.ownerCode, ownerCode),
    eq(invitationTable.status, 'pending'),
    lte(invitationTable.expiresAt, new Date()),
  );
}

function matchPendingInGroups(groupIds: string[]): SQL | undefined {
  return and(matchAnyId(invitationTable.groupId, groupIds), eq(invitationTable.status, 'pending'));
}

export async function loadGroupIdsWithInvitation(
  transaction: Transaction,
  groupIds: string[],
): Promise<Set<string>> {
  if (groupIds.length === 0) {
    return new Set();
  }

  const invitations = await transaction
    .select({ groupId: invitationTable.groupId })
    .from(invitationTable)
    .where(matchPendingInGroups(groupIds));

  return new Set(invitations.map(({ groupId }) => groupId));
}

export async function findInvitation(
  database: Database | Transaction,
  invitationId: string,
): Promise<Invitation | undefined> {
  const [invitation] = await listInvitations(database, eq(invitationTable.id, invitationId));

  return invitation;
}

export async function insertInvitation(
  transaction: Transaction,
  group: GroupRow,
  toCode: string,
): Promise<Invitation> {
  const createdAt = new Date();
  const expiresAt = new Date(createdAt.getTime() + INVITATION_LIFETIME_MS);

  const [invitation] = await transaction
    .insert(invitationTable)
    .values({ groupId: group.id, toCode, createdAt, expiresAt })
    .returning();

  return serializeInvitation(invitation, group);
}

/** Only a pending invitation changes its status. */
export async function setInvitationStatus(
  transaction: Transaction,
  invitationId: string,
  status: InvitationRow['status'],
): Promise<void> {
  await transaction
    .update(invitationTable)
    .set({ status })
    .where(and(eq(invitationTable.id, invitationId), eq(invitationTable.status, 'pending')));
}

export async function revokePendingInvitations(
  transaction: Transaction,
  groupIds: string[],
): Promise<void> {
  await transaction
    .update(invitationTable)
    .set({ status: 'revoked' })
    .where(matchPendingInGroups(groupIds));
}
