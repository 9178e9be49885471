import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICON_SIZE = 15;

interface PillButtonProps {
  label: string;
  icon: IconName;
  /** For a button drawn over the map. */
  isFloating?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

/** A secondary action, the size of a chip. */
export function PillButton({
  label,
  icon,
  isFloating = false,
  isLoading = false,
  onPress,
}: PillButtonProps): ReactNode {
  const { colors, shadows } = useTheme();
  const surface = isFloating
    ? { backgroundColor: colors.surface, boxShadow: shadows.floating }
    : { backgroundColor: colors.primaryContainer };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.pill, surface]}>
        {isLoading ? (
          <ActivityIndicator color={colors.primary} style={styles.spinner} aria-hidden />
        ) : (
          <Icon name={icon} size={ICON_SIZE} color="primary" />
        )}
        <Text variant="secondaryStrong" color="primary" style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  spinner: { width: ICON_SIZE, height: ICON_SIZE },
  label: { flexShrink: 1 },
});
