/** Writes the preview's base map tiles and pin images into its git-ignored public directory. */
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { cpSync, existsSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSeaFeature } from '../browser/map/buildSeaFeature';
import {
  FIXTURE_TILES,
  IMAGES_PATH,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  SEA_TILE_ROW,
  TILES_PATH,
} from '../browser/map/previewAssets';
import { readBaseMapFeatures } from '../browser/map/readBaseMapFeatures';

const PUBLIC_DIRECTORY = path.resolve(__dirname, '../browser/public');
const MAP_IMAGE_DIRECTORY = path.resolve(__dirname, '../../assets/map');
const TILE_EXTENT = 8192;

/** Returns the columns or rows at `zoom` that cover the given ones of the fixture's zoom. */
function getCoveringIndexes(fixtureIndexes: number[], zoom: number): number[] {
  const scale = 2 ** (zoom - FIXTURE_TILES.zoom);
  const start = Math.floor(Math.min(...fixtureIndexes) * scale);
  const end = Math.ceil((Math.max(...fixtureIndexes) + 1) * scale);

  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

function writeTiles(outputDirectory: string): void {
  const landFeatures = readBaseMapFeatures();
  const tileIndex = new GeoJSONVT(
    { type: 'FeatureCollection', features: [...landFeatures, buildSeaFeature(landFeatures)] },
    { maxZoom: MAX_TILE_ZOOM, extent: TILE_EXTENT, buffer: 256, tolerance: 6 },
  );
  mkdirSync(outputDirectory, { recursive: true });

  for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom++) {
    for (const column of getCoveringIndexes(FIXTURE_TILES.columns, zoom)) {
      for (const row of getCoveringIndexes([...FIXTURE_TILES.rows, SEA_TILE_ROW], zoom)) {
        const city = tileIndex.getTile(zoom, column, row) ?? { features: [] };

        writeFileSync(
          path.join(outputDirectory, `${zoom}-${column}-${row}.pbf`),
          fromGeojsonVt({ city }, { version: 2, extent: TILE_EXTENT }),
        );
      }
    }
  }
}

/** Existing tiles are kept. Delete their directory to generate them again. */
export function generatePreviewAssets(): void {
  const tileDirectory = path.join(PUBLIC_DIRECTORY, TILES_PATH);

  cpSync(MAP_IMAGE_DIRECTORY, path.join(PUBLIC_DIRECTORY, IMAGES_PATH), { recursive: true });

  if (!existsSync(tileDirectory)) {
    // The rename keeps an interrupted run from leaving an incomplete tile directory.
    writeTiles(`${tileDirectory}.partial`);
    renameSync(`${tileDirectory}.partial`, tileDirectory);
  }
}
