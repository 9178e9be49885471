import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createAppStoreSigner } from './app-store-signer.js';

export const APP_ID = 'test.verdue.app';
export const PRODUCT_ID = 'verdue_monthly';

export const identityKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
export const appleSignInKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const appStoreKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const serviceAccountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
export const appStoreSigner = await createAppStoreSigner();

function exportKey(privateKey: KeyObject) {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Writes the generated keys to files, and returns the production variables that name them. */
export async function writeVendorSecrets() {
  const directory = await mkdtemp(join(tmpdir(), 'verdue-secrets-'));

  async function writeSecret(fileName: string, content: string) {
    await writeFile(join(directory, fileName), content);

    return join(directory, fileName);
  }

  const serviceAccount = {
    client_email: 'server@verdue.invalid',
    private_key: exportKey(serviceAccountKeys.privateKey),
  };
  const variables = {
    APPLE_BUNDLE_ID: APP_ID,
    APPLE_TEAM_ID: 'TEAM-ID',
    APPLE_SIGN_IN_KEY_ID: 'SIGN-IN-KEY-ID',
    APPLE_SIGN_IN_KEY_FILE: await writeSecret('sign-in.p8', exportKey(appleSignInKeys.privateKey)),
    APP_STORE_APP_ID: '1234',
    APP_STORE_ISSUER_ID: 'ISSUER-ID',
    APP_STORE_KEY_ID: 'STORE-KEY-ID',
    APP_STORE_KEY_FILE: await writeSecret('store.p8', exportKey(appStoreKeys.privateKey)),
    APP_STORE_ROOT_CERTIFICATE_FILES: await writeSecret('root.pem', appStoreSigner.rootCertificate),
    GOOGLE_CLIENT_IDS: 'web-client-id, ios-client-id',
    GOOGLE_PLAY_PACKAGE_NAME: APP_ID,
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: await writeSecret(
      'play.json',
      JSON.stringify(serviceAccount),
    ),
  };

  return { variables, deleteFiles: () => rm(directory, { recursive: true }) };
}
