import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { usePlan } from '../../contexts/SessionContext';
import { useSignedInAccount } from '../../hooks/useSignedInAccount';
import { SignInButtons } from '../account/SignInButtons';
import { ManagePlanButton } from './ManagePlanButton';
import { PlanNotice } from './PlanNotice';
import { PurchaseActions } from './PurchaseActions';
import { usePlanPrice } from './usePlanPrice';

/** Offers the next step: sign in, subscribe, or manage the plan in the store. */
export function PlanActions(): ReactNode {
  const { t } = useTranslation();
  const account = useSignedInAccount();
  const { state } = usePlan();
  const { data: price } = usePlanPrice();

  if (!account) {
    const subscribePrompt = price ? t('plan.signInWithPrice', { price }) : t('plan.signIn');

    return (
      <>
        <Text variant="name" align="center">
          {state === 'none' || state === 'ended' ? subscribePrompt : t('plan.signInToUse')}
        </Text>
        <SignInButtons />
      </>
    );
  }

  if (state === 'none' || state === 'checking' || state === 'ended') {
    return <PurchaseActions userId={account.userId} />;
  }

  const hasPaymentFailed = state === 'pastDue' || state === 'onHold';

  return (
    <>
      {hasPaymentFailed && <PlanNotice name="paymentFailed" />}
      {state === 'unconfirmed' && <PlanNotice name="unconfirmed" />}
      {price && state === 'active' ? (
        <Text variant="name" align="center">
          {t('plan.price', { price })}
        </Text>
      ) : null}
      <ManagePlanButton tone={hasPaymentFailed ? 'primary' : 'tonal'} />
    </>
  );
}
