import { index, json, pgTable, point, text } from 'drizzle-orm/pg-core';

import type { OpeningHours, PlaceCategory } from './places.schemas.js';

export const osmPlaceTable = pgTable(
  'osm_place',
  {
    providerId: text().primaryKey(),
    name: text().notNull(),
    searchName: text().notNull(),
    categories: text().$type<PlaceCategory>().array().notNull(),
    /** x is the longitude and y the latitude. */
    location: point({ mode: 'xy' }).notNull(),
    address: text(),
    hours: json().$type<OpeningHours>(),
  },
  (table) => [
    // Drizzle lacks INCLUDE. Custom migrations make this index covering, and add one per category.
    index('osm_place_location_index').using('gist', table.location),
    index('osm_place_search_name_index').using(
      'gin',
      table.searchName.op('gin_trgm_ops'),
      table.categories,
    ),
  ],
);

export type OsmPlaceRow = typeof osmPlaceTable.$inferSelect;
