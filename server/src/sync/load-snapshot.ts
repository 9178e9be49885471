import { sql } from 'drizzle-orm';

import type { Transaction } from '../database/database.js';
import { loadGroupIdsWithInvitation } from '../sharing/invitation.queries.js';
import { loadMemberIds } from '../sharing/membership.queries.js';
import { buildUuidArray, matchAnyId } from './array-sql.js';
import { groupTable, placeTable, visitTable } from './records.table.js';
import { getIdsOfType, type Snapshot } from './snapshot.js';
import type { RecordReference } from './sync.schemas.js';
import { assertGroupsLocked, lockGroups } from './write-transaction.js';

async function loadRowsById<Row extends { id: string }>(
  ids: string[],
  selectRows: (distinctIds: string[]) => Promise<Row[]>,
): Promise<Map<string, Row>> {
  const rows = ids.length === 0 ? [] : await selectRows([...new Set(ids)]);

  return new Map(rows.map((row) => [row.id, row]));
}

/** Reads by primary key only, so the cost follows `records` and not the size of the account. */
export async function loadSnapshot(
  transaction: Transaction,
  records: RecordReference[],
): Promise<Snapshot> {
  const visits = await loadRowsById(getIdsOfType(records, 'visit'), (ids) =>
    transaction.select().from(visitTable).where(matchAnyId(visitTable.id, ids)),
  );

  const parentPlaceIds = Array.from(visits.values(), (visit) => visit.placeId);
  const places = await loadRowsById([...getIdsOfType(records, 'place'), ...parentPlaceIds], (ids) =>
    transaction.select().from(placeTable).where(matchAnyId(placeTable.id, ids)),
  );

  const parentGroupIds = Array.from(places.values(), (place) => place.groupId);
  const groups = await loadRowsById([...getIdsOfType(records, 'group'), ...parentGroupIds], (ids) =>
    transaction.select().from(groupTable).where(matchAnyId(groupTable.id, ids)),
  );

  const memberIds = await loadMemberIds(transaction, [...groups.keys()]);
  const groupIdsWithInvitation = await loadGroupIdsWithInvitation(
    transaction,
    getIdsOfType(records, 'group'),
  );

  return { groups, places, visits, memberIds, groupIdsWithInvitation };
}

/** Locks the groups of `records` first, so that the snapshot stays current until the commit. */
export async function loadLockedSnapshot(
  transaction: Transaction,
  records: RecordReference[],
): Promise<Snapshot> {
  const lockedGroupIds = await lockGroups(
    transaction,
    sql`
      SELECT unnest(${buildUuidArray(getIdsOfType(records, 'group'))})
      UNION
      SELECT group_id FROM place WHERE id = ANY(
        ${buildUuidArray(getIdsOfType(records, 'place'))} || ARRAY(
          SELECT place_id FROM visit WHERE id = ANY(${buildUuidArray(getIdsOfType(records, 'visit'))})
        )
      )`,
  );

  const snapshot = await loadSnapshot(transaction, records);
  assertGroupsLocked([...snapshot.groups.keys()], lockedGroupIds);

  return snapshot;
}
