/** The preview's base map of Montevideo, in place of Mapbox's light and dark styles. */
import type { FilterSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { Theme } from '../../../src/styles/themes';
import { fonts } from '../../../src/styles/tokens';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_BOUNDS, TILES_PATH } from './previewAssets';
import type { BaseMapKind } from './readBaseMapFeatures';

const LIGHT_PALETTE = {
  land: '#EFEBE4',
  park: '#DCE5D5',
  beach: '#F3EAD3',
  water: '#C9E0E8',
  building: '#E4DED4',
  road: '#FFFFFF',
  label: '#7D7972',
};

type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  land: '#151D21',
  park: '#192822',
  beach: '#22261F',
  water: '#0C2530',
  building: '#1D272C',
  road: '#2A363C',
  label: '#7F8E94',
};

function selectKind(kind: BaseMapKind): {
  source: string;
  'source-layer': string;
  filter: FilterSpecification;
} {
  return { source: 'city', 'source-layer': 'city', filter: ['==', ['get', 'kind'], kind] };
}

function buildAreaLayer(kind: BaseMapKind, color: string, minzoom = 0): LayerSpecification {
  return { ...selectKind(kind), id: kind, type: 'fill', minzoom, paint: { 'fill-color': color } };
}

/** `width` applies at zoom 14. */
function buildRoadLayer(
  kind: BaseMapKind,
  color: string,
  { width, minzoom }: { width: number; minzoom: number },
): LayerSpecification {
  return {
    ...selectKind(kind),
    id: kind,
    type: 'line',
    minzoom,
    layout: { 'line-cap': 'round' },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 1.6],
        ['zoom'],
        10,
        width / 8,
        14,
        width,
        19,
        width * 12,
      ],
    },
  };
}

function buildRoadNameLayer(
  kind: BaseMapKind,
  palette: Palette,
  minzoom: number,
): LayerSpecification {
  return {
    ...selectKind(kind),
    id: `${kind}-name`,
    type: 'symbol',
    minzoom,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 400,
      'text-field': ['get', 'name'],
      'text-font': [fonts.regular],
      'text-size': 10.5,
      'text-padding': 8,
    },
    paint: { 'text-color': palette.label, 'text-halo-color': palette.land, 'text-halo-width': 1 },
  };
}

export function buildCityStyle({ isDark }: Theme): StyleSpecification {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;

  return {
    version: 8,
    sources: {
      city: {
        type: 'vector',
        tiles: [`${window.location.origin}/${TILES_PATH}/{z}-{x}-{y}.pbf`],
        minzoom: MIN_TILE_ZOOM,
        maxzoom: MAX_TILE_ZOOM,
        bounds: TILE_BOUNDS,
      },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      buildAreaLayer('water', palette.water),
      buildAreaLayer('beach', palette.beach),
      buildAreaLayer('park', palette.park),
      buildAreaLayer('building', palette.building, 13),
      buildRoadLayer('path', palette.road, { width: 0.8, minzoom: 14 }),
      buildRoadLayer('street', palette.road, { width: 2.4, minzoom: 11 }),
      buildRoadLayer('avenue', palette.road, { width: 6, minzoom: 0 }),
      buildRoadNameLayer('street', palette, 14.5),
      buildRoadNameLayer('avenue', palette, 13),
    ],
  };
}
