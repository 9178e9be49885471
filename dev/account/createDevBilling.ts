import type { Billing, PurchaseStatus } from '../../src/services/Billing';

/** The plans whose `dev:<name>` receipts the dev server accepts. */
export type DevPlanName = 'active' | 'canceled' | 'past_due' | 'lapsed';

function createPurchase(planName: DevPlanName): PurchaseStatus {
  return { state: 'purchased', receipt: `dev:${planName}`, finish: async () => undefined };
}

/** Stands in for the app store: every purchase succeeds at once and costs nothing. */
export function createDevBilling(ownedPlanName?: DevPlanName): Billing {
  let planName = ownedPlanName;

  return {
    storeName: 'apple',
    manageUrl: 'https://apps.apple.com/account/subscriptions',
    getPrice: async () => '$1.99',
    getStatus: async () => ({ state: 'none' }),
    async purchase() {
      planName = 'active';

      return createPurchase(planName);
    },
    restore: async () => (planName ? createPurchase(planName) : { state: 'none' }),
    addListener: () => () => undefined,
  };
}
