import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState, type Dispatch, type SetStateAction } from 'react';

import { ApiError } from '../../../api/ApiError';
import { useApiClient, useIsConnected } from '../../../contexts/ApiContext';
import { useAppState } from '../../../contexts/StoreContext';
import { usePlaceIndex } from '../../../hooks/usePlaceIndex';
import type { MapRef } from '../useMapCamera';
import { useResetOnChange } from '../useResetOnChange';
import {
  hasCriteria,
  searchMap,
  type FoundPlace,
  type SearchCriteria,
  type SearchOutcome,
} from './searchMap';
import { useSearchLayout, type SearchLayout } from './useSearchLayout';

/** Further out, a category alone would list the places of whichever town is nearest the center. */
const MIN_CATEGORY_SEARCH_ZOOM = 7;

export type SearchState =
  'idle' | 'zoomedOut' | 'loading' | 'loaded' | 'unavailable' | 'areaTooLarge';

export interface SearchResult extends FoundPlace {
  savedPlaceId: string | undefined;
}

export interface PlaceSearch {
  criteria: SearchCriteria;
  setCriteria: Dispatch<SetStateAction<SearchCriteria>>;
  state: SearchState;
  results: SearchResult[];
  /** Defined in the `loaded` state. */
  outcome: SearchOutcome | undefined;
  layout: SearchLayout;
  repeatSearch: () => void;
}

function getSearchState(
  { isFetching, isSuccess, error }: UseQueryResult,
  { isConnected, isZoomedOut }: { isConnected: boolean; isZoomedOut: boolean },
): SearchState {
  if (isFetching) {
    return 'loading';
  }

  if (isSuccess) {
    return 'loaded';
  }

  if (error instanceof ApiError && error.code === 'search_timeout') {
    return 'areaTooLarge';
  }

  if (error || !isConnected) {
    return 'unavailable';
  }

  return isZoomedOut ? 'zoomedOut' : 'idle';
}

/** `initialText` is undefined while Search is closed. Each change of it starts a new search. */
export function usePlaceSearch(mapRef: MapRef, initialText: string | undefined): PlaceSearch {
  const client = useApiClient();
  const isConnected = useIsConnected();
  const initialCriteria = { text: initialText ?? '', category: null };
  const [criteria, setCriteria] = useState<SearchCriteria>(initialCriteria);
  const layout = useSearchLayout();
  const lastOutcome = useRef<SearchOutcome | null>(null);
  const isZoomedOut = useAppState(
    ({ settings }) => (settings.lastCamera?.zoom ?? 0) < MIN_CATEGORY_SEARCH_ZOOM,
  );
  const canSearch = isZoomedOut ? criteria.text !== '' : hasCriteria(criteria);

  useResetOnChange(initialText, () => setCriteria(initialCriteria));
  useEffect(() => {
    lastOutcome.current = null;
  }, [initialText]);

  // The bounds are not in the key, since panning must not search. So no result may be cached.
  const query = useQuery({
    queryKey: ['placeSearch', criteria],
    queryFn: async ({ signal }) => {
      const options = {
        viewport: layout.viewport,
        previousOutcome: lastOutcome.current,
        client,
        signal,
      };
      lastOutcome.current = await searchMap(mapRef.current, criteria, options);

      return lastOutcome.current;
    },
    enabled: isConnected && canSearch,
    staleTime: Infinity,
    gcTime: 0,
  });

  const state = getSearchState(query, { isConnected, isZoomedOut });
  const outcome = state === 'loaded' ? query.data : undefined;
  const placeIndex = usePlaceIndex(initialText !== undefined);
  const results = useMemo(
    () =>
      (outcome?.places ?? []).map((place) => ({
        ...place,
        savedPlaceId: placeIndex.findMatch(place)?.id,
      })),
    [outcome, placeIndex],
  );

  return {
    criteria,
    setCriteria,
    state,
    results,
    outcome,
    layout,
    repeatSearch: () => void query.refetch(),
  };
}
