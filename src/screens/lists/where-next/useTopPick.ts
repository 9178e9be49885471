import { useState } from 'react';

import { isDue } from '../../../domain/due';
import type { PlaceStatus } from '../../../domain/placeStatus';

export interface TopPick {
  status: PlaceStatus;
  index: number;
  candidateCount: number;
  pickNext: () => void;
}

/** Returns null when nothing is due. */
export function useTopPick(rankedPlaces: PlaceStatus[]): TopPick | null {
  const [selection, setSelection] = useState<PlaceStatus>();

  // A visit or a new day changes the ratio, which returns the pick to the top of the ranking.
  const selectedIndex = selection
    ? rankedPlaces.findIndex(
        ({ place, dueRatio }) => place.id === selection.place.id && dueRatio === selection.dueRatio,
      )
    : 0;
  const index = Math.max(selectedIndex, 0);
  const status = rankedPlaces[index];

  if (!status || !rankedPlaces.some(({ dueRatio }) => isDue(dueRatio))) {
    return null;
  }

  return {
    status,
    index,
    candidateCount: rankedPlaces.length,
    pickNext: () => setSelection(rankedPlaces[index + 1]),
  };
}
