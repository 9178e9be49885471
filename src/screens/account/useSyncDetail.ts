import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { useClock, useToday } from '../../contexts/ClockContext';
import { useAppState } from '../../contexts/StoreContext';
import { useSyncActivity } from '../../contexts/SyncContext';
import { toCalendarDate } from '../../domain/calendarDate';
import type { SyncStatus } from '../../hooks/useSyncStatus';
import { formatDate } from '../../i18n/formatDate';

function useLastSyncText(): string {
  const { t } = useTranslation();
  const { now } = useClock();
  const today = useToday();
  const lastPulledAt = useAppState(({ sync }) => sync.lastPulledAt);

  if (lastPulledAt === null) {
    return t('sync.lastSync.never');
  }

  if (moment(now).diff(lastPulledAt, 'minutes') < 1) {
    return t('sync.lastSync.justNow');
  }

  return toCalendarDate(lastPulledAt) === today
    ? t('sync.lastSync.today', { duration: moment(lastPulledAt).from(now, true) })
    : t('sync.lastSync.earlier', { date: formatDate(lastPulledAt, today) });
}

/** Returns the text below the title of the status row. */
export function useSyncDetail(status: SyncStatus): string {
  const { t } = useTranslation();
  const { progress } = useSyncActivity();
  const lastSyncText = useLastSyncText();

  if (status === 'choiceWaiting' || status === 'off') {
    return t(`sync.details.${status}`);
  }

  if (status === 'offline' || status === 'failed') {
    return `${t(`sync.details.${status}`)}\n${lastSyncText}`;
  }

  if (progress?.direction === 'upload') {
    return t('sync.details.upload', progress);
  }

  return progress ? t('sync.details.download', progress) : lastSyncText;
}
