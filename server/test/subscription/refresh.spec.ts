import { getIsoTimeInDays, STORES } from '../support/vendors/store-purchases.js';
import { it } from '../support/vendors/subscriber-fixture.js';

describe.for(STORES)('GET /subscription for a purchase in $storeName', ({ addPurchase }) => {
  it.for([
    { when: 'the period has ended', id: '1', checkedDaysAgo: 0.5, endsInDays: -0.1 },
    { when: 'the last check is a day old', id: '2', checkedDaysAgo: 1, endsInDays: 10 },
  ])('asks the store again when $when', async ({ id, ...age }, { user, vendors }) => {
    await user.verifyReceipt(await addPurchase(vendors, { id }));
    await user.ageSubscription(age);
    await addPurchase(vendors, { id, expiresInDays: 60 });

    expect((await user.getSubscription()).currentPeriodEnd).toBe(getIsoTimeInDays(60));
  });

  it('answers from the database within a day of the last check', async ({ user, vendors }) => {
    await user.verifyReceipt(await addPurchase(vendors));
    await user.ageSubscription({ checkedDaysAgo: 0.5, endsInDays: 10 });

    expect((await user.getSubscription()).currentPeriodEnd).toBe(getIsoTimeInDays(10));
  });

  it.for([
    ['keeps a paid period', 10, true],
    ['assumes a renewal for three days', -2.9, true],
    ['stops assuming a renewal after three days', -3.1, false],
  ] as const)(
    '%s while the store is down',
    async ([, endsInDays, hasAccess], { user, vendors }) => {
      await user.verifyReceipt(await addPurchase(vendors)).expect(200);
      await user.ageSubscription({ checkedDaysAgo: 4, endsInDays });
      vendors.availability = 'failing';

      expect(await user.canSync()).toBe(hasAccess);
    },
  );

  it('does not ask a failing store again within a minute', async ({ user, vendors }) => {
    await user.verifyReceipt(await addPurchase(vendors));
    await user.ageSubscription({ checkedDaysAgo: 2, endsInDays: 10 });
    vendors.availability = 'failing';
    await user.getSubscription();
    vendors.availability = 'online';

    expect((await user.getSubscription()).currentPeriodEnd).toBe(getIsoTimeInDays(10));
  });

  it('finds a renewal while another request still waits for the store', async ({
    user,
    vendors,
  }) => {
    await user.verifyReceipt(await addPurchase(vendors));
    await user.ageSubscription({ checkedDaysAgo: 10, endsInDays: -5 });
    vendors.availability = 'unresponsive';
    vendors.requestCount = 0;
    const waitingRequest = user.getSubscription();
    await vi.waitUntil(() => vendors.requestCount > 0, { timeout: 10_000 });
    vendors.availability = 'online';

    const [canSync] = await Promise.all([user.canSync(), waitingRequest]);

    expect(canSync).toBe(true);
  });

  it('does not ask about an ended purchase while another one runs', async ({ user, vendors }) => {
    await user.verifyReceipt(await addPurchase(vendors));
    await user.ageSubscription({ checkedDaysAgo: 0.5, endsInDays: -40 });
    await user.verifyReceipt(await addPurchase(vendors));
    vendors.requestCount = 0;

    await user.getSubscription();

    expect(vendors.requestCount).toBe(0);
  });

  it.for([
    ['reports a passed period as canceled', -70, 'canceled'],
    ['keeps a running period', 10, 'active'],
  ] as const)(
    '%s when the store no longer knows the purchase',
    async ([, endsInDays, status], { user, vendors }) => {
      await user.verifyReceipt(await addPurchase(vendors));
      await user.ageSubscription({ checkedDaysAgo: 80, endsInDays });
      vendors.appStoreItems.clear();
      vendors.playSubscriptions.clear();

      expect(await user.getSubscription()).toEqual({
        status,
        currentPeriodEnd: getIsoTimeInDays(endsInDays),
      });
    },
  );
});
