import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';
import { TONES, type Tone } from '../styles/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICON_SIZE = 13;

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  leading?: ReactNode;
}

/** A small pill that states a fact. */
export function Tag({ label, tone = 'neutral', icon, trailingIcon, leading }: TagProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {leading}
      {icon && <Icon name={icon} size={ICON_SIZE} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={ICON_SIZE} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
