import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSync } from '../contexts/SyncContext';
import { useToast } from '../contexts/ToastContext';

interface PullToRefreshProps {
  refreshing: boolean;
  /** Undefined while sync is off, which removes the gesture. */
  onRefresh: (() => void) | undefined;
}

export function usePullToRefresh(): PullToRefreshProps {
  const { t } = useTranslation();
  const { canSync, syncNow } = useSync();
  const { showToast } = useToast();
  const [refreshing, setRefreshing] = useState(false);

  const refreshRecords = useCallback(async () => {
    setRefreshing(true);
    const hasSucceeded = await syncNow();
    setRefreshing(false);

    if (!hasSucceeded) {
      showToast({ message: t('sync.toasts.failed') });
    }
  }, [syncNow, showToast, t]);

  return { refreshing, onRefresh: canSync ? refreshRecords : undefined };
}
