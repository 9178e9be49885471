import { screen } from '@testing-library/react-native';

import { formatUserCode } from '../../src/domain/userCode';
import { EDIT_DEBOUNCE_MS } from '../../src/sync/startSyncSchedule';
import { openSharing, submitUserCode } from '../screens/sharing/sharingSteps';
import { buildEntry } from '../support/builders';
import { openPlaceSheet, openTab, pressButton, queryPin } from '../support/interactions';
import { advanceTime, relaunchApp } from '../support/renderApp';
import { createSignedInServices, renderSignedInApp } from '../support/renderSignedInApp';

it('shares a group only after acceptance, and attributes visits to the new member', async () => {
  const invitee = await createSignedInServices({ subject: 'invitee', plan: 'active' });
  const owner = await renderSignedInApp({
    api: invitee.api,
    subject: 'owner',
    plan: 'active',
    entries: [buildEntry({ name: 'Café Lune' })],
  });

  await openSharing();
  await submitUserCode(invitee.account.userCode);
  await pressButton('Send invitation');
  await screen.findByText('Invited today');

  await relaunchApp(invitee.services);
  await openSharing();
  expect(await screen.findByRole('button', { name: 'Accept Lunch' })).toBeOnTheScreen();
  expect(queryPin('Café Lune')).toBeNull();

  await pressButton('Accept Lunch');
  await pressButton('Back');
  await openTab('Lists');
  await pressButton('Visited today');
  await advanceTime(EDIT_DEBOUNCE_MS);

  await relaunchApp(owner.services);
  await openPlaceSheet('Café Lune');
  await pressButton('History');
  const expectedAttribution = `Logged by ${formatUserCode(invitee.account.userCode)}`;
  expect(await screen.findByText(expectedAttribution)).toBeOnTheScreen();
});
