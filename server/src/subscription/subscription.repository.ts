import { Injectable } from '@nestjs/common';
import { and, eq, notExists } from 'drizzle-orm';
import { z } from 'zod';

import { userTable } from '../auth/user.table.js';
import { type Database, InjectDatabase, type Transaction } from '../database/database.js';
import type { Purchase, StoreName } from './receipt-verifier.js';
import {
  replacedPurchaseTable,
  type SubscriptionRow,
  subscriptionTable,
} from './subscription.table.js';

@Injectable()
export class SubscriptionRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Omits replaced purchases. */
  listSubscriptions(userId: string): Promise<SubscriptionRow[]> {
    const replacement = this.database
      .select()
      .from(replacedPurchaseTable)
      .where(eq(replacedPurchaseTable.purchaseId, subscriptionTable.purchaseId));

    return this.database
      .select()
      .from(subscriptionTable)
      .where(and(eq(subscriptionTable.userId, userId), notExists(replacement)));
  }

  async markRequested(purchaseId: string): Promise<void> {
    await this.database
      .update(subscriptionTable)
      .set({ requestedAt: new Date() })
      .where(eq(subscriptionTable.purchaseId, purchaseId));
  }

  /**
   * Stores `purchase` and returns the ID of its owner: its buyer if that account exists, else the
   * account that already holds it or the purchase it replaces, else `claimantId`.
   */
  savePurchase(store: StoreName, purchase: Purchase, claimantId: string): Promise<string> {
    const { purchaseId, status, currentPeriodEnd } = purchase;
    const now = new Date();
    const state = { store, status, currentPeriodEnd, checkedAt: now, requestedAt: now };

    return this.database.transaction(async (transaction) => {
      const buyerId = await findBuyerId(transaction, purchase);
      const previousOwnerId = await retireReplacedPurchase(transaction, purchase);

      const [saved] = await transaction
        .insert(subscriptionTable)
        .values({ purchaseId, userId: buyerId ?? previousOwnerId ?? claimantId, ...state })
        // An undefined userId leaves the column as it is.
        .onConflictDoUpdate({
          target: subscriptionTable.purchaseId,
          set: { userId: buyerId, ...state },
        })
        .returning();

      return saved.userId;
    });
  }
}

async function findBuyerId(
  transaction: Transaction,
  purchase: Purchase,
): Promise<string | undefined> {
  const buyerId = z.uuid().safeParse(purchase.buyerId).data;
  if (!buyerId) {
    return undefined;
  }

  const users = await transaction
    .select({ id: userTable.id })
    .from(userTable)
    .where(eq(userTable.id, buyerId))
    .for('key share');

  return users.at(0)?.id;
}

/** Returns the ID of the user who held the replaced purchase. */
async function retireReplacedPurchase(
  transaction: Transaction,
  { replacedPurchaseId }: Purchase,
): Promise<string | undefined> {
  if (!replacedPurchaseId) {
    return undefined;
  }

  await transaction
    .insert(replacedPurchaseTable)
    .values({ purchaseId: replacedPurchaseId })
    .onConflictDoNothing();

  const replacedRows = await transaction
    .select({ userId: subscriptionTable.userId })
    .from(subscriptionTable)
    .where(eq(subscriptionTable.purchaseId, replacedPurchaseId));

  return replacedRows.at(0)?.userId;
}
