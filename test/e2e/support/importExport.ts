import type { Page } from '@playwright/test';

import { openScenario, openTab, pressButton } from './preview';

export async function openImportScreen(page: Page, scenario: string) {
  await openScenario(page, scenario);
  await openTab(page, 'Settings');
  await pressButton(page, 'Import and export');
}

export async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');

  await (await chooserPromise).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
