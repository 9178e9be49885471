import { DEMO_CAMERA } from '../../dev/demo/demoData';
import { setMapCamera, tapPin } from '../e2e/support/map';
import { openScenario, pressButton, selectOption } from '../e2e/support/preview';
import { captureMapState } from './captureMapState';
import { test } from './fixtures';

for (const [state, scenario, expectedText] of [
  ['first-run', 'fresh', 'Add your first place'],
  ['nothing-due', 'nothing-due', 'Nothing due'],
  ['long-names', 'long-names', 'Go next'],
  ['unavailable', 'map-unavailable', 'Map unavailable'],
]) {
  test(`map: ${state}`, async ({ page }) => {
    await openScenario(page, scenario);

    await captureMapState(page, `map-${state}`, expectedText);
  });
}

for (const [state, scenario, expectedText] of [
  ['populated', 'demo', /^\d+\sm$/],
  ['locating', 'locating', 'Go next'],
  ['location-denied', 'location-denied', 'Location off — enable in settings'],
] as const) {
  test(`map: ${state}`, async ({ page }) => {
    await openScenario(page, scenario);

    await pressButton(page, 'Go to my location');

    await captureMapState(page, `map-${state}`, expectedText);
  });
}

test('map: clustered', async ({ page }) => {
  await openScenario(page, 'demo');

  await setMapCamera(page, { ...DEMO_CAMERA, zoom: 12.5 });

  await captureMapState(page, 'map-clustered', 'Go next');
});

test('map: filtered by group', async ({ page }) => {
  await openScenario(page, 'demo');

  await selectOption(page, 'Coffee');

  await captureMapState(page, 'map-filtered', 'Go next');
});

test('map: never visited only', async ({ page }) => {
  await openScenario(page, 'demo');

  await page.getByRole('switch', { name: 'Never visited only' }).click();

  await captureMapState(page, 'map-never-only', 'Go next');
});

test('map: filter with no places', async ({ page }) => {
  await openScenario(page, 'empty-group');

  await selectOption(page, 'Brunch');

  await captureMapState(page, 'map-empty-filter', 'No places in this group');
});

test('map: selected pin', async ({ page }) => {
  await openScenario(page, 'demo');

  await tapPin(page, 'Café Lune');

  await captureMapState(page, 'map-selected-pin', 'Visited today');
});

test('map: several places at one point', async ({ page }) => {
  await openScenario(page, 'one-point');

  await tapPin(page, 'Cluster of 3');

  await captureMapState(page, 'map-one-point', '3 places here');
});
