import { useToday } from '../contexts/ClockContext';
import { useAppState } from '../contexts/StoreContext';
import type { PlaceStatus } from '../domain/placeStatus';
import { selectPlaceStatus, selectRankedPlaces } from '../store/rankedPlaces';

export function useRankedPlaces(): PlaceStatus[] {
  const today = useToday();

  return useAppState((state) => selectRankedPlaces(state, today));
}

/** Returns undefined when `placeId` is null, or the place is deleted or no longer readable. */
export function usePlaceStatus(placeId: string | null): PlaceStatus | undefined {
  const today = useToday();

  return useAppState((state) =>
    placeId === null ? undefined : selectPlaceStatus(state, placeId, today),
  );
}
