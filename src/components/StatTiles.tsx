import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
}

/** A row of figures, for a card or a sheet. */
export function StatTiles({ stats }: { stats: readonly Stat[] }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.tile}>
          <Text variant="name">{value}</Text>
          <Text variant="secondary" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
}));
