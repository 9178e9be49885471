import { mapColors } from '../../styles/mapColors';
import { OVERLAY_SOURCES } from '../sources';
import {
  buildCircleStyle,
  buildLayer,
  buildShadowStyle,
  type Expression,
  type Layer,
  type LayerOptions,
} from './layer';

const DOT_RADIUS = 6.5;
const DOT_OUTLINE_WIDTH = 3;
const HALO_RADIUS = 20;

/** The app draws its own dot, because Mapbox's location puck would read the location itself. */
export function buildUserPositionLayers({ colors }: LayerOptions): Layer[] {
  const { pins } = OVERLAY_SOURCES;
  const color: Expression = [
    'case',
    ['get', 'isStale'],
    mapColors.stalePosition,
    colors.userPosition,
  ];
  const haloStyle = buildCircleStyle(HALO_RADIUS, color, { 'circle-opacity': 0.2 });
  const dotStyle = buildCircleStyle(DOT_RADIUS, color, {
    'circle-stroke-color': mapColors.pinOutline,
    'circle-stroke-width': DOT_OUTLINE_WIDTH,
  });

  return [
    buildLayer(pins, 'userPosition', 'halo', haloStyle),
    buildLayer(pins, 'userPosition', 'shadow', buildShadowStyle(DOT_RADIUS + DOT_OUTLINE_WIDTH)),
    buildLayer(pins, 'userPosition', 'body', dotStyle),
  ];
}
