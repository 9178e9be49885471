import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { spacing } from '../../styles/tokens';

interface CardPromptProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** The content of a map card that tells the user what to do. */
export function CardPrompt({ title, message, children }: CardPromptProps): ReactNode {
  return (
    <View style={styles.prompt}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.xxs, paddingVertical: spacing.lg },
});
