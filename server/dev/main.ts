import { parseArgs } from 'node:util';

import { AppModule } from '../src/app.module.js';
import { ConfigError } from '../src/config/parse-config.js';
import { createApp } from '../src/create-app.js';
import { runWithDatabase } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { createDatabaseIfMissing, PostgresUnreachableError } from './database-admin.js';
import { seedDemoCity } from './demo-city/seed-demo-city.js';
import { getDevConfig } from './dev-config.js';
import { STAND_IN_VERIFIERS } from './stand-in-verifiers.js';

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

async function startDevServer(): Promise<void> {
  const { values: options } = parseArgs({
    options: { lan: { type: 'boolean' }, 'no-seed': { type: 'boolean' } },
  });
  const config = getDevConfig();

  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);
  if (!options['no-seed']) {
    await runWithDatabase(config.DATABASE_URL, seedDemoCity);
  }

  const app = await createApp(AppModule.register({ config, ...STAND_IN_VERIFIERS }), {
    cors: { origin: PREVIEW_ORIGIN },
    logger: ['warn', 'error', 'fatal'],
  });
  await app.listen(config.PORT, options.lan ? '0.0.0.0' : '127.0.0.1');

  console.log(`Verdue API listening on ${await app.getUrl()}`);
}

try {
  await startDevServer();
} catch (error) {
  const isSetupError = error instanceof ConfigError || error instanceof PostgresUnreachableError;

  console.error(isSetupError ? error.message : error);
  process.exit(1);
}
