import { type SQL, sql } from 'drizzle-orm';

import type { Transaction } from '../database/database.js';
import { buildUuidArray } from './array-sql.js';
import type { RecordReference } from './sync.schemas.js';

interface FeedItem extends RecordReference {
  userId: string;
}

function selectItems(items: FeedItem[]): SQL {
  return sql`
    SELECT * FROM unnest(
      ${buildUuidArray(items.map((item) => item.userId))},
      ${sql.param(items.map((item) => item.type))}::record_type[],
      ${buildUuidArray(items.map((item) => item.id))}
    ) AS item (user_id, record_type, record_id)`;
}

function selectDescendants(parents: FeedItem[]): SQL {
  const groups = selectItems(parents.filter((parent) => parent.type === 'group'));
  const places = selectItems(parents.filter((parent) => parent.type === 'place'));
  const placesOfGroups = sql`
    SELECT parent.user_id, 'place'::record_type, place.id
    FROM (${groups}) AS parent JOIN place ON place.group_id = parent.record_id`;

  return sql`
    ${placesOfGroups}
    UNION
    SELECT parent.user_id, 'visit', visit.id
    FROM (${places} UNION ALL ${placesOfGroups}) AS parent
    JOIN visit ON visit.place_id = parent.record_id`;
}

/** Collects the feed entries of one transaction, and writes them with two statements. */
export class FeedUpdate {
  private readonly items: FeedItem[] = [];
  private readonly parents: FeedItem[] = [];

  /** For users who must receive a changed record. */
  addRecord(userIds: string[], record: RecordReference): void {
    this.items.push(...userIds.map((userId) => ({ ...record, userId })));
  }

  /** For users who gain or lose access: also adds a group's places, and each place's visits. */
  addRecordWithDescendants(userIds: string[], record: RecordReference): void {
    this.addRecord(userIds, record);
    this.parents.push(...userIds.map((userId) => ({ ...record, userId })));
  }

  /** Call once per transaction, with the groups of all added records locked. */
  async writeEntries(transaction: Transaction): Promise<void> {
    if (this.items.length === 0) {
      return;
    }

    await transaction.execute(this.buildLockStatement());
    await transaction.execute(this.buildAppendStatement());
  }

  /** The locks last until the commit, so each feed's entries become visible in cursor order. */
  private buildLockStatement(): SQL {
    const userIds = [...new Set(this.items.map((item) => item.userId))];

    return sql`
      INSERT INTO user_sync_state AS state (user_id, last_changed_at)
      SELECT user_id, clock_timestamp() FROM unnest(${buildUuidArray(userIds)}) AS user_id
      ORDER BY user_id
      ON CONFLICT (user_id)
      DO UPDATE SET last_changed_at = greatest(state.last_changed_at, excluded.last_changed_at)`;
  }

  /** Gives each entry its own millisecond, parents before their children. */
  private buildAppendStatement(): SQL {
    const items =
      this.parents.length === 0
        ? selectItems(this.items)
        : sql`${selectItems(this.items)} UNION ${selectDescendants(this.parents)}`;

    return sql`
      WITH entry AS (
        INSERT INTO sync_entry (user_id, record_type, record_id, server_changed_at)
        SELECT user_id, record_type, record_id,
          (SELECT last_changed_at FROM user_sync_state WHERE user_id = item.user_id)
            + interval '1 ms' * row_number() OVER (PARTITION BY user_id ORDER BY record_type, record_id)
        FROM (${items}) AS item
        GROUP BY user_id, record_type, record_id
        ON CONFLICT (record_id, user_id, record_type)
        DO UPDATE SET server_changed_at = excluded.server_changed_at
        RETURNING user_id, server_changed_at
      )
      INSERT INTO user_sync_state (user_id, last_changed_at)
      SELECT user_id, max(server_changed_at) FROM entry GROUP BY user_id
      ON CONFLICT (user_id) DO UPDATE SET last_changed_at = excluded.last_changed_at`;
  }
}
