import { act, screen } from '@testing-library/react-native';
import moment from 'moment';

import { ApiUser } from '../../../dev/ApiUser';
import { FakeNetwork } from '../../fakes/FakeNetwork';
import { openSettingsRow, SUBSCRIBE_LABEL } from '../../support/accountInteractions';
import { TEST_NOW } from '../../support/builders';
import { openTab, pressButton } from '../../support/interactions';
import { advanceTime, launchApp, relaunchApp, resumeApp } from '../../support/renderApp';
import { createSignedInServices, renderSignedInApp } from '../../support/renderSignedInApp';

const ENDED_TITLE = 'Your plan has ended';
const MINUTE_MS = 60_000;

function getTimeInDays(dayCount: number) {
  return moment.utc(TEST_NOW).add(dayCount, 'days').valueOf();
}

function queryBanner() {
  return screen.queryByRole('button', { name: 'Hide the plan notice' });
}

it('shows no banner for a passed period while the server is being asked', async () => {
  const { services, api } = await createSignedInServices({ plan: 'active' });
  jest.setSystemTime(getTimeInDays(31));
  api.availability = 'slow';

  await launchApp(services);

  expect(api.requestLog).toContain('GET /subscription');
  expect(queryBanner()).toBeNull();
});

it('finds the renewal of a passed period at launch', async () => {
  const { services, api } = await createSignedInServices({ plan: 'active' });
  jest.setSystemTime(getTimeInDays(31));
  await ApiUser.signIn(api.createConnection(), 'user-a', 'active');

  await launchApp(services);
  await openTab('Settings');

  expect(await screen.findByText('Renews on 11 Mar')).toBeOnTheScreen();
});

it('calls a passed period unconfirmed until the phone reconnects', async () => {
  const network = new FakeNetwork();
  const { services, api } = await createSignedInServices({ plan: 'active', services: { network } });
  jest.setSystemTime(getTimeInDays(31));
  await ApiUser.signIn(api.createConnection(), 'user-a', 'active');
  network.setConnected(false);
  api.availability = 'offline';
  await launchApp(services);
  await screen.findByText('Renewal not confirmed');

  api.availability = 'online';
  await act(async () => network.setConnected(true));
  await advanceTime(0);

  expect(queryBanner()).toBeNull();
});

it('asks the server when the period ends while the app is open', async () => {
  const { services, api } = await createSignedInServices({ plan: 'canceled' });
  jest.setSystemTime(getTimeInDays(12) - MINUTE_MS);
  await launchApp(services);
  api.requestLog.length = 0;

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText(ENDED_TITLE)).toBeOnTheScreen();
  expect(api.requestLog).toContain('GET /subscription');
});

it('notices a refund on foreground', async () => {
  const { api } = await renderSignedInApp({ plan: 'active' });
  await ApiUser.signIn(api.createConnection(), 'user-a', 'lapsed');

  await resumeApp();

  expect(await screen.findByText(ENDED_TITLE)).toBeOnTheScreen();
});

it('explains the lapse on the screen that the banner opens', async () => {
  await renderSignedInApp({ plan: 'lapsed' });

  await pressButton(/Renew$/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Shared groups are read-only/);
});

it('renews the plan from the banner', async () => {
  await renderSignedInApp({ plan: 'lapsed' });

  await pressButton(/Renew$/);
  await pressButton(SUBSCRIBE_LABEL);
  await pressButton('Back');

  expect(queryBanner()).toBeNull();
});

it('keeps a closed banner hidden after a relaunch', async () => {
  const { services } = await renderSignedInApp({ plan: 'lapsed' });
  await pressButton('Hide the plan notice');

  await relaunchApp(services);
  await advanceTime(MINUTE_MS);

  expect(queryBanner()).toBeNull();
});

it('still explains the lapse on Account after the banner is closed', async () => {
  await renderSignedInApp({ plan: 'lapsed' });
  await pressButton('Hide the plan notice');

  await openSettingsRow('Account');

  expect(screen.getByText(ENDED_TITLE)).toBeOnTheScreen();
});
