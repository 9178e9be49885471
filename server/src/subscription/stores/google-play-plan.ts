import { createEndedPlan, NO_PLAN, type Plan } from '../plan.js';
import { StoreUnavailableException } from '../receipt-verifier.js';

const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

export function getGooglePlayPlan(state: string, expiryTime: string | null | undefined): Plan {
  if (UNPAID_STATES.includes(state)) {
    return NO_PLAN;
  }
  if (!expiryTime) {
    throw new StoreUnavailableException('the line item has no expiryTime');
  }

  const currentPeriodEnd = new Date(expiryTime);

  switch (state) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return { status: 'active', currentPeriodEnd };
    case 'SUBSCRIPTION_STATE_CANCELED':
      return { status: 'canceled', currentPeriodEnd };
    // Google extends expiryTime for as long as the grace period lasts.
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return { status: 'past_due', currentPeriodEnd };
    case 'SUBSCRIPTION_STATE_ON_HOLD':
      return createEndedPlan('past_due', currentPeriodEnd.getTime());
    case 'SUBSCRIPTION_STATE_EXPIRED':
    case 'SUBSCRIPTION_STATE_PAUSED':
      return createEndedPlan('canceled', currentPeriodEnd.getTime());
    default:
      throw new StoreUnavailableException(`unknown subscriptionState ${state}`);
  }
}
