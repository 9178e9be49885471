import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';

import type { PinCollections } from '../../../src/hooks/usePinCollections';
import { buildMapLayers } from '../../../src/map/layers/mapLayers';
import { CLUSTER_OPTIONS, OVERLAY_SOURCES, PLACE_SOURCES } from '../../../src/map/sources';
import type { Theme } from '../../../src/styles/themes';
import { fonts } from '../../../src/styles/tokens';

/** A style without `glyphs` makes MapLibre draw text with the page's own fonts. */
const PIN_FONTS = { name: [fonts.semibold], count: [fonts.bold] };

/** Returns `baseStyle` with the app's sources and layers on top. */
export function buildPreviewStyle(
  baseStyle: StyleSpecification,
  { colors }: Theme,
  { placeCollection, overlayCollection }: PinCollections,
): StyleSpecification {
  const placeSource: SourceSpecification = {
    type: 'geojson',
    data: placeCollection,
    ...CLUSTER_OPTIONS,
  };
  const overlaySource: SourceSpecification = { type: 'geojson', data: overlayCollection };
  const pinLayers = buildMapLayers({ colors, fonts: PIN_FONTS }) as LayerSpecification[];

  return {
    ...baseStyle,
    transition: { duration: 0 },
    sources: {
      ...baseStyle.sources,
      [PLACE_SOURCES.pins]: placeSource,
      [PLACE_SOURCES.labels]: placeSource,
      [OVERLAY_SOURCES.pins]: overlaySource,
      [OVERLAY_SOURCES.labels]: overlaySource,
    },
    layers: [...baseStyle.layers, ...pinLayers],
  };
}
