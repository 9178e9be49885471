import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/findChromium';

const API_PORT = '3100';
const PREVIEW_PORT = '8181';
const API_URL = `http://127.0.0.1:${API_PORT}`;
const START_TIMEOUT_MS = 480_000;

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432',
);
databaseUrl.pathname = '/verdue_e2e';

const ownServers: PlaywrightTestConfig['webServer'] = [
  {
    command: 'npm run dev:serve --prefix server',
    env: { PORT: API_PORT, DATABASE_URL: databaseUrl.href },
    url: `${API_URL}/health`,
    timeout: START_TIMEOUT_MS,
  },
  {
    command: `npm run dev:preview -- --port ${PREVIEW_PORT}`,
    env: { EXPO_PUBLIC_API_URL: API_URL },
    // Waiting for the bundle keeps its cold build out of the first test's timeout.
    url: `http://localhost:${PREVIEW_PORT}/index.ts.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    timeout: START_TIMEOUT_MS,
  },
];

/** Set PREVIEW_URL to test the preview and API of a running `npm run dev`. */
export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  webServer: process.env.PREVIEW_URL ? [] : ownServers,
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.spec.ts', timeout: 360_000 },
  ],
});
