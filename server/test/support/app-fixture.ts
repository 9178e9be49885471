import { test } from 'vitest';

import type { Database } from '../../src/database/database.js';
import { deleteOsmRows } from './osm-features.js';
import { createTestApp, type TestApp } from './test-app.js';

interface Fixtures {
  testApp: TestApp;
  http: TestApp['http'];
  database: Database;
  /** Starts another instance on the same database, with other settings. */
  startApp: (variables: NodeJS.ProcessEnv) => Promise<TestApp>;
}

/** Shares one application between the tests of a file. Each test starts without place data. */
export const it = test.extend<Fixtures>({
  testApp: [
    // oxlint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
    async ({}, provide) => {
      const testApp = await createTestApp();
      await provide(testApp);
      await testApp.close();
    },
    { scope: 'file' },
  ],

  http: ({ testApp }, provide) => provide(testApp.http),

  database: async ({ testApp }, provide) => {
    await provide(testApp.database);
    await deleteOsmRows(testApp.database);
  },

  startApp: ({ testApp, onTestFinished }, provide) =>
    provide(async (variables) => {
      const { DATABASE_URL } = testApp.config;
      const instance = await createTestApp({ variables: { ...variables, DATABASE_URL } });
      onTestFinished(() => instance.close());

      return instance;
    }),
});
