import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { FactLine } from '../../../components/PlaceFacts';
import { MIN_TOUCH_TARGET, spacing } from '../../../styles/tokens';

/** The line above the list that describes the location fix. Its children are the facts. */
export function FixLine({
  action,
  children,
}: PropsWithChildren<{ action?: ReactNode }>): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name="navigate" size={14} color="textMuted" />
      <FactLine style={styles.facts}>{children}</FactLine>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: spacing.xs,
  },
  facts: { flex: 1, paddingVertical: spacing.sm },
});
