import { randomInt, randomUUID } from 'node:crypto';

import { Status } from '@apple/app-store-server-library';

import { DAY_MS } from '../../../src/subscription/plan.js';
import type { MockVendors } from './mock-vendors.js';
import { APP_ID, appStoreSigner, PRODUCT_ID } from './vendor-secrets.js';

const START_TIME = Date.now();

export function getTimeInDays(dayCount: number) {
  return START_TIME + dayCount * DAY_MS;
}

export function getIsoTimeInDays(dayCount: number) {
  return new Date(getTimeInDays(dayCount)).toISOString();
}

interface PurchaseOptions {
  /** Pass the ID of an earlier purchase to change its state in the store. */
  id?: string;
  buyerId?: string;
  productId?: string;
  expiresInDays?: number;
}

/** Lists a subscription in the mock App Store, and returns the body that verifies it. */
export async function addApplePurchase(
  vendors: MockVendors,
  {
    id = String(randomInt(2 ** 40)),
    buyerId,
    productId = PRODUCT_ID,
    expiresInDays = 30,
    status = Status.ACTIVE,
    environment = 'Production',
    transaction,
    renewalInfo,
  }: PurchaseOptions & {
    status?: Status;
    environment?: string;
    transaction?: object;
    renewalInfo?: object;
  } = {},
) {
  const receipt = await appStoreSigner.signPayload({
    originalTransactionId: id,
    bundleId: APP_ID,
    productId,
    environment,
    appAccountToken: buyerId,
    expiresDate: getTimeInDays(expiresInDays),
    ...transaction,
  });
  vendors.appStoreItems.set(`${environment}/${id}`, {
    originalTransactionId: id,
    status,
    signedTransactionInfo: receipt,
    signedRenewalInfo: await appStoreSigner.signPayload({
      environment,
      autoRenewStatus: 1,
      ...renewalInfo,
    }),
  });

  return { store: 'apple', receipt };
}

/** Lists a subscription in the mock Google Play, and returns the body that verifies it. */
export async function addGooglePurchase(
  vendors: MockVendors,
  {
    id = randomUUID(),
    buyerId,
    productId = PRODUCT_ID,
    expiresInDays = 30,
    state = 'ACTIVE',
    fields,
  }: PurchaseOptions & { state?: string; fields?: object } = {},
) {
  vendors.playSubscriptions.set(id, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: buyerId && { obfuscatedExternalAccountId: buyerId },
    lineItems: [{ productId, expiryTime: getIsoTimeInDays(expiresInDays) }],
    ...fields,
  });

  return { store: 'google', receipt: id };
}

export const STORES = [
  { storeName: 'the App Store', addPurchase: addApplePurchase },
  { storeName: 'Google Play', addPurchase: addGooglePurchase },
];
