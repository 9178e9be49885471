import type { Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';
import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { chooseFile, openImportScreen } from './support/importExport';
import { getPinColor } from './support/map';
import { openScenario, openTab, pressButton, selectOption } from './support/preview';

const KML = `<kml><Document><name>Milan</name>
  <Placemark><name>Caffè Nord</name><Point><coordinates>9.19,45.46</coordinates></Point></Placemark>
  <Placemark><name>Forno Vecchio</name></Placemark>
  <Placemark><name>Gelateria Blu</name></Placemark>
</Document></kml>`;
const KMZ = Buffer.from(zipSync({ 'doc.kml': strToU8(KML) }));

async function previewKmz(page: Page) {
  await openImportScreen(page, 'fresh');
  await chooseFile(page, 'Milan.kmz', KMZ);
}

async function downloadExport(page: Page, buttonName: RegExp) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadPromise;

  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

test('moves the map to an imported place, in the brightest green', async ({ page }) => {
  await previewKmz(page);

  await pressButton(page, 'Import 1 place');
  await pressButton(page, 'Show on the map');

  await expect.poll(() => getPinColor(page, 'Caffè Nord')).toBe('#2BFF66');
});

test('has no places after an undone import and a relaunch', async ({ page }) => {
  await previewKmz(page);
  await pressButton(page, 'Import 1 place');

  await pressButton(page, 'Undo import');
  await expect(page.getByText('Import undone')).toBeVisible();
  await openScenario(page, 'fresh');
  await openTab(page, 'Lists');

  await expect(page.getByText('Add your first place from the map')).toBeVisible();
});

test('returns from Search to the pending import', async ({ page }) => {
  await previewKmz(page);
  await selectOption(page, 'Skipped 2');
  await pressButton(page, 'Find Forno Vecchio');
  await expect(page.getByLabel('Search by name')).toHaveValue('Forno Vecchio');

  await pressButton(page, 'Back to import');

  await expect(page.getByRole('button', { name: 'Find Gelateria Blu' })).toBeVisible();
});

test('returns from Search to the same row of a long list', async ({ page }) => {
  const names = Array.from({ length: 60 }, (_, index) => `Place ${index}`);
  const findButton = page.getByRole('button', { name: 'Find Place 59' });
  await openImportScreen(page, 'fresh');
  await chooseFile(page, 'Want to go.csv', Buffer.from(['Title', ...names].join('\n')));
  await page.getByText('Place 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(findButton).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await findButton.click();

  await pressButton(page, 'Back to import');

  await expect(findButton).toBeInViewport();
});

test('restores a backup on another phone', async ({ page, openDevice }) => {
  await openImportScreen(page, 'demo');
  const { name, buffer } = await downloadExport(page, /^Export a backup/);
  const newPhone = await openDevice();
  await openImportScreen(newPhone, 'fresh');

  await chooseFile(newPhone, name, buffer);
  await pressButton(newPhone, /^Import \d+ places$/);
  await pressButton(newPhone, 'Show on the map');
  await openTab(newPhone, 'Lists');

  await expect(newPhone.getByRole('button', { name: 'Visited today: Horno Sur' })).toBeVisible();
});

test('finds nothing new in its own spreadsheet export', async ({ page }) => {
  await openImportScreen(page, 'demo');
  const { name, buffer } = await downloadExport(page, /^Export a spreadsheet/);

  await chooseFile(page, name, buffer);

  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Skipped 0' })).toBeVisible();
});
