import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A muted remark beneath a card. */
export function IconNote({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={icon} color="textMuted" />
      <Text variant="secondary" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  text: { flex: 1 },
});
