import { addGooglePurchase, getIsoTimeInDays, STORES } from '../support/vendors/store-purchases.js';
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
});

describe('GET /subscription for a token that Google Play no longer knows', () => {
  it.for([
    ['reports a long-expired plan as canceled', -70, 'canceled'],
    ['keeps a running period', 10, 'active'],
  ] as const)('%s', async ([, endsInDays, status], { user, vendors }) => {
    await user.verifyReceipt(await addGooglePurchase(vendors));
    await user.ageSubscription({ checkedDaysAgo: 80, endsInDays });
    vendors.playSubscriptions.clear();

    expect(await user.getSubscription()).toEqual({
      status,
      currentPeriodEnd: getIsoTimeInDays(endsInDays),
    });
  });
});
