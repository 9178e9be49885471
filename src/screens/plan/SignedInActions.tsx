import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconNote } from '../../components/IconNote';
import { usePlan } from '../../contexts/SessionContext';
import { canSubscribe, type PlanState } from '../../domain/planState';
import { ManagePlanButton } from './ManagePlanButton';
import { PlanNotice, type PlanNoticeName } from './PlanNotice';
import { SubscribeButton } from './SubscribeButton';
import { usePlanPrice } from './usePlanPrice';
import { usePurchase } from './usePurchase';

const STATE_NOTICES: Partial<Record<PlanState, PlanNoticeName>> = {
  pastDue: 'paymentFailed',
  onHold: 'paymentFailed',
  ended: 'ended',
  unconfirmed: 'unconfirmed',
};

export function SignedInActions({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { state } = usePlan();
  const { runAction, runningAction, notice: purchaseNotice } = usePurchase(userId);
  const isStoreUnavailable = usePlanPrice().isLoadingError && canSubscribe(state);

  const stateNotice = isStoreUnavailable ? 'storeUnavailable' : STATE_NOTICES[state];
  const notice = purchaseNotice ?? stateNotice;

  return (
    <>
      {notice ? (
        <PlanNotice name={notice} />
      ) : (
        <IconNote icon="heart-outline" text={t('plan.freeNote')} />
      )}
      <View style={styles.buttons}>
        {canSubscribe(state) ? (
          <SubscribeButton
            isPurchasing={runningAction === 'purchase'}
            disabled={runningAction !== null || notice === 'pending' || notice === 'unverified'}
            onPress={() => runAction('purchase')}
          />
        ) : (
          <ManagePlanButton tone={stateNotice === 'paymentFailed' ? 'primary' : 'tonal'} />
        )}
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

const styles = StyleSheet.create({
  buttons: { marginTop: 'auto' },
});
