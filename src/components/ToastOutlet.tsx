import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createStylesHook } from '../contexts/ThemeContext';
import { useCurrentToast, useToast, type Toast } from '../contexts/ToastContext';
import { radius, spacing } from '../styles/tokens';
import { BrandMark } from './BrandMark';
import { StarBurst } from './StarBurst';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { WriteErrorBanner } from './WriteError';

const FADE_DURATION_MS = 160;

function ToastBar({ message, isCelebration, action }: Toast): ReactNode {
  const styles = useStyles();
  const { hideToast } = useToast();

  // The toast hides first, because its action may show the next one.
  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.toast}>
      {isCelebration && (
        <View style={styles.celebration}>
          <StarBurst />
          <BrandMark height={28} variant="neverVisited" />
        </View>
      )}
      <Text color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable style={styles.action} onPress={runAction}>
          <Text variant="bodyStrong" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

interface ToastOutletProps {
  edge: 'top' | 'bottom';
  /** The distance from `edge` that must stay clear. */
  inset: number;
}

/**
 * Draws the current toast, and the storage error while it lasts. Each screen has its own outlet,
 * because on iOS a modal route covers anything that the root renders.
 */
export function ToastOutlet({ edge, inset }: ToastOutletProps): ReactNode {
  const styles = useStyles();
  const toast = useCurrentToast();
  const isFocused = useIsFocused();

  if (!isFocused) {
    return null;
  }

  return (
    <View style={[styles.outlet, { [edge]: inset + spacing.sm }]}>
      <WriteErrorBanner />
      {toast && <ToastBar key={toast.message} {...toast} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  outlet: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderRadius: radius.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  celebration: { marginLeft: spacing.lg, marginRight: -spacing.xs },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingRight: spacing.lg },
}));
