import { useMemo } from 'react';

import { useLocationFix } from '../../contexts/LocationContext';
import { useMapFocus } from '../../contexts/MapFocusContext';
import { hasMoved } from '../../domain/placeDraft';
import type { PlaceStatus } from '../../domain/placeStatus';
import { usePlaceStatus, useRankedPlaces } from '../../hooks/useRankedPlaces';
import type { MapViewProps } from '../../services/MapView';
import type { SearchResult } from './search/usePlaceSearch';

type MapPins = Pick<
  MapViewProps,
  'places' | 'searchMarkers' | 'selectedPlace' | 'draftPin' | 'userPosition'
>;

/** Search results replace `filteredPlaces`. A result with a saved or draft pin has no marker. */
export function useMapPins(filteredPlaces: PlaceStatus[], results: SearchResult[]): MapPins {
  const rankedPlaces = useRankedPlaces();
  const focus = useMapFocus();
  const selectedPlace = usePlaceStatus(focus?.placeId ?? null) ?? null;
  const { fix, isStale } = useLocationFix();
  const draftPin = focus?.placeId === null ? focus : null;

  const places = useMemo(() => {
    const savedIds = new Set(results.map(({ savedPlaceId }) => savedPlaceId));

    return results.length > 0
      ? rankedPlaces.filter(({ place }) => savedIds.has(place.id))
      : filteredPlaces;
  }, [filteredPlaces, rankedPlaces, results]);

  const searchMarkers = useMemo(
    () =>
      results
        .filter(({ savedPlaceId }) => !savedPlaceId)
        .filter((result) => !draftPin || hasMoved(draftPin, result)),
    [results, draftPin],
  );
  const userPosition = useMemo(
    () => fix && { lat: fix.lat, lng: fix.lng, isStale },
    [fix, isStale],
  );

  return { places, searchMarkers, selectedPlace, draftPin, userPosition };
}
