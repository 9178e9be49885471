/** Lets a sheet tell the map beneath it what to highlight and keep in view. */
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Coordinates } from '../domain/geo';
import { useIsOverMap } from '../hooks/useIsOverMap';
import { useRequiredContext } from './useRequiredContext';

/** A pin stands above its position, so it looks centered when the position is this much lower. */
const PIN_CENTER_OFFSET = 20;

export interface MapFocus extends Coordinates {
  /** The selected place, null for a draft pin, or undefined to highlight nothing. */
  placeId?: string | null;
  /** The height of the sheet, measured from the bottom of the window. */
  sheetHeight: number;
}

const MapFocusContext = createContext<MapFocus | null>(null);
const SetMapFocusContext = createContext<Dispatch<SetStateAction<MapFocus | null>> | null>(null);

export function MapFocusProvider({ children }: PropsWithChildren): ReactNode {
  const [focus, setFocus] = useState<MapFocus | null>(null);

  return (
    <SetMapFocusContext value={setFocus}>
      <MapFocusContext value={focus}>{children}</MapFocusContext>
    </SetMapFocusContext>
  );
}

export function useMapFocus(): MapFocus | null {
  return useContext(MapFocusContext);
}

/** Returns where the map puts the focused position, in points from the top of the window. */
export function useMapFocusY(sheetHeight: number): number {
  const sheetTop = useSafeAreaFrame().height - sheetHeight;

  return (useSafeAreaInsets().top + sheetTop) / 2 + PIN_CENTER_OFFSET;
}

/** Applies `focus`, which must be memoized, while the calling sheet is open over the Map tab. */
export function useRequestMapFocus(focus: MapFocus | null): void {
  const setFocus = useRequiredContext(SetMapFocusContext, 'MapFocusProvider');
  const isOverMap = useIsOverMap();

  useEffect(() => {
    if (!isOverMap) {
      return undefined;
    }

    setFocus(focus);

    return () => setFocus((current) => (current === focus ? null : current));
  }, [focus, isOverMap, setFocus]);
}
