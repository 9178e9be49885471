import type { Database } from '../../src/database/database.js';
import {
  getProviderId,
  type OsmFeature,
  type OsmTags,
} from '../../src/places/import/osm-feature.js';
import { osmAddressTable } from '../../src/places/osm-address.table.js';
import { osmPlaceTable } from '../../src/places/osm-place.table.js';

/** At 60°N a degree of longitude is half as long as a degree of latitude. */
export const CENTER = { lat: 60, lng: 25 };

const METERS_PER_LATITUDE_DEGREE = 111_195;

let nextNodeId = 1;

export function getOffsetPoint({ northM = 0, eastM = 0 }) {
  return {
    lat: CENTER.lat + northM / METERS_PER_LATITUDE_DEGREE,
    lng: CENTER.lng + (2 * eastM) / METERS_PER_LATITUDE_DEGREE,
  };
}

export function buildFeature(tags: OsmTags, coordinates = CENTER): OsmFeature {
  return { providerId: getProviderId('node', nextNodeId++), tags, ...coordinates };
}

export function buildCafe(name: string, coordinates = CENTER) {
  return buildFeature({ amenity: 'cafe', name }, coordinates);
}

export async function deleteOsmRows(database: Database) {
  await database.delete(osmPlaceTable);
  await database.delete(osmAddressTable);
}
