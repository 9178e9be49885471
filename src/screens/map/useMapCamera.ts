import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useLocationFix } from '../../contexts/LocationContext';
import { useMapFocus, useMapFocusY } from '../../contexts/MapFocusContext';
import { useAppStore } from '../../contexts/StoreContext';
import type { Camera, Coordinates } from '../../domain/geo';
import { hasMoved } from '../../domain/placeDraft';
import { useRankedPlaces } from '../../hooks/useRankedPlaces';
import type { CameraTarget, MapViewHandle } from '../../services/MapView';
import { updateSettings } from '../../store/actions/settingsActions';
import { getFittingCamera, getTimeZoneCamera, MIN_CITY_ZOOM, STREET_ZOOM } from './cameraMath';

export type MapRef = RefObject<MapViewHandle | null>;

type ShowPosition = (target: CameraTarget) => void;

interface MapCamera {
  initialCamera: Camera;
  saveCamera: (camera: Camera) => void;
  /** Keeps the user's zoom, unless the map is too far out to recognize the position. */
  showPosition: ShowPosition;
}

function useFocusInView(mapRef: MapRef, showPosition: ShowPosition): void {
  const { fix } = useLocationFix();
  const { lat, lng, placeId, sheetHeight = 0 } = useMapFocus() ?? {};
  const offsetY = useSafeAreaFrame().height / 2 - useMapFocusY(sheetHeight);

  // A pin dropped on a view of the world is a rough guess, and zooming in on it would show nothing.
  const showFocus = useEffectEvent((target: CameraTarget) => {
    const isDroppedPin = placeId === null && (!fix || hasMoved(target, fix));

    if (isDroppedPin) {
      mapRef.current?.moveCamera(target);
    } else {
      showPosition(target);
    }
  });

  useEffect(() => {
    // Before the sheet is measured, the map would start in the wrong direction.
    if (lat !== undefined && lng !== undefined && sheetHeight > 0) {
      showFocus({ lat, lng, offsetY });
    }
  }, [lat, lng, offsetY, sheetHeight]);
}

function useLocateOnOpen(showPosition: ShowPosition): void {
  const store = useAppStore();
  const focus = useMapFocus();
  const requestFix = useEffectEvent(useLocationFix().requestFix);

  // A slow fix must not pull the map away from a sheet that was opened in the meantime.
  const showFix = useEffectEvent((fix: Coordinates | null) => {
    if (fix && !focus) {
      showPosition(fix);
    }
  });

  useEffect(() => {
    if (store.getState().settings.locateOnOpen) {
      void requestFix().then((fix) => showFix(fix));
    }
  }, [store]);
}

/** Reads the saved camera without subscribing to it, so that panning renders nothing. */
export function useMapCamera(mapRef: MapRef): MapCamera {
  const store = useAppStore();
  const statuses = useRankedPlaces();
  const [initialCamera] = useState(
    () =>
      store.getState().settings.lastCamera ??
      getFittingCamera(statuses.map(({ place }) => place)) ??
      getTimeZoneCamera(-new Date().getTimezoneOffset()),
  );

  function showPosition({ lat, lng, offsetY }: CameraTarget): void {
    const { zoom } = store.getState().settings.lastCamera ?? initialCamera;

    mapRef.current?.moveCamera({
      lat,
      lng,
      offsetY,
      zoom: zoom < MIN_CITY_ZOOM ? STREET_ZOOM : undefined,
    });
  }

  useFocusInView(mapRef, showPosition);
  useLocateOnOpen(showPosition);

  return {
    initialCamera,
    saveCamera: (lastCamera) => updateSettings(store, { lastCamera }),
    showPosition,
  };
}
