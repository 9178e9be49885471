import { createSecretKey } from 'node:crypto';

import { decodeJwt } from 'jose';

import { buildSignInRequest } from '../support/vendors/identity-tokens.js';
import { it } from '../support/vendors/vendor-fixture.js';
import { serviceAccountKeys } from '../support/vendors/vendor-secrets.js';

const REFUSAL = { status: 401, body: { code: 'invalid_identity_token' } };

describe.for(['apple', 'google'] as const)('POST /auth/%s with the real verifier', (provider) => {
  const path = `/auth/${provider}`;

  it('signs in with a valid identity token', async ({ http }) => {
    const response = await http.post(path).send(await buildSignInRequest(provider));

    expect(response.status).toBe(200);
    expect(response.body.userCode).toMatch(/^[A-Z2-9]{8}$/);
  });

  it.for([
    ['another audience', { aud: 'another.app' }],
    ['another issuer', { iss: 'https://issuer.invalid' }],
    ['a passed expiry', { exp: 1_700_000_000 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
    ['another nonce', { nonce: 'another-digest' }],
  ] as const)('refuses a token with %s', async ([, claims], { http }) => {
    const response = await http.post(path).send(await buildSignInRequest(provider, claims));

    expect(response).toMatchObject(REFUSAL);
  });

  it.for([
    ['another key', { key: serviceAccountKeys.privateKey }],
    ['an unknown key ID', { header: { kid: 'key-2' } }],
    ['a shared secret', { header: { alg: 'HS256' }, key: createSecretKey(Buffer.alloc(32)) }],
  ] as const)('refuses a token signed with %s', async ([, signing], { http }) => {
    const response = await http.post(path).send(await buildSignInRequest(provider, {}, signing));

    expect(response).toMatchObject(REFUSAL);
  });

  it('refuses a sign-in that omits the nonce from both token and request', async ({ http }) => {
    const { identityToken } = await buildSignInRequest(provider, { nonce: undefined });

    expect(await http.post(path).send({ identityToken })).toMatchObject(REFUSAL);
  });

  it('refuses a nonce that was copied from the token', async ({ http }) => {
    const { identityToken } = await buildSignInRequest(provider);
    const { nonce } = decodeJwt(identityToken);

    expect(await http.post(path).send({ identityToken, nonce })).toMatchObject(REFUSAL);
  });

  it('refuses a dev: token', async ({ http }) => {
    expect(await http.post(path).send({ identityToken: 'dev:user-a' })).toMatchObject(REFUSAL);
  });

  it('answers 503 when the provider’s keys cannot be fetched', async ({ http, vendors }) => {
    vendors.availability = 'failing';

    const response = await http.post(path).send(await buildSignInRequest(provider));

    expect(response).toMatchObject({ status: 503, body: { code: 'provider_unavailable' } });
  });
});

describe('POST /auth/google with the real verifier', () => {
  it.for([{ aud: 'ios-client-id' }, { iss: 'accounts.google.com' }])(
    'accepts %o',
    async (claims, { http }) => {
      const response = await http
        .post('/auth/google')
        .send(await buildSignInRequest('google', claims));

      expect(response.status).toBe(200);
    },
  );

  it('refuses an Apple token', async ({ http }) => {
    const response = await http.post('/auth/google').send(await buildSignInRequest('apple'));

    expect(response).toMatchObject(REFUSAL);
  });
});
