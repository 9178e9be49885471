import { mapColors } from '../../styles/mapColors';
import { PIN_HEAD_HEIGHTS, SELECTED_PIN_SCALE } from '../pinImages';
import { OVERLAY_SOURCES, PLACE_SOURCES } from '../sources';
import { buildCircleStyle, buildIconStyle, buildLayer, getLayerId, type Layer } from './layer';

const PIN_DOT_RADIUS = 5;

function buildPinDotLayer(source: string, scale: number): Layer {
  const style = buildCircleStyle(PIN_DOT_RADIUS * scale, mapColors.pinOutline, {
    'circle-translate': [0, -PIN_HEAD_HEIGHTS.due * scale],
  });

  return buildLayer(source, 'due', 'count', style);
}

/** By the ID of the text layer that each replaces. */
const DOT_LAYERS: Record<string, Layer> = {
  [getLayerId(PLACE_SOURCES.labels, 'due', 'count')]: buildPinDotLayer(PLACE_SOURCES.pins, 1),
  [getLayerId(OVERLAY_SOURCES.labels, 'due', 'count')]: buildPinDotLayer(
    OVERLAY_SOURCES.pins,
    SELECTED_PIN_SCALE,
  ),
  [getLayerId(PLACE_SOURCES.labels, 'cluster', 'count')]: buildLayer(
    PLACE_SOURCES.pins,
    'cluster',
    'count',
    buildIconStyle('cluster-dots'),
  ),
};

export function isTextLayer(layer: Layer): boolean {
  return layer.layout?.['text-field'] !== undefined;
}

/** Adapts `layers` to the grid, which has no glyphs. Dots fill the pins and clusters that lose their count. */
export function toTextFreeLayers(layers: Layer[]): Layer[] {
  return layers
    .map((layer) => DOT_LAYERS[layer.id] ?? layer)
    .filter((layer) => !isTextLayer(layer));
}
