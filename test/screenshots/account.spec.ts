import { openSettingsRow } from '../e2e/support/account';
import { waitForMap } from '../e2e/support/map';
import { openScenario, openTab, pressButton } from '../e2e/support/preview';
import { captureState } from './captureState';
import { expect, test } from './fixtures';

interface ScreenState {
  name: string;
  scenario: string;
  button?: string | RegExp;
  expectedText: string | RegExp;
}

const SIGN_IN = 'Sign in with Apple';
const SUBSCRIBE = 'Subscribe · $1.99 a month';

const ACCOUNT_STATES: ScreenState[] = [
  { name: 'signed-out', scenario: 'fresh', expectedText: 'Sign in with Google' },
  { name: 'test-login', scenario: 'fresh', button: SIGN_IN, expectedText: 'Test login' },
  { name: 'signing-in', scenario: 'sign-in-slow', button: SIGN_IN, expectedText: 'Signing in…' },
  { name: 'failed', scenario: 'sign-in-fails', button: SIGN_IN, expectedText: 'did not work' },
  { name: 'no-plan', scenario: 'signed-in', expectedText: 'Your user code' },
  { name: 'lapsed', scenario: 'plan-lapsed', expectedText: 'Your own places still work' },
  { name: 'session-expired', scenario: 'session-expired', expectedText: /^Signed out of sync$/ },
  {
    name: 'delete',
    scenario: 'subscribed',
    button: 'Delete account',
    expectedText: 'Delete your account?',
  },
];

const PLAN_STATES: ScreenState[] = [
  { name: 'signed-out', scenario: 'fresh', expectedText: '$1.99 a month' },
  { name: 'none', scenario: 'signed-in', expectedText: SUBSCRIBE },
  {
    name: 'purchasing',
    scenario: 'purchase-slow',
    button: SUBSCRIBE,
    expectedText: 'Waiting for the store',
  },
  { name: 'pending', scenario: 'purchase-pending', button: SUBSCRIBE, expectedText: 'is pending' },
  { name: 'failed', scenario: 'purchase-fails', button: SUBSCRIBE, expectedText: 'did not go' },
  { name: 'store-unavailable', scenario: 'store-unavailable', expectedText: 'is not available' },
  { name: 'active', scenario: 'subscribed', expectedText: /^Active$/ },
  { name: 'canceled', scenario: 'plan-canceled', expectedText: /^Canceled$/ },
  { name: 'past-due', scenario: 'plan-past-due', expectedText: 'Your last payment failed' },
  { name: 'lapsed', scenario: 'plan-lapsed', expectedText: SUBSCRIBE },
];

for (const [screen, states] of [
  ['Account', ACCOUNT_STATES],
  ['Plan', PLAN_STATES],
] as const) {
  for (const { name, scenario, button, expectedText } of states) {
    test(`${screen.toLowerCase()}: ${name}`, async ({ page }) => {
      await openScenario(page, scenario);
      await openSettingsRow(page, screen);

      if (button) {
        await pressButton(page, button);
      }

      await expect(page.getByText(expectedText).filter({ visible: true })).toBeVisible();
      await captureState(page, `${screen.toLowerCase()}-${name}`);
    });
  }
}

test('plan: terms', async ({ page }) => {
  await openScenario(page, 'fresh');
  await openSettingsRow(page, 'Plan');

  await page.getByRole('link', { name: 'Terms' }).click();

  await expect(page.getByText('Canceling and refunds')).toBeVisible();
  await captureState(page, 'plan-terms');
});

test('settings: signed in', async ({ page }) => {
  await openScenario(page, 'subscribed');
  await openTab(page, 'Settings');

  await expect(page.getByText('Up to date')).toBeVisible();
  await captureState(page, 'settings-signed-in');
});

test('map: lapsed plan', async ({ page }) => {
  await openScenario(page, 'plan-lapsed');

  await expect(page.getByText('Your plan has ended')).toBeVisible();
  await waitForMap(page);
  await captureState(page, 'map-lapsed-plan');
});
