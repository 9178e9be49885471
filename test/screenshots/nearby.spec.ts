import type { Page } from '@playwright/test';

import { openScenario, openTab, pressButton, selectOption } from '../e2e/support/preview';
import { captureState } from './captureState';
import { expect, test } from './fixtures';

async function openNearby(page: Page, scenario: string) {
  await openScenario(page, scenario);
  await openTab(page, 'Lists');
  await selectOption(page, 'Nearby and due');
}

test('nearby: no location', async ({ page }) => {
  await openNearby(page, 'demo');

  await expect(page.getByText('What is due around you?')).toBeVisible();
  await captureState(page, 'nearby-no-location');
});

for (const [state, scenario, expectedText] of [
  ['populated', 'demo', 'places within 1 km'],
  ['long-names', 'long-names', 'places within 1 km'],
  ['locating', 'locating', 'Finding you…'],
  ['denied', 'location-denied', 'Location is off for Verdue'],
  ['services-off', 'location-off', 'Turn them on in your phone’s settings'],
  ['timeout', 'location-timeout', 'Your phone could not find you'],
  ['stale', 'location-stale', 'Old distances'],
  ['approximate', 'location-approximate', 'Your location is approximate'],
  ['none-in-radius', 'location-far', 'Nothing due within 1 km'],
  ['nothing-due', 'nothing-due', 'You have been everywhere lately'],
]) {
  test(`nearby: ${state}`, async ({ page }) => {
    await openNearby(page, scenario);

    await pressButton(page, 'Use my location');

    await expect(page.getByText(expectedText)).toBeVisible();
    await captureState(page, `nearby-${state}`);
  });
}
