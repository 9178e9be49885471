import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type RefObject } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Place } from '../../domain/records';
import { useRecordVisit } from '../../hooks/useRecordVisit';

interface AnimatedVisit<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  recordVisit: (place: Place) => void;
}

/** Records today's visit and slides the rows of the list to their new positions. */
export function useAnimatedVisit<Item>(): AnimatedVisit<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isMotionReduced = useReducedMotion();
  const recordVisit = useRecordVisit();

  const recordAnimatedVisit = useCallback(
    (place: Place) => {
      if (!isMotionReduced) {
        listRef.current?.prepareForLayoutAnimationRender();
        LayoutAnimation.easeInEaseOut();
      }

      recordVisit(place);
    },
    [isMotionReduced, recordVisit],
  );

  return { listRef, recordVisit: recordAnimatedVisit };
}
