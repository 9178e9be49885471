import { screen } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '../../../src/sync/startSyncSchedule';
import { buildEntry, buildGroup } from '../../support/builders';
import {
  openPlaceSheet,
  openTab,
  pressButton,
  queryPin,
  selectOption,
} from '../../support/interactions';
import { advanceTime } from '../../support/renderApp';
import { createUsers, renderSharing, submitUserCode } from './sharingSteps';

/** Ends on Sharing. The owner also has the private group Solo, with the place Bar Azul. */
async function inviteGuestToLunch() {
  const users = await createUsers();
  await users.owner.pushRecords({
    groups: [buildGroup({ id: 'solo', name: 'Solo' })],
    entries: [buildEntry({ name: 'Bar Azul', groupId: 'solo', lat: 0 })],
  });
  await renderSharing(users, 'owner');

  await submitUserCode(users.guest.userCode);
  await pressButton('Send invitation');
  await screen.findByText('Invited today');

  return users;
}

it('counts the invitees of a group that nobody has joined yet', async () => {
  await inviteGuestToLunch();

  expect(screen.getByRole('button', { name: 'Lunch, 1 invited' })).toBeOnTheScreen();
});

it('warns before a place is moved to a group with a pending invitation', async () => {
  await inviteGuestToLunch();
  await pressButton('Back');
  await openTab('Map');
  await openPlaceSheet('Bar Azul');
  await pressButton('Edit');

  await selectOption(/^Lunch/);
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Move and share' })).toBeOnTheScreen();
});

it("receives a new member's place while the owner is away from Sharing", async () => {
  const { guest } = await inviteGuestToLunch();
  await pressButton('Back');
  const [invitation] = await guest.listInvitations();

  await guest.acceptInvitation(invitation.id);
  await guest.pushRecords({ entries: [buildEntry({ name: 'Noodle Yard' })] });
  await advanceTime(POLL_INTERVAL_MS);

  await openTab('Map');
  expect(queryPin('Noodle Yard')).not.toBeNull();
});
