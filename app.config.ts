// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { lightTheme } from './src/styles/themes';

const APPLICATION_ID = 'app.verdue';
const { colors } = lightTheme;

/** The Google plugin requires a URL scheme, also in a build without Google sign-in. */
const googleIosClientId =
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || 'not-configured.apps.googleusercontent.com';

const config: ExpoConfig = {
  name: 'Verdue',
  slug: 'verdue',
  scheme: 'verdue',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: colors.primary,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // Expo's template and libraries request these. Import and export use the system's pickers.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    'expo-apple-authentication',
    'expo-asset',
    'expo-font',
    'expo-localization',
    'expo-sharing',
    'expo-status-bar',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Verdue uses your location when you ask for it, to center the map and show how far away your places are.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The library links Core Motion, and the App Store rejects that without a string (ITMS-90683).
        motionUsagePermission: 'Verdue does not use motion data.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: colors.hero },
    ],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: colors.primary } } } },
    ],
    [
      'react-native-nitro-google-signin',
      { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
    ],
    './plugins/withAndroidStorageLimit',
    './plugins/withAndroidRecordBackup',
  ],
};

export default config;
