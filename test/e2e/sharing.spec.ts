import type { Page } from '@playwright/test';

import { openSettingsRow, signIn, buyPlan } from './support/account';
import { expect, test } from './support/fixtures';
import { tapPin } from './support/map';
import { openScenario, openTab, pressButton } from './support/preview';
import { submitUserCode } from './support/sharing';

const PLACE_NAME = 'Noodle Yard';

async function inviteToLunch(page: Page, userCode: string) {
  await openScenario(page, 'subscribed');
  await openSettingsRow(page, 'Sharing');
  await pressButton(page, 'Lunch, Only you');
  await submitUserCode(page, userCode);
  await pressButton(page, 'Send invitation');
}

/** The app syncs and loads its inbox at launch. */
async function relaunchApp(page: Page) {
  const pull = page.waitForResponse(
    (response) => response.url().includes('/sync') && response.request().method() === 'GET',
    { timeout: 60_000 },
  );

  await page.reload();
  await pull;
}

test('an invitation shares a group only once it is accepted', async ({
  page: owner,
  openDevice,
}) => {
  test.slow();
  const invitee = await openDevice();
  await openScenario(invitee, 'fresh');
  const inviteeCode = await signIn(invitee);
  await buyPlan(invitee);

  await inviteToLunch(owner, inviteeCode);
  await expect(owner.getByText('Invited today')).toBeVisible();

  await relaunchApp(invitee);
  await openTab(invitee, 'Lists');
  await expect(invitee.getByText('Add your first place from the map')).toBeVisible();

  await openSettingsRow(invitee, 'Sharing');
  await pressButton(invitee, 'Accept Lunch');
  await expect(invitee.getByRole('button', { name: 'Lunch, 2 members' })).toBeVisible();
  await pressButton(invitee, 'Back');
  await openTab(invitee, 'Lists');
  const push = invitee.waitForResponse(
    (response) => response.request().postDataJSON()?.visits?.length === 1,
  );
  await pressButton(invitee, `Visited today: ${PLACE_NAME}`);
  await push;

  await relaunchApp(owner);
  await tapPin(owner, PLACE_NAME);
  await pressButton(owner, 'History');
  await expect(owner.getByText(`Logged by ${inviteeCode}`)).toBeVisible();
});

test('an invitation to a user without the plan is refused', async ({ page: owner, openDevice }) => {
  const invitee = await openDevice();
  await openScenario(invitee, 'fresh');
  const inviteeCode = await signIn(invitee);

  await inviteToLunch(owner, inviteeCode);

  await expect(owner.getByText('That user needs the monthly plan')).toBeVisible();
});
