import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openSettingsRow, SUBSCRIBE_LABEL } from '../../support/accountInteractions';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { renderSignedInApp } from '../../support/renderSignedInApp';

it('shows the store’s price before sign-in', async () => {
  await renderApp();

  await openSettingsRow('Plan');

  expect(await screen.findByText('€2.49 a month')).toBeOnTheScreen();
});

it('offers Subscribe after a sign-in on the Plan screen', async () => {
  await renderApp();
  await openSettingsRow('Plan');

  await pressButton('Sign in with Google');

  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
});

it.each([
  ['active', 'Active', 'Renews on 8 Feb'],
  ['canceled', 'Canceled', 'Ends on 21 Jan'],
  ['past_due', 'Payment due', 'Fix your payment by 15 Jan'],
  ['lapsed', 'Ended', 'Ended on 6 Jan'],
] as const)('shows the status and date of the %s plan', async (plan, status, summary) => {
  await renderSignedInApp({ plan });

  await openSettingsRow('Plan');

  expect(await screen.findByText(status)).toBeOnTheScreen();
  expect(screen.getByText(summary)).toBeOnTheScreen();
});

it('opens the store’s page to manage the plan', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { services } = await renderSignedInApp({ plan: 'active' });
  await openSettingsRow('Plan');

  await pressButton('Manage in the App Store');

  expect(openUrl).toHaveBeenCalledWith(services.billing.manageUrl);
});

it.each(['Terms', 'Privacy'])('opens %s', async (name) => {
  const { user } = await renderApp();
  await openSettingsRow('Plan');

  await user.press(screen.getByRole('link', { name }));

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});
