import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();

  try {
    // Serializes instances that start together. Ending the session releases the lock.
    await client.query(`SELECT pg_advisory_lock(hashtext('verdue_migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
