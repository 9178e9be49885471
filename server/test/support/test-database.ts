import { randomBytes } from 'node:crypto';

import { inject } from 'vitest';

import {
  createDatabaseIfMissing,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/database-admin.js';

/** Returns the URL of a new database, which the global teardown drops. */
export async function createTestDatabase({ isMigrated = true } = {}) {
  const templateUrl = inject('templateDatabaseUrl');
  const templateName = getDatabaseName(templateUrl);
  const name = `${templateName}_${randomBytes(4).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(templateUrl, name);

  await createDatabaseIfMissing(databaseUrl, isMigrated ? templateName : undefined);

  return databaseUrl;
}
