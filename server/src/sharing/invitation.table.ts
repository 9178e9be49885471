import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { userTable } from '../auth/user.table.js';
import { groupTable } from '../sync/records.table.js';
import { INVITATION_STATUSES } from './sharing.schemas.js';

/** The inviter is always the group's owner. */
export const invitationTable = pgTable(
  'invitation',
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: uuid()
      .notNull()
      .references(() => groupTable.id, { onDelete: 'cascade' }),
    toCode: text()
      .notNull()
      .references(() => userTable.userCode, { onDelete: 'cascade' }),
    /** After `expiresAt`, a `pending` row counts as expired even before that status is stored. */
    status: text({ enum: INVITATION_STATUSES }).notNull().default('pending'),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('invitation_group_id_index').on(table.groupId),
    index('invitation_to_code_index').on(table.toCode),
  ],
);

export type InvitationRow = typeof invitationTable.$inferSelect;
