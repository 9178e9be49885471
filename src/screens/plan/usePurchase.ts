import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { purchasePlan, restorePlan } from '../../account/purchases';
import { usePlan } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { useAccountDependencies } from '../../hooks/useAccountDependencies';
import type { PlanNoticeName } from './PlanNotice';
import {
  getErrorNotice,
  isNoticeObsolete,
  OUTCOME_NOTICES,
  type ActionName,
} from './purchaseNotice';

const ACTIONS = { purchase: purchasePlan, restore: restorePlan };

interface PurchaseControls {
  runAction: (actionName: ActionName) => void;
  runningAction: ActionName | null;
  notice: PlanNoticeName | null;
}

export function usePurchase(userId: string): PurchaseControls {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { state, checkOutcome } = usePlan();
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
        return OUTCOME_NOTICES.check[checkOutcome];
      case 'pending':
        return null;
      case 'success':
        return OUTCOME_NOTICES[mutation.variables][mutation.data];
      case 'error':
        return getErrorNotice(mutation.variables, mutation.error);
    }
  }

  const notice = getNotice();

  return {
    runAction: mutation.mutate,
    runningAction: mutation.isPending ? mutation.variables : null,
    notice: notice && isNoticeObsolete(notice, state) ? null : notice,
  };
}
