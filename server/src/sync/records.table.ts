import {
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { userTable } from '../auth/user.table.js';

/** These timestamps come from the client's clock. */
const recordColumns = {
  id: uuid().primaryKey(),
  updatedAt: timestamp({ withTimezone: true }).notNull(),
  deletedAt: timestamp({ withTimezone: true }),
};

const authorColumns = {
  createdAt: timestamp({ withTimezone: true }).notNull(),
  /** A user code. */
  createdBy: text().notNull(),
};

// `group` is a reserved word in PostgreSQL.
export const groupTable = pgTable(
  'place_group',
  {
    ...recordColumns,
    name: text().notNull(),
    intervalDays: integer().notNull(),
    color: text().notNull(),
    ownerCode: text()
      .notNull()
      .references(() => userTable.userCode),
  },
  (table) => [index('place_group_owner_code_index').on(table.ownerCode)],
);

export const placeTable = pgTable(
  'place',
  {
    ...recordColumns,
    ...authorColumns,
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text(),
    note: text(),
    providerId: text(),
    hoursJson: text(),
    groupId: uuid()
      .notNull()
      .references(() => groupTable.id, { onDelete: 'cascade' }),
    groupUpdatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('place_group_id_index').on(table.groupId),
    index('place_created_by_index').on(table.createdBy),
  ],
);

export const visitTable = pgTable(
  'visit',
  {
    ...recordColumns,
    ...authorColumns,
    placeId: uuid()
      .notNull()
      .references(() => placeTable.id, { onDelete: 'cascade' }),
    date: date().notNull(),
  },
  (table) => [
    index('visit_place_id_index').on(table.placeId),
    index('visit_created_by_index').on(table.createdBy),
  ],
);

export type RecordTable = typeof groupTable | typeof placeTable | typeof visitTable;
export type GroupRow = typeof groupTable.$inferSelect;
export type PlaceRow = typeof placeTable.$inferSelect;
export type VisitRow = typeof visitTable.$inferSelect;
