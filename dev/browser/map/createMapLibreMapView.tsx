import type { MapView } from '../../../src/services/MapView';

export function createMapLibreMapView(_options: { hasTiles: boolean }): MapView {
  return () => null;
}
