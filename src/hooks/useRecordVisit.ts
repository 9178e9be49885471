import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../contexts/ToastContext';
import type { Place } from '../domain/records';
import { deleteVisits, recordVisit } from '../store/actions/visitActions';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useRunAction } from './useRunAction';

/** Returns a function that records a visit, by default for today, with a haptic and an Undo toast. */
export function useRecordVisit(): (place: Place, date?: string) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const runAction = useRunAction();

  // After a visit or its Undo, the second tap of a double tap would land on another place's button.
  const doubleTapGuard = useDoubleTapGuard();

  return useCallback(
    (place, date) => {
      if (doubleTapGuard.isLocked()) {
        return;
      }

      runAction((store) => {
        const result = recordVisit(store, place.id, date);

        if (result.outcome === 'alreadyRecorded') {
          showToast({ message: t('visits.alreadyRecorded') });

          return;
        }

        doubleTapGuard.lock();
        void notificationAsync(NotificationFeedbackType.Success);
        showToast({
          message: t(result.isFirstVisit ? 'visits.firstVisit' : 'visits.recorded', {
            name: place.name,
          }),
          isCelebration: result.isFirstVisit,
          action: {
            label: t('common.undo'),
            onPress: () => {
              doubleTapGuard.lock();
              runAction(() => deleteVisits(store, place.id, [result.visitId]));
            },
          },
        });
      });
    },
    [doubleTapGuard, runAction, showToast, t],
  );
}
