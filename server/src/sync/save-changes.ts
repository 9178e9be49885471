import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Transaction } from '../database/database.js';
import { revokePendingInvitations } from '../sharing/invitation.queries.js';
import { addMemberships, deleteOtherMemberships } from '../sharing/membership.queries.js';
import { unnestRows } from './array-sql.js';
import { FeedUpdate } from './feed-update.js';
import { RECORD_TYPES, type RecordType } from './record.schemas.js';
import { groupTable, placeTable, type RecordTable, visitTable } from './records.table.js';
import { getReaderIds, type Snapshot } from './snapshot.js';

interface RowChanges<Row> {
  created: Row[];
  updated: Row[];
}

function diffRows<Row extends { id: string }>(
  before: Map<string, Row>,
  after: Map<string, Row>,
): RowChanges<Row> {
  const changedRows = [...after.values()].filter((row) => row !== before.get(row.id));

  return {
    created: changedRows.filter((row) => !before.has(row.id)),
    updated: changedRows.filter((row) => before.has(row.id)),
  };
}

async function saveRows(
  transaction: Transaction,
  table: RecordTable,
  { created, updated }: RowChanges<RecordTable['$inferSelect']>,
): Promise<void> {
  // No lock covers a new ID. An upsert could overwrite another user's concurrent insert.
  if (created.length > 0) {
    await transaction.insert(table).select(unnestRows(table, created));
  }

  if (updated.length > 0) {
    const assignments = Object.keys(getTableColumns(table))
      .filter((key) => key !== 'id')
      .map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]);

    await transaction
      .insert(table)
      .select(unnestRows(table, updated))
      .onConflictDoUpdate({ target: table.id, set: Object.fromEntries(assignments) });
  }
}

function buildFeedUpdate(
  before: Snapshot,
  after: Snapshot,
  changes: Record<RecordType, RowChanges<{ id: string }>>,
): FeedUpdate {
  const feedUpdate = new FeedUpdate();

  for (const type of RECORD_TYPES) {
    const { created, updated } = changes[type];

    for (const { id } of [...created, ...updated]) {
      feedUpdate.addRecord(getReaderIds(after, { type, id }), { type, id });
    }

    for (const { id } of updated) {
      const oldReaderIds = getReaderIds(before, { type, id });
      const newReaderIds = getReaderIds(after, { type, id });
      const addedIds = newReaderIds.filter((readerId) => !oldReaderIds.includes(readerId));
      const removedIds = oldReaderIds.filter((readerId) => !newReaderIds.includes(readerId));

      feedUpdate.addRecordWithDescendants([...addedIds, ...removedIds], { type, id });
    }
  }

  return feedUpdate;
}

/** Stores the differences between two snapshots, and appends them to their readers' feeds. */
export async function saveChanges(
  transaction: Transaction,
  userId: string,
  { before, after }: { before: Snapshot; after: Snapshot },
): Promise<void> {
  const groups = diffRows(before.groups, after.groups);
  const places = diffRows(before.places, after.places);
  const visits = diffRows(before.visits, after.visits);

  await saveRows(transaction, groupTable, groups);
  await saveRows(transaction, placeTable, places);
  await saveRows(transaction, visitTable, visits);

  const createdGroupIds = groups.created.map((group) => group.id);
  if (createdGroupIds.length > 0) {
    await addMemberships(transaction, createdGroupIds, userId);
  }

  const deletedGroupIds = groups.updated.filter((group) => group.deletedAt).map(({ id }) => id);
  if (deletedGroupIds.length > 0) {
    await deleteOtherMemberships(transaction, deletedGroupIds, userId);
    await revokePendingInvitations(transaction, deletedGroupIds);
  }

  const feedUpdate = buildFeedUpdate(before, after, {
    group: groups,
    place: places,
    visit: visits,
  });
  await feedUpdate.writeEntries(transaction);
}
