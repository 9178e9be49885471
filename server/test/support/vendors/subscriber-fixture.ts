import { eq } from 'drizzle-orm';

import { subscriptionTable } from '../../../src/subscription/subscription.table.js';
import { signIn } from '../sign-in.js';
import type { TestApp } from '../test-app.js';
import { getTimeInDays } from './store-purchases.js';
import { it as baseTest } from './vendor-fixture.js';

async function createSubscriber(testApp: TestApp, http: TestApp['http']) {
  const { userId, headers } = await signIn(testApp);

  return {
    userId,
    verifyReceipt: (body: object) => http.post('/subscription/verify').set(headers).send(body),
    getSubscription: async () => (await http.get('/subscription').set(headers).expect(200)).body,
    canSync: async () => (await http.get('/sync').set(headers)).ok,
    deleteAccount: () => http.delete('/account').set(headers).expect(204),

    /** Rewrites the stored row as if time had passed since the store was last asked. */
    async ageSubscription({
      checkedDaysAgo,
      endsInDays,
    }: {
      checkedDaysAgo: number;
      endsInDays: number;
    }) {
      const checkedAt = new Date(getTimeInDays(-checkedDaysAgo));
      const currentPeriodEnd = new Date(getTimeInDays(endsInDays));

      await testApp.database
        .update(subscriptionTable)
        .set({ checkedAt, requestedAt: checkedAt, currentPeriodEnd })
        .where(eq(subscriptionTable.userId, userId));
    },
  };
}

type Subscriber = Awaited<ReturnType<typeof createSubscriber>>;

/** Provides two new users of an instance with the real receipt verifiers. */
export const it = baseTest.extend<{ user: Subscriber; otherUser: Subscriber }>({
  user: async ({ testApp, http }, provide) => provide(await createSubscriber(testApp, http)),
  otherUser: async ({ testApp, http }, provide) => provide(await createSubscriber(testApp, http)),
});
