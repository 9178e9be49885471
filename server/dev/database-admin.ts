// Creates and drops the databases of the dev server, tests and benchmarks.
import { Client, escapeIdentifier, type QueryResult } from 'pg';

export class PostgresUnreachableError extends Error {}

const CONNECTION_TIMEOUT_MS = 10_000;

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;

  return url.href;
}

export async function listDatabaseNames(databaseUrl: string): Promise<string[]> {
  const result = await runAdminStatement(databaseUrl, 'SELECT datname FROM pg_database');

  return result.rows.map((row) => row.datname);
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const existingNames = await listDatabaseNames(databaseUrl);
  if (existingNames.includes(name)) {
    return;
  }

  await runAdminStatement(
    databaseUrl,
    `CREATE DATABASE ${escapeIdentifier(name)}
     TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));

  await runAdminStatement(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}

async function runAdminStatement(
  databaseUrl: string,
  statement: string,
): Promise<QueryResult<Record<string, string>>> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new PostgresUnreachableError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} ` +
        `(${error.message || error.code}). Start PostgreSQL, or set DATABASE_URL to ` +
        'postgres://USER:PASSWORD@HOST:PORT/verdue_dev for a user that can create databases.',
    );
  });

  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}
