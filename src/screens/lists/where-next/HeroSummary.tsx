import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { DueBadge } from '../../../components/DueBadge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../contexts/ThemeContext';
import type { PlaceStatus } from '../../../domain/placeStatus';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { radius, spacing } from '../../../styles/tokens';

const BADGE_SIZE = 66;
const PLATE_PADDING = 3;

interface HeroSummaryProps extends PropsWithChildren {
  status: PlaceStatus;
  overline: string;
  title: string;
}

/** The upper part of a hero card. A tap opens the place. */
export function HeroSummary({ status, overline, title, children }: HeroSummaryProps): ReactNode {
  const styles = useStyles();
  const openPlace = useOpenPlace();

  return (
    <Touchable style={styles.summary} onPress={() => openPlace(status.place.id)}>
      {status.daysSince === null ? (
        <DueBadge status={status} size={BADGE_SIZE} />
      ) : (
        <View style={styles.plate}>
          <DueBadge status={status} size={BADGE_SIZE - 2 * PLATE_PADDING} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="overline" color="heroAccent">
          {overline}
        </Text>
        <Text variant="titleLarge" color="onHero" numberOfLines={2}>
          {title}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The dark green of a due ring would vanish on the hero gradient.
  plate: { padding: PLATE_PADDING, borderRadius: radius.pill, backgroundColor: colors.surface },
  texts: { flex: 1 },
}));
