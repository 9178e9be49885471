import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { PlaceLink } from '../../../components/PlaceLink';
import { SkeletonRows } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import type { Coordinates } from '../../../domain/geo';
import { filterByText } from '../../../domain/placeFilter';
import type { PlaceStatus } from '../../../domain/placeStatus';
import { useRankedPlaces } from '../../../hooks/useRankedPlaces';
import { spacing } from '../../../styles/tokens';
import { ResultList } from './ResultList';
import { ROW_ICON_SIZE } from './ResultRow';
import { SearchMessage } from './SearchMessage';
import { hasCriteria } from './searchMap';
import type { PlaceSearch, SearchResult } from './usePlaceSearch';
import { ZoomedOutMessage } from './ZoomedOutMessage';

const MAX_OWN_PLACE_COUNT = 3;

export interface SearchResultsProps {
  search: PlaceSearch;
  onResultPress: (result: SearchResult) => void;
  onPlacePress: (placeId: string) => void;
  onAddByName: (name: string) => void;
  onLocated: (position: Coordinates) => void;
}

/** Returns the user's own places of that name that the results lack. It works offline. */
function useOwnMatches({ criteria: { text }, results }: PlaceSearch): PlaceStatus[] {
  const rankedPlaces = useRankedPlaces();

  return useMemo(() => {
    const listedIds = new Set(results.map(({ savedPlaceId }) => savedPlaceId));
    const matches = text === '' ? [] : filterByText(rankedPlaces, text);

    return matches.filter(({ place }) => !listedIds.has(place.id)).slice(0, MAX_OWN_PLACE_COUNT);
  }, [rankedPlaces, text, results]);
}

function AreaResults({
  search,
  onResultPress,
  onAddByName,
  onLocated,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const { state, criteria, results, outcome, repeatSearch } = search;

  if (state === 'loading') {
    return (
      <View style={styles.skeleton}>
        <SkeletonRows rowCount={5} />
      </View>
    );
  }

  if (state === 'zoomedOut') {
    return <ZoomedOutMessage onLocated={onLocated} />;
  }

  if (state !== 'loaded') {
    return (
      <SearchMessage kind={state}>
        {hasCriteria(criteria) && (
          <Button
            label={t('common.retry')}
            icon="refresh"
            tone="tonal"
            size="compact"
            onPress={repeatSearch}
          />
        )}
      </SearchMessage>
    );
  }

  if (outcome && results.length > 0) {
    return (
      <ResultList
        results={results}
        category={criteria.category}
        center={outcome.area.center}
        onResultPress={onResultPress}
      />
    );
  }

  return (
    <SearchMessage kind="empty">
      <Button
        label={t('search.addByHand')}
        icon="add"
        tone="tonal"
        size="compact"
        onPress={() => onAddByName(criteria.text)}
      />
    </SearchMessage>
  );
}

export function SearchResults(props: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const { search, onPlacePress } = props;
  const ownMatches = useOwnMatches(search);

  if (ownMatches.length === 0) {
    return <AreaResults {...props} />;
  }

  return (
    <>
      <View style={styles.ownPlaces}>
        <Text variant="section" role="heading" style={styles.ownPlacesTitle}>
          {t('search.yourPlaces')}
        </Text>
        {ownMatches.map((status) => (
          <PlaceLink
            key={status.place.id}
            status={status}
            badgeSize={ROW_ICON_SIZE}
            onPress={() => onPlacePress(status.place.id)}
          />
        ))}
      </View>
      {search.outcome?.places.length === 0 ? (
        <Text variant="secondary" color="textMuted">
          {t('search.noOtherPlaces')}
        </Text>
      ) : (
        <AreaResults {...props} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ownPlaces: { marginBottom: spacing.sm },
  ownPlacesTitle: { paddingVertical: spacing.sm },
  skeleton: { marginHorizontal: -spacing.lg },
});
