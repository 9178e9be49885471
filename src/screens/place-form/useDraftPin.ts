import { useMemo, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useMapFocusY, useRequestMapFocus } from '../../contexts/MapFocusContext';
import type { Coordinates } from '../../domain/geo';
import { hasMoved } from '../../domain/placeDraft';
import type { Place } from '../../domain/records';
import { useIsOverMap } from '../../hooks/useIsOverMap';

/** Fits the pin's label, a button and the map's attribution. */
const MIN_SPACE_BELOW_PIN = 88;

interface DraftPin {
  /** In points from the top of the window. */
  pinY: number;
  hasSpaceBelowPin: boolean;
  setSheetHeight: (sheetHeight: number) => void;
}

/** Shows the form's position on the map: as the edited place's own pin, until it is moved. */
export function useDraftPin({ lat, lng }: Coordinates, editedPlace: Place | undefined): DraftPin {
  const [sheetHeight, setSheetHeight] = useState(0);
  const isOverMap = useIsOverMap();
  const pinY = useMapFocusY(sheetHeight);
  const spaceBelowPin = useSafeAreaFrame().height - sheetHeight - pinY;
  const placeId = editedPlace && !hasMoved({ lat, lng }, editedPlace) ? editedPlace.id : null;

  useRequestMapFocus(
    useMemo(() => ({ placeId, lat, lng, sheetHeight }), [placeId, lat, lng, sheetHeight]),
  );

  return {
    pinY,
    hasSpaceBelowPin: isOverMap && spaceBelowPin >= MIN_SPACE_BELOW_PIN,
    setSheetHeight,
  };
}
