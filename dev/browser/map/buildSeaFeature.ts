import type { Geometry, Position } from 'geojson';

import { toCoordinates } from '../../../src/map/projection';
import { TILE_BOUNDS } from './previewAssets';
import type { BaseMapFeature } from './readBaseMapFeatures';

const STRIP_WIDTH_DEGREES = 0.0012;
const SHORE_MARGIN_DEGREES = 0.0004;

function listPositions(geometry: Geometry): Position[] {
  switch (geometry.type) {
    case 'LineString':
      return geometry.coordinates;
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates.flat();
    default:
      return [];
  }
}

/** The fixture has no coastline. This approximates it by the southernmost point of each north-south strip. */
export function buildSeaFeature(landFeatures: BaseMapFeature[]): BaseMapFeature {
  const [west, south, east] = TILE_BOUNDS;
  const northToSouth = landFeatures
    .flatMap(({ geometry }) => listPositions(geometry).map(toCoordinates))
    .sort((first, second) => second.lat - first.lat);
  const southernmostByStrip = new Map(
    northToSouth.map((point) => [Math.round(point.lng / STRIP_WIDTH_DEGREES), point]),
  );
  const shore = [...southernmostByStrip.values()]
    .sort((first, second) => first.lng - second.lng)
    .map(({ lat, lng }) => [lng, lat - SHORE_MARGIN_DEGREES]);

  return {
    type: 'Feature',
    geometry: {
      type: 'Polygon',
      coordinates: [[[west, south], ...shore, [east, south], [west, south]]],
    },
    properties: { kind: 'water', name: '' },
  };
}
