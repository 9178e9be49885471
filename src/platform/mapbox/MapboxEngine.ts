import type { Camera as MapboxCamera, CameraStop, MapView, ShapeSource } from '@rnmapbox/maps';
import type { Feature, FeatureCollection } from 'geojson';
import { createRef } from 'react';
import { Dimensions } from 'react-native';

import type { Camera } from '../../domain/geo';
import {
  CAMERA_ANIMATION_MS,
  type ClusterFeature,
  type MapEngine,
  type ScreenRect,
} from '../../map/mapEngine';
import type { ViewSize } from '../../map/projection';

export function toCameraStop({ lat, lng, zoom }: Camera): CameraStop {
  return { centerCoordinate: [lng, lat], zoomLevel: zoom };
}

/** Outlives the native view, which is replaced for each style, and carries the camera to the next one. */
export class MapboxEngine implements MapEngine {
  readonly mapRef = createRef<MapView>();
  readonly cameraRef = createRef<MapboxCamera>();
  readonly placeSourceRef = createRef<ShapeSource>();

  private viewSize: ViewSize = Dimensions.get('window');
  private loadedMap: MapView | null = null;

  constructor(
    private camera: Camera,
    private readonly isMotionReduced: boolean,
  ) {}

  /** Until its style has loaded, a native view can drop camera moves and report a default camera. */
  isLoaded(): boolean {
    return this.loadedMap !== null && this.loadedMap === this.mapRef.current;
  }

  markLoaded(): void {
    this.loadedMap = this.mapRef.current;
    this.setNativeCamera(this.camera, 0);
  }

  recordCamera(camera: Camera): void {
    this.camera = camera;
  }

  recordViewSize(viewSize: ViewSize): void {
    this.viewSize = viewSize;
  }

  getCamera(): Camera {
    return this.camera;
  }

  getViewSize(): ViewSize {
    return this.viewSize;
  }

  animateCamera(camera: Camera): void {
    if (this.isLoaded()) {
      this.setNativeCamera(camera, this.isMotionReduced ? 0 : CAMERA_ANIMATION_MS);
    } else {
      this.recordCamera(camera);
    }
  }

  async queryFeatures(
    { top, left, bottom, right }: ScreenRect,
    layerIds: string[],
  ): Promise<Feature[]> {
    const collection = await this.mapRef.current?.queryRenderedFeaturesInRect(
      [top, left, bottom, right],
      [],
      layerIds,
    );

    return collection?.features ?? [];
  }

  getClusterExpansionZoom(cluster: ClusterFeature): Promise<number> {
    return this.getPlaceSource().getClusterExpansionZoom(cluster);
  }

  async getClusterLeaves(cluster: ClusterFeature, limit: number): Promise<Feature[]> {
    const leaves: FeatureCollection = await this.getPlaceSource().getClusterLeaves(
      cluster,
      limit,
      0,
    );

    return leaves.features;
  }

  private getPlaceSource(): ShapeSource {
    if (!this.placeSourceRef.current) {
      throw new Error('placeSourceRef is not attached to a mounted ShapeSource');
    }

    return this.placeSourceRef.current;
  }

  private setNativeCamera(camera: Camera, animationDuration: number): void {
    this.cameraRef.current?.setCamera({
      ...toCameraStop(camera),
      animationMode: animationDuration === 0 ? 'none' : 'easeTo',
      animationDuration,
    });
  }
}
