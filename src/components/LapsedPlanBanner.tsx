import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlan } from '../contexts/SessionContext';
import { useAppState, useAppStore } from '../contexts/StoreContext';
import { createStylesHook } from '../contexts/ThemeContext';
import { isLapsed } from '../domain/planState';
import { dismissLapsedPlanBanner } from '../store/actions/sessionActions';
import { radius, spacing } from '../styles/tokens';
import { Banner } from './Banner';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** For the screens in daily use. Closing it hides it until the next lapse. */
export function LapsedPlanBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const store = useAppStore();
  const { state, currentPeriodEnd } = usePlan();
  const isDismissed = useAppState(({ session }) => session.dismissedPeriodEnd === currentPeriodEnd);

  if (!isLapsed(state) || isDismissed) {
    return null;
  }

  return (
    <View style={styles.banner}>
      <Touchable style={styles.link} onPress={() => navigation.navigate('Plan')}>
        <Icon name="pause-circle" color="onPlanContainer" />
        <View style={styles.texts}>
          <Text variant="label" color="onPlanContainer">
            {t(`plan.lapsed.${state}.title`)}
          </Text>
          <Text variant="secondary" color="onPlanContainer">
            {t('plan.lapsed.shortMessage')}{' '}
            <Text variant="secondaryStrong" color="onPlanContainer" style={styles.action}>
              {t(`plan.lapsed.${state}.action`)}
            </Text>
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label={t('plan.lapsed.dismiss')}
        tone="plan"
        iconSize={18}
        onPress={() => dismissLapsedPlanBanner(store)}
      />
    </View>
  );
}

export function DetailedLapsedPlanBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state } = usePlan();

  if (!isLapsed(state)) {
    return null;
  }

  return (
    <Banner
      tone="plan"
      icon="pause-circle"
      title={t(`plan.lapsed.${state}.title`)}
      message={t('plan.lapsed.message')}
      action={{
        label: t(`plan.lapsed.${state}.action`),
        onPress: () => navigation.navigate('Plan'),
      }}
    />
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.planContainer,
    boxShadow: shadows.control,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  action: { textDecorationLine: 'underline' },
}));
