import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import type { ApiConnection } from '../../../src/services/Services';

const SERVER_DIRECTORY = path.join(__dirname, '../../../server');
const LOADER_ARGUMENTS = ['--import', '@swc-node/register/esm-register'];
const DEFAULT_POSTGRES_URL = 'postgres://postgres:postgres@localhost:5432';
const HOOK_TIMEOUT_MS = 180_000;

function createDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_POSTGRES_URL);
  url.pathname = `/verdue_integration_${randomBytes(4).toString('hex')}`;

  return url.href;
}

async function readServerUrl(output: Readable) {
  for await (const line of createInterface({ input: output })) {
    const url = /listening on (\S+)/.exec(line)?.[1];

    if (url) {
      return url;
    }
  }

  throw new Error('The dev server exited before it was listening');
}

/** Runs the real dev server for the enclosing suite, on a free port and a database of its own. */
export function setUpDevServer() {
  const databaseUrl = createDatabaseUrl();
  let serverProcess: ChildProcess;
  let serverExit: Promise<unknown>;
  let baseUrl: string;

  beforeAll(async () => {
    // The command of `npm run dev:serve`. Through npm, a signal would not reach the server.
    const child = spawn(process.execPath, [...LOADER_ARGUMENTS, 'dev/main.ts', '--no-seed'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, PORT: '0', DATABASE_URL: databaseUrl },
      stdio: ['ignore', 'pipe', 'inherit'],
    });

    serverProcess = child;
    serverExit = once(child, 'exit');
    baseUrl = await readServerUrl(child.stdout);
    child.stdout.resume();
  }, HOOK_TIMEOUT_MS);

  afterAll(async () => {
    serverProcess.kill();
    await serverExit;

    await promisify(execFile)(
      process.execPath,
      [...LOADER_ARGUMENTS, 'dev/drop-database.ts', databaseUrl],
      { cwd: SERVER_DIRECTORY },
    );
  }, HOOK_TIMEOUT_MS);

  return { createConnection: (): ApiConnection => ({ baseUrl }) };
}
