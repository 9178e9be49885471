import type { ComponentType, Ref } from 'react';

import type { Bounds, Camera, Coordinates } from '../domain/geo';
import type { PlaceStatus } from '../domain/placeStatus';

/** The categories that the map has an icon for. */
export type MarkerCategory =
  'cafe' | 'restaurant' | 'fast_food' | 'bar' | 'bakery' | 'dessert' | 'park' | 'culture';

export interface SearchMarker extends Coordinates {
  providerId: string;
  name: string;
  category: MarkerCategory;
}

export interface CameraTarget extends Coordinates {
  /** Defaults to the current zoom. */
  zoom?: number;
  /** How many points above the center of the view the target lands, to clear a sheet. */
  offsetY?: number;
}

export interface MapViewHandle {
  moveCamera(target: CameraTarget): void;
  /** The camera's position is always the center of the view. */
  getCamera(): Promise<Camera>;
  getVisibleBounds(): Promise<Bounds>;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: Camera;
  places: readonly PlaceStatus[];
  /** Drawn enlarged and outside any cluster, whether or not it is in `places`. */
  selectedPlace: PlaceStatus | null;
  draftPin: Coordinates | null;
  searchMarkers: readonly SearchMarker[];
  userPosition: (Coordinates & { isStale: boolean }) | null;
  /** The height of the controls over the bottom edge. The logo and attribution stay above them. */
  bottomInset: number;
  onMapPress: (coordinates: Coordinates) => void;
  onMapLongPress: (coordinates: Coordinates) => void;
  /** Receives several IDs when zooming in cannot separate the places. */
  onPlacesPress: (placeIds: string[]) => void;
  onSearchMarkerPress: (providerId: string) => void;
  /** Called once the camera has come to rest. */
  onCameraChange: (camera: Camera) => void;
  /** Called once, when the map falls back to the blank grid. */
  onUnavailable: () => void;
}

/**
 * Fills its parent. A tap on a cluster expands it, without a callback.
 * The handle works from the first render, before the map has loaded.
 */
export type MapView = ComponentType<MapViewProps>;
