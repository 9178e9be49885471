// Every write takes its locks in the same order: user rows, group rows by ID, then feeds by user ID.
import { UnauthorizedException } from '@nestjs/common';
import { eq, type SQL, sql } from 'drizzle-orm';

import { userTable } from '../auth/user.table.js';
import { getSqlState } from '../database/database-errors.js';
import type { Database, Transaction } from '../database/database.js';
import { groupTable } from './records.table.js';

const MAX_ATTEMPT_COUNT = 10;
const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';

class MissingGroupLockError extends Error {}

/** The two SQL errors occur when concurrent pushes insert the same new record IDs. */
function isRetryable(error: unknown): boolean {
  const sqlState = getSqlState(error);

  return (
    error instanceof MissingGroupLockError ||
    sqlState === UNIQUE_VIOLATION ||
    sqlState === DEADLOCK_DETECTED
  );
}

/** Runs `operation` again when it loses a race, so it must have no effect outside `transaction`. */
export async function runWriteTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await database.transaction(operation);
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !isRetryable(error)) {
        throw error;
      }
    }
  }
}

/** `key share` only delays the user's deletion. `update` also waits for all of the user's writes. */
export async function lockUser(
  transaction: Transaction,
  userId: string,
  strength: 'key share' | 'update' = 'key share',
): Promise<{ exists: boolean }> {
  const users = await transaction
    .select({ id: userTable.id })
    .from(userTable)
    .where(eq(userTable.id, userId))
    .for(strength);

  return { exists: users.length > 0 };
}

export async function lockSessionUser(transaction: Transaction, userId: string): Promise<void> {
  const { exists } = await lockUser(transaction, userId);
  if (!exists) {
    throw new UnauthorizedException('The account of this session was deleted');
  }
}

/** Locks the existing groups among those that `groupIdQuery` selects, and returns their IDs. */
export async function lockGroups(
  transaction: Transaction,
  groupIdQuery: SQL,
): Promise<Set<string>> {
  const groups = await transaction
    .select({ id: groupTable.id })
    .from(groupTable)
    .where(sql`${groupTable.id} = ANY(ARRAY(${groupIdQuery}))`)
    .orderBy(groupTable.id)
    .for('update');

  return new Set(groups.map((group) => group.id));
}

/** Restarts the transaction if a place moved to another group while it waited for its locks. */
export function assertGroupsLocked(groupIds: string[], lockedGroupIds: Set<string>): void {
  const unlockedGroupId = groupIds.find((groupId) => !lockedGroupIds.has(groupId));
  if (unlockedGroupId) {
    throw new MissingGroupLockError(`Group ${unlockedGroupId} is not locked`);
  }
}
