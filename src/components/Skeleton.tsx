import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStylesHook } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.45;
const REPEAT_FOREVER = -1;

/** Stands in for rows that are loading. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), REPEAT_FOREVER, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tile: { width: 36, height: 36, borderRadius: radius.tile, backgroundColor: colors.surfaceMuted },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '75%',
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  titleLine: { width: '45%', height: 12 },
}));
