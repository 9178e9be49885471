import { DUE_STATES } from '../../domain/due';
import { SELECTED_PIN_SCALE } from '../pinImages';
import { OVERLAY_SOURCES, PLACE_SOURCES } from '../sources';
import { buildClusterLayers } from './clusterLayers';
import {
  buildIconStyle,
  buildLayer,
  buildNameStyle,
  buildPinStyle,
  getLayerId,
  type Layer,
  type LayerOptions,
} from './layer';
import { buildPlaceLayers } from './placeLayers';
import { buildUserPositionLayers } from './userPositionLayers';

const SEARCH_NAME_OFFSET = 20;

export const PRESSABLE_LAYER_IDS = [
  ...DUE_STATES.map((dueState) => getLayerId(PLACE_SOURCES.pins, dueState, 'body')),
  ...DUE_STATES.map((dueState) => getLayerId(OVERLAY_SOURCES.pins, dueState, 'body')),
  getLayerId(PLACE_SOURCES.pins, 'cluster', 'body'),
  getLayerId(OVERLAY_SOURCES.pins, 'searchMarker', 'body'),
];

/** Returns every layer that the app draws over the base map, bottom first. */
export function buildMapLayers(options: LayerOptions): Layer[] {
  const { pins, labels } = OVERLAY_SOURCES;
  const placeLayers = buildPlaceLayers(options, PLACE_SOURCES, 1);
  const selectedPlaceLayers = buildPlaceLayers(options, OVERLAY_SOURCES, SELECTED_PIN_SCALE);

  return [
    ...buildUserPositionLayers(options),
    ...placeLayers.names,
    buildLayer(labels, 'searchMarker', 'name', buildNameStyle(options, SEARCH_NAME_OFFSET)),
    ...placeLayers.notYet,
    ...buildClusterLayers(options),
    ...placeLayers.due,
    ...placeLayers.neverVisited,
    buildLayer(pins, 'searchMarker', 'body', buildIconStyle(['get', 'image'])),
    ...Object.values(selectedPlaceLayers).flat(),
    buildLayer(pins, 'draft', 'body', buildPinStyle('pin-draft')),
  ];
}
