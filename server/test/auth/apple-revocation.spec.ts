import type { TestApp } from '../support/test-app.js';
import { buildSignInRequest } from '../support/vendors/identity-tokens.js';
import { it } from '../support/vendors/vendor-fixture.js';

async function signInWithApple(http: TestApp['http'], subject: string, authorizationCode?: string) {
  const request = await buildSignInRequest('apple', { sub: subject });
  const { body } = await http
    .post('/auth/apple')
    .send({ ...request, authorizationCode })
    .expect(200);

  return { Authorization: `Bearer ${body.token}` };
}

describe('Apple token revocation', () => {
  it('revokes the token of the sign-in when the account is deleted', async ({ http, vendors }) => {
    const headers = await signInWithApple(http, 'first', 'code-first');

    await http.delete('/account').set(headers);

    expect(vendors.revokedTokens).toEqual(['refresh-first']);
  });

  it('keeps the token through a sign-in whose code exchange fails', async ({ http, vendors }) => {
    await signInWithApple(http, 'second', 'code-second');
    vendors.availability = 'failing';
    const headers = await signInWithApple(http, 'second', 'code-second');
    vendors.availability = 'online';

    await http.delete('/account').set(headers);

    expect(vendors.revokedTokens).toEqual(['refresh-second']);
  });

  it('ignores an authorization code of another subject', async ({ http, vendors }) => {
    const headers = await signInWithApple(http, 'third', 'code-another');

    await http.delete('/account').set(headers).expect(204);

    expect(vendors.revokedTokens).toEqual([]);
  });

  it('deletes the account while Apple is down', async ({ http, vendors }) => {
    const headers = await signInWithApple(http, 'fourth', 'code-fourth');
    vendors.availability = 'failing';

    const response = await http.delete('/account').set(headers);

    expect(response.status).toBe(204);
  });
});
