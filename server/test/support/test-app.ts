import supertest from 'supertest';

import { getDevConfig } from '../../dev/dev-config.js';
import { STAND_IN_VERIFIERS } from '../../dev/stand-in-verifiers.js';
import { AppModule, type Verifiers } from '../../src/app.module.js';
import { createApp } from '../../src/create-app.js';
import { DATABASE, type Database } from '../../src/database/database.js';
import { createTestDatabase } from './test-database.js';

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

interface TestAppOptions extends Partial<Verifiers> {
  variables?: NodeJS.ProcessEnv;
}

/** Starts the whole application on a free loopback port, by default with a database of its own. */
export async function createTestApp({ variables = {}, ...verifiers }: TestAppOptions = {}) {
  const databaseUrl = variables.DATABASE_URL ?? (await createTestDatabase());
  const config = getDevConfig({ ...variables, DATABASE_URL: databaseUrl });

  const rootModule = AppModule.register({ config, ...STAND_IN_VERIFIERS, ...verifiers });
  const app = await createApp(rootModule, { logger: ['error'] });
  await app.listen(0, '127.0.0.1');

  return {
    app,
    config,
    database: app.get<Database>(DATABASE),
    http: supertest(await app.getUrl()),
    close: () => app.close(),
  };
}
