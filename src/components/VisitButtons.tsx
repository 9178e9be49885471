import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../contexts/ClockContext';
import { useServices } from '../contexts/ServicesContext';
import { isGroupReadOnly } from '../domain/permissions';
import type { PlaceStatus } from '../domain/placeStatus';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { useRecordVisit } from '../hooks/useRecordVisit';
import { useViewer } from '../hooks/useViewer';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

/** "Visited today" and "Visited on…". Renders nothing for a place in a read-only group. */
export function VisitButtons({ status: { place, group } }: { status: PlaceStatus }): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const today = useToday();
  const viewer = useViewer();
  const hasRoomForIcons = !useIsNarrowScreen();
  const recordVisit = useRecordVisit();
  const [isPickingDate, setIsPickingDate] = useState(false);

  function confirmDate(date: string): void {
    setIsPickingDate(false);
    recordVisit(place, date);
  }

  if (isGroupReadOnly(viewer, group)) {
    return null;
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={t('visits.visitedToday')}
          icon={hasRoomForIcons ? 'checkmark-circle' : undefined}
          onPress={() => recordVisit(place)}
        />
        <Button
          label={t('visits.visitedOn')}
          icon={hasRoomForIcons ? 'calendar-outline' : undefined}
          tone="tonal"
          onPress={() => setIsPickingDate(true)}
        />
      </ButtonRow>
      {isPickingDate && (
        <DatePicker
          title={t('visits.visitedOn')}
          maximumDate={today}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
