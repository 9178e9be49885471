import { sql } from 'drizzle-orm';

import type { Database, Transaction } from '../../database/database.js';
import { type OsmAddressRow, osmAddressTable } from '../osm-address.table.js';
import { type OsmPlaceRow, osmPlaceTable } from '../osm-place.table.js';
import type { OsmFeature } from './osm-feature.js';
import { buildAddressRow, buildPlaceRow } from './tag-mapping.js';

type Executor = Database | Transaction;

export interface SavedRows {
  places: OsmPlaceRow[];
  addresses: OsmAddressRow[];
}

/** Inserts or updates the place and the address of each feature. */
export async function saveFeatures(executor: Executor, features: OsmFeature[]): Promise<SavedRows> {
  // One statement cannot upsert a row twice, and merged extracts repeat elements.
  const uniqueFeatures = [...new Map(features.map((item) => [item.providerId, item])).values()];
  const places = uniqueFeatures.flatMap((feature) => buildPlaceRow(feature) ?? []);
  const addresses = uniqueFeatures.flatMap((feature) => buildAddressRow(feature) ?? []);

  await upsertPlaces(executor, places);
  await upsertAddresses(executor, addresses);

  return { places, addresses };
}

/** Refreshes the planner's statistics and merges the trigram index's pending entries. */
export async function vacuumPlaceTables(database: Database): Promise<void> {
  await database.execute(sql`VACUUM ANALYZE ${osmPlaceTable}, ${osmAddressTable}`);
}

// The rows travel as one JSON parameter, because a statement takes at most 65,535 parameters.
export async function upsertPlaces(executor: Executor, rows: OsmPlaceRow[]): Promise<void> {
  await executor
    .insert(osmPlaceTable)
    .select(
      sql`SELECT "providerId", name, "searchName", categories, point(x, y), address, hours
          FROM json_to_recordset(${JSON.stringify(rows)}) AS input (
            "providerId" text, name text, "searchName" text, categories text[],
            location json, address text, hours json
          ), json_to_record(location) AS coordinates (x float8, y float8)`,
    )
    .onConflictDoUpdate({
      target: osmPlaceTable.providerId,
      set: {
        name: sql`excluded.name`,
        searchName: sql`excluded.search_name`,
        categories: sql`excluded.categories`,
        location: sql`excluded.location`,
        address: sql`excluded.address`,
        hours: sql`excluded.hours`,
      },
    });
}

async function upsertAddresses(executor: Executor, rows: OsmAddressRow[]): Promise<void> {
  await executor
    .insert(osmAddressTable)
    .select(
      sql`SELECT "providerId", address, point(x, y)
          FROM json_to_recordset(${JSON.stringify(rows)}) AS input (
            "providerId" text, address text, location json
          ), json_to_record(location) AS coordinates (x float8, y float8)`,
    )
    .onConflictDoUpdate({
      target: osmAddressTable.providerId,
      set: { address: sql`excluded.address`, location: sql`excluded.location` },
    });
}
