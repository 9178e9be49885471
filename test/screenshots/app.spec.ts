import { openScenario, openTab } from '../e2e/support/preview';
import { captureState } from './captureState';
import { expect, test } from './fixtures';

test('app: splash', async ({ page }) => {
  await page.goto('/?scenario=splash');

  await expect(page.locator('.splash')).toBeVisible();
  await captureState(page, 'app-splash');
});

test('app: write error', async ({ page }) => {
  await openScenario(page, 'disk-full');
  await openTab(page, 'Lists');

  await page.getByRole('button', { name: 'Visited today: Horno Sur' }).click();

  await expect(page.getByText('Your latest changes are not saved yet')).toBeVisible();
  await captureState(page, 'app-write-error');
});

for (const [scenario, heading] of [
  ['corrupt-value', 'Some saved data could not be read'],
  ['storage-unreadable', 'Your places could not be opened'],
  ['crash', 'Something went wrong'],
]) {
  test(`app: ${scenario}`, async ({ page }) => {
    await page.goto(`/?scenario=${scenario}`);

    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureState(page, `app-${scenario}`);
  });
}
