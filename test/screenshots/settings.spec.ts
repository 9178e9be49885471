import { openScenario, openTab, pressButton } from '../e2e/support/preview';
import { captureState } from './captureState';
import { expect, test } from './fixtures';

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'demo');
  await openTab(page, 'Settings');
});

test('settings: signed out', async ({ page }) => {
  const locateSwitch = page.getByRole('switch', { name: /when the app opens/ });
  await expect(locateSwitch).not.toBeChecked();
  await captureState(page, 'settings-signed-out');

  await locateSwitch.click();
  await page
    .getByRole('link', { name: /OpenStreetMap contributors, ODbL/ })
    .scrollIntoViewIfNeeded();

  await captureState(page, 'settings-version');
});

test('settings: radius picker', async ({ page }) => {
  await pressButton(page, /^Nearby radius/);

  await expect(page.getByRole('radio', { name: '1 km' })).toBeChecked();
  await captureState(page, 'settings-radius');
});

test('settings: privacy', async ({ page }) => {
  await pressButton(page, 'Privacy');

  await expect(page.getByText('What leaves this phone')).toBeVisible();
  await captureState(page, 'settings-privacy');

  await page.getByText(/No link opens a group/).scrollIntoViewIfNeeded();

  await captureState(page, 'settings-privacy-plan');
});
