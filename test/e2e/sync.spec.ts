import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { openSettingsRow, signIn, buyPlan } from './support/account';
import { expect, test } from './support/fixtures';
import { openScenario, openTab, pressButton } from './support/preview';

/** Answers the first sign-in's question and waits for the sync. Ends on Settings. */
async function startBackup(page: Page, choice: 'Upload' | 'Merge') {
  await openSettingsRow(page, 'Account');
  await pressButton(page, new RegExp(`^${choice}`));
  await expect(page.getByText('Last synced just now')).toBeVisible();
  await pressButton(page, 'Back');
}

/** Returns the subject of a new account that holds the demo places. */
async function backUpDemoPlaces(page: Page) {
  const subject = randomUUID();
  await openScenario(page, 'demo');
  await signIn(page, subject);
  await buyPlan(page);
  await startBackup(page, 'Upload');

  return subject;
}

test('a new phone gets the places of the account', async ({ page, openDevice }) => {
  const subject = await backUpDemoPlaces(page);
  const newPhone = await openDevice();
  await openScenario(newPhone, 'fresh');

  await signIn(newPhone, subject);

  await openTab(newPhone, 'Lists');
  await expect(newPhone.getByRole('button', { name: 'Visited today: Horno Sur' })).toBeVisible();
});

test('Merge shows a place once when both phones have it', async ({ page, openDevice }) => {
  const subject = await backUpDemoPlaces(page);
  const secondPhone = await openDevice();
  await openScenario(secondPhone, 'demo');
  await signIn(secondPhone, subject);

  await startBackup(secondPhone, 'Merge');

  await openTab(secondPhone, 'Lists');
  await expect(secondPhone.getByRole('button', { name: 'Visited today: Horno Sur' })).toHaveCount(
    1,
  );
});
