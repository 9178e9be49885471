import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { purchasePlan, restorePlan, type PurchaseOutcome } from '../../account/purchases';
import { ApiError } from '../../api/ApiError';
import { usePlan } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { useAccountDependencies } from '../../hooks/useAccountDependencies';
import type { PlanNoticeName } from './PlanNotice';

const ACTIONS = { purchase: purchasePlan, restore: restorePlan };

type ActionName = keyof typeof ACTIONS;

interface PurchaseControls {
  runAction: (actionName: ActionName) => void;
  runningAction: ActionName | null;
  notice: PlanNoticeName | null;
}

function getOutcomeNotice(outcome: PurchaseOutcome): PlanNoticeName | null {
  return outcome === 'subscribed' || outcome === 'canceled' ? null : outcome;
}

function getErrorNotice(actionName: ActionName, error: Error): PlanNoticeName {
  if (actionName === 'restore') {
    return 'restoreFailed';
  }

  return error instanceof ApiError ? 'offline' : 'failed';
}

export function usePurchase(userId: string): PurchaseControls {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { state, resumedOutcome } = usePlan();
  const dependencies = useAccountDependencies();

  const mutation = useMutation({
    mutationFn: (actionName: ActionName) => ACTIONS[actionName](dependencies, userId),
    onSuccess(outcome, actionName) {
      if (outcome === 'subscribed') {
        showToast({
          message: t(`plan.done.${actionName}`),
          isCelebration: actionName === 'purchase',
        });
      }
    },
  });

  function getNotice(): PlanNoticeName | null {
    switch (mutation.status) {
      case 'idle':
        return resumedOutcome === 'none' ? null : getOutcomeNotice(resumedOutcome);
      case 'pending':
        return null;
      case 'success':
        return getOutcomeNotice(mutation.data);
      case 'error':
        return getErrorNotice(mutation.variables, mutation.error);
    }
  }

  const notice = getNotice();
  // A purchase that was pending or unverified can complete while its notice is shown.
  const isNoticeObsolete = state === 'active' && (notice === 'pending' || notice === 'unverified');

  return {
    runAction: mutation.mutate,
    runningAction: mutation.isPending ? mutation.variables : null,
    notice: isNoticeObsolete ? null : notice,
  };
}
