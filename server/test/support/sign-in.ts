import { randomUUID } from 'node:crypto';

import type { DevPlanName } from '../../dev/stand-in-verifiers.js';
import { type Session, sessionSchema } from '../../src/auth/auth.schemas.js';
import type { TestApp } from './test-app.js';

export interface TestUser extends Session {
  /** For supertest's `set`. */
  headers: { Authorization: string };
}

/** Signs in through the stand-in provider, by default as a new user without a plan. */
export async function signIn(
  testApp: TestApp,
  { subject = randomUUID(), plan }: { subject?: string; plan?: DevPlanName } = {},
): Promise<TestUser> {
  const response = await testApp.http
    .post('/auth/google')
    .send({ identityToken: `dev:${subject}` })
    .expect(200);
  const session = sessionSchema.parse(response.body);
  const user = { ...session, headers: { Authorization: `Bearer ${session.token}` } };

  if (plan) {
    await setPlan(testApp, user, plan);
  }

  return user;
}

async function setPlan(testApp: TestApp, user: TestUser, plan: DevPlanName) {
  await testApp.http
    .post('/subscription/verify')
    .set(user.headers)
    .send({ store: 'google', receipt: `dev:${plan}` })
    .expect(200);
}
