import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FactLine } from '../../components/PlaceFacts';
import { createStylesHook } from '../../contexts/ThemeContext';
import { DUE_STATES } from '../../domain/due';
import { countByDueState } from '../../domain/groupRules';
import type { PlaceStatus } from '../../domain/placeStatus';
import { getDueColor } from '../../styles/dueColor';
import { radius, spacing } from '../../styles/tokens';

const BAR_HEIGHT = 8;

interface DueStateBarProps {
  statuses: readonly PlaceStatus[];
  intervalDays: number;
}

/** The shares of never-visited, due and not yet due places, with the counts in words beneath. */
export function DueStateBar({ statuses, intervalDays }: DueStateBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts = countByDueState(statuses, intervalDays);
  const presentStates = DUE_STATES.filter((state) => counts[state] > 0);

  return (
    <View style={styles.container}>
      <View style={styles.bar} aria-hidden>
        {presentStates.map((state) => (
          <View key={state} style={[styles.segment, styles[state], { flexGrow: counts[state] }]} />
        ))}
      </View>
      <FactLine>
        {presentStates.map((state) => t(`groups.counts.${state}`, { count: counts[state] }))}
      </FactLine>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { gap: 6 },
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radius.pill },
  neverVisited: { backgroundColor: colors.neverVisited },
  due: { backgroundColor: getDueColor(1) },
  notYet: { backgroundColor: colors.border },
}));
