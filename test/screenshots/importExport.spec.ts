import { openImportScreen } from '../e2e/support/importExport';
import { pressButton, selectOption } from '../e2e/support/preview';
import { captureState } from './captureState';
import { expect, test } from './fixtures';

test('import: start and instructions', async ({ page }) => {
  await openImportScreen(page, 'demo');
  await expect(page.getByRole('heading', { name: 'Bring your places in' })).toBeVisible();
  await captureState(page, 'import-start');

  await pressButton(page, /^Google Maps/);
  await expect(page.getByRole('dialog', { name: 'Google Maps' })).toBeVisible();
  await captureState(page, 'import-instructions');
});

test('import: preview and done', async ({ page }) => {
  await openImportScreen(page, 'import-preview');
  await pressButton(page, 'Choose a file');
  await expect(page.getByText('Empanadas del Faro')).toBeVisible();
  await captureState(page, 'import-preview');

  await selectOption(page, /^Saved/);
  await captureState(page, 'import-already-saved');

  await selectOption(page, /^Skipped/);
  await captureState(page, 'import-skipped-rows');

  await pressButton(page, 'Import 5 places');
  await expect(page.getByRole('heading', { name: 'Import complete' })).toBeVisible();
  await captureState(page, 'import-done');

  await pressButton(page, 'Done');
  await captureState(page, 'import-last-import');
});

test('export: a backup in several files', async ({ page }) => {
  await openImportScreen(page, 'export-split');

  await pressButton(page, /^Export a backup/);

  await expect(page.getByRole('dialog', { name: 'Your backup has 2 files' })).toBeVisible();
  await captureState(page, 'export-split');
});

for (const [scenario, heading] of [
  ['import-unknown-columns', 'Lunch spots.csv'],
  ['import-progress', 'Reading your file'],
  ['import-unreadable', 'Save this file as UTF-8'],
  ['import-ambiguous-date', 'Which date is 03/04/2025?'],
]) {
  test(`import: ${scenario}`, async ({ page }) => {
    await openImportScreen(page, scenario);

    await pressButton(page, 'Choose a file');

    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureState(page, scenario);
  });
}
