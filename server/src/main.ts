import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { ConsoleLogger } from '@nestjs/common';

import { AppModule } from './app.module.js';
import { appConfigSchema } from './config/app.config.js';
import { ConfigError, parseConfig } from './config/parse-config.js';
import { verifiersConfigSchema } from './config/verifiers.config.js';
import { createApp } from './create-app.js';
import { createVerifiers } from './create-verifiers.js';
import { migrateDatabase } from './database/migrate-database.js';

async function startServer(): Promise<void> {
  const config = parseConfig(appConfigSchema.extend(verifiersConfigSchema.shape), process.env);
  await migrateDatabase(config.DATABASE_URL);

  const verifiers = createVerifiers(config, {
    sendRequest: fetch,
    AppStoreClient: AppStoreServerAPIClient,
  });
  const app = await createApp(AppModule.register({ config, ...verifiers }), {
    logger: new ConsoleLogger({ json: true }),
  });
  app.enableShutdownHooks();
  await app.listen(config.PORT);
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
