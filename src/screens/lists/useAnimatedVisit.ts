import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import type { Place } from '../../domain/records';
import { useRecordVisit } from '../../hooks/useRecordVisit';
import { ROW_TRANSITION_MS } from './AnimatedList';

interface AnimatedVisit<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  isAnimating: boolean;
  recordVisit: (place: Place) => void;
}

/** Records today's visit and slides the rows of an AnimatedList to their new positions. */
export function useAnimatedVisit<Item>(): AnimatedVisit<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [visitedPlace, setVisitedPlace] = useState<Place | null>(null);
  const recordVisit = useEffectEvent(useRecordVisit());

  // The visit follows one render later, because a row must have its transition before it moves.
  useEffect(() => {
    if (!visitedPlace) {
      return undefined;
    }

    listRef.current?.prepareForLayoutAnimationRender();
    recordVisit(visitedPlace);
    const timer = setTimeout(() => setVisitedPlace(null), ROW_TRANSITION_MS);

    return () => clearTimeout(timer);
  }, [visitedPlace]);

  return { listRef, isAnimating: visitedPlace !== null, recordVisit: setVisitedPlace };
}
