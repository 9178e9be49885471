import type { Page } from '@playwright/test';

import { waitForMap } from '../e2e/support/map';
import { captureState } from './captureState';
import { expect } from './fixtures';

/** Captures a state once `expectedText` is visible and the map behind it is drawn. */
export async function captureMapState(page: Page, name: string, expectedText: string | RegExp) {
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await waitForMap(page);
  await captureState(page, name);
}
