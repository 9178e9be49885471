import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';

export function HeroCard({ style, ...viewProps }: ViewProps): ReactNode {
  const { gradients } = useTheme();

  return (
    <LinearGradient
      colors={gradients.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card },
});
