/** A sheet opens and closes by animation, which needs a layout engine that Jest lacks. */
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openScenario, openTab, pressButton } from './support/preview';

function getTopPick(page: Page) {
  return page.getByRole('button', { name: /Top pick today/i });
}

function getSheetTitle(page: Page) {
  return page.getByRole('heading', { name: 'Café Lune' });
}

/** Hovering waits until the sheet has stopped moving. */
async function waitForSheet(page: Page) {
  await getSheetTitle(page).hover();
}

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'demo');
  await openTab(page, 'Lists');
});

test('stays open after a double tap on its place', async ({ page }) => {
  await getTopPick(page).dblclick({ delay: 80 });

  await waitForSheet(page);

  await expect(getSheetTitle(page)).toBeInViewport();
});

test('closes on a tap above it', async ({ page }) => {
  await getTopPick(page).click();
  await waitForSheet(page);

  await page.mouse.click(195, 150);

  await expect(getSheetTitle(page)).toBeHidden();
});

test('closes on a swipe down', async ({ page }) => {
  await getTopPick(page).click();
  await waitForSheet(page);

  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 10 });
  await page.mouse.up();

  await expect(getSheetTitle(page)).toBeHidden();
});

test('leaves the list usable when History was opened during the closing animation', async ({
  page,
}) => {
  await getTopPick(page).click();
  await waitForSheet(page);
  await page
    .getByRole('button', { name: /^(Close|History)$/ })
    .evaluateAll((buttons: HTMLElement[]) => buttons.forEach((button) => button.click()));
  await expect(page.getByText('On your list for')).not.toBeInViewport();

  await pressButton(page, 'Back');

  await expect(getTopPick(page)).toBeVisible();
});
