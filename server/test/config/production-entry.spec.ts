import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { text } from 'node:stream/consumers';

import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { it } from '../support/app-fixture.js';
import { signIn } from '../support/sign-in.js';
import type { TestApp } from '../support/test-app.js';
import { writeVendorSecrets } from '../support/vendors/vendor-secrets.js';

const START_TIMEOUT_MS = 120_000;

const { variables: vendorVariables, deleteFiles } = await writeVendorSecrets();
afterAll(deleteFiles);

function startProductionEntry(variables: NodeJS.ProcessEnv) {
  const child = spawn(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', 'src/main.ts'],
    {
      env: variables,
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  onTestFinished(() => void child.kill());

  return child;
}

async function runUntilExit(variables: NodeJS.ProcessEnv) {
  const child = startProductionEntry(variables);
  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

  return { errorOutput, exitCode };
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');

  return port;
}

/** Shares the database and the sessions of `testApp`. */
async function startProductionServer({ config }: TestApp) {
  const port = await findFreePort();
  const http = supertest(`http://127.0.0.1:${port}`);

  startProductionEntry({
    ...vendorVariables,
    PORT: String(port),
    DATABASE_URL: config.DATABASE_URL,
    SESSION_SECRET: config.SESSION_SECRET,
  });
  await vi.waitFor(() => http.get('/health').expect(200), {
    timeout: START_TIMEOUT_MS,
    interval: 250,
  });

  return http;
}

describe('the production entry point', { timeout: START_TIMEOUT_MS }, () => {
  it('refuses to start without its secrets, and names each one', async () => {
    const { errorOutput, exitCode } = await runUntilExit({});

    expect(exitCode).toBe(1);
    expect(errorOutput.match(/\w+(?= is missing)/g)).toEqual([
      'DATABASE_URL',
      'SESSION_SECRET',
      ...Object.keys(vendorVariables),
    ]);
  });

  it('names a key file that holds no key', async () => {
    const { errorOutput } = await runUntilExit({
      APP_STORE_KEY_FILE: vendorVariables.APP_STORE_ROOT_CERTIFICATE_FILES,
    });

    expect(errorOutput).toContain(
      'APP_STORE_KEY_FILE: must be the path of a readable .p8 private key',
    );
  });

  it('refuses a dev: identity token', async ({ testApp }) => {
    const http = await startProductionServer(testApp);

    const response = await http.post('/auth/apple').send({ identityToken: 'dev:user-a' });

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_identity_token' } });
  });

  it('refuses a dev: receipt', async ({ testApp }) => {
    const http = await startProductionServer(testApp);
    const { headers } = await signIn(testApp);

    const response = await http
      .post('/subscription/verify')
      .set(headers)
      .send({ store: 'apple', receipt: 'dev:active' });

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_receipt' } });
  });
});
