import type { DueState } from '../../domain/due';
import { mapColors } from '../../styles/mapColors';
import { PIN_HEAD_HEIGHTS } from '../pinImages';
import type { SourceIds } from '../sources';
import { DAY_COUNT_COLOR, PLACE_COLOR } from './dueColorExpressions';
import {
  buildCircleStyle,
  buildLayer,
  buildNameStyle,
  buildPinStyle,
  buildShadowStyle,
  type Layer,
  type LayerOptions,
  type LayerStyle,
} from './layer';

const DISC_RADIUS = 12.5;
const DISC_OUTLINE_WIDTH = 2;
const DAY_COUNT_TEXT_SIZE = 12.5;
const LONG_DAY_COUNT_TEXT_SIZE = 10;
const PIN_NAME_OFFSET = 6;
const DISC_NAME_OFFSET = 17;

/** Further out, only the places worth a visit are named. */
const DISC_NAME_MIN_ZOOM = 15;

function buildDayCountStyle(
  { fonts }: LayerOptions,
  dueState: DueState,
  scale: number,
): LayerStyle {
  return {
    type: 'symbol',
    layout: {
      'text-field': ['get', 'dayCount'],
      'text-font': fonts.count,
      'text-size': [
        'case',
        ['>', ['length', ['get', 'dayCount']], 2],
        LONG_DAY_COUNT_TEXT_SIZE * scale,
        DAY_COUNT_TEXT_SIZE * scale,
      ],
      'text-allow-overlap': true,
      'text-padding': 5,
    },
    paint: {
      'text-color': DAY_COUNT_COLOR,
      'text-translate': [0, -PIN_HEAD_HEIGHTS[dueState] * scale],
    },
  };
}

/** Returns the names, and the layers of each due state, bottom first. */
export function buildPlaceLayers(
  options: LayerOptions,
  { pins, labels }: SourceIds,
  scale: number,
): Record<DueState | 'names', Layer[]> {
  const pinNameStyle = buildNameStyle(options, PIN_NAME_OFFSET * scale);
  const discNameStyle = buildNameStyle(options, DISC_NAME_OFFSET * scale);
  const discStyle = buildCircleStyle(DISC_RADIUS * scale, PLACE_COLOR, {
    'circle-stroke-color': mapColors.pinOutline,
    'circle-stroke-width': DISC_OUTLINE_WIDTH * scale,
  });

  return {
    names: [
      { ...buildLayer(labels, 'notYet', 'name', discNameStyle), minzoom: DISC_NAME_MIN_ZOOM },
      buildLayer(labels, 'due', 'name', pinNameStyle),
      buildLayer(labels, 'neverVisited', 'name', pinNameStyle),
    ],
    notYet: [
      buildLayer(
        pins,
        'notYet',
        'shadow',
        buildShadowStyle((DISC_RADIUS + DISC_OUTLINE_WIDTH) * scale),
      ),
      buildLayer(pins, 'notYet', 'body', discStyle),
      buildLayer(labels, 'notYet', 'count', buildDayCountStyle(options, 'notYet', scale)),
    ],
    due: [
      buildLayer(pins, 'due', 'body', buildPinStyle('pin-due', scale)),
      buildLayer(labels, 'due', 'count', buildDayCountStyle(options, 'due', scale)),
    ],
    neverVisited: [
      buildLayer(pins, 'neverVisited', 'body', buildPinStyle('pin-never-visited', scale)),
    ],
  };
}
