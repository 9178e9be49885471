import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { IconIllustration } from '../../../components/IconIllustration';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../styles/tokens';

/** In a shorter window, the illustration would push the message out of the panel. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 800;

const MESSAGE_ICONS = {
  idle: 'compass-outline',
  zoomedOut: 'earth-outline',
  empty: 'search-outline',
  unavailable: 'cloud-offline-outline',
  areaTooLarge: 'scan-outline',
} as const;

interface SearchMessageProps extends PropsWithChildren {
  kind: keyof typeof MESSAGE_ICONS;
}

/** A compact empty state. Its child is the button for what to do next. */
export function SearchMessage({ kind, children }: SearchMessageProps): ReactNode {
  const { t } = useTranslation();
  const icon = MESSAGE_ICONS[kind];
  const hasIllustration = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_ILLUSTRATION;
  const title = t(`search.messages.${kind}.title`);

  useAnnouncement(kind === 'idle' ? null : title);

  return (
    <View style={styles.container}>
      {hasIllustration ? <IconIllustration icon={icon} /> : <IconTile icon={icon} size={48} />}
      <View accessible style={styles.texts}>
        <Text variant="section" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {t(`search.messages.${kind}.message`)}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  texts: { gap: spacing.xs, maxWidth: 300 },
});
