import { useTranslation } from 'react-i18next';

import { useIsConnected } from '../contexts/ApiContext';
import { useAppState } from '../contexts/StoreContext';
import { useSync, useSyncActivity } from '../contexts/SyncContext';
import { countPendingChanges } from '../sync/pendingRecords';
import type { SyncActivity } from '../sync/SyncEngine';
import { isAccountLinked } from '../sync/syncSetup';
import { useSyncSetupChoice } from './useSyncSetupChoice';

export type SyncStatus = 'choiceWaiting' | 'off' | 'paused' | 'offline' | SyncActivity['state'];

const STATUSES_WITH_PENDING_COUNT: SyncStatus[] = ['paused', 'offline', 'failed', 'idle'];

export function useSyncStatus(): SyncStatus {
  const { canSync } = useSync();
  const { state } = useSyncActivity();
  const choice = useSyncSetupChoice();
  const isConnected = useIsConnected();
  const isLinked = useAppState(isAccountLinked);

  if (choice) {
    return 'choiceWaiting';
  }

  if (!canSync) {
    return isLinked ? 'paused' : 'off';
  }

  return isConnected ? state : 'offline';
}

export function useSyncTitle(status: SyncStatus): string {
  const { t } = useTranslation();
  const pendingCount = useAppState((state) =>
    STATUSES_WITH_PENDING_COUNT.includes(status) ? countPendingChanges(state) : 0,
  );

  return pendingCount > 0 ? t('sync.pending', { count: pendingCount }) : t(`sync.titles.${status}`);
}
