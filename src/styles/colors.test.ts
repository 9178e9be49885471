import Color from 'color';

import { getDueColor, getLabelColor } from './dueColor';
import { darkTheme, lightTheme } from './themes';
import { TONES } from './tones';

const SCALE_COLORS = Array.from({ length: 101 }, (_, percent) => getDueColor(percent / 100));

function getContrast(foreground: string, background: string) {
  return Color(foreground).contrast(Color(background));
}

it.each([
  [0, '#DB2424'],
  [0.5, '#DBDB24'],
  [1, '#158415'],
  [5, '#158415'],
  [Infinity, '#2BFF66'],
])('colors ratio %d as %s', (dueRatio, expectedColor) => {
  expect(getDueColor(dueRatio)).toBe(expectedColor);
});

it('makes the never-visited green brighter than every color of the scale', () => {
  const maxLuminance = Math.max(...SCALE_COLORS.map((color) => Color(color).luminosity()));

  expect(Color(getDueColor(Infinity)).luminosity()).toBeGreaterThan(maxLuminance);
});

it('gives every color of the scale a label with a contrast of 4.5', () => {
  expect(SCALE_COLORS.filter((color) => getContrast(getLabelColor(color), color) < 4.5)).toEqual(
    [],
  );
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, gradients }) => {
  const opaqueTones = Object.values(TONES).filter(
    ({ background }) => Color(colors[background]).alpha() === 1,
  );
  const surfaces = [colors.background, colors.surface, colors.surfaceMuted];

  it.each([
    ...opaqueTones.map(({ foreground, background }) => [foreground, colors[background]]),
    ...['text', 'textMuted', 'primary', 'error'].flatMap((name) =>
      surfaces.map((surface) => [name, surface]),
    ),
    ...gradients.header.map((stop) => ['onHeader', stop]),
    ...['onHero', 'onHeroMuted', 'heroAccent'].flatMap((name) =>
      gradients.hero.map((stop) => [name, stop]),
    ),
  ])('gives %s on %s a contrast of 4.5', (colorName, background) => {
    expect(getContrast(colors[colorName], background)).toBeGreaterThanOrEqual(4.5);
  });
});
