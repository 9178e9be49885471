import { expect, test } from './support/fixtures';
import { openScenario, openTab, pressButton, selectOption } from './support/preview';

test.beforeEach(({ page }) => openScenario(page, 'large'));

test('"Where to go next" scrolls through 10,000 places with few rows mounted', async ({ page }) => {
  const rows = page.getByRole('button', { name: /^Visited today: / });
  await openTab(page, 'Lists');
  await rows.first().hover();

  await page.mouse.wheel(0, 50_000);

  await expect(page.getByText(/^Due in \d+ days/).first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
});

test('"Nearby and due" scrolls at 10,000 places', async ({ page }) => {
  await openTab(page, 'Lists');
  await selectOption(page, 'Nearby and due');
  await pressButton(page, 'Use my location');
  const distantRows = page.getByRole('button', { name: / [4-9]\d0 m / });
  await page.getByText(/places within 1 km/).hover();
  await expect(distantRows).toHaveCount(0);

  await page.mouse.wheel(0, 6000);

  await expect(distantRows.first()).toBeVisible();
});

test('an interval change recounts a group at 10,000 places', async ({ page }) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Groups/);
  await pressButton(page, /^Lunch Every/);

  await selectOption(page, '3 months');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Lunch Every 90 days/ })).not.toContainText('due');
});

test('the map opens a sheet and its history at 10,000 places', async ({ page }) => {
  await pressButton(page, /Go next/);

  await pressButton(page, 'History');

  await expect(page.getByText('No visits yet')).toBeVisible();
});
