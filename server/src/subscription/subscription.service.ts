import { HttpStatus, Inject, Injectable, Logger } from '@nestjs/common';

import { ApiException } from '../http/api-exception.js';
import { hasPlanAccess, type Plan, selectPlan, selectStaleSubscriptions } from './plan.js';
import { type Purchase, RECEIPT_VERIFIERS, type ReceiptVerifiers } from './receipt-verifier.js';
import { SubscriptionRepository } from './subscription.repository.js';
import type { VerifyReceiptRequest } from './subscription.schemas.js';
import type { SubscriptionRow } from './subscription.table.js';

@Injectable()
export class SubscriptionService {
  private readonly logger = new Logger(SubscriptionService.name);

  constructor(
    private readonly repository: SubscriptionRepository,
    @Inject(RECEIPT_VERIFIERS) private readonly receiptVerifiers: ReceiptVerifiers,
  ) {}

  /** May send a request to a store, so do not call it inside a transaction. */
  async hasPlanAccess(userId: string): Promise<boolean> {
    return hasPlanAccess(await this.getPlan(userId), new Date());
  }

  async getPlan(userId: string): Promise<Plan> {
    const now = new Date();
    const subscriptions = await this.repository.listSubscriptions(userId);
    const staleSubscriptions = selectStaleSubscriptions(subscriptions, now);

    if (staleSubscriptions.length === 0) {
      return selectPlan(subscriptions, now);
    }

    await Promise.all(staleSubscriptions.map((row) => this.refreshSubscription(row)));

    return selectPlan(await this.repository.listSubscriptions(userId), new Date());
  }

  async verifyReceipt(userId: string, { store, receipt }: VerifyReceiptRequest): Promise<Plan> {
    const purchase = await this.receiptVerifiers[store].verifyReceipt(receipt, userId);
    const ownerId = await this.repository.savePurchase(store, purchase, userId);
    await purchase.acknowledge?.();

    if (ownerId !== userId) {
      throw new ApiException(
        HttpStatus.CONFLICT,
        'purchase_in_use',
        'receipt belongs to another account',
      );
    }

    return selectPlan(await this.repository.listSubscriptions(userId), new Date());
  }

  /** Keeps the stored state when the store gives no usable answer. */
  private async refreshSubscription(subscription: SubscriptionRow): Promise<void> {
    const { purchaseId, store, userId } = subscription;

    try {
      const purchase = await this.fetchPurchase(subscription);
      await this.repository.savePurchase(store, purchase, userId);
      await purchase.acknowledge?.();
    } catch (error) {
      if (!(error instanceof ApiException)) {
        throw error;
      }

      this.logger.warn(`Subscription refresh failed for store ${store}: ${error.message}`);
      // Not before the request: a concurrent one would skip the store and miss a renewal.
      await this.repository.markRequested(purchaseId);
    }
  }

  /** A purchase that the store no longer knows keeps its paid period, and then counts as canceled. */
  private async fetchPurchase(subscription: SubscriptionRow): Promise<Purchase> {
    const purchase = await this.receiptVerifiers[subscription.store].fetchPurchase(subscription);
    if (purchase) {
      return purchase;
    }

    const { purchaseId, status, currentPeriodEnd } = subscription;
    const hasPeriodEnded = currentPeriodEnd !== null && currentPeriodEnd <= new Date();

    return { purchaseId, status: hasPeriodEnded ? 'canceled' : status, currentPeriodEnd };
  }
}
