import { HttpStatus } from '@nestjs/common';

import { ApiException } from '../http/api-exception.js';
import type { Plan } from './plan.js';
import type { SubscriptionRow } from './subscription.table.js';

export type StoreName = SubscriptionRow['store'];

/** The store's current state of one subscription. */
export interface Purchase extends Plan {
  purchaseId: string;
  /** The user ID that the app attached. A purchase made outside the app has none. */
  buyerId?: string | null;
  /** An earlier purchase that this one replaces. */
  replacedPurchaseId?: string | null;
  /** Present while the store waits to hear that the purchase was granted. */
  acknowledge?: () => Promise<void>;
}

/** Both methods reject with InvalidReceiptException or StoreUnavailableException. */
export interface ReceiptVerifier {
  verifyReceipt(receipt: string, userId: string): Promise<Purchase>;
  /** Returns null when the store no longer knows the purchase. */
  fetchPurchase(subscription: SubscriptionRow): Promise<Purchase | null>;
}

export type ReceiptVerifiers = Record<StoreName, ReceiptVerifier>;

export const RECEIPT_VERIFIERS = Symbol('RECEIPT_VERIFIERS');

export class InvalidReceiptException extends ApiException {
  constructor(reason: string) {
    super(HttpStatus.UNPROCESSABLE_ENTITY, 'invalid_receipt', `receipt is invalid: ${reason}`);
  }
}

export class StoreUnavailableException extends ApiException {
  constructor(reason: string) {
    super(HttpStatus.SERVICE_UNAVAILABLE, 'store_unavailable', `Store request failed: ${reason}`);
  }
}
