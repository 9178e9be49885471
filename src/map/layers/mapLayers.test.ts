import {
  createExpression,
  featureFilter,
  latest,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';
import Color from 'color';

import { getDueColor } from '../../styles/dueColor';
import { lightTheme } from '../../styles/themes';
import { buildPlaceCollection, NEVER_VISITED_RATIO } from '../features';
import { buildGridStyle } from '../gridStyle';
import { CLUSTER_OPTIONS, OVERLAY_SOURCES, PLACE_SOURCES } from '../sources';
import { CLUSTER_COLOR, DAY_COUNT_COLOR, PLACE_COLOR } from './dueColorExpressions';
import { getLayerId } from './layer';
import { buildMapLayers } from './mapLayers';
import { isTextLayer, toTextFreeLayers } from './textFreeLayers';

const FONTS = { name: ['Name Font'], count: ['Count Font'] };
const YEAR_OF_RATIOS = Array.from({ length: 366 }, (_, daysSince) => daysSince / 365);

const layers = buildMapLayers({ colors: lightTheme.colors, fonts: FONTS });

function evaluateColor(expression: unknown, properties: object) {
  const { value } = createExpression(expression, latest.paint_circle['circle-color']);

  return Color(value.evaluate({ zoom: 14 }, { properties }).toString());
}

function listPlaceImages(properties: object) {
  return layers
    .filter(({ source }) => source === PLACE_SOURCES.pins)
    .filter(({ filter }) => featureFilter(filter).filter({ zoom: 14 }, { properties }))
    .flatMap(({ layout }) => layout?.['icon-image'] ?? []);
}

it.each([
  ['with text', layers],
  ['without text', toTextFreeLayers(layers)],
])('is a valid style %s', (_variant, pinLayers) => {
  const grid = buildGridStyle(lightTheme);
  const source = { type: 'geojson', data: buildPlaceCollection([]), ...CLUSTER_OPTIONS };
  const sourceIds = [...Object.values(PLACE_SOURCES), ...Object.values(OVERLAY_SOURCES)];

  const errors = validateStyleMin({
    ...grid,
    sources: Object.fromEntries(sourceIds.map((sourceId) => [sourceId, source])),
    layers: [...grid.layers, ...pinLayers],
  });

  expect(errors).toEqual([]);
});

it('draws no pin from a source that also has text', () => {
  const textSources = layers.filter(isTextLayer).map(({ source }) => source);

  expect(
    layers.filter((layer) => !isTextLayer(layer) && textSources.includes(layer.source)),
  ).toEqual([]);
});

it('draws never-visited pins over all other unselected places', () => {
  const topLayer = layers.findLast(({ source }) => Object.values(PLACE_SOURCES).includes(source));

  expect(topLayer.layout['icon-image']).toBe('pin-never-visited');
});

it('colors a disc within one degree of the hue of its due ratio', () => {
  const hueErrors = YEAR_OF_RATIOS.map((dueRatio) =>
    Math.abs(evaluateColor(PLACE_COLOR, { dueRatio }).hue() - 120 * dueRatio),
  );

  expect(Math.max(...hueErrors)).toBeLessThan(1);
});

it('gives a day count a contrast of 4.5 on every disc', () => {
  const contrasts = YEAR_OF_RATIOS.map((dueRatio) =>
    evaluateColor(DAY_COUNT_COLOR, { dueRatio }).contrast(evaluateColor(PLACE_COLOR, { dueRatio })),
  );

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});

it.each([
  [0.5, getDueColor(0.5)],
  [NEVER_VISITED_RATIO, lightTheme.colors.neverVisited],
])('rings a cluster with maxDueRatio %d in %s', (maxDueRatio, expected) => {
  expect(evaluateColor(CLUSTER_COLOR, { maxDueRatio }).hex()).toBe(expected);
});

it('puts a star only on a cluster that has a never-visited place', () => {
  expect(listPlaceImages({ point_count: 2, maxDueRatio: NEVER_VISITED_RATIO })).toEqual([
    'cluster-star',
  ]);
  expect(listPlaceImages({ point_count: 2, maxDueRatio: 1 })).toEqual([]);
});

it.each([
  [false, '#1A73E8'],
  [true, '#8A9094'],
])("colors the user's dot with isStale %s in %s", (isStale, expected) => {
  const dot = layers.find(
    ({ id }) => id === getLayerId(OVERLAY_SOURCES.pins, 'userPosition', 'body'),
  );

  expect(evaluateColor(dot.paint['circle-color'], { isStale }).hex()).toBe(expected);
});
