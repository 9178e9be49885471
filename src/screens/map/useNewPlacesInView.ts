import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppStore } from '../../contexts/StoreContext';
import { isInBounds } from '../../domain/isInBounds';
import { useRankedPlaces } from '../../hooks/useRankedPlaces';
import type { MapParams } from '../../navigation/mapRoutes';
import type { MapViewHandle } from '../../services/MapView';
import { getFittingCamera, MIN_CITY_ZOOM } from './cameraMath';
import type { MapRef } from './useMapCamera';

/** Waits until the screen is focused, so that an import or a paged sync has delivered its places. */
function useFirstPlacesInView(mapRef: MapRef): void {
  const statuses = useRankedPlaces();
  const isReady = useIsFocused() && statuses.length > 0;
  const isAwaitingPlaces = useRef(statuses.length === 0);

  const showPlaces = useEffectEvent(async (map: MapViewHandle) => {
    const places = statuses.map(({ place }) => place);
    const [{ zoom }, bounds] = await Promise.all([map.getCamera(), map.getVisibleBounds()]);
    const isAnyInView = zoom >= MIN_CITY_ZOOM && places.some((place) => isInBounds(place, bounds));
    const camera = getFittingCamera(places);

    if (camera && !isAnyInView) {
      map.moveCamera(camera);
    }
  });

  useEffect(() => {
    if (isReady && isAwaitingPlaces.current && mapRef.current) {
      isAwaitingPlaces.current = false;
      void showPlaces(mapRef.current);
    }
  }, [isReady, mapRef]);
}

function usePlacesInView(mapRef: MapRef, placeIds: string[] | undefined): void {
  const store = useAppStore();

  useEffect(() => {
    const { entries } = store.getState();
    const camera = getFittingCamera(placeIds?.flatMap((id) => entries.get(id)?.place ?? []) ?? []);

    if (camera) {
      mapRef.current?.moveCamera(camera);
    }
  }, [store, mapRef, placeIds]);
}

/** The form leaves its pin near the top, where the controls and the toast would cover it. */
function useAddedPlaceInView(mapRef: MapRef, placeId: string | undefined, offsetY: number): void {
  const store = useAppStore();

  const centerPlace = useEffectEvent((addedPlaceId: string) => {
    const place = store.getState().entries.get(addedPlaceId)?.place;

    if (place) {
      mapRef.current?.moveCamera({ lat: place.lat, lng: place.lng, offsetY });
    }
  });

  useEffect(() => {
    if (placeId) {
      centerPlace(placeId);
    }
  }, [placeId]);
}

/** Shows places that were just added, imported or synced. `offsetY` lifts an added one above a panel. */
export function useNewPlacesInView(mapRef: MapRef, params: MapParams, offsetY: number): void {
  useFirstPlacesInView(mapRef);
  usePlacesInView(mapRef, params.fitPlaceIds);
  useAddedPlaceInView(mapRef, params.addedPlaceId, offsetY);
}
