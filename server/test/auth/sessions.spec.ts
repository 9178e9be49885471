import { decodeJwt, SignJWT } from 'jose';

import { generateUserCode } from '../../src/auth/user-code.js';
import { it } from '../support/app-fixture.js';
import { signIn } from '../support/sign-in.js';

vi.mock('../../src/auth/user-code.js', async (importOriginal) => {
  const original = await importOriginal<typeof import('../../src/auth/user-code.js')>();

  return { ...original, generateUserCode: vi.fn(original.generateUserCode) };
});

function signSessionToken(userId: string, secret: string, expiresIn: string) {
  return new SignJWT({ sub: userId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(expiresIn)
    .sign(Buffer.from(secret));
}

describe('sign-in', () => {
  it('returns the same account for the same subject', async ({ testApp }) => {
    const { userId, userCode } = await signIn(testApp, { subject: 'returning' });

    expect(await signIn(testApp, { subject: 'returning' })).toMatchObject({ userId, userCode });
  });

  it('keeps equal subjects of two providers apart', async ({ testApp, http }) => {
    const googleUser = await signIn(testApp, { subject: 'equal' });

    const response = await http
      .post('/auth/apple')
      .send({ identityToken: 'dev:equal' })
      .expect(200);

    expect(response.body.userId).not.toBe(googleUser.userId);
  });

  it('creates one account for concurrent first sign-ins', async ({ testApp }) => {
    const users = await Promise.all(
      Array.from({ length: 8 }, () => signIn(testApp, { subject: 'concurrent' })),
    );

    expect(new Set(users.map((user) => user.userId)).size).toBe(1);
  });

  it('generates another user code when the first is taken', async ({ testApp }) => {
    const { userCode } = await signIn(testApp);
    vi.mocked(generateUserCode).mockReturnValueOnce(userCode).mockReturnValueOnce('K7QM4XPD');

    expect((await signIn(testApp)).userCode).toBe('K7QM4XPD');
  });

  it('refuses an oversized identity token', async ({ http }) => {
    const response = await http.post('/auth/apple').send({ identityToken: 'a'.repeat(8_193) });

    expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
  });
});

describe('session tokens', () => {
  it.for(['', 'Bearer', 'Bearer invalid', 'Basic dXNlcg=='])(
    'refuses the Authorization header "%s"',
    async (header, { http }) => {
      const response = await http.get('/subscription').set('Authorization', header);

      expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    },
  );

  it('refuses an expired token', async ({ testApp, http }) => {
    const { userId } = await signIn(testApp);
    const token = await signSessionToken(userId, testApp.config.SESSION_SECRET, '-1m');

    const response = await http.post('/auth/refresh').auth(token, { type: 'bearer' });

    expect(response.status).toBe(401);
  });

  it('refuses a token signed with another secret', async ({ testApp, http }) => {
    const { userId } = await signIn(testApp);
    const token = await signSessionToken(userId, 'another-secret'.repeat(3), '1d');

    const response = await http.post('/auth/refresh').auth(token, { type: 'bearer' });

    expect(response.status).toBe(401);
  });

  it('exchanges a valid token for one that expires later', async ({ testApp, http }) => {
    const { userId } = await signIn(testApp);
    const token = await signSessionToken(userId, testApp.config.SESSION_SECRET, '1d');

    const response = await http.post('/auth/refresh').auth(token, { type: 'bearer' });

    expect(decodeJwt(response.body.token).exp).toBeGreaterThan(decodeJwt(token).exp!);
  });
});

describe('DELETE /account', () => {
  it('invalidates the account’s token', async ({ testApp, http }) => {
    const { headers } = await signIn(testApp, { plan: 'active' });

    await http.delete('/account').set(headers).expect(204);

    expect((await http.get('/subscription').set(headers)).status).toBe(401);
  });

  it('makes the next sign-in create a new account', async ({ testApp, http }) => {
    const { userId, headers } = await signIn(testApp, { subject: 'deleted' });

    await http.delete('/account').set(headers).expect(204);

    expect((await signIn(testApp, { subject: 'deleted' })).userId).not.toBe(userId);
  });
});
