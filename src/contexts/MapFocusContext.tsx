/** Lets a sheet tell the map beneath it what to highlight and keep in view. */
import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';

import type { Coordinates } from '../domain/geo';
import { useRequiredContext } from './useRequiredContext';

export interface MapFocus extends Coordinates {
  /** The selected place, or null for a draft pin. */
  placeId: string | null;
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

/** Applies `focus`, which must be memoized, while the calling screen is focused. */
export function useRequestMapFocus(focus: MapFocus | null): void {
  const setFocus = useRequiredContext(SetMapFocusContext, 'MapFocusProvider');

  useFocusEffect(
    useCallback(() => {
      setFocus(focus);

      return () => setFocus((current) => (current === focus ? null : current));
    }, [focus, setFocus]),
  );
}
