import { DEMO_CAMERA } from '../../dev/demo/demoData';
import { setMapCamera, waitForMap } from '../e2e/support/map';
import { openScenario, pressButton } from '../e2e/support/preview';
import { LISTED_PLACE, openSearch, searchCategory } from '../e2e/support/search';
import { captureMapState } from './captureMapState';
import { captureState } from './captureState';
import { disconnectApp } from './disconnectApp';
import { expect, test } from './fixtures';

const SEARCH_URL = '**/places/search?*';

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'demo');
  await waitForMap(page);
});

test('search: idle', async ({ page }) => {
  await openSearch(page);

  await captureMapState(page, 'search-idle', 'Find somewhere new');
});

test('search: zoomed out', async ({ page }) => {
  await setMapCamera(page, { ...DEMO_CAMERA, zoom: 3 });

  await openSearch(page);

  await captureMapState(page, 'search-zoomed-out', 'Start with your town');
});

test('search: loading', async ({ page }) => {
  await page.route(SEARCH_URL, () => undefined);

  await searchCategory(page, 'Café');

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(page, 'search-loading');
});

test('search: results', async ({ page }) => {
  await searchCategory(page, 'Café');

  await captureMapState(page, 'search-results', 'cafés in this area');
});

test('search: saved match', async ({ page }) => {
  await searchCategory(page, 'Restaurant');

  await pressButton(page, new RegExp(`^${LISTED_PLACE.name}`));
  await pressButton(page, 'Save');

  await captureMapState(page, 'search-saved-match', /^Saved$/);
});

test('search: map moved', async ({ page }) => {
  await searchCategory(page, 'Bar');
  await expect(page.getByText('bars in this area')).toBeVisible();

  await setMapCamera(page, { ...DEMO_CAMERA, lat: -34.91 });

  await captureMapState(page, 'search-map-moved', 'Search here again');
});

for (const [state, text, expectedText] of [
  ['by-name', 'verde', 'in this area'],
  ['no-results', 'Zanzibar Grill', 'Nothing found in this area'],
]) {
  test(`search: ${state}`, async ({ page }) => {
    await openSearch(page);

    await page.getByRole('textbox', { name: 'Search by name' }).fill(text);

    await captureMapState(page, `search-${state}`, expectedText);
  });
}

test('search: offline', async ({ page }) => {
  await disconnectApp(page);

  await openSearch(page);

  await captureMapState(page, 'search-offline', 'Search needs a connection');
});

for (const [state, status, code, expectedText] of [
  ['error', 500, 'internal_error', 'Search needs a connection'],
  ['zoom-in', 422, 'search_timeout', 'Zoom in to search'],
] as const) {
  test(`search: ${state}`, async ({ page }) => {
    await page.route(SEARCH_URL, (route) =>
      route.fulfill({ status, json: { code, message: code } }),
    );

    await searchCategory(page, 'Café');

    await captureMapState(page, `search-${state}`, expectedText);
  });
}
