import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext';
import { STAR_PATH } from '../styles/shapes';

const STAR_COUNT = 10;
const BURST_DURATION_MS = 900;
const LARGE_STAR = { size: 20, distance: 64 };
const SMALL_STAR = { size: 12, distance: 44 };

function FlyingStar({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactNode {
  const { colors } = useTheme();
  const { size, distance } = index % 2 === 0 ? LARGE_STAR : SMALL_STAR;
  const angle = (2 * Math.PI * index) / STAR_COUNT;

  const flightStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { scale: interpolate(progress.get(), [0, 0.6, 1], [0.2, 1, 0.6]) },
    ],
  }));

  return (
    <Animated.View style={[styles.star, flightStyle]}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={STAR_PATH}
          fill={colors.neverVisited}
          stroke={colors.onNeverVisited}
          strokeWidth={0.75}
        />
      </Svg>
    </Animated.View>
  );
}

/** Plays once from the center of its parent. With reduced motion, Reanimated skips to the invisible end. */
export function StarBurst(): ReactNode {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.origin]}>
      {Array.from({ length: STAR_COUNT }, (_, index) => (
        <FlyingStar key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  star: { position: 'absolute' },
});
