import { applyOpacity } from '../../src/styles/applyOpacity';
import { mapColors } from '../../src/styles/mapColors';
import { lightTheme } from '../../src/styles/themes';
import { drawPin, drawStar, translateContent, type Drawing } from './drawing';

const { colors, gradients } = lightTheme;
const IMAGE_SIZE = 1024;
const FULL_SIZE = `x="-50%" y="-50%" width="100%" height="100%"`;

/** Android shows only the central 66/108 of an adaptive icon under every mask. */
const ADAPTIVE_SCALE = 0.66;

const MARK_HEAD_HEIGHT = 400;
const MARK_STAR_SIZE = 310;

/** Raises the head, so that the whole pin is centered. */
const MARK_OFFSET_Y = -62;

function drawBackground(scale: number): string {
  const ringColor = applyOpacity(colors.neverVisited, 0.09);
  const halo = [325, 395].map((radius) => `<circle r="${radius}" fill="${ringColor}" />`).join('');

  return `
    <linearGradient id="ocean" x2="1" y2="1">
      <stop stop-color="${gradients.hero[0]}" /><stop offset="1" stop-color="${gradients.hero[1]}" />
    </linearGradient>
    <rect ${FULL_SIZE} fill="url(#ocean)" />
    <g transform="scale(${scale})">${translateContent(0, MARK_OFFSET_Y, halo)}</g>`;
}

function drawMark(scale: number, pinColor: string, starColor: string): string {
  const shadow = `filter: drop-shadow(0 16px 20px ${mapColors.pinShadow})`;
  const pin = `<g style="${shadow}">${drawPin(MARK_HEAD_HEIGHT, pinColor)}</g>`;
  const mark = translateContent(0, MARK_OFFSET_Y, pin + drawStar(MARK_STAR_SIZE, starColor));

  return `<g transform="scale(${scale})">${mark}</g>`;
}

function drawColoredMark(scale: number): string {
  return drawMark(scale, colors.neverVisited, colors.onNeverVisited);
}

/** Android reads only the alpha channel of a monochrome icon, so the star is cut out. */
function drawMonochromeMark(): string {
  return `<mask id="mark">${drawMark(ADAPTIVE_SCALE, 'white', 'black')}</mask>
    <rect ${FULL_SIZE} fill="white" mask="url(#mark)" />`;
}

function toDrawing(content: string): Drawing {
  return { width: IMAGE_SIZE, height: IMAGE_SIZE, content };
}

export const APP_DRAWINGS: Record<string, Drawing> = {
  icon: toDrawing(drawBackground(1) + drawColoredMark(1)),
  'adaptive-icon-background': toDrawing(drawBackground(ADAPTIVE_SCALE)),
  'adaptive-icon-foreground': toDrawing(drawColoredMark(ADAPTIVE_SCALE)),
  'adaptive-icon-monochrome': toDrawing(drawMonochromeMark()),
  splash: toDrawing(drawColoredMark(1)),
};
