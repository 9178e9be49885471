import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from '../../components/ListRow';
import { createStylesHook } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../styles/tokens';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 150;

interface SwitchRowProps {
  title: string;
  leading: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, because a native one is smaller than the minimum touch target. */
export function SwitchRow({ title, leading, isOn, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      title={title}
      leading={leading}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  track: {
    padding: spacing.xxs,
    paddingRight: spacing.xxs + THUMB_TRAVEL,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onHero,
    boxShadow: shadows.control,
  },
}));
