import { useMemo } from 'react';

import { PlaceIndex } from '../domain/placeMatching';
import type { Place } from '../domain/records';
import { useRankedPlaces } from './useRankedPlaces';

/** Indexes the saved places. That reads every name, so the index is empty until `isEnabled`. */
export function usePlaceIndex(isEnabled: boolean): PlaceIndex<Place> {
  const statuses = useRankedPlaces();

  return useMemo(
    () => new PlaceIndex(isEnabled ? statuses.map(({ place }) => place) : []),
    [statuses, isEnabled],
  );
}
