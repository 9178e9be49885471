import { Images, ShapeSource, Style } from '@rnmapbox/maps';
import { memo, useMemo, type ComponentProps, type ReactNode, type Ref } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import type { PinCollections } from '../../hooks/usePinCollections';
import { buildMapLayers } from '../../map/layers/mapLayers';
import { toTextFreeLayers } from '../../map/layers/textFreeLayers';
import { CLUSTER_OPTIONS, OVERLAY_SOURCES, PLACE_SOURCES } from '../../map/sources';
import type { Theme } from '../../styles/themes';
import { MAP_IMAGE_SOURCES } from './mapImageSources';

const MAPBOX_FONTS = {
  name: ['DIN Pro Medium', 'Arial Unicode MS Regular'],
  count: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
};

const CLUSTER_PROPS = {
  cluster: CLUSTER_OPTIONS.cluster,
  clusterRadius: CLUSTER_OPTIONS.clusterRadius,
  clusterProperties: CLUSTER_OPTIONS.clusterProperties,
  clusterMaxZoomLevel: CLUSTER_OPTIONS.clusterMaxZoom,
  maxZoomLevel: CLUSTER_OPTIONS.maxzoom,
};

type StyleJson = ComponentProps<typeof Style>['json'];

function buildLayerJson(colors: Theme['colors'], hasGlyphs: boolean): StyleJson {
  const allLayers = buildMapLayers({ colors, fonts: MAPBOX_FONTS });
  const layers = hasGlyphs ? allLayers : toTextFreeLayers(allLayers);

  // The library's type requires `source-layer`, which a GeoJSON source does not use.
  return { layers: layers.map((layer) => ({ ...layer, 'source-layer': '' })) } as StyleJson;
}

interface MapboxPinsProps extends PinCollections {
  placeSourceRef: Ref<ShapeSource>;
  hasGlyphs: boolean;
}

/** The layers are not children of their sources, so that pins and their counts can be interleaved. */
export const MapboxPins = memo(function MapboxPins({
  placeCollection,
  overlayCollection,
  placeSourceRef,
  hasGlyphs,
}: MapboxPinsProps): ReactNode {
  const { colors } = useTheme();
  const layerJson = useMemo(() => buildLayerJson(colors, hasGlyphs), [colors, hasGlyphs]);

  return (
    <>
      <Images images={MAP_IMAGE_SOURCES} />
      <ShapeSource
        ref={placeSourceRef}
        id={PLACE_SOURCES.pins}
        shape={placeCollection}
        {...CLUSTER_PROPS}
      />
      <ShapeSource id={PLACE_SOURCES.labels} shape={placeCollection} {...CLUSTER_PROPS} />
      <ShapeSource id={OVERLAY_SOURCES.pins} shape={overlayCollection} />
      <ShapeSource id={OVERLAY_SOURCES.labels} shape={overlayCollection} />
      <Style json={layerJson} />
    </>
  );
});
