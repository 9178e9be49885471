import { useTranslation } from 'react-i18next';

import { useToday } from '../contexts/ClockContext';
import { usePlan } from '../contexts/SessionContext';
import { formatDate } from '../i18n/formatDate';

/** Returns one line such as "Renews on 2 Feb". */
export function usePlanSummary(): string {
  const { t } = useTranslation();
  const { state, currentPeriodEnd } = usePlan();
  const today = useToday();
  const date = currentPeriodEnd === null ? '' : formatDate(currentPeriodEnd, today);

  return t(`plan.summary.${state}`, { date });
}
