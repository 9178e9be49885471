import { Inject, Logger } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export const DATABASE = Symbol('DATABASE');
export const InjectDatabase = (): ParameterDecorator => Inject(DATABASE);

const CONNECTION_TIMEOUT_MS = 8_000;

const logger = new Logger('Database');

export function connectDatabase(databaseUrl: string, poolSize?: number): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });

  // A dropped connection emits 'error' on its client and, if idle, on the pool too.
  // Either event ends the process unless it has a listener.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn(`Connection lost: ${error.message}`));
  });
  pool.on('error', () => logger.debug('Removed an idle connection from the pool'));

  return drizzle({ client: pool, casing: 'snake_case' });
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
