import { index, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';

import { userTable } from '../auth/user.table.js';
import { groupTable } from '../sync/records.table.js';

/** Who can read a group. Its owner has a row too. */
export const membershipTable = pgTable(
  'membership',
  {
    groupId: uuid()
      .notNull()
      .references(() => groupTable.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => userTable.id, { onDelete: 'cascade' }),
    joinedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('membership_user_id_index').on(table.userId),
  ],
);
