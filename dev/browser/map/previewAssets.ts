/** Describes the files that dev/scripts/generatePreviewAssets.ts writes into the public directory. */

export const TILES_PATH = 'generated/tiles';
export const IMAGES_PATH = 'generated/images';

export const MIN_TILE_ZOOM = 9;
export const MAX_TILE_ZOOM = 14;

/** The tiles of Montevideo that @mapbox/mvt-fixtures ships. */
export const FIXTURE_TILES = { zoom: 12, columns: [1407, 1408, 1409, 1410], rows: [2471, 2472] };

/** The row of open sea south of the fixture. */
export const SEA_TILE_ROW = 2473;

/** West, south, east and north, just inside the fixture's tiles and the sea row. */
export const TILE_BOUNDS: [number, number, number, number] = [-56.337, -35.029, -55.987, -34.814];
