import type BottomSheet from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { PlaceCategory } from '../../../api/generated';
import { ChipRow } from '../../../components/Chip';
import { ToastOutlet } from '../../../components/ToastOutlet';
import type { Coordinates } from '../../../domain/geo';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { spacing } from '../../../styles/tokens';
import { ResumeImportChip } from '../../import-export/ResumeImportChip';
import { MapHeader } from '../MapControls';
import { CategoryChips } from './CategoryChips';
import { ResultsPanel, SNAP_INDEX } from './ResultsPanel';
import { SearchAgainButton } from './SearchAgainButton';
import { SearchField } from './SearchField';
import { SearchResults, type SearchResultsProps } from './SearchResults';

interface SearchModeProps extends SearchResultsProps {
  initialText: string;
  onClose: () => void;
}

export function SearchMode({
  initialText,
  search,
  onLocated,
  onClose,
  ...pressHandlers
}: SearchModeProps): ReactNode {
  const panelRef = useRef<BottomSheet>(null);
  const { criteria, setCriteria, layout, results } = search;

  const searchByName = useCallback(
    (text: string) => setCriteria((current) => ({ ...current, text })),
    [setCriteria],
  );

  function revealMap(): void {
    Keyboard.dismiss();
    panelRef.current?.snapToIndex(SNAP_INDEX.half);
  }

  function searchByCategory(category: PlaceCategory | null): void {
    setCriteria({ ...criteria, category });
    revealMap();
  }

  function showUserPosition(position: Coordinates): void {
    onLocated(position);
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
      <MapHeader>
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
            <CategoryChips value={criteria.category} onChange={searchByCategory} />
          </ChipRow>
        </View>
        <SearchAgainButton search={search} />
      </MapHeader>
      <ResultsPanel panelRef={panelRef} layout={layout} hasResults={results.length > 0}>
        <SearchResults search={search} onLocated={showUserPosition} {...pressHandlers} />
      </ResultsPanel>
      <ToastOutlet edge="top" inset={layout.headerBottom - spacing.sm} />
    </>
  );
}

const styles = StyleSheet.create({
  criteria: { gap: 6 },
});
