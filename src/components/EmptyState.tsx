import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/tokens';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message?: string;
}

/** Says why there is nothing to show. Its children are the buttons for what to do next. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {illustration}
      <Text variant="title" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  title: { maxWidth: 290, marginTop: spacing.sm },
  message: { maxWidth: 310, marginBottom: spacing.md },
});
