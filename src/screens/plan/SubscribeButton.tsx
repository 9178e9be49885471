import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { usePlan } from '../../contexts/SessionContext';
import { usePlanPrice } from './usePlanPrice';

interface SubscribeButtonProps {
  isPurchasing: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** Offers the plan only with the store's price, and only once the server has been asked for an existing one. */
export function SubscribeButton({
  isPurchasing,
  disabled,
  onPress,
}: SubscribeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { state } = usePlan();
  const priceQuery = usePlanPrice();

  if (isPurchasing) {
    return <Button label={t('plan.purchasing')} isLoading />;
  }
  if (state === 'checking') {
    return <Button label={t('plan.summary.checking')} isLoading />;
  }
  if (priceQuery.isPending) {
    return <Button label={t('plan.loadingPrice')} isLoading />;
  }
  if (priceQuery.isLoadingError) {
    return <Button label={t('common.retry')} onPress={() => priceQuery.refetch()} />;
  }

  return (
    <Button
      label={t('plan.subscribe', { price: priceQuery.data })}
      disabled={disabled}
      onPress={onPress}
    />
  );
}
