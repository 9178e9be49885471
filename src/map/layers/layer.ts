/** The part of the style specification that Mapbox and MapLibre have in common. */
import { mapColors } from '../../styles/mapColors';
import type { Theme } from '../../styles/themes';
import type { PinKind } from '../features';
import { PIN_TIP_MARGIN, type MapImageName } from '../pinImages';

const NAME_TEXT_SIZE = 12;
const SHADOW_SPREAD = 4;

export type Expression = [operator: string, ...operands: unknown[]];

type StyleProperties = Record<string, unknown>;

export interface LayerStyle {
  type: 'circle' | 'symbol';
  layout?: StyleProperties;
  paint?: StyleProperties;
}

export interface Layer extends LayerStyle {
  id: string;
  source: string;
  filter: Expression;
  minzoom?: number;
}

export interface LayerOptions {
  colors: Theme['colors'];
  /** Font stacks that the base map can supply. */
  fonts: { name: string[]; count: string[] };
}

type FeatureKind = PinKind | 'cluster';
type LayerPart = 'halo' | 'shadow' | 'body' | 'star' | 'count' | 'name';

export function getLayerId(source: string, kind: FeatureKind, part: LayerPart): string {
  return `${source}-${kind}-${part}`;
}

/** Returns the layer that draws one part of the features of one kind. */
export function buildLayer(
  source: string,
  kind: FeatureKind,
  part: LayerPart,
  style: LayerStyle,
): Layer {
  return {
    id: getLayerId(source, kind, part),
    source,
    filter: kind === 'cluster' ? ['has', 'point_count'] : ['==', ['get', 'kind'], kind],
    ...style,
  };
}

export function buildCircleStyle(
  radius: number,
  color: string | Expression,
  paint?: StyleProperties,
): LayerStyle {
  return { type: 'circle', paint: { 'circle-radius': radius, 'circle-color': color, ...paint } };
}

export function buildShadowStyle(radius: number): LayerStyle {
  return buildCircleStyle(radius + SHADOW_SPREAD, mapColors.pinShadow, {
    'circle-blur': 0.5,
    'circle-translate': [0, 1.5],
  });
}

export function buildIconStyle(
  image: MapImageName | Expression,
  layout?: StyleProperties,
): LayerStyle {
  return {
    type: 'symbol',
    layout: { 'icon-image': image, 'icon-allow-overlap': true, 'icon-padding': 0, ...layout },
  };
}

/** Puts the pin's tip on the feature's coordinates. */
export function buildPinStyle(image: MapImageName, scale = 1): LayerStyle {
  return buildIconStyle(image, {
    'icon-size': scale,
    'icon-anchor': 'bottom',
    'icon-offset': [0, PIN_TIP_MARGIN],
  });
}

/** The name starts `offsetY` points below the feature, and is hidden where it would cover a pin. */
export function buildNameStyle({ colors, fonts }: LayerOptions, offsetY: number): LayerStyle {
  return {
    type: 'symbol',
    layout: {
      'text-field': ['get', 'label'],
      'text-font': fonts.name,
      'text-size': NAME_TEXT_SIZE,
      'text-anchor': 'top',
      'text-offset': [0, offsetY / NAME_TEXT_SIZE],
      'text-max-width': 9,
      'text-padding': 0,
    },
    paint: {
      'text-color': colors.text,
      'text-halo-color': colors.background,
      'text-halo-width': 1.4,
    },
  };
}
