/** The due scale as style expressions, so that the map computes each pin's color natively. */
import { getDueColor, getLabelColor } from '../../styles/dueColor';
import { NEVER_VISITED_RATIO } from '../features';
import type { Expression } from './layer';

const COLOR_STEP_COUNT = 20;
const LABEL_STEP_COUNT = 200;

function sampleRatios(stepCount: number): number[] {
  return Array.from({ length: stepCount + 1 }, (_, index) => index / stepCount);
}

function buildDueColorExpression(ratioProperty: string): Expression {
  return [
    'interpolate',
    ['linear'],
    ['get', ratioProperty],
    ...sampleRatios(COLOR_STEP_COUNT).flatMap((ratio) => [ratio, getDueColor(ratio)]),
    NEVER_VISITED_RATIO,
    getDueColor(Infinity),
  ];
}

function buildDayCountColorExpression(): Expression {
  const stops = sampleRatios(LABEL_STEP_COUNT)
    .map((ratio) => ({ ratio, color: getLabelColor(getDueColor(ratio)) }))
    .filter(({ color }, index, samples) => color !== samples[index - 1]?.color)
    .flatMap(({ ratio, color }) => [ratio, color]);

  // The first output of a step expression has no input.
  return ['step', ['get', 'dueRatio'], ...stops.slice(1)];
}

export const PLACE_COLOR = buildDueColorExpression('dueRatio');
export const CLUSTER_COLOR = buildDueColorExpression('maxDueRatio');
export const DAY_COUNT_COLOR = buildDayCountColorExpression();
