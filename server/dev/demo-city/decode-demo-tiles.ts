// The @mapbox/mvt-fixtures package ships Montevideo's OpenStreetMap data, with all tags, as tiles.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import Pbf from 'pbf';

import { getCentroid } from '../../src/places/import/centroid.js';
import {
  getProviderId,
  type OsmElementType,
  type OsmFeature,
  type OsmTags,
} from '../../src/places/import/osm-feature.js';
import { isPlaceOrAddress } from '../../src/places/import/tag-mapping.js';

type Geometry = ReturnType<VectorTileFeature['toGeoJSON']>['geometry'];

const TILE_DIRECTORY = '@mapbox/mvt-fixtures/real-world/osm-qa-montevideo';
const TILE_ZOOM = 12;
const TILE_COLUMNS = [1408, 1409];
const TILE_ROWS = [2471, 2472];

const require = createRequire(import.meta.url);

export async function decodeDemoTiles(): Promise<OsmFeature[]> {
  const featuresByTile = await Promise.all(
    TILE_COLUMNS.flatMap((column) => TILE_ROWS.map((row) => decodeTile(column, row))),
  );

  return featuresByTile.flat();
}

async function decodeTile(column: number, row: number): Promise<OsmFeature[]> {
  const filePath = require.resolve(`${TILE_DIRECTORY}/${TILE_ZOOM}-${column}-${row}.mvt`);
  const layer = new VectorTile(new Pbf(await readFile(filePath))).layers.osm;
  const features: OsmFeature[] = [];

  for (let index = 0; index < layer.length; index++) {
    const tileFeature = layer.feature(index);
    const tags = getTags(tileFeature);
    if (!isPlaceOrAddress(tags)) {
      continue;
    }

    const { '@type': type, '@id': id } = tileFeature.properties;
    const { geometry } = tileFeature.toGeoJSON(column, row, TILE_ZOOM);
    const lines = getOutline(geometry).map((line) => line.map(([lng, lat]) => ({ lat, lng })));

    features.push({
      providerId: getProviderId(type as OsmElementType, Number(id)),
      tags,
      ...getCentroid(lines),
    });
  }

  return features;
}

/** Properties that start with @ are edit metadata. */
function getTags({ properties }: VectorTileFeature): OsmTags {
  return Object.fromEntries(
    Object.entries(properties)
      .filter(([key]) => !key.startsWith('@'))
      .map(([key, value]) => [key, String(value)]),
  );
}

function getOutline(geometry: Geometry): number[][][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
      return geometry.coordinates;
    case 'Polygon':
      return [geometry.coordinates[0]];
    case 'MultiPolygon':
      return geometry.coordinates.map(([outerRing]) => outerRing);
    case 'GeometryCollection':
      return geometry.geometries.flatMap(getOutline);
  }
}
