import { randomBytes } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import {
  createDatabaseIfMissing,
  dropDatabase,
  listDatabaseNames,
  replaceDatabaseName,
} from '../../dev/database-admin.js';
import { getDevConfig } from '../../dev/dev-config.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database. Its random name prefixes every database of this test run. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateName = `verdue_test_${randomBytes(4).toString('hex')}`;
  const templateUrl = replaceDatabaseName(getDevConfig().DATABASE_URL, templateName);

  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateDatabaseUrl', templateUrl);

  return async function dropTestDatabases() {
    const allNames = await listDatabaseNames(templateUrl);

    for (const name of allNames.filter((candidate) => candidate.startsWith(templateName))) {
      await dropDatabase(replaceDatabaseName(templateUrl, name));
    }
  };
}
