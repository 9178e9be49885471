import { act, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';

import { ApiUser } from '../../../dev/ApiUser';
import { REQUEST_TIMEOUT_MS } from '../../../src/api/timeoutAdapter';
import { EDIT_DEBOUNCE_MS } from '../../../src/sync/startSyncSchedule';
import { openSettingsRow } from '../../support/accountInteractions';
import { buildEntry } from '../../support/builders';
import { openTab, pressButton, queryPin } from '../../support/interactions';
import { advanceTime, resumeApp } from '../../support/renderApp';
import { renderSignedInApp } from '../../support/renderSignedInApp';

const renderSubscriber = () => renderSignedInApp({ plan: 'active', entries: [buildEntry()] });

async function recordVisit() {
  await openTab('Lists');
  await pressButton(/^Visited today/);
}

async function addPlaceOnOtherDevice(api) {
  const otherDevice = await ApiUser.signIn(api.createConnection(), 'user-a');
  await otherDevice.pushRecords({ entries: [buildEntry({ name: 'Horno Sur' })] });
}

it('says that backup is off without the plan', async () => {
  await renderSignedInApp({ isFirstSignIn: true });

  await openSettingsRow('Account');

  expect(screen.getByText('Backup is off')).toBeOnTheScreen();
});

it('shows the last sync', async () => {
  await renderSubscriber();

  await openSettingsRow('Account');

  expect(screen.getByText('Last synced just now')).toBeOnTheScreen();
});

it('counts an offline edit as waiting', async () => {
  const { services } = await renderSubscriber();
  await act(async () => services.network.setConnected(false));

  await recordVisit();
  await openSettingsRow('Account');

  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
});

it('keeps an edit waiting after a timeout', async () => {
  const { api } = await renderSubscriber();
  api.availability = 'slow';
  await recordVisit();
  await openSettingsRow('Account');

  await advanceTime(EDIT_DEBOUNCE_MS + REQUEST_TIMEOUT_MS);

  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  expect(screen.getByText(/Could not sync/)).toBeOnTheScreen();
});

it('sends offline edits on reconnect', async () => {
  const { services, api } = await renderSubscriber();
  await act(async () => services.network.setConnected(false));
  await recordVisit();

  await act(async () => services.network.setConnected(true));
  await advanceTime(0);

  expect(api.database.visits.size).toBe(1);
});

it('sends an edit at once when the app goes to the background', async () => {
  const { api } = await renderSubscriber();
  await recordVisit();
  const { calls } = jest.mocked(AppState.addEventListener).mock;

  await act(async () => calls.forEach(([, listener]) => listener('background')));

  expect(api.database.visits.size).toBe(1);
});

it('pulls when the app returns to the foreground', async () => {
  const { api } = await renderSubscriber();
  await addPlaceOnOtherDevice(api);

  await resumeApp();
  await advanceTime(0);

  expect(queryPin('Horno Sur')).not.toBeNull();
});

it('pulls on "Sync now"', async () => {
  const { api } = await renderSubscriber();
  await openSettingsRow('Account');
  await addPlaceOnOtherDevice(api);

  await pressButton('Sync now');

  expect(queryPin('Horno Sur')).not.toBeNull();
});

it('says so when pull-to-refresh fails', async () => {
  const { api } = await renderSubscriber();
  await openTab('Lists');
  api.availability = 'offline';

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(screen.getByText(/Your changes are safe on this phone/)).toBeOnTheScreen();
});

it('pauses when the server answers that the plan has lapsed', async () => {
  const { api } = await renderSubscriber();
  await openSettingsRow('Account');
  await ApiUser.signIn(api.createConnection(), 'user-a', 'lapsed');

  await pressButton('Sync now');

  expect(await screen.findByText('Sync is paused')).toBeOnTheScreen();
});

it('tells the user about a record that the server refuses', async () => {
  await renderSignedInApp({ plan: 'active', entries: [buildEntry({ name: 'x'.repeat(81) })] });

  expect(
    await screen.findByText('1 change could not be backed up. It stays on this phone.'),
  ).toBeOnTheScreen();
});
