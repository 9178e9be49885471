import { openSettingsRow } from '../e2e/support/account';
import { openScenario, openTab, pressButton } from '../e2e/support/preview';
import { captureState } from './captureState';
import { expect, test } from './fixtures';

for (const [name, scenario, text] of [
  ['upload-or-merge', 'upload-or-merge', /Back up this phone’s places/],
  ['different-account', 'different-account', /These places are from another account/],
  ['synced', 'shared-group', /Last synced just now/],
  ['syncing', 'sync-slow', /Backed up [1-9]/],
  ['sync-failed', 'sync-fails', /Could not sync/],
] as const) {
  test(`account: ${name}`, async ({ page }) => {
    await openScenario(page, scenario);

    await openSettingsRow(page, 'Account');

    await expect(page.getByText(text)).toBeVisible();
    await captureState(page, `account-${name}`);
  });
}

test('account: pending and offline', async ({ page, context }) => {
  await openScenario(page, 'shared-group');
  await openTab(page, 'Lists');
  await context.setOffline(true);

  await pressButton(page, 'Visited today: Horno Sur');
  await pressButton(page, 'Undo');
  await openSettingsRow(page, 'Account');

  await expect(page.getByText(/back online/)).toBeVisible();
  await captureState(page, 'account-pending-offline');
});

test('account: removing the records of another account', async ({ page }) => {
  await openScenario(page, 'different-account');
  await openSettingsRow(page, 'Account');

  await pressButton(page, /^Remove from this phone/);

  await expect(page.getByText(/never backed up/)).toBeVisible();
  await captureState(page, 'account-remove-records');
});
