import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { WRITE_RETRY_DELAY_MS } from '../../../src/store/persistence/startPersistence';
import { STORAGE_KEYS } from '../../../src/store/persistence/storageFormat';
import { FakeMapView } from '../../fakes/FakeMapView';
import { buildEntry } from '../../support/builders';
import { openPlaceSheet, pressButton, queryPin } from '../../support/interactions';
import { advanceTime, relaunchApp, renderApp } from '../../support/renderApp';

const WRITE_ERROR = 'Your latest changes are not saved yet';

let services;

beforeEach(async () => {
  ({ services } = await renderApp({ entries: [buildEntry({ name: 'Café Lune' })] }));
});

describe('when the disk is full', () => {
  beforeEach(async () => {
    services.storage.isDiskFull = true;
    await openPlaceSheet('Café Lune');
    await pressButton('Visited today');
  });

  it('shows an error', () => {
    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
  });

  it('announces the error once, also after a change of screen', async () => {
    await pressButton('History');

    const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibility).mock;

    expect(calls.filter(([message]) => message.startsWith(WRITE_ERROR))).toHaveLength(1);
  });

  it('removes the error once a retry succeeds', async () => {
    services.storage.isDiskFull = false;

    await advanceTime(WRITE_RETRY_DELAY_MS);

    expect(screen.queryByText(WRITE_ERROR)).toBeNull();
  });
});

it('tells the user about a corrupt value', async () => {
  services.storage.values.set(STORAGE_KEYS.groups, '{');

  await relaunchApp(services);

  expect(screen.getByText('Some saved data could not be read')).toBeOnTheScreen();
});

it('opens the places on a retry after a failed read', async () => {
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  await relaunchApp(services);

  await pressButton('Try again');

  expect(queryPin('Café Lune')).not.toBeNull();
});

it('recovers from a crash on a retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const MapView = jest.fn(() => {
    throw new Error('Render failed');
  });
  await relaunchApp({ ...services, MapView });
  consoleError.mockRestore();
  MapView.mockImplementation(FakeMapView);

  await pressButton('Try again');

  expect(queryPin('Café Lune')).not.toBeNull();
});
