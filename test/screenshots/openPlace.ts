import type { Page } from '@playwright/test';

import { openScenario, openTab, pressButton } from '../e2e/support/preview';

/** Opens the sheet of a place through the search of Lists, so that no cluster can hide it. */
export async function openListedPlace(page: Page, scenario: string, placeName: string) {
  await openScenario(page, scenario);
  await openTab(page, 'Lists');
  await pressButton(page, 'Search your places');
  await page.getByRole('textbox', { name: 'Search your places' }).fill(placeName);
  await page.getByRole('button', { name: placeName }).first().click();
}
