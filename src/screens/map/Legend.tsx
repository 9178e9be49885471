import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../contexts/ThemeContext';
import { getDueColor } from '../../styles/dueColor';
import { radius, spacing } from '../../styles/tokens';
import type { MapFilter } from './useMapFilter';

const SCALE_COLORS = [
  getDueColor(0),
  getDueColor(0.25),
  getDueColor(0.5),
  getDueColor(0.75),
  getDueColor(1),
] as const;

function NeverMarker({ isSelected = false }: { isSelected?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'onNeverVisited' : 'onNeverVisitedContainer';

  return (
    <View style={[styles.marker, isSelected && styles.selectedMarker]}>
      <BrandMark height={16} variant="neverVisited" />
      <Text variant="secondaryStrong" color={color}>
        {t('map.legend.never')}
      </Text>
      {isSelected && <Icon name="close" size={14} color={color} />}
    </View>
  );
}

/** With `filter`, the "Never" marker is also the switch that shows only those places. */
export function Legend({ filter }: { filter?: MapFilter }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.legend}>
      <View accessible role="img" aria-label={t('map.legend.label')} style={styles.scale}>
        <LinearGradient colors={SCALE_COLORS} start={[0, 0]} end={[1, 0]} style={styles.bar} />
        <View style={styles.labels}>
          <Text variant="captionStrong" color="textMuted">
            {t('map.legend.start')}
          </Text>
          <Text variant="captionStrong" color="textMuted">
            {t('map.legend.end')}
          </Text>
        </View>
      </View>
      {filter ? (
        <Touchable
          role="switch"
          aria-label={t('map.legend.neverFilter')}
          aria-checked={filter.isNeverOnly}
          style={styles.target}
          onPress={() => filter.setIsNeverOnly(!filter.isNeverOnly)}
        >
          <NeverMarker isSelected={filter.isNeverOnly} />
        </Touchable>
      ) : (
        <NeverMarker />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 50 },
  scale: { flex: 1, gap: spacing.xs, paddingTop: spacing.xs },
  bar: { height: 8, borderRadius: radius.pill },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  target: { justifyContent: 'center' },
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 28,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.neverVisitedContainer,
  },
  selectedMarker: { backgroundColor: colors.neverVisited },
}));
