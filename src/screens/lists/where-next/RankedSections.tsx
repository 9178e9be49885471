import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { LapsedPlanBanner } from '../../../components/LapsedPlanBanner';
import { PlaceRow } from '../../../components/PlaceRow';
import type { DueState } from '../../../domain/due';
import type { PlaceStatus } from '../../../domain/placeStatus';
import { groupByDueState } from '../../../domain/ranking';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { spacing } from '../../../styles/tokens';
import { AnimatedList } from '../AnimatedList';
import { useAnimatedVisit } from '../useAnimatedVisit';
import { buildListItems, type ListItem, type SectionMode, type SectionModes } from './listItems';
import { NothingDueCard } from './NothingDueCard';
import { SectionHeader, ShowMoreRow } from './SectionControls';
import { StaleFixNotice } from './StaleFixNotice';
import { TopPickCard } from './TopPickCard';
import { useTopPick } from './useTopPick';

const ALL_EXPANDED: SectionModes = {
  neverVisited: 'expanded',
  due: 'expanded',
  notYet: 'expanded',
};

interface RankedSectionsProps {
  statuses: PlaceStatus[];
  /** Search results are plain rows, with no top pick and none hidden. */
  isSearching: boolean;
}

export function RankedSections({ statuses, isSearching }: RankedSectionsProps): ReactNode {
  const initialModes = isSearching ? ALL_EXPANDED : {};
  const [modes, setModes] = useState(initialModes);
  const { listRef, isAnimating, recordVisit } = useAnimatedVisit<ListItem>();
  const pullToRefresh = usePullToRefresh();
  const topPick = useTopPick(isSearching ? [] : statuses);
  const pickedStatus = topPick?.status;

  const items = useMemo(
    () =>
      buildListItems(groupByDueState(statuses.filter((status) => status !== pickedStatus)), modes),
    [statuses, pickedStatus, modes],
  );

  function setMode(dueState: DueState, mode: SectionMode | undefined): void {
    setModes({ ...modes, [dueState]: mode });
  }

  function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
    switch (item.type) {
      case 'header':
        return (
          <SectionHeader
            dueState={item.dueState}
            placeCount={item.placeCount}
            isExpanded={item.isExpanded}
            onPress={() =>
              setMode(item.dueState, item.isExpanded ? 'collapsed' : initialModes[item.dueState])
            }
          />
        );
      case 'showMore':
        return (
          <ShowMoreRow
            hiddenCount={item.hiddenCount}
            onPress={() => setMode(item.dueState, 'expanded')}
          />
        );
      case 'place':
        return (
          <PlaceRow
            status={item.status}
            emphasis="dueReason"
            showsNote={isSearching}
            isFirst={item.isFirst}
            isLast={item.isLast}
            onVisitPress={recordVisit}
          />
        );
    }
  }

  return (
    <AnimatedList
      ref={listRef}
      isAnimating={isAnimating}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <LapsedPlanBanner />
          {topPick && <TopPickCard topPick={topPick} onVisitPress={recordVisit} />}
          {!topPick && !isSearching && <NothingDueCard statuses={statuses} />}
          <StaleFixNotice />
        </View>
      }
      onScrollBeginDrag={Keyboard.dismiss}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.sm },
});
