import { useMemo, useState } from 'react';

import { filterByGroup } from '../../domain/placeFilter';
import type { PlaceStatus } from '../../domain/placeStatus';
import { useGroupFilter, type GroupFilter } from '../../hooks/useGroupFilter';
import { usePlaceStatus, useRankedPlaces } from '../../hooks/useRankedPlaces';
import type { MapParams } from '../../navigation/mapRoutes';
import { useResetOnChange } from './useResetOnChange';

export interface MapFilter extends GroupFilter {
  isNeverOnly: boolean;
  setIsNeverOnly: (isNeverOnly: boolean) => void;
  clearFilters: () => void;
  /** The places that pass both filters, the most due first. */
  places: PlaceStatus[];
  hasSavedPlaces: boolean;
  isGroupEmpty: boolean;
}

/** Clears a filter that would hide the places that were just added or imported. */
export function useMapFilter({ addedPlaceId, fitPlaceIds }: MapParams): MapFilter {
  const rankedPlaces = useRankedPlaces();
  const groupFilter = useGroupFilter();
  const { groupId, setGroupId } = groupFilter;
  const [isNeverOnly, setIsNeverOnly] = useState(false);
  const addedPlace = usePlaceStatus(addedPlaceId ?? null);

  function clearFilters(): void {
    setGroupId(null);
    setIsNeverOnly(false);
  }

  useResetOnChange(addedPlaceId, () => {
    if (addedPlace && addedPlace.group.id !== groupId) {
      setGroupId(null);
    }
  });

  useResetOnChange(fitPlaceIds, () => {
    if (fitPlaceIds) {
      clearFilters();
    }
  });

  const groupPlaces = useMemo(() => filterByGroup(rankedPlaces, groupId), [rankedPlaces, groupId]);
  const places = useMemo(
    () =>
      isNeverOnly ? groupPlaces.filter(({ dueState }) => dueState === 'neverVisited') : groupPlaces,
    [groupPlaces, isNeverOnly],
  );

  return {
    ...groupFilter,
    isNeverOnly,
    setIsNeverOnly,
    clearFilters,
    places,
    hasSavedPlaces: rankedPlaces.length > 0,
    isGroupEmpty: groupPlaces.length === 0,
  };
}
