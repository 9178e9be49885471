import { Inject, Logger } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolConfig } from 'pg';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export const DATABASE = Symbol('DATABASE');
export const InjectDatabase = (): ParameterDecorator => Inject(DATABASE);

const CONNECTION_TIMEOUT_MS = 8_000;
const COLUMN_CASING = 'snake_case';

const logger = new Logger('Database');

export function connectDatabase(databaseUrl: string, poolConfig: PoolConfig = {}): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...poolConfig,
  });

  // A dropped connection emits 'error' on its client and, if idle, on the pool too.
  // Either event ends the process unless it has a listener.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn(`Connection lost: ${error.message}`));
  });
  pool.on('error', () => logger.debug('Removed an idle connection from the pool'));

  const database = drizzle({ client: pool, casing: COLUMN_CASING });

  // Drizzle 0.45 never releases a pooled client whose BEGIN fails, so dropped connections would
  // exhaust the pool. Given a single client, it leaves the release to its caller.
  database.transaction = async (operation, config) => {
    const client = await pool.connect();

    try {
      return await drizzle({ client, casing: COLUMN_CASING }).transaction(operation, config);
    } finally {
      client.release();
    }
  };

  return database;
}

/** Runs `operation` on a pool of its own, for commands that run outside the Nest application. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = connectDatabase(databaseUrl);

  try {
    return await operation(database);
  } finally {
    await database.$client.end();
  }
}
