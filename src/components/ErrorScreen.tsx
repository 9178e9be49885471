import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStylesHook } from '../contexts/ThemeContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconIllustration } from './IconIllustration';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces the whole app, so it needs neither the store nor navigation. */
export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<IconIllustration icon="construct-outline" />}
          title={title}
          message={message}
        >
          <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
