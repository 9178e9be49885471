import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlaceCategory } from '../../../api/generated';
import { Chip, ChipRow } from '../../../components/Chip';
import { SheetBackground, SheetHandle } from '../../../components/SheetParts';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { spacing } from '../../../styles/tokens';
import { ResumeImportChip } from '../../import-export/ResumeImportChip';
import { MapControls } from '../MapControls';
import { CATEGORIES, CATEGORY_ICONS } from './categories';
import { SearchAgainButton } from './SearchAgainButton';
import { SearchField } from './SearchField';
import { SearchResults, type SearchResultsProps } from './SearchResults';

const SNAP_INDEX = { half: 1, expanded: 2 };

interface SearchModeProps extends SearchResultsProps {
  initialText: string;
  onClose: () => void;
}

export function SearchMode({ initialText, onClose, ...resultsProps }: SearchModeProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const panelRef = useRef<BottomSheet>(null);
  const { criteria, setCriteria, layout } = resultsProps.search;

  const searchByName = useCallback(
    (text: string) => setCriteria((current) => ({ ...current, text })),
    [setCriteria],
  );

  function revealMap(): void {
    Keyboard.dismiss();
    panelRef.current?.snapToIndex(SNAP_INDEX.half);
  }

  function toggleCategory(category: PlaceCategory): void {
    setCriteria({ ...criteria, category: category === criteria.category ? null : category });
    revealMap();
  }

  // At half height the keyboard would cover the whole panel.
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        panelRef.current?.snapToIndex(SNAP_INDEX.expanded),
      );

      return () => subscription.remove();
    }, []),
  );

  useHardwareBack(true, onClose);

  return (
    <>
      <MapControls
        header={
          <>
            <View
              style={styles.criteria}
              onLayout={({ nativeEvent }) => layout.setHeaderHeight(nativeEvent.layout.height)}
            >
              <SearchField
                initialText={initialText}
                onSearch={searchByName}
                onSubmit={revealMap}
                onClose={onClose}
              />
              <ChipRow>
                <ResumeImportChip />
                {CATEGORIES.map((category) => (
                  <Chip
                    key={category}
                    label={t(`search.categories.${category}`)}
                    icon={CATEGORY_ICONS[category]}
                    isSelected={category === criteria.category}
                    isFloating
                    onPress={() => toggleCategory(category)}
                  />
                ))}
              </ChipRow>
            </View>
            <SearchAgainButton search={resultsProps.search} />
          </>
        }
      />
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
        onChange={(index) => layout.setIsCollapsed(index < SNAP_INDEX.half)}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          <View style={[styles.results, { paddingBottom: insets.bottom }]}>
            <SearchResults {...resultsProps} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  criteria: { gap: 6 },
  results: { paddingHorizontal: spacing.lg },
});
