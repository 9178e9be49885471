import { createHash, randomUUID } from 'node:crypto';

import { SignJWT } from 'jose';

import { APP_ID, identityKeys } from './vendor-secrets.js';

const PROVIDER_CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: APP_ID },
  google: { iss: 'https://accounts.google.com', aud: 'web-client-id' },
};

/** Returns the body of a valid sign-in, unless `claims`, `header` or `key` make it invalid. */
export async function buildSignInRequest(
  provider: 'apple' | 'google',
  claims = {},
  { header = {}, key = identityKeys.privateKey } = {},
) {
  const nonce = randomUUID();
  const identityToken = await new SignJWT({
    ...PROVIDER_CLAIMS[provider],
    sub: randomUUID(),
    nonce: createHash('sha256').update(nonce).digest('hex'),
    exp: Math.floor(Date.now() / 1000) + 600,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'key-1', ...header })
    .sign(key);

  return { identityToken, nonce };
}
