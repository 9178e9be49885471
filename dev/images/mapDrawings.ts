import iconCodePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import {
  CLUSTER_RADIUS,
  PIN_HEAD_HEIGHTS,
  PIN_TIP_MARGIN,
  type MapImageName,
} from '../../src/map/pinImages';
import { mapColors } from '../../src/styles/mapColors';
import { getDueColor } from '../../src/styles/dueColor';
import { lightTheme } from '../../src/styles/themes';
import { drawPin, drawStar, translateContent, type Drawing } from './drawing';

const { colors } = lightTheme;
const LIGHT_OUTLINE = { color: mapColors.pinOutline, width: 2 };
const DARK_OUTLINE = { color: colors.onNeverVisited, width: 2.2 };

function addShadow(content: string): string {
  return `<g style="filter: drop-shadow(0 1px 1.2px ${mapColors.pinShadow})">${content}</g>`;
}

/** Positions a pin so that its tip is `PIN_TIP_MARGIN` above the bottom edge. */
function alignPin(headHeight: number, { width, height, content }: Drawing): Drawing {
  return {
    width,
    height,
    content: translateContent(0, height / 2 - PIN_TIP_MARGIN - headHeight, content),
  };
}

function drawNeverVisitedPin(): Drawing {
  const headHeight = PIN_HEAD_HEIGHTS.neverVisited;
  const halo = `<circle r="31" fill="${colors.neverVisitedHalo}" />`;
  const pin = addShadow(drawPin(headHeight, colors.neverVisited, DARK_OUTLINE));

  return alignPin(headHeight, {
    width: 64,
    height: 66,
    content: halo + pin + drawStar(23, colors.onNeverVisited),
  });
}

function drawDuePin(): Drawing {
  const content = addShadow(drawPin(PIN_HEAD_HEIGHTS.due, getDueColor(1), LIGHT_OUTLINE));

  return alignPin(PIN_HEAD_HEIGHTS.due, { width: 40, height: 48, content });
}

function drawDraftPin(): Drawing {
  const pin = addShadow(drawPin(PIN_HEAD_HEIGHTS.draft, colors.brandPin, LIGHT_OUTLINE));
  const plus = `<path d="M-8 0H8M0-8V8" stroke="${mapColors.pinOutline}" stroke-width="3.5" stroke-linecap="round" />`;

  return alignPin(PIN_HEAD_HEIGHTS.draft, { width: 48, height: 58, content: pin + plus });
}

/** Lies over a cluster's ring, and gives it the outline and star of the never-visited pin. */
function drawClusterStar(): Drawing {
  const stroke = `stroke="${DARK_OUTLINE.color}" stroke-width="1.8"`;
  const outline = `<circle r="${CLUSTER_RADIUS}" fill="none" ${stroke} />`;
  const badge = `<circle r="10.5" fill="${colors.neverVisited}" ${stroke} />${drawStar(14, colors.onNeverVisited)}`;

  return { width: 58, height: 58, content: outline + translateContent(16.5, -16.5, badge) };
}

function drawClusterDots(): Drawing {
  const dots = [-7, 0, 7].map(
    (centerX) => `<circle cx="${centerX}" r="2.4" fill="${mapColors.clusterDots}" />`,
  );

  return { width: 20, height: 6, content: dots.join('') };
}

function drawGridCell(): Drawing {
  return {
    width: 64,
    height: 64,
    content: `<path d="M-32-15.5H32M-32 16.5H32M-15.5-32V32M16.5-32V32" stroke="${mapColors.gridLine}" />`,
  };
}

function drawSearchMarker(iconName: keyof typeof iconCodePoints): Drawing {
  const disc = `<circle r="14.5" fill="${colors.brandPin}" stroke="${LIGHT_OUTLINE.color}" stroke-width="${LIGHT_OUTLINE.width}" />`;
  const icon = `<text font-family="Ionicons" font-size="16" text-anchor="middle" dominant-baseline="central"
    fill="${mapColors.pinOutline}">&#${iconCodePoints[iconName]};</text>`;

  return { width: 38, height: 38, content: addShadow(disc) + icon };
}

export const MAP_DRAWINGS: Record<MapImageName, Drawing> = {
  'pin-never-visited': drawNeverVisitedPin(),
  'pin-due': drawDuePin(),
  'pin-draft': drawDraftPin(),
  'cluster-star': drawClusterStar(),
  'cluster-dots': drawClusterDots(),
  grid: drawGridCell(),
  'search-cafe': drawSearchMarker('cafe'),
  'search-restaurant': drawSearchMarker('restaurant'),
  'search-fast-food': drawSearchMarker('fast-food'),
  'search-bar': drawSearchMarker('wine'),
  'search-bakery': drawSearchMarker('storefront'),
  'search-dessert': drawSearchMarker('ice-cream'),
  'search-park': drawSearchMarker('leaf'),
  'search-culture': drawSearchMarker('color-palette'),
};
