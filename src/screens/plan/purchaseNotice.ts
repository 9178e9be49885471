import type { PurchaseOutcome } from '../../account/purchases';
import { ApiError } from '../../api/ApiError';
import type { PlanState } from '../../domain/planState';
import type { PlanNoticeName } from './PlanNotice';

export type ActionName = 'purchase' | 'restore';

type OutcomeNotices = Record<PurchaseOutcome, PlanNoticeName | null>;

const DEFAULT_NOTICES: OutcomeNotices = {
  subscribed: null,
  none: null,
  canceled: null,
  pending: 'pending',
  unverified: 'unverified',
  otherAccount: 'otherAccount',
  refused: 'refused',
};

/** `check` is the plan check that runs without a tap. */
export const OUTCOME_NOTICES: Record<ActionName | 'check', OutcomeNotices> = {
  check: DEFAULT_NOTICES,
  purchase: { ...DEFAULT_NOTICES, none: 'failed' },
  // A restored purchase is already finished, so no later check sends it again.
  restore: { ...DEFAULT_NOTICES, none: 'nothingToRestore', unverified: 'restoreFailed' },
};

const INCOMPLETE_PURCHASE_NOTICES: PlanNoticeName[] = [
  'pending',
  'unverified',
  'refused',
  'failed',
  'offline',
];

export function getErrorNotice(actionName: ActionName, error: Error): PlanNoticeName {
  if (actionName === 'restore') {
    return 'restoreFailed';
  }

  return error instanceof ApiError ? 'offline' : 'failed';
}

/** The store can complete a purchase after it has reported it as pending or failed. */
export function isNoticeObsolete(notice: PlanNoticeName, planState: PlanState): boolean {
  return planState === 'active' && INCOMPLETE_PURCHASE_NOTICES.includes(notice);
}
