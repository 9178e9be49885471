import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DueBadge } from '../../components/DueBadge';
import { Text } from '../../components/Text';
import { createStylesHook, useTheme } from '../../contexts/ThemeContext';
import type { PlaceStatus } from '../../domain/placeStatus';
import { useDaysSaved } from '../../hooks/useDaysSaved';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { STAR_PATH } from '../../styles/shapes';
import { radius, spacing } from '../../styles/tokens';

function CornerStars(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Svg width={64} height={64} aria-hidden style={styles.stars}>
      <Path
        d={STAR_PATH}
        transform="translate(8 2) scale(1.3)"
        fill={colors.neverVisited}
        opacity={0.55}
      />
      <Path
        d={STAR_PATH}
        transform="translate(40 30) scale(0.7)"
        fill={colors.neverVisited}
        opacity={0.4}
      />
    </Svg>
  );
}

export function NeverVisitedPanel({ status }: { status: PlaceStatus }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasRoomForStars = !useIsNarrowScreen();
  const daysSaved = useDaysSaved(status.place);

  return (
    <View style={styles.panel}>
      {hasRoomForStars && <CornerStars />}
      <DueBadge status={status} size={76} />
      <View style={styles.texts}>
        <Text variant="title" color="onNeverVisitedContainer">
          {t('due.states.neverVisited')}
        </Text>
        <Text color="onNeverVisitedContainer">{t('placeSheet.onList', { count: daysSaved })}</Text>
        <Text color="onNeverVisitedContainer">
          {t('placeSheet.target', { count: status.group.intervalDays })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: colors.neverVisitedContainer,
  },
  stars: { position: 'absolute', top: spacing.sm, right: 0 },
  texts: { flex: 1 },
}));
