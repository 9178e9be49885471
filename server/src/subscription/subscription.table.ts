import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { userTable } from '../auth/user.table.js';

export const STORE_NAMES = ['apple', 'google'] as const;
export const SUBSCRIPTION_STATUSES = ['none', 'active', 'past_due', 'canceled'] as const;

/** One row per store purchase. A user who subscribed in both stores has two. */
export const subscriptionTable = pgTable(
  'subscription',
  {
    /** Stays the same across renewals. As the primary key, it allows one account per purchase. */
    purchaseId: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => userTable.id, { onDelete: 'cascade' }),
    store: text({ enum: STORE_NAMES }).notNull(),
    status: text({ enum: SUBSCRIPTION_STATUSES }).notNull(),
    /** The end of plan access, grace periods and refunds included. */
    currentPeriodEnd: timestamp({ withTimezone: true }),
    /** When the store last answered. */
    checkedAt: timestamp({ withTimezone: true }).notNull(),
    /** When the last request to the store ended, with or without an answer. */
    requestedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('subscription_user_id_index').on(table.userId)],
);

/** Purchases that a later one replaced. The store can still report them as running. */
export const replacedPurchaseTable = pgTable('replaced_purchase', {
  purchaseId: text().primaryKey(),
});

export type SubscriptionRow = typeof subscriptionTable.$inferSelect;
