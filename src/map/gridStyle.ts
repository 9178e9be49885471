import type { Theme } from '../styles/themes';
import type { MapImageName } from './pinImages';

const GRID_IMAGE: MapImageName = 'grid';

interface GridStyle {
  version: 8;
  sources: Record<string, never>;
  layers: { id: string; type: 'background'; paint: Record<string, string> }[];
}

/** Returns the fallback base map, which needs no network and no access token. */
export function buildGridStyle({ colors }: Theme): GridStyle {
  return {
    version: 8,
    sources: {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': colors.background } },
      { id: 'grid', type: 'background', paint: { 'background-pattern': GRID_IMAGE } },
    ],
  };
}
