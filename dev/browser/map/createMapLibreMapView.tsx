import 'maplibre-gl/dist/maplibre-gl.css';

import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../src/components/Text';
import { createStylesHook, useTheme } from '../../../src/contexts/ThemeContext';
import { usePinCollections } from '../../../src/hooks/usePinCollections';
import type { MapView, MapViewProps } from '../../../src/services/MapView';
import { applyOpacity } from '../../../src/styles/applyOpacity';
import { radius, spacing } from '../../../src/styles/tokens';
import { buildPreviewStyle } from './previewStyle';
import { usePreviewMap } from './usePreviewMap';

/** Returns the browser's stand-in for Mapbox. Without tiles it shows the fallback grid. */
export function createMapLibreMapView({ hasTiles }: { hasTiles: boolean }): MapView {
  return function MapLibreMapView(props: MapViewProps): ReactNode {
    const theme = useTheme();
    const styles = useStyles();
    const containerRef = useRef<HTMLDivElement>(null);
    const map = usePreviewMap(containerRef, props);
    const { placeCollection, overlayCollection } = usePinCollections(props);
    const onUnavailable = useEffectEvent(props.onUnavailable);

    // MapLibre compares the styles, and applies only the difference.
    useEffect(() => {
      map?.setStyle(buildPreviewStyle(hasTiles, theme, { placeCollection, overlayCollection }));
    }, [map, theme, placeCollection, overlayCollection]);

    useEffect(() => {
      if (!hasTiles) {
        onUnavailable();
      }
    }, []);

    return (
      <View style={StyleSheet.absoluteFill}>
        <div ref={containerRef} style={{ flex: 1 }} />
        {hasTiles && (
          <Text
            variant="caption"
            color="textMuted"
            style={[styles.attribution, { bottom: props.bottomInset + spacing.xs }]}
          >
            © OpenStreetMap contributors
          </Text>
        )}
      </View>
    );
  };
}

const useStyles = createStylesHook(({ colors }) => ({
  attribution: {
    position: 'absolute',
    left: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(colors.background, 0.8),
    fontSize: 10,
    pointerEvents: 'none',
  },
}));
