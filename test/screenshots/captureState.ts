import type { Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';

import { expect } from '../e2e/support/fixtures';
import { findSeriousViolations, findSmallTargets } from './accessibilityChecks';

const OUTPUT_DIRECTORY = 'screenshots';
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const VARIANTS = [
  { suffix: 'light', colorScheme: 'light', viewport: PHONE },
  { suffix: 'dark', colorScheme: 'dark', viewport: PHONE },
  { suffix: 'small', colorScheme: 'light', viewport: SMALL_PHONE },
] as const;

/** A spinner never yields two equal frames. */
const MAX_FRAME_COUNT = 6;
const FRAME_INTERVAL_MS = 250;

async function captureSettledFrame(page: Page) {
  let frame = await page.screenshot();

  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const previousFrame = frame;
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    frame = await page.screenshot();

    if (frame.equals(previousFrame)) {
      break;
    }
  }

  return frame;
}

/** Saves the page as `<name>.light.png`, `.dark.png` and `.small.png`, and checks its accessibility. */
export async function captureState(page: Page, name: string) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  for (const { suffix, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await writeFile(`${OUTPUT_DIRECTORY}/${name}.${suffix}.png`, await captureSettledFrame(page));

    expect.soft(await findSeriousViolations(page), `${name}.${suffix}`).toEqual([]);
    expect.soft(await findSmallTargets(page), `${name}.${suffix}`).toEqual([]);
  }

  await page.setViewportSize(PHONE);
}
