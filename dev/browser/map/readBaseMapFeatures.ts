/** Runs in Node. Selects the OpenStreetMap features that the preview's base map draws. */
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import type { Feature, Geometry } from 'geojson';
import { readFileSync } from 'node:fs';
import Pbf from 'pbf';

import { FIXTURE_TILES } from './previewAssets';

const FIXTURE_DIRECTORY = '@mapbox/mvt-fixtures/real-world/osm-qa-montevideo';
const LINE = 2;
const POLYGON = 3;

const TAG_RULES = [
  { kind: 'avenue', type: LINE, tag: 'highway', pattern: /^(motorway|trunk|primary|secondary)$/ },
  {
    kind: 'street',
    type: LINE,
    tag: 'highway',
    pattern: /tertiary|residential|unclassified|living_street|pedestrian|_link/,
  },
  { kind: 'path', type: LINE, tag: 'highway', pattern: /footway|path|cycleway|service/ },
  { kind: 'building', type: POLYGON, tag: 'building', pattern: /./ },
  { kind: 'park', type: POLYGON, tag: 'leisure', pattern: /park|garden|golf_course|pitch/ },
  {
    kind: 'park',
    type: POLYGON,
    tag: 'landuse',
    pattern: /grass|forest|cemetery|recreation|green/,
  },
  { kind: 'beach', type: POLYGON, tag: 'natural', pattern: /beach/ },
  { kind: 'water', type: POLYGON, tag: 'natural', pattern: /water/ },
] as const;

export type BaseMapKind = (typeof TAG_RULES)[number]['kind'];
export type BaseMapFeature = Feature<Geometry, { kind: BaseMapKind; name: string }>;

function findKind({ type, properties }: VectorTileFeature): BaseMapKind | undefined {
  return TAG_RULES.find(
    (rule) => rule.type === type && rule.pattern.test(String(properties[rule.tag] ?? '')),
  )?.kind;
}

function readFixtureTile(column: number, row: number): BaseMapFeature[] {
  const filePath = require.resolve(
    `${FIXTURE_DIRECTORY}/${FIXTURE_TILES.zoom}-${column}-${row}.mvt`,
  );
  const { layers } = new VectorTile(new Pbf(readFileSync(filePath)));
  const tileFeatures = Object.values(layers).flatMap((layer) =>
    Array.from({ length: layer.length }, (_, index) => layer.feature(index)),
  );

  return tileFeatures.flatMap((tileFeature) => {
    const kind = findKind(tileFeature);

    if (!kind) {
      return [];
    }

    const { geometry } = tileFeature.toGeoJSON(column, row, FIXTURE_TILES.zoom);
    const name = String(tileFeature.properties.name ?? '');

    return { type: 'Feature', geometry, properties: { kind, name } };
  });
}

export function readBaseMapFeatures(): BaseMapFeature[] {
  const { columns, rows } = FIXTURE_TILES;

  return columns.flatMap((column) => rows.flatMap((row) => readFixtureTile(column, row)));
}
