import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Screen } from '../../components/Screen';
import { useSignedInAccount } from '../../hooks/useSignedInAccount';
import { spacing } from '../../styles/tokens';
import { SyncSetupCard } from '../account/SyncSetupCard';
import { PlanBenefits } from './PlanBenefits';
import { PlanFooter } from './PlanFooter';
import { PlanHero } from './PlanHero';
import { SignedInActions } from './SignedInActions';
import { SignedOutActions } from './SignedOutActions';

/** On a shorter screen, the benefits would push the main button out of view. */
const MIN_HEIGHT_FOR_BENEFITS_FIRST = 740;

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useSignedInAccount();
  const areBenefitsFirst = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_BENEFITS_FIRST;

  return (
    <Screen title={t('plan.title')}>
      <PlanHero />
      <SyncSetupCard />
      {areBenefitsFirst && <PlanBenefits />}

      <View style={styles.actions}>
        {account ? <SignedInActions userId={account.userId} /> : <SignedOutActions />}
        <PlanFooter />
      </View>

      {!areBenefitsFirst && <PlanBenefits />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, gap: spacing.sm },
});
