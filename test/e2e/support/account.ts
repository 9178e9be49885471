import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { openTab, pressButton } from './preview';

/** Starts on any tab. */
export async function openSettingsRow(page: Page, title: 'Account' | 'Plan' | 'Sharing') {
  await openTab(page, 'Settings');
  await pressButton(page, new RegExp(`^${title}`));
}

/** Starts on a screen that shows the sign-in buttons. */
async function submitTestLogin(page: Page, subject: string = randomUUID()) {
  await pressButton(page, 'Sign in with Apple');
  await page.getByRole('textbox', { name: 'Another login' }).fill(subject);
  await pressButton(page, 'Continue');
}

/** Signs in, by default as a new user, and returns the user code. Ends on Settings. */
export async function signIn(page: Page, subject?: string) {
  await openSettingsRow(page, 'Account');
  await submitTestLogin(page, subject);
  const userCode = await page.getByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
  await pressButton(page, 'Back');

  return userCode;
}

/** Buys the plan for the signed-in user. Ends on Settings. */
export async function buyPlan(page: Page) {
  await openSettingsRow(page, 'Plan');
  await pressButton(page, /^Subscribe ·/);
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
}
