import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { text } from 'node:stream/consumers';

import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { createTestDatabase } from '../support/test-database.js';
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

  it('starts with its secrets, and refuses a test login', async () => {
    const port = await findFreePort();
    const http = supertest(`http://127.0.0.1:${port}`);
    startProductionEntry({
      ...vendorVariables,
      PORT: String(port),
      DATABASE_URL: await createTestDatabase(),
      SESSION_SECRET: 'production-secret'.repeat(2),
    });
    await vi.waitFor(() => http.get('/health').expect(200), {
      timeout: START_TIMEOUT_MS,
      interval: 250,
    });

    const response = await http.post('/auth/apple').send({ identityToken: 'dev:user-a' });

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_identity_token' } });
  });
});
