import { ApiError } from '../api/ApiError';
import { verifyReceipt } from '../api/generated';
import { hasPlanAccess } from '../domain/session';
import type { PurchaseStatus } from '../services/Billing';
import { setSubscription } from '../store/actions/sessionActions';
import type { PurchaseDependencies } from './accountDependencies';
import { parseSubscription, refreshSubscription } from './refreshSubscription';

export type PurchaseOutcome =
  | 'subscribed'
  /** The store has no running subscription. */
  | 'none'
  | 'canceled'
  | 'pending'
  /** Paid, but the server could not be asked. The store offers the receipt again. */
  | 'unverified'
  | 'otherAccount'
  | 'refused';

const OUTCOMES_BY_ERROR_CODE: Partial<Record<string, PurchaseOutcome>> = {
  purchase_in_use: 'otherAccount',
  invalid_receipt: 'refused',
};

async function submitReceipt(
  { store, client, billing }: PurchaseDependencies,
  userId: string,
  receipt: string,
): Promise<PurchaseOutcome> {
  try {
    const { data } = await verifyReceipt({ client, body: { store: billing.storeName, receipt } });
    const subscription = parseSubscription(data);
    setSubscription(store, userId, subscription);

    return hasPlanAccess(subscription, store.getNow()) ? 'subscribed' : 'none';
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }

    return OUTCOMES_BY_ERROR_CODE[error.code ?? ''] ?? 'unverified';
  }
}

async function verifyPurchase(
  dependencies: PurchaseDependencies,
  userId: string,
  status: PurchaseStatus,
): Promise<PurchaseOutcome> {
  if (status.state !== 'purchased') {
    return status.state;
  }

  const outcome = await submitReceipt(dependencies, userId, status.receipt);
  const isRecordedByServer = outcome !== 'unverified' && outcome !== 'refused';

  if (isRecordedByServer) {
    await status.finish();
  }

  return outcome;
}

export async function purchasePlan(
  dependencies: PurchaseDependencies,
  userId: string,
): Promise<PurchaseOutcome> {
  const { store, client, billing } = dependencies;

  // Nobody is charged while the server is unreachable, or after subscribing on another device.
  await refreshSubscription(store, client);
  if (hasPlanAccess(store.getState().session.subscription, store.getNow())) {
    return 'subscribed';
  }

  return verifyPurchase(dependencies, userId, await billing.purchase(userId));
}

export async function restorePlan(
  dependencies: PurchaseDependencies,
  userId: string,
): Promise<PurchaseOutcome> {
  return verifyPurchase(dependencies, userId, await dependencies.billing.restore());
}

/** Refreshes the subscription, then verifies a purchase that was approved later or left unverified. */
export async function checkPlan(
  dependencies: PurchaseDependencies,
  userId: string,
): Promise<PurchaseOutcome> {
  await refreshSubscription(dependencies.store, dependencies.client);

  return verifyPurchase(dependencies, userId, await dependencies.billing.getStatus());
}
