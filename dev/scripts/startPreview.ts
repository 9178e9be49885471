/** Starts Metro for the browser preview. Further arguments go to `expo start`. */
import { spawn } from 'node:child_process';

import { generatePreviewAssets } from './generatePreviewAssets';

/** Keeps Expo off the network, and from writing a tsconfig into the entry's directory. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

generatePreviewAssets();

const expoArguments = [
  require.resolve('expo/bin/cli'),
  'start',
  'dev/browser',
  '--localhost',
  ...process.argv.slice(2),
];
const expo = spawn(process.execPath, expoArguments, {
  stdio: 'inherit',
  env: { ...process.env, ...EXPO_ENVIRONMENT },
});

process.on('SIGTERM', () => expo.kill());
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
