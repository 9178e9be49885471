import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, spacing } from '../styles/tokens';
import { TONES, type Tone } from '../styles/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With large text, the action wraps below the message instead of squeezing it. */
const MIN_TEXT_WIDTH = 90;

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
  const { fontScale } = useWindowDimensions();
  const { background, foreground } = TONES[tone];
  const announcement = message ? `${title}. ${message}` : title;

  useAnnouncement(isAnnounced ? announcement : null);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View
        role="alert"
        accessible
        style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      >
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
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center', marginVertical: -spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
});
