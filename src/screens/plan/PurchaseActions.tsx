import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { usePlan } from '../../contexts/SessionContext';
import { PlanNotice } from './PlanNotice';
import { usePlanPrice } from './usePlanPrice';
import { usePurchase } from './usePurchase';

export function PurchaseActions({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { state } = usePlan();
  const priceQuery = usePlanPrice();
  const { runAction, runningAction, notice } = usePurchase(userId);
  const shownNotice = notice ?? (priceQuery.isLoadingError ? 'storeUnavailable' : null);

  function getMainButtonProps(): ButtonProps {
    if (runningAction === 'purchase') {
      return { label: t('plan.purchasing'), isLoading: true };
    }
    if (state === 'checking') {
      return { label: t('plan.summary.checking'), isLoading: true };
    }
    if (priceQuery.isPending) {
      return { label: t('plan.loadingPrice'), isLoading: true };
    }
    if (priceQuery.isLoadingError) {
      return { label: t('common.retry'), onPress: () => priceQuery.refetch() };
    }

    return {
      label: t('plan.subscribe', { price: priceQuery.data }),
      disabled: runningAction !== null || notice === 'pending' || notice === 'unverified',
      onPress: () => runAction('purchase'),
    };
  }

  return (
    <>
      {shownNotice && <PlanNotice name={shownNotice} />}
      <View>
        <Button {...getMainButtonProps()} />
        <Button
          label={t('plan.restore')}
          tone="text"
          size="compact"
          isLoading={runningAction === 'restore'}
          disabled={runningAction === 'purchase'}
          onPress={() => runAction('restore')}
        />
      </View>
    </>
  );
}
