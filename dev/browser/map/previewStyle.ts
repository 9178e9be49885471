import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';

import type { PinCollections } from '../../../src/hooks/usePinCollections';
import { buildGridStyle } from '../../../src/map/gridStyle';
import { buildMapLayers } from '../../../src/map/layers/mapLayers';
import { toTextFreeLayers } from '../../../src/map/layers/textFreeLayers';
import { CLUSTER_OPTIONS, OVERLAY_SOURCES, PLACE_SOURCES } from '../../../src/map/sources';
import type { Theme } from '../../../src/styles/themes';
import { fonts } from '../../../src/styles/tokens';
import { buildCityStyle } from './cityStyle';

/** A style without `glyphs` makes MapLibre draw text with the page's own fonts. */
const PIN_FONTS = { name: [fonts.semibold], count: [fonts.bold] };

/** Returns the base map with the app's pins on top. As on a phone, the grid has no text. */
export function buildPreviewStyle(
  hasTiles: boolean,
  theme: Theme,
  { placeCollection, overlayCollection }: PinCollections,
): StyleSpecification {
  const baseStyle = hasTiles ? buildCityStyle(theme) : buildGridStyle(theme);
  const placeSource: SourceSpecification = {
    type: 'geojson',
    data: placeCollection,
    ...CLUSTER_OPTIONS,
  };
  const overlaySource: SourceSpecification = { type: 'geojson', data: overlayCollection };
  const layers = buildMapLayers({ colors: theme.colors, fonts: PIN_FONTS });
  const pinLayers = (hasTiles ? layers : toTextFreeLayers(layers)) as LayerSpecification[];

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
