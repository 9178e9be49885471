import type { SubscriptionRow } from './subscription.table.js';

export type Plan = Pick<SubscriptionRow, 'status' | 'currentPeriodEnd'>;

export const NO_PLAN: Plan = { status: 'none', currentPeriodEnd: null };

export const DAY_MS = 86_400_000;
const MIN_REQUEST_INTERVAL_MS = 60_000;
/** How long an auto-renewing plan counts as renewed while the store cannot confirm it. */
const OUTAGE_GRACE_MS = 3 * DAY_MS;

/** The only rule for plan access. The verifiers express every store state in these two fields. */
export function hasPlanAccess({ status, currentPeriodEnd }: Plan, now: Date): boolean {
  return status !== 'none' && currentPeriodEnd !== null && currentPeriodEnd > now;
}

/** For a store state without access. After a refund, the store's `endTime` can still be ahead. */
export function createEndedPlan(status: Plan['status'], endTime: number): Plan {
  return { status, currentPeriodEnd: new Date(Math.min(endTime, Date.now())) };
}

/** Returns those to ask the store about: daily while the user has access, else once a minute. */
export function selectStaleSubscriptions(
  subscriptions: SubscriptionRow[],
  now: Date,
): SubscriptionRow[] {
  const hasAccess = subscriptions.some((subscription) => hasPlanAccess(subscription, now));
  const maxAgeMs = hasAccess ? DAY_MS : 0;

  return subscriptions.filter(
    ({ checkedAt, requestedAt }) =>
      now.getTime() - checkedAt.getTime() >= maxAgeMs &&
      now.getTime() - requestedAt.getTime() >= MIN_REQUEST_INTERVAL_MS,
  );
}

/** Returns the plan of the subscription whose access ends last. */
export function selectPlan(subscriptions: SubscriptionRow[], now: Date): Plan {
  const plans = subscriptions.map((subscription) => applyOutageGrace(subscription, now));

  return plans.toSorted((first, second) => getEndTime(second) - getEndTime(first))[0] ?? NO_PLAN;
}

function getEndTime(plan: Plan): number {
  return plan.currentPeriodEnd?.getTime() ?? 0;
}

/** A plan that is still `active` after its period is one whose renewal the store has not reported. */
function applyOutageGrace({ status, currentPeriodEnd }: Plan, now: Date): Plan {
  if (status === 'active' && currentPeriodEnd !== null && currentPeriodEnd <= now) {
    return { status, currentPeriodEnd: new Date(currentPeriodEnd.getTime() + OUTAGE_GRACE_MS) };
  }

  return { status, currentPeriodEnd };
}
