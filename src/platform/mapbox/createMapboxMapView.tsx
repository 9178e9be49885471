import type { MapView } from '../../services/MapView';

export function createMapboxMapView(_accessToken: string | undefined): MapView {
  return () => null;
}
