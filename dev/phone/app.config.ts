// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../../app.config';

const { name, slug, scheme, version, platforms, orientation, userInterfaceStyle } = appConfig;

/** The manifest for a development build. Icons and plugins are already compiled into that build. */
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  platforms,
  orientation,
  userInterfaceStyle,
  ios: { bundleIdentifier: appConfig.ios?.bundleIdentifier },
  android: { package: appConfig.android?.package },
};

export default config;
