import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../contexts/ThemeContext';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useIsOverMap } from '../hooks/useIsOverMap';
import { spacing } from '../styles/tokens';
import { DialogHost } from './DialogHost';
import { DiscardDialog } from './DiscardDialog';
import { SHEET_HANDLE_HEIGHT, SheetBackground, SheetHandle, SheetHeader } from './SheetParts';
import { ToastOutlet } from './ToastOutlet';

/** The library ignores a move to position 0, which leaves a full-height sheet half open after a resize. */
const TOP_MARGIN = spacing.sm;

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
 * The layout of every `transparentModal` route. It has its own dialog host and toast outlet,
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
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - insets.top - TOP_MARGIN;
  const isOverMap = useIsOverMap();
  const sheetRef = useRef<BottomSheet>(null);
  const [phase, setPhase] = useState<'opening' | 'open' | 'closed'>('opening');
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

  const removeRoute = useEffectEvent(onClose ?? navigation.goBack);

  // A tap during the closing animation can open another route, which must be left first.
  useEffect(() => {
    if (phase === 'closed' && isFocused) {
      removeRoute();
    }
  }, [phase, isFocused]);

  useHardwareBack(!isConfirmingDiscard, requestClose);

  return (
    <GestureHandlerRootView style={styles.root}>
      <DialogHost>
        <Pressable
          aria-hidden
          tabIndex={-1}
          // The second tap of a double tap must not close the sheet that the first one opened.
          disabled={phase === 'opening'}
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
          maxDynamicContentSize={maxHeight}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onChange={(snapIndex) => snapIndex >= 0 && setPhase('open')}
          onClose={() => setPhase('closed')}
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
          <DiscardDialog onConfirm={closeSheet} onDismiss={() => setIsConfirmingDiscard(false)} />
        )}
      </DialogHost>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  root: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
