import { index, pgEnum, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';

import { userTable } from '../auth/user.table.js';
import { RECORD_TYPES } from './record.schemas.js';

export const recordTypeEnum = pgEnum('record_type', RECORD_TYPES);

/** A writer holds this row's lock while it appends to the user's feed. */
export const userSyncStateTable = pgTable('user_sync_state', {
  userId: uuid()
    .primaryKey()
    .references(() => userTable.id, { onDelete: 'cascade' }),
  lastChangedAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
});

/** Each user's feed: one row per record that the user can read, or once could. */
export const syncEntryTable = pgTable(
  'sync_entry',
  {
    userId: uuid()
      .notNull()
      .references(() => userSyncStateTable.userId, { onDelete: 'cascade' }),
    recordType: recordTypeEnum().notNull(),
    recordId: uuid().notNull(),
    serverChangedAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.userId, table.recordType] }),
    index('sync_entry_feed_index').on(table.userId, table.serverChangedAt),
  ],
);
