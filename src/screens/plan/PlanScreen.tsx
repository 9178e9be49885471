import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconNote } from '../../components/IconNote';
import { Screen } from '../../components/Screen';
import { useSignedInAccount } from '../../hooks/useSignedInAccount';
import { spacing } from '../../styles/tokens';
import { SyncSetupCard } from '../account/SyncSetupCard';
import { PlanBenefits } from './PlanBenefits';
import { PlanFooter } from './PlanFooter';
import { PlanHero } from './PlanHero';
import { SignedInActions } from './SignedInActions';
import { SignedOutActions } from './SignedOutActions';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useSignedInAccount();

  return (
    <Screen title={t('plan.title')}>
      <PlanHero />
      <SyncSetupCard />
      <PlanBenefits />
      <IconNote icon="heart-outline" text={t('plan.freeNote')} />

      <View style={styles.actions}>
        {account ? <SignedInActions userId={account.userId} /> : <SignedOutActions />}
        <PlanFooter />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: 'auto' },
});
