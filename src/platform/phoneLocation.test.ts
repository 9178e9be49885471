import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking, Platform } from 'react-native';

import { TEST_NOW } from '../../test/support/builders';
import { LOCATION_TIMEOUT_MS, phoneLocation } from './phoneLocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const readPosition = jest.mocked(getCurrentPositionAsync);
const getPermission = jest.mocked(getForegroundPermissionsAsync);
const requestPermission = jest.mocked(requestForegroundPermissionsAsync);

function buildGrant(accuracies: { ios: string; android: string }) {
  return { granted: true, [Platform.OS]: { accuracy: Platform.select(accuracies) } };
}

beforeEach(() => {
  jest.mocked(hasServicesEnabledAsync).mockResolvedValue(true);
  getPermission.mockResolvedValue({ granted: false });
  requestPermission.mockResolvedValue(buildGrant({ ios: 'full', android: 'fine' }));
  readPosition.mockResolvedValue({ coords: { latitude: -34.9, longitude: -56.2 }, timestamp: 1 });
});

describe('requestFix', () => {
  it('returns the position, timed by the device clock', async () => {
    expect(await phoneLocation.requestFix()).toEqual({
      outcome: 'located',
      fix: { lat: -34.9, lng: -56.2, timestamp: TEST_NOW, isApproximate: false },
    });
  });

  it('marks the fix when only approximate location is granted', async () => {
    requestPermission.mockResolvedValue(buildGrant({ ios: 'reduced', android: 'coarse' }));

    expect(await phoneLocation.requestFix()).toMatchObject({ fix: { isApproximate: true } });
  });

  it('does not ask again once approximate location is granted', async () => {
    getPermission.mockResolvedValue(buildGrant({ ios: 'reduced', android: 'coarse' }));

    await phoneLocation.requestFix();

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('reads no position when permission is denied', async () => {
    requestPermission.mockResolvedValue({ granted: false });

    expect(await phoneLocation.requestFix()).toEqual({ outcome: 'denied' });
    expect(readPosition).not.toHaveBeenCalled();
  });

  it('asks for no permission while location services are off', async () => {
    jest.mocked(hasServicesEnabledAsync).mockResolvedValue(false);

    expect(await phoneLocation.requestFix()).toEqual({ outcome: 'servicesOff' });
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('times out when no position arrives', async () => {
    readPosition.mockReturnValue(new Promise(() => undefined));

    const result = phoneLocation.requestFix();
    await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

    expect(await result).toEqual({ outcome: 'timeout' });
  });

  it('does not count the permission prompt toward the timeout', async () => {
    const promptDurationMs = 2 * LOCATION_TIMEOUT_MS;
    requestPermission.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, promptDurationMs, { granted: true })),
    );

    const result = phoneLocation.requestFix();
    await jest.advanceTimersByTimeAsync(promptDurationMs);

    expect(await result).toMatchObject({ outcome: 'located' });
  });

  it('reports a native error as unavailable', async () => {
    readPosition.mockRejectedValue(new Error('Current location is unavailable'));

    expect(await phoneLocation.requestFix()).toEqual({ outcome: 'unavailable' });
  });
});

describe('openSettings', () => {
  it('opens the app’s settings for a denied permission', async () => {
    await phoneLocation.openSettings('denied');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the system’s location page only on Android', async () => {
    await phoneLocation.openSettings('servicesOff');

    expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
      Platform.select({ android: [['android.settings.LOCATION_SOURCE_SETTINGS']], ios: [] }),
    );
  });
});
