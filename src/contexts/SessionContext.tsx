import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { checkPlan, type PurchaseOutcome } from '../account/purchases';
import { getPlanState, needsServerCheck, type PlanState } from '../domain/planState';
import { useAccountDependencies } from '../hooks/useAccountDependencies';
import { useOnForeground } from '../hooks/useOnForeground';
import { useSessionLifecycle } from '../hooks/useSessionLifecycle';
import { useSignedInAccount } from '../hooks/useSignedInAccount';
import { useIsConnected } from './ApiContext';
import { useClock } from './ClockContext';
import { useAppState } from './StoreContext';
import { useRequiredContext } from './useRequiredContext';

export interface Plan {
  state: PlanState;
  currentPeriodEnd: number | null;
  /** What became of a purchase that the store still held at the last check. */
  checkOutcome: PurchaseOutcome;
}

const PLAN_QUERY_KEY = 'plan';

const PlanContext = createContext<Plan | null>(null);

/** Checks the plan at launch, sign-in, reconnect and foreground, after a store event and at the period's end. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  useSessionLifecycle();

  const dependencies = useAccountDependencies();
  const queryClient = useQueryClient();
  const userId = useSignedInAccount()?.userId;
  const subscription = useAppState(({ session }) => session.subscription);
  const now = useClock().now.getTime();
  const canCheck = useIsConnected() && userId !== undefined;

  const {
    data: checkOutcome = 'none',
    dataUpdatedAt,
    errorUpdatedAt,
  } = useQuery({
    queryKey: [PLAN_QUERY_KEY, userId],
    queryFn: canCheck ? () => checkPlan(dependencies, userId) : skipToken,
    gcTime: 0,
  });
  const checkedAt = Math.max(dataUpdatedAt, errorUpdatedAt);
  const isChecking = canCheck && needsServerCheck(subscription, checkedAt, now);

  const requestCheck = useCallback(() => {
    void queryClient.invalidateQueries({ queryKey: [PLAN_QUERY_KEY] }, { cancelRefetch: false });
  }, [queryClient]);

  useOnForeground(requestCheck);
  useEffect(() => dependencies.billing.addListener(requestCheck), [dependencies, requestCheck]);
  useEffect(() => {
    if (isChecking) {
      requestCheck();
    }
  }, [isChecking, requestCheck]);

  const state = isChecking ? 'checking' : getPlanState(subscription, now);
  const { currentPeriodEnd } = subscription;
  const plan = useMemo(
    () => ({ state, currentPeriodEnd, checkOutcome }),
    [state, currentPeriodEnd, checkOutcome],
  );

  return <PlanContext value={plan}>{children}</PlanContext>;
}

export function usePlan(): Plan {
  return useRequiredContext(PlanContext, 'SessionProvider');
}
