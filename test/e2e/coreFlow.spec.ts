import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { swipeVisit } from './support/history';
import { getPinColor, tapMap, tapPin } from './support/map';
import { openScenario, openTab, pressButton } from './support/preview';

const NEVER_VISITED_GREEN = '#2BFF66';
const RED = '#DB2424';
const YELLOW = '#DBDB24';

async function addPlace(page: Page, name: string, point: { x: number; y: number }) {
  await tapMap(page, point);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Add place' })).toBeHidden();
}

test('an added place and its visit change colors and ranking, and survive a reload', async ({
  page,
}) => {
  await openScenario(page, 'fresh');
  await addPlace(page, 'First Place', { x: 100, y: 220 });
  await addPlace(page, 'Second Place', { x: 280, y: 380 });
  await tapPin(page, 'First Place');
  await pressButton(page, 'Visited today');
  await pressButton(page, 'Close');

  await page.reload();

  await expect.poll(() => getPinColor(page, 'First Place')).toBe(RED);
  await expect.poll(() => getPinColor(page, 'Second Place')).toBe(NEVER_VISITED_GREEN);
  await openTab(page, 'Lists');
  await expect(page.getByRole('button', { name: /Top pick today Second Place/i })).toBeVisible();
});

test('a visit dated five days ago turns the pin yellow', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-20T12:00');
  await openScenario(page, 'demo');
  await tapPin(page, 'Noodle Yard');

  await pressButton(page, 'Visited on…');
  await pressButton(page, '15 January');
  await pressButton(page, 'Record visit');
  await pressButton(page, 'Close');

  await expect.poll(() => getPinColor(page, 'Noodle Yard')).toBe(YELLOW);
});

test('Undo restores a visit that was deleted with a swipe', async ({ page }) => {
  await openScenario(page, 'demo');
  await tapPin(page, 'Mercado Verde');
  await pressButton(page, 'History');
  await swipeVisit(page, /^5 days ago/);
  await pressButton(page, /^Delete the visit/);
  await expect(page.getByText('11 visits')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByText('12 visits')).toBeVisible();
});

test('a visit slides the rows to their new positions', async ({ page }) => {
  await openScenario(page, 'demo');
  await openTab(page, 'Lists');
  const animatedTexts = await page.evaluateHandle(() => {
    const texts: string[] = [];
    document.addEventListener('animationstart', ({ target }) => texts.push(target.textContent));

    return texts;
  });

  await pressButton(page, 'Visited today: Horno Sur');

  await expect
    .poll(() => animatedTexts.jsonValue())
    .toContainEqual(expect.stringContaining('Casa Milanesa'));
});
