import { Status } from '@apple/app-store-server-library';

import {
  addApplePurchase,
  addGooglePurchase,
  getIsoTimeInDays,
  getTimeInDays,
} from '../support/vendors/store-purchases.js';
import { it } from '../support/vendors/subscriber-fixture.js';

const APPLE_PURCHASES = {
  active: {},
  sandbox: { environment: 'Sandbox' },
  'renewal off': { renewalInfo: { autoRenewStatus: 0 } },
  'grace period': {
    status: Status.BILLING_GRACE_PERIOD,
    expiresInDays: -2,
    renewalInfo: { gracePeriodExpiresDate: getTimeInDays(14) },
  },
  'billing retry': { status: Status.BILLING_RETRY, expiresInDays: -2 },
  expired: { status: Status.EXPIRED, expiresInDays: -2 },
  revoked: { status: Status.REVOKED, transaction: { revocationDate: getTimeInDays(-1) } },
};

describe('App Store states', () => {
  it.for([
    ['active', 'active', 30],
    ['sandbox', 'active', 30],
    ['renewal off', 'canceled', 30],
    ['grace period', 'past_due', 14],
    ['billing retry', 'past_due', -2],
    ['expired', 'canceled', -2],
    ['revoked', 'canceled', -1],
  ] as const)(
    'maps %s to %s, with access ending in %i days',
    async ([name, status, endsInDays], { user, vendors }) => {
      const { body } = await user.verifyReceipt(
        await addApplePurchase(vendors, APPLE_PURCHASES[name]),
      );

      expect(body).toEqual({ status, currentPeriodEnd: getIsoTimeInDays(endsInDays) });
      expect(await user.canSync()).toBe(endsInDays > 0);
    },
  );
});

describe('Google Play states', () => {
  // Each purchase expires in the future, so that only its state can deny access.
  it.for([
    ['PENDING', 'none', false],
    ['PENDING_PURCHASE_CANCELED', 'none', false],
    ['ACTIVE', 'active', true],
    ['CANCELED', 'canceled', true],
    ['IN_GRACE_PERIOD', 'past_due', true],
    ['ON_HOLD', 'past_due', false],
    ['EXPIRED', 'canceled', false],
    ['PAUSED', 'canceled', false],
  ] as const)(
    'maps %s to %s, with access: %s',
    async ([state, status, hasAccess], { user, vendors }) => {
      const { body } = await user.verifyReceipt(await addGooglePurchase(vendors, { state }));

      expect(body.status).toBe(status);
      expect(await user.canSync()).toBe(hasAccess);
    },
  );

  it('grants nothing for an unknown state', async ({ user, vendors }) => {
    await user.verifyReceipt(await addGooglePurchase(vendors, { state: 'UNSPECIFIED' }));

    expect(await user.getSubscription()).toEqual({ status: 'none', currentPeriodEnd: null });
  });
});

describe('purchases in both stores', () => {
  it('reports the one whose access ends last', async ({ user, vendors }) => {
    await user.verifyReceipt(await addApplePurchase(vendors));

    const { body } = await user.verifyReceipt(
      await addGooglePurchase(vendors, { state: 'EXPIRED', expiresInDays: -5 }),
    );

    expect(body).toEqual({ status: 'active', currentPeriodEnd: getIsoTimeInDays(30) });
  });
});
