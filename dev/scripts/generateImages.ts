/** Renders the drawings in dev/images to the PNG files in assets. */
import { chromium, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_DRAWINGS } from '../images/appDrawings';
import { toSvg } from '../images/drawing';
import { MAP_DRAWINGS } from '../images/mapDrawings';
import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');
const ICON_FONT_PATH =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
const PAGE_STYLE = `<style>
  @font-face { font-family: Ionicons; src: url(data:font/ttf;base64,${readFileSync(ICON_FONT_PATH, 'base64')}); }
  body { margin: 0; }
</style>`;
const DENSITIES = [
  { scale: 1, suffix: '' },
  { scale: 2, suffix: '@2x' },
  { scale: 3, suffix: '@3x' },
];

async function writePng(page: Page, svg: string, fileName: string): Promise<void> {
  await page.setContent(PAGE_STYLE + svg);
  await page
    .locator('svg')
    .screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
}

async function generateImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });

  try {
    const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

    for (const [name, drawing] of Object.entries(APP_DRAWINGS)) {
      await writePng(page, toSvg(drawing, 1), `${name}.png`);
    }

    for (const [name, drawing] of Object.entries(MAP_DRAWINGS)) {
      for (const { scale, suffix } of DENSITIES) {
        await writePng(page, toSvg(drawing, scale), `map/${name}${suffix}.png`);
      }
    }
  } finally {
    await browser.close();
  }
}

void generateImages();
