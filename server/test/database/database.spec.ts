import { sql } from 'drizzle-orm';

import { connectDatabase, type Database, runWithDatabase } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';
import { createTestDatabase } from '../support/test-database.js';

let databaseUrl: string;
let database: Database;

beforeAll(async () => {
  databaseUrl = await createTestDatabase({ isMigrated: false });
});
beforeEach(() => {
  database = connectDatabase(databaseUrl, { max: 1 });
});
afterEach(() => database.$client.end());

function terminateConnections() {
  return runWithDatabase(databaseUrl, (adminDatabase) =>
    adminDatabase.execute(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND pid <> pg_backend_pid()
    `),
  );
}

async function selectOne() {
  const { rows } = await database.execute(sql`SELECT 1 AS value`);

  return rows[0].value;
}

describe('connectDatabase', () => {
  it('replaces a connection that is dropped while idle', async () => {
    await selectOne();

    await terminateConnections();

    await expect.poll(() => database.$client.totalCount).toBe(0);
    expect(await selectOne()).toBe(1);
  });

  it('replaces a connection that is dropped during a transaction', async () => {
    const result = database.transaction((transaction) =>
      transaction.execute(sql`SELECT pg_terminate_backend(pg_backend_pid())`),
    );

    await expect(result).rejects.toThrow();
    expect(await selectOne()).toBe(1);
  });

  it('releases a connection whose BEGIN fails', async () => {
    database.$client.once('acquire', (client) => void client.end());

    const result = database.transaction((transaction) => transaction.execute(sql`SELECT 1`));

    await expect(result).rejects.toThrow('begin');
    expect(await selectOne()).toBe(1);
  });
});

describe('migrateDatabase', () => {
  it('applies each migration once when instances start together', async () => {
    await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(databaseUrl)));

    const { rows } = await database.execute(
      sql`SELECT DISTINCT count(*)::int FROM drizzle.__drizzle_migrations GROUP BY hash`,
    );
    expect(rows).toEqual([{ count: 1 }]);
  });
});
