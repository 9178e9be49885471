import { useDeferredValue, useMemo, useState } from 'react';

import { useClock } from '../../../contexts/ClockContext';
import { excludeClosedPlaces, filterByGroup, filterByText } from '../../../domain/placeFilter';
import type { PlaceStatus } from '../../../domain/placeStatus';
import { useGroupFilter, type GroupFilter } from '../../../hooks/useGroupFilter';
import { useRankedPlaces } from '../../../hooks/useRankedPlaces';

export interface ListFilters {
  groupFilter: GroupFilter;
  /** Null while the search field is closed. */
  query: string | null;
  setQuery: (query: string | null) => void;
  isOpenNowSelected: boolean;
  setIsOpenNowSelected: (isSelected: boolean) => void;
  clearFilters: () => void;
}

export function useListFilters(): {
  filters: ListFilters;
  statuses: PlaceStatus[];
  isSearching: boolean;
} {
  const rankedPlaces = useRankedPlaces();
  const groupFilter = useGroupFilter();
  const { now } = useClock();
  const [query, setQuery] = useState<string | null>(null);
  const [isOpenNowSelected, setIsOpenNowSelected] = useState(false);

  // Deferred, so that filtering thousands of places never delays a keystroke.
  const searchText = useDeferredValue(query?.trim() ?? '');
  const openAt = isOpenNowSelected ? now : null;

  const statuses = useMemo(() => {
    const matches = filterByText(filterByGroup(rankedPlaces, groupFilter.groupId), searchText);

    return openAt ? excludeClosedPlaces(matches, openAt) : matches;
  }, [rankedPlaces, groupFilter.groupId, searchText, openAt]);

  function clearFilters(): void {
    groupFilter.setGroupId(null);
    setQuery(null);
    setIsOpenNowSelected(false);
  }

  return {
    filters: {
      groupFilter,
      query,
      setQuery,
      isOpenNowSelected,
      setIsOpenNowSelected,
      clearFilters,
    },
    statuses,
    isSearching: searchText !== '',
  };
}
