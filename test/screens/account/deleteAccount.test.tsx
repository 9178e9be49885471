import { screen } from '@testing-library/react-native';

import type { DevPlanName } from '../../../dev/account/createDevBilling';
import { listAnnouncements, openSettingsRow } from '../../support/accountInteractions';
import { buildEntry } from '../../support/builders';
import { pressButton, queryPin } from '../../support/interactions';
import { renderSignedInApp } from '../../support/renderSignedInApp';

const PLAN_WARNING = 'This does not cancel your plan';

async function openDeleteDialog(plan: DevPlanName = 'active') {
  const app = await renderSignedInApp({ plan, entries: [buildEntry()] });
  await openSettingsRow('Account');
  await pressButton('Delete account');

  return app;
}

it('deletes the account and its token', async () => {
  const { api, services } = await openDeleteDialog();

  await pressButton('Delete for good');

  expect(await screen.findByText(/^Account deleted/)).toBeOnTheScreen();
  expect(api.database.usersByCode.size).toBe(0);
  expect(await services.tokenStorage.getToken()).toBeNull();
});

it('keeps the places on the phone', async () => {
  await openDeleteDialog();

  await pressButton('Delete for good');

  await screen.findByText(/^Account deleted/);
  expect(queryPin('Café Lune')).not.toBeNull();
});

it('deletes nothing when the user cancels', async () => {
  const { api } = await openDeleteDialog();

  await pressButton('Cancel');

  expect(api.requestLog).not.toContain('DELETE /account');
});

it('stays signed in and says so when the request fails', async () => {
  const { api, services } = await openDeleteDialog();
  api.availability = 'offline';

  await pressButton('Delete for good');

  expect(await screen.findByText('Deletion not confirmed')).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).not.toBeNull();
});

it('announces a failed request', async () => {
  const { api } = await openDeleteDialog();
  api.availability = 'offline';

  await pressButton('Delete for good');

  await screen.findByText('Deletion not confirmed');
  expect(listAnnouncements()).toEqual([
    'Deletion not confirmed. Check your connection and try again.',
  ]);
});

it('warns that a renewing plan keeps charging', async () => {
  await openDeleteDialog('active');

  expect(screen.getByText(PLAN_WARNING)).toBeOnTheScreen();
});

it('omits the warning for a canceled plan', async () => {
  await openDeleteDialog('canceled');

  expect(screen.queryByText(PLAN_WARNING)).toBeNull();
});
