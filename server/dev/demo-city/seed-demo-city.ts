import type { Database } from '../../src/database/database.js';
import { osmPlaceTable } from '../../src/places/osm-place.table.js';

export async function seedDemoCity(database: Database): Promise<void> {
  console.log(`The database holds ${await database.$count(osmPlaceTable)} places`);
}
