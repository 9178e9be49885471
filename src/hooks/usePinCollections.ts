import { useDeferredValue, useMemo } from 'react';

import { buildOverlayCollection, buildPlaceCollection, type PinCollection } from '../map/features';
import type { MapViewProps } from '../services/MapView';

export interface PinCollections {
  placeCollection: PinCollection;
  overlayCollection: PinCollection;
}

/** Memoized separately, so that moving an overlay does not send every place to the map again. */
export function usePinCollections(props: MapViewProps): PinCollections {
  const { selectedPlace, draftPin, searchMarkers, userPosition } = props;

  // Deferred, so that a list or a sheet responds before the map serializes thousands of places.
  const places = useDeferredValue(props.places);
  const selectedPlaceId = useDeferredValue(selectedPlace?.place.id);

  const placeCollection = useMemo(
    () => buildPlaceCollection(places, selectedPlaceId),
    [places, selectedPlaceId],
  );
  const overlayCollection = useMemo(
    () => buildOverlayCollection({ selectedPlace, draftPin, searchMarkers, userPosition }),
    [selectedPlace, draftPin, searchMarkers, userPosition],
  );

  return { placeCollection, overlayCollection };
}
