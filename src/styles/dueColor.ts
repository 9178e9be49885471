import Color from 'color';

import { clampDueRatio, getDueHue } from '../domain/due';
import { lightTheme } from './themes';

const SATURATION = 72;
const BASE_LIGHTNESS = 50;
const DUE_LIGHTNESS = 30;
const DARKENING_START_RATIO = 0.5;
const MIN_TEXT_CONTRAST = 4.5;
const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** The scale darkens toward green, so that the never-visited green outshines all of it. */
export function getDueColor(dueRatio: number): string {
  if (dueRatio === Infinity) {
    return lightTheme.colors.neverVisited;
  }

  const darkening =
    Math.max(0, clampDueRatio(dueRatio) - DARKENING_START_RATIO) / (1 - DARKENING_START_RATIO);
  const lightness = BASE_LIGHTNESS - darkening * (BASE_LIGHTNESS - DUE_LIGHTNESS);

  return Color.hsl(getDueHue(dueRatio), SATURATION, lightness).hex();
}

export function getLabelColor(backgroundColor: string): string {
  return Color(WHITE).contrast(Color(backgroundColor)) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}
