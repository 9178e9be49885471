import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../contexts/ThemeContext';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useIsOverMap } from '../hooks/useIsOverMap';
import { spacing } from '../styles/tokens';
import { ConfirmDialog } from './Dialog';
import { SHEET_HANDLE_HEIGHT, SheetBackground, SheetHandle, SheetHeader } from './SheetParts';
import { ToastOutlet } from './ToastOutlet';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  /** Closing asks for confirmation first. `navigation.goBack()` never asks. */
  hasUnsavedChanges?: boolean;
  /** Drawn between the backdrop and the sheet, for controls that float over the map. */
  overlay?: ReactNode;
  onHeightChange?: (height: number) => void;
  /** Must remove the route once the user has closed the sheet. By default, it goes back. */
  onClose?: () => void;
}

/**
 * The layout of every `transparentModal` route. It has its own portal host and toast outlet,
 * because on iOS those of the root render beneath a modal route.
 */
export function Sheet({
  title,
  subtitle,
  hasUnsavedChanges = false,
  overlay,
  onHeightChange,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - insets.top;
  const isOverMap = useIsOverMap();
  const sheetRef = useRef<BottomSheet>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function closeSheet(): void {
    setIsConfirmingDiscard(false);
    sheetRef.current?.forceClose();
  }

  function requestClose(): void {
    Keyboard.dismiss();

    if (hasUnsavedChanges) {
      setIsConfirmingDiscard(true);
    } else {
      closeSheet();
    }
  }

  function removeRoute(): void {
    if (!navigation.isFocused()) {
      return;
    }

    if (onClose) {
      onClose();
    } else {
      navigation.goBack();
    }
  }

  useHardwareBack(!isConfirmingDiscard, requestClose);

  return (
    <GestureHandlerRootView style={styles.root}>
      <Portal.Host>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={[StyleSheet.absoluteFill, !isOverMap && styles.scrim]}
          onPress={requestClose}
        />
        {overlay}
        <BottomSheet
          ref={sheetRef}
          // By default the sheet is one accessibility element, which hides its content on iOS.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose={!hasUnsavedChanges}
          enableBlurKeyboardOnGesture
          keyboardBlurBehavior="restore"
          topInset={insets.top}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={removeRoute}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
              onAccessibilityEscape={requestClose}
              onLayout={({ nativeEvent }) =>
                onHeightChange?.(
                  Math.min(nativeEvent.layout.height + SHEET_HANDLE_HEIGHT, maxHeight),
                )
              }
            >
              <SheetHeader title={title} subtitle={subtitle} onClose={requestClose} />
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        <ToastOutlet edge="top" inset={insets.top} />
        {isConfirmingDiscard && (
          <ConfirmDialog
            title={t('common.discard.title')}
            message={t('common.discard.message')}
            confirmLabel={t('common.discard.confirm')}
            cancelLabel={t('common.discard.cancel')}
            isDestructive
            onConfirm={closeSheet}
            onDismiss={() => setIsConfirmingDiscard(false)}
          />
        )}
      </Portal.Host>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  root: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
