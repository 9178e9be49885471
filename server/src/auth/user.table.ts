import { pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

// `user` is a reserved word in PostgreSQL.
export const userTable = pgTable(
  'app_user',
  {
    id: uuid().primaryKey().defaultRandom(),
    userCode: text().notNull().unique('app_user_user_code_unique'),
    provider: text({ enum: ['apple', 'google'] }).notNull(),
    /** The provider's stable user ID. No name or email address is stored. */
    subject: text().notNull(),
    /** Kept only to be revoked when the account is deleted. */
    providerRefreshToken: text(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [unique('app_user_identity_unique').on(table.provider, table.subject)],
);

export type UserRow = typeof userTable.$inferSelect;
