import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { privacy } from '../../i18n/locales/en/privacy';
import { spacing } from '../../styles/tokens';
import { TONES, type Tone } from '../../styles/tones';

interface PrivacyTopicRowProps {
  topic: keyof typeof privacy.topics;
  icon: IconName;
  tone?: Tone;
}

export function PrivacyTopicRow({ topic, icon, tone = 'tonal' }: PrivacyTopicRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible tabIndex={0} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t(`privacy.topics.${topic}.title`)}</Text>
        <Text variant="secondaryStrong" color={TONES[tone].foreground}>
          {t(`privacy.topics.${topic}.recipient`)}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t(`privacy.topics.${topic}.detail`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
});
