import { randomUUID } from 'node:crypto';

import { openSettingsRow, signIn, buyPlan } from './support/account';
import { expect, test } from './support/fixtures';
import { openScenario, openTab, pressButton } from './support/preview';

const LAPSED_BANNER = /Your plan has ended/;

test('a lapsed plan shows a banner', async ({ page }) => {
  await openScenario(page, 'plan-lapsed');

  await expect(page.getByRole('button', { name: LAPSED_BANNER })).toBeVisible();
});

test('a visit that is recorded with a lapsed plan does not sync', async ({ page }) => {
  const requestPaths: string[] = [];
  page.on('request', (request) => requestPaths.push(new URL(request.url()).pathname));
  await openScenario(page, 'plan-lapsed');
  await openTab(page, 'Lists');
  await pressButton(page, 'Visited today: Horno Sur');
  await page.getByRole('button', { name: 'Undo' }).waitFor();

  // With a plan, a launch would push the visit at once.
  await openScenario(page, 'plan-lapsed');
  await page.getByRole('button', { name: LAPSED_BANNER }).waitFor();

  expect(requestPaths).toContain('/subscription');
  expect(requestPaths).not.toContain('/sync');
});

test('a second phone gets the user code and the plan of the account', async ({
  page,
  openDevice,
}) => {
  const subject = randomUUID();
  await openScenario(page, 'fresh');
  const userCode = await signIn(page, subject);
  await buyPlan(page);

  const secondPhone = await openDevice();
  await openScenario(secondPhone, 'fresh');

  expect(await signIn(secondPhone, subject)).toBe(userCode);
  await expect(secondPhone.getByRole('button', { name: /^Plan Renews on/ })).toBeVisible();
});

test('deleting the account keeps the places on the phone', async ({ page }) => {
  await openScenario(page, 'subscribed');
  await openSettingsRow(page, 'Account');
  await expect(page.getByText('Up to date').filter({ visible: true })).toBeVisible();

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText(/^Account deleted/)).toBeVisible();

  await openScenario(page, 'subscribed');
  await openTab(page, 'Lists');
  await expect(page.getByRole('button', { name: 'Visited today: Horno Sur' })).toBeVisible();
});

test('a failed sign-in leaves a button in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openScenario(page, 'sign-in-fails');
  await openSettingsRow(page, 'Account');

  await pressButton(page, 'Sign in with Apple');

  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in with Apple' })).toBeInViewport({
    ratio: 1,
  });
});
