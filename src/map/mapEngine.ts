import type { Feature, Point } from 'geojson';

import type { Camera } from '../domain/geo';
import type { MapViewHandle } from '../services/MapView';
import { getTargetCamera, getViewBounds, type ViewSize } from './projection';

export const CAMERA_ANIMATION_MS = 450;

export type ClusterFeature = Feature<Point, { cluster_id: number; point_count: number }>;

export interface ScreenRect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** What the shared map behavior needs from a map library. */
export interface MapEngine {
  getCamera(): Camera;
  getViewSize(): ViewSize;
  animateCamera(camera: Camera): void;
  queryFeatures(rect: ScreenRect, layerIds: string[]): Promise<Feature[]>;
  getClusterExpansionZoom(cluster: ClusterFeature): Promise<number>;
  getClusterLeaves(cluster: ClusterFeature, limit: number): Promise<Feature[]>;
}

export function createMapHandle(engine: MapEngine): MapViewHandle {
  return {
    moveCamera: (target) => engine.animateCamera(getTargetCamera(target, engine.getCamera().zoom)),
    getCamera: async () => engine.getCamera(),
    getVisibleBounds: async () => getViewBounds(engine.getCamera(), engine.getViewSize()),
  };
}
