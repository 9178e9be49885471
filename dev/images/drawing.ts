import { PIN_PATH, STAR_PATH } from '../../src/styles/shapes';

/** In `PIN_PATH`, the tip is this far below the center of the head. */
const PIN_PATH_HEAD_HEIGHT = 17;
const STAR_PATH_SIZE = 24;

/** Moves the center of the star, or of the pin's head, to the origin. */
const CENTERING = 'translate(-12 -12)';

export interface Drawing {
  width: number;
  height: number;
  /** SVG elements. Their origin is the center of the image. */
  content: string;
}

/** Draws a pin whose head is centered on the origin and whose tip is `headHeight` below it. */
export function drawPin(
  headHeight: number,
  fill: string,
  outline = { color: 'none', width: 0 },
): string {
  const scale = headHeight / PIN_PATH_HEAD_HEIGHT;

  return `<path d="${PIN_PATH}" transform="scale(${scale}) ${CENTERING}" fill="${fill}"
    stroke="${outline.color}" stroke-width="${outline.width / scale}" stroke-linejoin="round" />`;
}

export function drawStar(size: number, fill: string): string {
  return `<path d="${STAR_PATH}" transform="scale(${size / STAR_PATH_SIZE}) ${CENTERING}" fill="${fill}" />`;
}

export function translateContent(offsetX: number, offsetY: number, content: string): string {
  return `<g transform="translate(${offsetX} ${offsetY})">${content}</g>`;
}

export function toSvg({ width, height, content }: Drawing, scale: number): string {
  return `<svg width="${width * scale}" height="${height * scale}"
    viewBox="${-width / 2} ${-height / 2} ${width} ${height}">${content}</svg>`;
}
