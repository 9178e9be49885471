import { index, pgTable, point, text } from 'drizzle-orm/pg-core';

export const osmAddressTable = pgTable(
  'osm_address',
  {
    providerId: text().primaryKey(),
    address: text().notNull(),
    /** x is the longitude and y the latitude. */
    location: point({ mode: 'xy' }).notNull(),
  },
  (table) => [index('osm_address_location_index').using('gist', table.location)],
);

export type OsmAddressRow = typeof osmAddressTable.$inferSelect;
