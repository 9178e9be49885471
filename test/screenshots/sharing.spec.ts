import type { Page } from '@playwright/test';

import { openSettingsRow } from '../e2e/support/account';
import { openScenario, pressButton } from '../e2e/support/preview';
import { submitUserCode } from '../e2e/support/sharing';
import { captureState } from './captureState';
import { expect, test } from './fixtures';

const SHARING_URLS = /\/(invitations|members)$/;

async function openSharing(page: Page, scenario: string) {
  await openScenario(page, scenario);
  await openSettingsRow(page, 'Sharing');
}

for (const [state, scenario, text] of [
  ['needs-sign-in', 'fresh', 'Go out together'],
  ['needs-plan', 'signed-in', 'Sharing comes with the monthly plan'],
  ['lapsed', 'sharing-lapsed', 'This shared group is read-only'],
]) {
  test(`sharing: ${state}`, async ({ page }) => {
    await openSharing(page, scenario);

    await expect(page.getByText(text, { exact: true })).toBeVisible();
    await captureState(page, `sharing-${state}`);
  });
}

test('sharing: loading', async ({ page }) => {
  await openScenario(page, 'subscribed');
  await page.route(SHARING_URLS, () => undefined);
  await openSettingsRow(page, 'Sharing');

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(2);
  await captureState(page, 'sharing-loading');
});

test('sharing: offline', async ({ page }) => {
  await page.route(SHARING_URLS, (route) =>
    route.request().method() === 'GET' ? route.abort() : route.continue(),
  );
  await openSharing(page, 'sharing');

  await expect(page.getByText('Sharing needs a connection')).toBeVisible();
  await captureState(page, 'sharing-offline');
});

test('sharing: empty inbox and first invitation', async ({ page }) => {
  await openSharing(page, 'subscribed');
  await expect(page.getByText('You · owner')).toBeVisible();
  await captureState(page, 'sharing-empty-inbox');

  await submitUserCode(page, 'K7QM4XPD');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'sharing-first-share-warning');
});

test('sharing: invitation and owner', async ({ page }) => {
  await openSharing(page, 'sharing');
  await pressButton(page, /^Lunch, 2 members/);
  await expect(page.getByText('Invited today')).toBeVisible();
  await captureState(page, 'sharing-owner');

  await submitUserCode(page, 'K7QM4XPD');
  await page.getByText('That user needs the monthly plan').scrollIntoViewIfNeeded();
  await captureState(page, 'sharing-refused-code');

  await pressButton(page, /^Remove /);
  await captureState(page, 'sharing-remove-confirmation');
});

test('sharing: member', async ({ page }) => {
  await openSharing(page, 'sharing');
  await expect(page.getByText(/^You · joined/)).toBeVisible();
  await captureState(page, 'sharing-member');

  await pressButton(page, 'Leave group');
  await captureState(page, 'sharing-leave-confirmation');
});
