import { screen } from '@testing-library/react-native';

import { openSettingsRow } from '../../support/accountInteractions';
import { buildEntry } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { pressButton, queryPin } from '../../support/interactions';
import { advanceTime, launchApp, resumeApp } from '../../support/renderApp';
import { createSignedInServices, renderSignedInApp } from '../../support/renderSignedInApp';

const EXPIRED_TITLE = 'Signed out of sync';

it('removes the token and keeps the places on sign-out', async () => {
  const { services } = await renderSignedInApp({ plan: 'active', entries: [buildEntry()] });
  await openSettingsRow('Account');

  await pressButton(/^Sign out/);

  expect(await screen.findByText('You last signed in with Apple.')).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(queryPin('Café Lune')).not.toBeNull();
});

it('signs out of sync only when the server refuses the session', async () => {
  const { api } = await renderSignedInApp({ plan: 'active', entries: [buildEntry()] });
  await openSettingsRow('Account');
  api.expireSessions();

  await resumeApp();

  expect(await screen.findByText(EXPIRED_TITLE)).toBeOnTheScreen();
  expect(queryPin('Café Lune')).not.toBeNull();
});

it('stays signed in when the server is unreachable at launch', async () => {
  const { services, api } = await createSignedInServices();
  api.availability = 'offline';

  await launchApp(services);
  await openSettingsRow('Account');

  expect(screen.getByText('USER AAAA')).toBeOnTheScreen();
});

it('stores a renewed token at launch and on foreground', async () => {
  const { services } = await createSignedInServices();
  const setToken = jest.spyOn(services.tokenStorage, 'setToken');

  await launchApp(services);
  await resumeApp();
  await advanceTime(0);

  expect(setToken).toHaveBeenCalledTimes(2);
});

it('deletes a token left by an earlier install', async () => {
  const services = createTestServices();
  await services.tokenStorage.setToken('token-of-an-earlier-install');

  await launchApp(services);

  expect(await services.tokenStorage.getToken()).toBeNull();
});

it('asks to sign in again when a restored backup has a session but no token', async () => {
  const { services } = await createSignedInServices({ plan: 'active' });
  await services.tokenStorage.deleteToken();

  await launchApp(services);
  await openSettingsRow('Account');

  expect(screen.getByText(EXPIRED_TITLE)).toBeOnTheScreen();
});

it('asks to sign in again when the token cannot be decrypted', async () => {
  const { services } = await createSignedInServices({ plan: 'active' });
  jest.spyOn(services.tokenStorage, 'getToken').mockRejectedValue(new Error('Decryption failed'));

  await launchApp(services);
  await openSettingsRow('Account');

  expect(screen.getByText(EXPIRED_TITLE)).toBeOnTheScreen();
});
