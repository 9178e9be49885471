import { Camera, MapView, type MapState, type ScreenPointPayload } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePinCollections } from '../../hooks/usePinCollections';
import { handleMapPress } from '../../map/handleMapPress';
import { MAX_ZOOM, MIN_ZOOM, toCoordinates } from '../../map/projection';
import type { MapViewProps } from '../../services/MapView';
import { spacing } from '../../styles/tokens';
import { toCameraStop, type MapboxEngine } from './MapboxEngine';
import { MapboxPins } from './MapboxPins';
import type { BaseStyle } from './useBaseStyle';

/** A stalled style request reports no error, and no pin is drawn until it ends. */
export const STYLE_LOAD_TIMEOUT_MS = 8000;

const LOGO_WIDTH = 88;

interface MapboxSurfaceProps {
  engine: MapboxEngine;
  baseStyle: BaseStyle;
  mapProps: MapViewProps;
  onCameraMove: () => void;
  onStyleError: () => void;
}

/** One native map view, which loads one style. */
export function MapboxSurface({
  engine,
  baseStyle,
  mapProps,
  onCameraMove,
  onStyleError,
}: MapboxSurfaceProps): ReactNode {
  const { mapRef, cameraRef, placeSourceRef } = engine;
  const pinCollections = usePinCollections(mapProps);
  const [initialStop] = useState(() => toCameraStop(engine.getCamera()));
  const safeAreaInsets = useSafeAreaInsets();

  // iOS measures an ornament's margin from the safe area, and Android from the edge of the view.
  const nativeInset = Platform.OS === 'ios' ? safeAreaInsets.bottom : 0;
  const ornamentBottom = Math.max(0, mapProps.bottomInset - nativeInset) + spacing.xs;

  /** Reports the camera, because a move requested during the load caused no native event. */
  function handleStyleLoaded(): void {
    engine.markLoaded();
    onCameraMove();
  }

  /** After the style has loaded, an error concerns a single tile or glyph range. */
  function handleLoadError(): void {
    if (!engine.isLoaded()) {
      onStyleError();
    }
  }

  function handleCameraChanged({ properties }: MapState): void {
    if (engine.isLoaded()) {
      engine.recordCamera({ ...toCoordinates(properties.center), zoom: properties.zoom });
      onCameraMove();
    }
  }

  function handlePress({ geometry, properties }: Feature<Point, ScreenPointPayload>): void {
    const coordinates = toCoordinates(geometry.coordinates);
    const point = { x: properties.screenPointX, y: properties.screenPointY };

    // A query fails when the source is replaced during the tap. The next tap works.
    handleMapPress(engine, { coordinates, point }, mapProps).catch((error: unknown) =>
      console.warn('Map press query failed', error),
    );
  }

  const onLoadTimeout = useEffectEvent(handleLoadError);

  useEffect(() => {
    const timerId = setTimeout(() => onLoadTimeout(), STYLE_LOAD_TIMEOUT_MS);

    return () => clearTimeout(timerId);
  }, []);

  return (
    <MapView
      {...baseStyle}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // An Android SurfaceView does not take part in screen transitions.
      surfaceView={false}
      logoPosition={{ bottom: ornamentBottom, left: spacing.lg }}
      attributionPosition={{ bottom: ornamentBottom, left: spacing.lg + LOGO_WIDTH }}
      onDidFinishLoadingStyle={handleStyleLoaded}
      onMapLoadingError={handleLoadError}
      onCameraChanged={handleCameraChanged}
      onPress={handlePress}
      onLongPress={({ geometry }) => mapProps.onMapLongPress(toCoordinates(geometry.coordinates))}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={initialStop}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <MapboxPins
        {...pinCollections}
        placeSourceRef={placeSourceRef}
        hasGlyphs={'styleURL' in baseStyle}
      />
    </MapView>
  );
}
