import { isInBounds } from '../../src/domain/isInBounds';
import { expect, test } from './support/fixtures';
import { getPinColor, listPins, tapMap, tapPin, waitForMap } from './support/map';
import { openScenario, pressButton } from './support/preview';
import {
  getNameField,
  LISTED_PLACE,
  openSearch,
  searchCategory,
  startAddingListedPlace,
} from './support/search';

const NEVER_VISITED_COLOR = '#2BFF66';

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'fresh');
  await waitForMap(page);
});

test('finds only the cafés in view, and opens Add place with the tapped name', async ({ page }) => {
  const [[west, south], [east, north]] = await page.evaluate(() =>
    window.previewMap.getBounds().toArray(),
  );
  const responsePromise = page.waitForResponse('**/places/search?*');

  await searchCategory(page, 'Café');

  const results = await (await responsePromise).json();
  const resultsOutOfView = results.filter(
    (result) => !isInBounds(result, { west, south, east, north }),
  );
  await expect(page.getByText(`${results.length} cafés in this area`)).toBeVisible();
  await expect.poll(() => listPins(page)).toHaveLength(results.length);
  expect(resultsOutOfView).toEqual([]);

  await page.getByRole('button', { name: results[0].name }).click();

  await expect(getNameField(page)).toHaveValue(results[0].name);
});

test('requires a typed name offline, saves the place, and says that search needs a connection', async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await tapMap(page);
  await pressButton(page, 'Save');

  await expect(getNameField(page)).toHaveValue('');
  await expect(page.getByText('Enter a name')).toBeVisible();

  await getNameField(page).fill('Lo de Marta');
  await pressButton(page, 'Save');

  await expect.poll(() => getPinColor(page, 'Lo de Marta')).toBe(NEVER_VISITED_COLOR);

  await openSearch(page);

  await expect(page.getByText('Search needs a connection')).toBeVisible();
});

test('saves the name, address and hours that the server finds', async ({ page }) => {
  await startAddingListedPlace(page);

  await pressButton(page, 'Save');
  await tapPin(page, LISTED_PLACE.name);

  await expect(page.getByText('Pedro Campbell')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Hours for the week' })).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('scrolls to Save in a form that is taller than the window', async ({ page }) => {
    await startAddingListedPlace(page);
    await pressButton(page, 'Save');
    await startAddingListedPlace(page);
    const saveButton = page.getByRole('button', { name: 'Save anyway' });

    await page.getByText('Already saved').hover();
    await page.mouse.wheel(0, 400);

    await expect(saveButton).toBeInViewport({ ratio: 1 });
  });
});

test('moves the pin by dragging the map, and keeps the typed name', async ({ page }) => {
  await startAddingListedPlace(page);
  await getNameField(page).fill('Lo de Marta');
  await pressButton(page, 'Adjust pin');
  await expect(page.getByText('Set position')).toBeVisible();
  await waitForMap(page);

  await page.mouse.move(60, 250);
  await page.mouse.down();
  await page.mouse.move(330, 250, { steps: 5 });
  await page.mouse.up();
  await waitForMap(page);
  await pressButton(page, 'Set position');

  await expect(getNameField(page)).toHaveValue('Lo de Marta');
  await expect(page.getByText('1449 Pedro Campbell')).toBeHidden();
});

test('expands the results without a drag', async ({ page }) => {
  await searchCategory(page, 'Restaurant');

  await pressButton(page, 'Show the whole list');

  await expect(page.getByRole('button', { name: 'Show the map' })).toBeVisible();
});

test('shows a toast above the expanded results', async ({ page }) => {
  await searchCategory(page, 'Restaurant');
  await pressButton(page, 'Show the whole list');

  await pressButton(page, new RegExp(`^${LISTED_PLACE.name}`));
  await pressButton(page, 'Save');

  // A trial click fails when another element covers its target.
  await page.getByText(`Added ${LISTED_PLACE.name}`).click({ trial: true });
});
