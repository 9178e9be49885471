import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlaceCategory } from '../../../api/generated';
import { Chip, ChipRow } from '../../../components/Chip';
import { SheetBackground, SheetHandle } from '../../../components/SheetParts';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { spacing } from '../../../styles/tokens';
import { MapControls } from '../MapControls';
import { CATEGORIES, CATEGORY_ICONS } from './categories';
import { SearchAgainButton } from './SearchAgainButton';
import { SearchField } from './SearchField';
import { SearchResults, type SearchResultsProps } from './SearchResults';

const COLLAPSED_HEIGHT = 76;
const SNAP_INDEX = { half: 1, expanded: 2 };

/** Under one half, so that the center of the searched area stays visible. */
const HALF_HEIGHT_SHARE = 0.44;

interface SearchModeProps extends SearchResultsProps {
  initialText: string;
  onClose: () => void;
  onBottomInsetChange: (bottomInset: number) => void;
}

export function SearchMode({
  initialText,
  onClose,
  onBottomInsetChange,
  ...resultsProps
}: SearchModeProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const panelRef = useRef<BottomSheet>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const { criteria, setCriteria } = resultsProps.search;

  const halfHeight = Math.round(frame.height * HALF_HEIGHT_SHARE);
  const collapsedHeight = COLLAPSED_HEIGHT + insets.bottom;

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
              onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
            >
              <SearchField
                initialText={initialText}
                onSearch={searchByName}
                onSubmit={revealMap}
                onClose={onClose}
              />
              <ChipRow>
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
        snapPoints={[collapsedHeight, halfHeight, '100%']}
        enableDynamicSizing={false}
        enableBlurKeyboardOnGesture
        topInset={insets.top + headerHeight + spacing.md}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={(index) =>
          onBottomInsetChange(index < SNAP_INDEX.half ? collapsedHeight : halfHeight)
        }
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
