import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { HeroCard } from '../../components/HeroCard';
import { Icon, type IconName } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { usePlan } from '../../contexts/SessionContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { PlanState } from '../../domain/planState';
import { usePlanSummary } from '../../hooks/usePlanSummary';
import { STAR_PATH } from '../../styles/shapes';
import { radius, spacing } from '../../styles/tokens';
import { usePlanPrice } from './usePlanPrice';

const STATUS_ICONS: Partial<Record<PlanState, IconName>> = {
  active: 'checkmark-circle',
  canceled: 'time',
  pastDue: 'alert-circle',
  ended: 'pause-circle',
  onHold: 'pause-circle',
  unconfirmed: 'pause-circle',
};

function PlanEmblem(): ReactNode {
  const { colors, gradients } = useTheme();
  const [gold, sand] = gradients.plan;

  return (
    <View style={styles.centered} aria-hidden>
      <Svg width={180} height={76} viewBox="0 0 180 76">
        <Circle cx={90} cy={38} r={38} fill={colors.heroControl} />
        <Path d={STAR_PATH} transform="translate(134 4) scale(0.7)" fill={sand} />
        <Path d={STAR_PATH} transform="translate(158 32) scale(0.35)" fill={gold} />
        <Path d={STAR_PATH} transform="translate(28 46) scale(0.5)" fill={gold} />
        <Path d={STAR_PATH} transform="translate(14 22) scale(0.3)" fill={sand} />
      </Svg>
      <LinearGradient
        colors={gradients.plan}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.centered, styles.disc]}
      >
        <Icon name="diamond" size={30} color="hero" />
      </LinearGradient>
    </View>
  );
}

export function PlanHero(): ReactNode {
  const { t } = useTranslation();
  const { state } = usePlan();
  const summary = usePlanSummary();
  const { data: price } = usePlanPrice();
  const hasPeriod = state !== 'none' && state !== 'checking';

  return (
    <HeroCard style={[styles.centered, styles.card]}>
      <PlanEmblem />
      <View>
        <Text variant="titleLarge" color="onHero" role="heading" align="center">
          {t('plan.name')}
        </Text>
        <Text color="onHeroMuted" align="center" style={styles.summary}>
          {hasPeriod ? summary : t('plan.tagline')}
        </Text>
      </View>
      <View style={styles.tags}>
        <Tag
          label={t(`plan.status.${state}`)}
          icon={STATUS_ICONS[state]}
          tone={state === 'active' ? 'plan' : 'heroTonal'}
        />
        {price ? <Tag label={t('plan.price', { price })} tone="heroTonal" /> : null}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  card: { gap: spacing.sm, paddingVertical: 20 },
  disc: { position: 'absolute', width: 60, height: 60, borderRadius: radius.pill },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  summary: { marginVertical: spacing.xxs },
});
