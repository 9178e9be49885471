import { tapPin, waitForMap } from '../e2e/support/map';
import { openScenario, pressButton } from '../e2e/support/preview';
import { captureState } from './captureState';
import { expect, test } from './fixtures';
import { openListedPlace } from './openPlace';

const MAP_STATES = [
  { state: 'never-visited', name: 'Café Lune', expected: 'On your list for 23 days' },
  { state: 'due', name: 'Noodle Yard', expected: '11 days overdue' },
  { state: 'not-due', name: 'Mercado Verde', expected: 'Due in 5 days' },
  { state: 'closed', name: 'La Higuera', expected: 'Closed · opens 19:00' },
  { state: 'hours-unknown', name: 'El Faro', expected: 'hours unknown' },
  { state: 'zero-days', name: 'Café Lune', button: 'Visited today', expected: 'First visit to' },
  {
    state: 'already-recorded',
    name: 'La Esquina',
    button: 'Visited today',
    expected: 'already recorded',
  },
  {
    state: 'week-hours',
    name: 'Mercado Verde',
    button: /Hours for the week/,
    expected: 'Wednesday',
  },
  { state: 'date-picker', name: 'Café Lune', button: 'Visited on…', expected: 'Record visit' },
  { state: 'delete', name: 'El Faro', button: 'Delete place', expected: 'Delete El Faro?' },
];

for (const { state, name, button, expected } of MAP_STATES) {
  test(`place sheet: ${state}`, async ({ page }) => {
    await openScenario(page, 'demo');

    await tapPin(page, name);
    if (button) {
      await pressButton(page, button);
    }

    await expect(page.getByText(expected)).toBeVisible();
    await waitForMap(page);
    await captureState(page, `place-sheet-${state}`);
  });
}

for (const [scenario, name] of [
  ['long-names', 'La Gran Parrilla'],
  ['shared-group', 'Mercado Verde'],
  ['shared-read-only', 'Mercado Verde'],
]) {
  test(`place sheet: ${scenario}`, async ({ page }) => {
    await openListedPlace(page, scenario, name);

    await expect(page.getByRole('heading', { name })).toBeVisible();
    await captureState(page, `place-sheet-${scenario}`);
  });
}

test('place sheet: closes soon', async ({ page }) => {
  await page.clock.setSystemTime(await page.evaluate(() => new Date().setHours(15, 5)));

  await openListedPlace(page, 'demo', 'Mercado Verde');

  await expect(page.getByRole('button', { name: /^Closes soon · 15:30/ })).toBeVisible();
  await captureState(page, 'place-sheet-closes-soon');
});

test('place sheet: stale distance', async ({ page }) => {
  await openScenario(page, 'location-stale');
  await pressButton(page, /my location/);

  await tapPin(page, 'Café Lune');

  await expect(page.getByRole('button', { name: /refresh location/ })).toBeVisible();
  await captureState(page, 'place-sheet-stale-distance');
});
