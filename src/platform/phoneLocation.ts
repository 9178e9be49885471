import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { LocationResult, LocationService } from '../services/LocationService';

/** Indoors, iOS can take 10 s to return its best position. */
export const LOCATION_TIMEOUT_MS = 15_000;

const ANDROID_LOCATION_SETTINGS_ACTION = 'android.settings.LOCATION_SOURCE_SETTINGS';

/** Resolves to null on timeout, for which `getCurrentPositionAsync` has no option. */
async function readPosition(): Promise<LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
  });

  try {
    return await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }),
      timeout,
    ]);
  } finally {
    clearTimeout(timer);
  }
}

/** After a grant of approximate location, Android answers another request with an upgrade prompt. */
async function ensurePermission(): Promise<LocationPermissionResponse> {
  const permission = await getForegroundPermissionsAsync();

  return permission.granted ? permission : requestForegroundPermissionsAsync();
}

async function readFix(): Promise<LocationResult> {
  // Checked first, because iOS also reports the permission as denied while services are off.
  if (!(await hasServicesEnabledAsync())) {
    return { outcome: 'servicesOff' };
  }

  const permission = await ensurePermission();

  if (!permission.granted) {
    return { outcome: 'denied' };
  }

  const position = await readPosition();

  if (!position) {
    return { outcome: 'timeout' };
  }

  return {
    outcome: 'located',
    fix: {
      lat: position.coords.latitude,
      lng: position.coords.longitude,
      // Expiry uses the device clock, from which a satellite's timestamp can differ.
      timestamp: Date.now(),
      isApproximate:
        permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse',
    },
  };
}

export const phoneLocation: LocationService = {
  requestFix: () => readFix().catch(() => ({ outcome: 'unavailable' })),

  // iOS has no public link to its Location Services page.
  openSettings: (failure) =>
    failure === 'servicesOff' && Platform.OS === 'android'
      ? Linking.sendIntent(ANDROID_LOCATION_SETTINGS_ACTION)
      : Linking.openSettings(),
};
