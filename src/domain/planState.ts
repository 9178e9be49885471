import { hasPlanAccess, type Subscription } from './session';

const STATES_WITH_ACCESS = { active: 'active', canceled: 'canceled', past_due: 'pastDue' } as const;

const LAPSED_STATES = {
  /** The plan was set to renew, but the server has not confirmed the renewal. */
  active: 'unconfirmed',
  canceled: 'ended',
  past_due: 'onHold',
} as const;

type PaidStatus = Exclude<Subscription['status'], 'none'>;

export type LapsedPlanState = (typeof LAPSED_STATES)[PaidStatus];
/** `checking` replaces a state without access until the server has been asked. */
export type PlanState =
  'none' | 'checking' | (typeof STATES_WITH_ACCESS)[PaidStatus] | LapsedPlanState;

export function getPlanState(subscription: Subscription, now: number): PlanState {
  const { status } = subscription;

  if (status === 'none') {
    return 'none';
  }

  return hasPlanAccess(subscription, now) ? STATES_WITH_ACCESS[status] : LAPSED_STATES[status];
}

export function isLapsed(planState: PlanState): planState is LapsedPlanState {
  return Object.values<PlanState>(LAPSED_STATES).includes(planState);
}

/** False while a store subscription exists, which a second purchase would duplicate. */
export function canSubscribe(planState: PlanState): boolean {
  return planState === 'none' || planState === 'checking' || planState === 'ended';
}

/** `checkedAt` is when the server was last asked, or 0. A period that has ended has usually renewed. */
export function needsServerCheck(
  subscription: Subscription,
  checkedAt: number,
  now: number,
): boolean {
  if (hasPlanAccess(subscription, now)) {
    return false;
  }

  return checkedAt === 0 || checkedAt < Math.min(subscription.currentPeriodEnd ?? 0, now);
}
