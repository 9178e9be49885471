import { screen } from '@testing-library/react-native';

import { TEST_GROUP_ID } from '../../support/builders';
import { pressButton } from '../../support/interactions';
import { resumeApp } from '../../support/renderApp';
import { renderSignedInApp } from '../../support/renderSignedInApp';
import { createUsers, renderSharing } from './sharingSteps';

async function createInvitedUsers() {
  const users = await createUsers();
  await users.owner.inviteUser(TEST_GROUP_ID, users.guest.userCode);

  return users;
}

it('shows the own code in an empty inbox', async () => {
  await renderSharing(await createUsers(), 'guest');

  expect(await screen.findByText(/give someone your code USER BBBB/)).toBeOnTheScreen();
});

it('shows who sent an invitation and when it expires', async () => {
  await renderSharing(await createInvitedUsers(), 'guest');

  expect(await screen.findByText('From USER AAAA · expires in 14 days')).toBeOnTheScreen();
});

it('counts a new invitation on the Settings tab when the app resumes', async () => {
  const { api, owner, guest } = await createUsers();
  await renderSignedInApp({ api, subject: 'guest' });

  await owner.inviteUser(TEST_GROUP_ID, guest.userCode);
  await resumeApp();

  expect(await screen.findByLabelText('Settings, 1 invitation')).toBeOnTheScreen();
});

it.each(['active', 'lapsed'] as const)(
  'declines an invitation when the plan is %s',
  async (plan) => {
    const users = await createInvitedUsers();
    await renderSharing(users, 'guest', plan);

    await pressButton('Decline Lunch');

    expect(await screen.findByText('No invitations')).toBeOnTheScreen();
    expect(await users.owner.listMemberCodes(TEST_GROUP_ID)).toEqual(['USERAAAA']);
  },
);

it('disables Accept when the plan has lapsed', async () => {
  await renderSharing(await createInvitedUsers(), 'guest', 'lapsed');

  expect(await screen.findByRole('button', { name: 'Accept Lunch' })).toBeDisabled();
});

it('explains that the owner has to renew before an invitation can be accepted', async () => {
  const users = await createInvitedUsers();
  await users.owner.setPlan('lapsed');
  await renderSharing(users, 'guest');

  await pressButton('Accept Lunch');

  expect(await screen.findByText(/owner has to renew the monthly plan/)).toBeOnTheScreen();
});

it('explains that an invitation expired while it was on screen', async () => {
  await renderSharing(await createInvitedUsers(), 'guest');
  await screen.findByRole('button', { name: 'Accept Lunch' });
  jest.setSystemTime(new Date(2027, 0, 24));

  await pressButton('Accept Lunch');

  expect(await screen.findByText('That invitation has expired')).toBeOnTheScreen();
});
