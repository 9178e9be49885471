import { runImportCommand } from '../src/places/import/import-command.js';
import { createDatabaseIfMissing } from './database-admin.js';
import { getDevConfig } from './dev-config.js';

await runImportCommand(async () => {
  const { DATABASE_URL } = getDevConfig();
  await createDatabaseIfMissing(DATABASE_URL);

  return DATABASE_URL;
});
