import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/IconButton';
import { SheetBackground, SheetHandle } from '../../../components/SheetParts';
import { spacing } from '../../../styles/tokens';
import type { SearchLayout } from './useSearchLayout';

export const SNAP_INDEX = { collapsed: 0, half: 1, expanded: 2 };

interface ResultsPanelProps extends PropsWithChildren {
  panelRef: RefObject<BottomSheet | null>;
  layout: SearchLayout;
  hasResults: boolean;
}

export function ResultsPanel({
  panelRef,
  layout,
  hasResults,
  children,
}: ResultsPanelProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);

  function handleSnap(snapIndex: number): void {
    layout.setIsCollapsed(snapIndex === SNAP_INDEX.collapsed);
    setIsExpanded(snapIndex === SNAP_INDEX.expanded);
  }

  function toggleExpansion(): void {
    Keyboard.dismiss();
    panelRef.current?.snapToIndex(isExpanded ? SNAP_INDEX.half : SNAP_INDEX.expanded);
  }

  return (
    <BottomSheet
      ref={panelRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      index={SNAP_INDEX.half}
      snapPoints={[layout.collapsedHeight, layout.halfHeight, '100%']}
      enableDynamicSizing={false}
      enableBlurKeyboardOnGesture
      topInset={layout.headerBottom}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={handleSnap}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <View style={[styles.content, { paddingBottom: insets.bottom }]}>
          {/* The list scrolls only when the panel is expanded, and a screen reader cannot drag it. */}
          {hasResults && (
            <IconButton
              icon={isExpanded ? 'chevron-down' : 'chevron-up'}
              label={t(isExpanded ? 'search.showMap' : 'search.showList')}
              tone="neutral"
              size={32}
              iconSize={18}
              style={styles.toggle}
              onPress={toggleExpansion}
            />
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  toggle: { position: 'absolute', right: spacing.sm, zIndex: 1 },
});
