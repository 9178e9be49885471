import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { MIN_TOUCH_TARGET, radius } from '../styles/tokens';
import { TONES, type Tone } from '../styles/tones';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
  /** The diameter of the disc. The touch target never falls below the minimum. */
  size?: number;
  iconSize?: number;
  isFloating?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  tone = 'tonal',
  size = MIN_TOUCH_TARGET,
  iconSize = 22,
  isFloating = false,
  isLoading = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors, shadows } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.centered, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.centered,
          { width: size, height: size, backgroundColor: colors[background] },
          isFloating && { boxShadow: shadows.floating },
        ]}
      >
        {isLoading ? (
          <ActivityIndicator color={colors[foreground]} aria-hidden />
        ) : (
          <Icon name={icon} size={iconSize} color={foreground} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
