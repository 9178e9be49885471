import { useTranslation } from 'react-i18next';

import { useSyncStatus, useSyncTitle } from './useSyncStatus';

/** Returns one line on the state of sync, or null when signed out or without plan access. */
export function useSyncSummary(): string | null {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const title = useSyncTitle(status);

  if (status === 'off' || status === 'paused') {
    return null;
  }

  return status === 'choiceWaiting' ? t('sync.choiceWaitingSummary') : title;
}
