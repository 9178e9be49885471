import { screen, waitFor } from '@testing-library/react-native';

import { TEST_GROUP_ID } from '../../support/builders';
import { openTab, pressButton, queryPin, selectOption } from '../../support/interactions';
import { renderSignedInApp } from '../../support/renderSignedInApp';
import { createUsers, openSharing, renderSharing } from './sharingSteps';

async function createMembers() {
  const users = await createUsers();
  await users.owner.addMember(TEST_GROUP_ID, users.guest);

  return users;
}

describe.each(['active', 'lapsed'] as const)('when the plan is %s', (plan) => {
  it('lets the owner revoke an invitation', async () => {
    const users = await createUsers();
    await users.owner.inviteUser(TEST_GROUP_ID, users.guest.userCode);
    await renderSharing(users, 'owner', plan);

    await pressButton('Revoke USER BBBB');

    await screen.findByText('Invitation revoked');
    expect(await users.guest.listInvitations()).toEqual([]);
  });

  it('lets the owner remove a member', async () => {
    const users = await createMembers();
    await renderSharing(users, 'owner', plan);

    await pressButton('Remove USER BBBB');
    await pressButton('Remove member');

    expect(await screen.findByRole('button', { name: 'Lunch, Only you' })).toBeOnTheScreen();
    expect(await users.owner.listMemberCodes(TEST_GROUP_ID)).toEqual(['USERAAAA']);
  });

  it('lets a member leave with a private copy', async () => {
    const users = await createMembers();
    await renderSharing(users, 'guest', plan);

    await pressButton('Leave group');
    await pressButton('Leave');

    await screen.findByText('You left “Lunch”');
    expect(screen.getByRole('button', { name: /^Lunch/ })).toHaveAccessibleName(
      'Lunch (copy), Only you',
    );
    expect(await users.owner.listMemberCodes(TEST_GROUP_ID)).toEqual(['USERAAAA']);
  });
});

it('offers a member neither the code field nor Remove', async () => {
  await renderSharing(await createMembers(), 'guest');

  await screen.findByText('You · joined 9 Jan');

  expect(screen.queryByLabelText('User code')).toBeNull();
  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});

it('copies no place on leaving when the member keeps only their own and has none', async () => {
  await renderSharing(await createMembers(), 'guest');

  await pressButton('Leave group');
  await selectOption('Only places I added or visited');
  await pressButton('Leave');

  await screen.findByText('You left “Lunch”');
  expect(queryPin('Café Lune')).toBeNull();
});

it('sends a pending visit to the group before leaving it', async () => {
  const { api, owner } = await createMembers();
  await renderSignedInApp({ api, subject: 'guest' });
  await openTab('Lists');
  const restorePush = api.failRoute('post', /^\/sync$/, 503, 'service_unavailable');
  await pressButton('Visited today');
  await openSharing();
  await pressButton('Leave group');

  restorePush();
  await pressButton('Leave');

  await screen.findByText('You left “Lunch”');
  expect((await owner.pullRecords()).visits).toMatchObject([{ createdBy: 'USERBBBB' }]);
});

it('keeps the group when leaving fails', async () => {
  const users = await createMembers();
  await renderSharing(users, 'guest');
  await pressButton('Leave group');

  users.api.availability = 'offline';
  await pressButton('Leave');
  await screen.findByText(/^That needs a connection/);
  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: /^Lunch/ })).toHaveAccessibleName('Lunch, 2 members');
});

it('makes a group editable again when its lapsed owner removes the last member', async () => {
  await renderSharing(await createMembers(), 'owner', 'lapsed');
  await screen.findByText('This shared group is read-only');

  await pressButton('Remove USER BBBB');
  await pressButton('Remove member');

  await waitFor(() => expect(screen.queryByText('This shared group is read-only')).toBeNull());
});

it('lets a lapsed member leave a group that they were already removed from', async () => {
  const users = await createMembers();
  await renderSharing(users, 'guest', 'lapsed');
  await users.owner.removeMember(TEST_GROUP_ID, users.guest.userCode);

  await pressButton('Leave group');
  await pressButton('Leave');

  expect(await screen.findByText('You left “Lunch”')).toBeOnTheScreen();
});
