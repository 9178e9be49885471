import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, spacing } from '../styles/tokens';
import { TONES, type Tone } from '../styles/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** Whether screen readers read it out when it appears. By default, only a failure is. */
  isAnnounced?: boolean;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  isAnnounced = tone === 'dangerTonal',
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const announcement = message ? `${title}. ${message}` : title;

  useAnnouncement(isAnnounced ? announcement : null);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View role="alert" accessible style={styles.texts}>
        <Text variant="bodyStrong" color={foreground}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable style={styles.action} onPress={action.onPress}>
          <Text variant="bodyStrong" color={foreground} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  texts: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center', marginVertical: -spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
});
