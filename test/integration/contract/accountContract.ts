import { randomUUID } from 'node:crypto';

import { ApiUser } from '../../../dev/ApiUser';
import {
  deleteAccount,
  getSubscription,
  refreshSession,
  signInWithGoogle,
  verifyReceipt,
} from '../../../src/api/generated';
import { parseUserCode } from '../../../src/domain/userCode';
import type { ApiConnection } from '../../../src/services/Services';
import { getFailure } from './support';

export function describeAccountContract(createConnection: () => ApiConnection) {
  const signInWithoutPlan = () => ApiUser.signIn(createConnection(), randomUUID(), null);

  describe('accounts', () => {
    it('gives one identity the same valid user code at each sign-in', async () => {
      const connection = createConnection();
      const subject = randomUUID();

      const firstSignIn = await ApiUser.signIn(connection, subject);
      const secondSignIn = await ApiUser.signIn(connection, subject);

      expect(parseUserCode(secondSignIn.userCode)).toBe(firstSignIn.userCode);
    });

    it('refuses an invalid identity token', async () => {
      const { client } = await signInWithoutPlan();

      const request = signInWithGoogle({ client, body: { identityToken: 'invalid' } });

      expect(await getFailure(request)).toBe('401 invalid_identity_token');
    });

    it('refreshes a session', async () => {
      const { client, userCode } = await signInWithoutPlan();

      const { status, data } = await refreshSession({ client });

      expect([status, data.userCode]).toEqual([200, userCode]);
    });

    it('refuses the session of a deleted account', async () => {
      const { client } = await signInWithoutPlan();

      await deleteAccount({ client });

      expect(await getFailure(refreshSession({ client }))).toBe('401 unauthorized');
    });

    it('reports no plan for a new user', async () => {
      const { client } = await signInWithoutPlan();

      const { data } = await getSubscription({ client });

      expect(data).toEqual({ status: 'none', currentPeriodEnd: null });
    });

    it.each([
      { plan: 'active', status: 'active', hasAccess: true },
      { plan: 'canceled', status: 'canceled', hasAccess: true },
      { plan: 'past_due', status: 'past_due', hasAccess: true },
      { plan: 'lapsed', status: 'canceled', hasAccess: false },
    ] as const)(
      'reports the plan of the receipt dev:$plan',
      async ({ plan, status, hasAccess }) => {
        const { client } = await ApiUser.signIn(createConnection(), randomUUID(), plan);

        const { data } = await getSubscription({ client });

        expect(data.status).toBe(status);
        expect(Date.parse(data.currentPeriodEnd ?? '') > Date.now()).toBe(hasAccess);
      },
    );

    it('refuses an invalid receipt', async () => {
      const { client } = await signInWithoutPlan();

      const request = verifyReceipt({ client, body: { store: 'apple', receipt: 'invalid' } });

      expect(await getFailure(request)).toBe('422 invalid_receipt');
    });
  });
}
