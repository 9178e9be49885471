import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../contexts/ThemeContext';
import { spacing } from '../styles/tokens';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ToastOutlet } from './ToastOutlet';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Pass false when the content is a virtualized list, which scrolls and pads itself. */
  isScrollable?: boolean;
}

/** The layout of every full screen: gradient header, content clear of the keyboard, and toasts. */
export function Screen({
  title,
  isTab = false,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader title={title} isTab={isTab} />
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        <ToastOutlet edge="bottom" inset={bottomInset} />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
}));
