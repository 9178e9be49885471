import { act, screen } from '@testing-library/react-native';

import { buildEntry, TEST_GROUP_ID } from '../../support/builders';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { renderSignedInApp } from '../../support/renderSignedInApp';
import { createUsers, openSharing, renderSharing } from './sharingSteps';

it('leads a signed-out user to the sign-in buttons', async () => {
  await renderApp();
  await openSharing();

  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: 'Sign in with Apple' })).toBeOnTheScreen();
});

it('leads a user without the plan to the Plan screen', async () => {
  await renderSignedInApp();
  await openSharing();

  await pressButton('See the plan');

  expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
});

it('asks for the upload-or-merge choice before anything is shared', async () => {
  await renderSignedInApp({ plan: 'active', isFirstSignIn: true, entries: [buildEntry()] });

  await openSharing();

  expect(await screen.findByText('Set up backup first')).toBeOnTheScreen();
});

it('loads the inbox when the connection returns', async () => {
  const users = await createUsers();
  const { network } = await renderSharing(users, 'guest');
  await act(async () => network.setConnected(false));
  await screen.findByText('Sharing needs a connection');
  await users.owner.inviteUser(TEST_GROUP_ID, users.guest.userCode);

  await act(async () => network.setConnected(true));

  expect(await screen.findByRole('button', { name: 'Accept Lunch' })).toBeOnTheScreen();
});

it('offers a retry after a server error', async () => {
  const users = await createUsers();
  const restoreRoute = users.api.failRoute('get', /^\/invitations$/, 500, 'internal_server_error');
  await renderSharing(users, 'guest');
  await screen.findByText('Sharing could not be loaded');

  restoreRoute();
  await pressButton('Try again');

  expect(await screen.findByText('No invitations')).toBeOnTheScreen();
});
