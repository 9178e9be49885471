import { tapMap, tapPin, waitForMap } from '../e2e/support/map';
import { openScenario, pressButton } from '../e2e/support/preview';
import { getNameField, startAddingListedPlace } from '../e2e/support/search';
import { captureMapState } from './captureMapState';
import { disconnectApp } from './disconnectApp';
import { test } from './fixtures';

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'demo');
  await waitForMap(page);
});

test('place form: looking up', async ({ page }) => {
  await page.route('**/places/reverse?*', () => undefined);

  await tapMap(page);

  await captureMapState(page, 'place-form-looking-up', 'Looking up this spot…');
});

test('place form: prefilled', async ({ page }) => {
  await startAddingListedPlace(page);

  await captureMapState(page, 'place-form-prefilled', 'Name filled in from the map');
});

test('place form: nothing found', async ({ page }) => {
  await pressButton(page, 'Add a place');

  await captureMapState(page, 'place-form-nothing-found', 'No name found here');
});

test('place form: offline', async ({ page }) => {
  await disconnectApp(page);

  await pressButton(page, 'Add a place');

  await captureMapState(page, 'place-form-offline', 'You are offline');
});

test('place form: invalid name', async ({ page }) => {
  await pressButton(page, 'Add a place');

  await pressButton(page, 'Save');

  await captureMapState(page, 'place-form-invalid-name', 'Enter a name');
});

test('place form: already saved', async ({ page }) => {
  await startAddingListedPlace(page);
  await pressButton(page, 'Save');

  await startAddingListedPlace(page);

  await captureMapState(page, 'place-form-already-saved', 'Already saved');
});

test('place form: new group', async ({ page }) => {
  await startAddingListedPlace(page);

  await pressButton(page, 'New group');

  await captureMapState(page, 'place-form-new-group', 'Create group');
});

// A browser draws no keyboard, so this shows only the focused field.
test('place form: typing', async ({ page }) => {
  await pressButton(page, 'Add a place');

  await getNameField(page).fill('Lo de Marta');
  await page.getByRole('textbox', { name: 'Note' }).fill('Ask for the table in the patio.');

  await captureMapState(page, 'place-form-typing', 'It starts out as never visited');
});

test('place form: adjusting the position', async ({ page }) => {
  await startAddingListedPlace(page);

  await pressButton(page, 'Adjust pin');

  await captureMapState(page, 'place-form-adjusting', 'Set position');
});

test('place form: editing', async ({ page }) => {
  await tapPin(page, 'Café Lune');

  await pressButton(page, 'Edit');

  await captureMapState(page, 'place-form-editing', 'Edit place');
});
