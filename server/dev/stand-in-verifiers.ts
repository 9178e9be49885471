import type { Verifiers } from '../src/app.module.js';
import { type IdentityProvider, InvalidIdentityException } from '../src/auth/identity-provider.js';
import { DAY_MS, hasPlanAccess } from '../src/subscription/plan.js';
import {
  InvalidReceiptException,
  type Purchase,
  type ReceiptVerifier,
} from '../src/subscription/receipt-verifier.js';

const DEV_VALUE_PATTERN = /^dev:(\P{Cc}{1,200})$/u;

const DEV_PLANS = {
  active: { status: 'active', remainingDays: 30 },
  canceled: { status: 'canceled', remainingDays: 12 },
  past_due: { status: 'past_due', remainingDays: 6 },
  lapsed: { status: 'canceled', remainingDays: -3 },
} as const;

export type DevPlanName = keyof typeof DEV_PLANS;

function isDevPlanName(name: string): name is DevPlanName {
  return Object.hasOwn(DEV_PLANS, name);
}

/** Each user has one purchase, so a later receipt replaces the state of an earlier one. */
function createPurchase(planName: DevPlanName, userId: string): Purchase {
  const { status, remainingDays } = DEV_PLANS[planName];

  return {
    purchaseId: `dev:${userId}`,
    status,
    currentPeriodEnd: new Date(Date.now() + remainingDays * DAY_MS),
  };
}

const identityProvider: IdentityProvider = {
  async verifyIdentity({ identityToken }) {
    const subject = DEV_VALUE_PATTERN.exec(identityToken)?.[1];
    if (!subject) {
      throw new InvalidIdentityException('expected dev:<subject>');
    }

    return { subject };
  },
};

const receiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt, userId) {
    const planName = DEV_VALUE_PATTERN.exec(receipt)?.[1];
    if (!planName || !isDevPlanName(planName)) {
      throw new InvalidReceiptException(`expected dev:<${Object.keys(DEV_PLANS).join('|')}>`);
    }

    return createPurchase(planName, userId);
  },

  async fetchPurchase(subscription) {
    const isRenewalDue =
      subscription.status === 'active' && !hasPlanAccess(subscription, new Date());

    return isRenewalDue ? createPurchase('active', subscription.userId) : subscription;
  },
};

/** Accepts the identity token `dev:<subject>` and the receipt `dev:<plan name>`. */
export const STAND_IN_VERIFIERS: Verifiers = {
  identityProviders: { apple: identityProvider, google: identityProvider },
  receiptVerifiers: { apple: receiptVerifier, google: receiptVerifier },
};
