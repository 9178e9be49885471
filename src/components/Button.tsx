import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';
import { TONES, type Tone } from '../styles/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  tone?: Tone;
  size?: 'regular' | 'compact';
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  tone = 'primary',
  size = 'regular',
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <Text
        variant={size === 'regular' ? 'name' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.lg },
  compact: { paddingHorizontal: spacing.md, borderRadius: 14 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
