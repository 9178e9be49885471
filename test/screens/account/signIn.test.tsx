import { screen } from '@testing-library/react-native';

import { ApiUser } from '../../../dev/ApiUser';
import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { FakeAuth } from '../../fakes/FakeAuth';
import { listAnnouncements, openSettingsRow } from '../../support/accountInteractions';
import { pressButton } from '../../support/interactions';
import { relaunchApp, renderApp } from '../../support/renderApp';
import { renderSignedInApp } from '../../support/renderSignedInApp';

async function openSignedOutAccount() {
  const api = new FakeApi();
  const auth = new FakeAuth();
  const { services } = await renderApp({ services: { api: api.createConnection(), auth } });
  await openSettingsRow('Account');

  return { api, auth, services };
}

it('sends no request while signed out', async () => {
  const { api } = await openSignedOutAccount();

  expect(api.requestLog).toEqual([]);
});

it.each(['Apple', 'Google'])('shows the user code after sign-in with %s', async (provider) => {
  await openSignedOutAccount();

  await pressButton(`Sign in with ${provider}`);

  expect(await screen.findByText('USER AAAA')).toBeOnTheScreen();
  expect(screen.getByText(`Signed in with ${provider}`)).toBeOnTheScreen();
});

it('stays signed in after a relaunch', async () => {
  const { services } = await openSignedOutAccount();
  await pressButton('Sign in with Apple');

  await relaunchApp(services);
  await openSettingsRow('Account');

  expect(screen.getByText('USER AAAA')).toBeOnTheScreen();
});

it('replaces the buttons with progress while signing in', async () => {
  const { auth } = await openSignedOutAccount();
  auth.requestCredential.mockReturnValue(new Promise(() => undefined));

  await pressButton('Sign in with Apple');

  expect(await screen.findByRole('progressbar', { name: 'Signing in…' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Sign in with/ })).toBeNull();
});

it('shows no error when the user cancels', async () => {
  const { auth } = await openSignedOutAccount();
  auth.requestCredential.mockResolvedValue(null);

  await pressButton('Sign in with Apple');

  expect(await screen.findByRole('button', { name: 'Sign in with Apple' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('reports an identity token that the server refuses', async () => {
  const { auth } = await openSignedOutAccount();
  auth.requestCredential.mockResolvedValue({ identityToken: 'invalid' });

  await pressButton('Sign in with Apple');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Sign-in did not work/);
});

it('asks to check the connection when the server is unreachable', async () => {
  const { api } = await openSignedOutAccount();
  api.availability = 'offline';

  await pressButton('Sign in with Apple');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
});

it('announces a failure once', async () => {
  const { api } = await openSignedOutAccount();
  api.availability = 'offline';

  await pressButton('Sign in with Apple');

  await screen.findByRole('alert');
  expect(listAnnouncements()).toEqual([
    'Sign-in did not work. Check your connection and try again.',
  ]);
});

it('finds the plan that the account bought on another phone', async () => {
  const { api } = await openSignedOutAccount();
  await ApiUser.signIn(api.createConnection(), 'user-a', 'active');

  await pressButton('Sign in with Apple');

  expect(await screen.findByText('Renews on 8 Feb')).toBeOnTheScreen();
});

it('does not give the previous account’s plan to a different account', async () => {
  const { api } = await renderSignedInApp({ subject: 'user-b', plan: 'active' });
  await openSettingsRow('Account');
  await pressButton(/^Sign out/);
  api.failRoute('get', /^\/subscription$/, 500, 'internal_server_error');

  await pressButton('Sign in with Apple');

  expect(await screen.findByText('Backup, sync and shared groups')).toBeOnTheScreen();
});
