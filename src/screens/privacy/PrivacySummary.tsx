import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/tokens';

const PROMISES = ['noAds', 'noTracking', 'noAccount'] as const;

export function PrivacySummary(): ReactNode {
  const { t } = useTranslation();

  return (
    <HeroCard style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="shield-checkmark" tone="heroTonal" size={44} />
        <Text variant="title" color="onHero" role="heading" style={styles.text}>
          {t('privacy.headline')}
        </Text>
      </View>
      <Text color="onHeroMuted">{t('privacy.summary')}</Text>
      {PROMISES.map((promise) => (
        <View key={promise} style={styles.promise}>
          <Icon name="checkmark-circle" size={18} color="heroAccent" />
          <Text variant="label" color="onHero" style={styles.text}>
            {t(`privacy.promises.${promise}`)}
          </Text>
        </View>
      ))}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  promise: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
