import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Database } from '../../src/database/database.js';
import { getCircleBounds } from '../../src/places/geometry.js';
import type { OsmFeature } from '../../src/places/import/osm-feature.js';
import { saveFeatures, vacuumPlaceTables } from '../../src/places/import/save-features.js';
import { osmPlaceTable } from '../../src/places/osm-place.table.js';
import { isInBox } from '../../src/places/spatial-sql.js';
import { decodeDemoTiles } from './decode-demo-tiles.js';

const CACHE_FILE = fileURLToPath(new URL('../../.cache/demo-city.json', import.meta.url));
const CITY_CENTER = { lat: -34.9035, lng: -56.1612 };
const CITY_CENTER_RADIUS_M = 1_000;

/** Loads Montevideo's places and addresses, unless the database already has places there. */
export async function seedDemoCity(database: Database): Promise<void> {
  const centerBounds = getCircleBounds(CITY_CENTER, CITY_CENTER_RADIUS_M);
  const placeCount = await database.$count(
    osmPlaceTable,
    isInBox(osmPlaceTable.location, centerBounds),
  );
  if (placeCount > 0) {
    return;
  }

  const features = await loadDemoFeatures();
  const { places, addresses } = await database.transaction((transaction) =>
    saveFeatures(transaction, features),
  );
  await vacuumPlaceTables(database);

  console.log(`Seeded Montevideo: ${places.length} places and ${addresses.length} addresses`);
}

async function loadDemoFeatures(): Promise<OsmFeature[]> {
  if (existsSync(CACHE_FILE)) {
    return JSON.parse(await readFile(CACHE_FILE, 'utf8')) as OsmFeature[];
  }

  const features = await decodeDemoTiles();

  // The rename is atomic, so a server that starts at the same time never reads half a file.
  const temporaryFile = `${CACHE_FILE}.${process.pid}`;
  await mkdir(dirname(CACHE_FILE), { recursive: true });
  await writeFile(temporaryFile, JSON.stringify(features));
  await rename(temporaryFile, CACHE_FILE);

  return features;
}
