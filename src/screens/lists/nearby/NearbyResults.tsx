import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '../../../components/Chip';
import { OpenNowChip } from '../../../components/OpenNowChip';
import { PlaceRow } from '../../../components/PlaceRow';
import { useClock } from '../../../contexts/ClockContext';
import { useAppState } from '../../../contexts/StoreContext';
import type { LocationFix } from '../../../domain/locationFix';
import { listNearbyDue } from '../../../domain/nearby';
import { excludeClosedPlaces } from '../../../domain/placeFilter';
import type { PlaceStatus } from '../../../domain/placeStatus';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useRankedPlaces } from '../../../hooks/useRankedPlaces';
import { spacing } from '../../../styles/tokens';
import { AnimatedList } from '../AnimatedList';
import { useAnimatedVisit } from '../useAnimatedVisit';
import { AllClosedState, NoneInRadiusState } from './EmptyResults';
import { NearbySummary } from './NearbySummary';
import { RadiusChips } from './RadiusChips';

export function NearbyResults({ fix }: { fix: LocationFix }): ReactNode {
  const rankedPlaces = useRankedPlaces();
  const radiusMeters = useAppState((state) => state.settings.nearbyRadiusM);
  const { now } = useClock();
  const { listRef, isAnimating, recordVisit } = useAnimatedVisit<PlaceStatus>();
  const pullToRefresh = usePullToRefresh();
  const [isOpenNowSelected, setIsOpenNowSelected] = useState(false);

  const nearbyStatuses = useMemo(
    () => listNearbyDue(rankedPlaces, fix, radiusMeters).map(({ status }) => status),
    [rankedPlaces, fix, radiusMeters],
  );
  const statuses = useMemo(
    () => (isOpenNowSelected ? excludeClosedPlaces(nearbyStatuses, now) : nearbyStatuses),
    [nearbyStatuses, isOpenNowSelected, now],
  );

  return (
    <>
      <View style={styles.filters}>
        <ChipRow>
          <OpenNowChip isSelected={isOpenNowSelected} onChange={setIsOpenNowSelected} />
          <RadiusChips />
        </ChipRow>
      </View>
      <AnimatedList
        ref={listRef}
        isAnimating={isAnimating}
        data={statuses}
        keyExtractor={({ place }) => place.id}
        contentContainerStyle={styles.content}
        renderItem={({ item: status, index }) => (
          <PlaceRow
            status={status}
            emphasis="distance"
            isFirst={index === 0}
            isLast={index === statuses.length - 1}
            onVisitPress={recordVisit}
          />
        )}
        ListHeaderComponent={<NearbySummary fix={fix} placeCount={statuses.length} />}
        ListEmptyComponent={
          nearbyStatuses.length === 0 ? (
            <NoneInRadiusState fix={fix} />
          ) : (
            <AllClosedState
              closedCount={nearbyStatuses.length}
              onShowClosed={() => setIsOpenNowSelected(false)}
            />
          )
        }
        {...pullToRefresh}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
