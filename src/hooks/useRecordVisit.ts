import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../contexts/ToastContext';
import type { Place } from '../domain/records';
import { deleteVisits, recordVisit } from '../store/actions/visitActions';
import { useRunAction } from './useRunAction';

/** A visit re-ranks the list, so the second tap of a double tap would land on another place. */
const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that records a visit, by default for today, with a haptic and an Undo toast. */
export function useRecordVisit(): (place: Place, date?: string) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const runAction = useRunAction();
  const lastRecordedAt = useRef(-Infinity);

  return useCallback(
    (place, date) => {
      if (performance.now() - lastRecordedAt.current < DOUBLE_TAP_INTERVAL_MS) {
        return;
      }

      runAction((store) => {
        const result = recordVisit(store, place.id, date);

        if (result.outcome === 'alreadyRecorded') {
          showToast({ message: t('visits.alreadyRecorded') });

          return;
        }

        lastRecordedAt.current = performance.now();
        void notificationAsync(NotificationFeedbackType.Success);
        showToast({
          message: t(result.isFirstVisit ? 'visits.firstVisit' : 'visits.recorded', {
            name: place.name,
          }),
          isCelebration: result.isFirstVisit,
          action: {
            label: t('common.undo'),
            onPress: () => runAction(() => deleteVisits(store, place.id, [result.visitId])),
          },
        });
      });
    },
    [runAction, showToast, t],
  );
}
