import debounce from 'lodash.debounce';

import type { AppStore } from '../store/appState';
import { countPendingChanges } from './pendingRecords';
import type { SyncActivity, SyncEngine } from './SyncEngine';

export const EDIT_DEBOUNCE_MS = 1500;
export const POLL_INTERVAL_MS = 30_000;
export const FIRST_RETRY_DELAY_MS = 5000;
export const MAX_RETRY_DELAY_MS = 300_000;

function getRetryDelay(failureCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
}

export function syncPendingChanges(store: AppStore, engine: SyncEngine): void {
  if (countPendingChanges(store.getState()) > 0) {
    void engine.syncNow();
  }
}

/**
 * Syncs at once, after each edit, after a failure, and periodically while a group is shared.
 * Returns a function that stops the schedule.
 */
export function startSyncSchedule(store: AppStore, engine: SyncEngine): () => void {
  const syncAfterEdit = debounce(() => syncPendingChanges(store, engine), EDIT_DEBOUNCE_MS);
  let nextRunTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextRun({ state, failureCount }: SyncActivity): void {
    const hasSharedGroup = [...store.getState().groups.values()].some(({ shared }) => shared);
    clearTimeout(nextRunTimer);

    if (state === 'failed') {
      // The retry sends these edits too, and must not come sooner than the back-off allows.
      syncAfterEdit.cancel();
      nextRunTimer = setTimeout(() => engine.syncNow(), getRetryDelay(failureCount));
    } else if (state === 'idle' && hasSharedGroup) {
      nextRunTimer = setTimeout(() => engine.syncNow(), POLL_INTERVAL_MS);
    }
  }

  const unsubscribeFromActivity = engine.activity.subscribe(scheduleNextRun);
  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (state.groups !== previousState.groups || state.entries !== previousState.entries) {
      syncAfterEdit();
    }
  });

  void engine.syncNow();

  return () => {
    unsubscribeFromActivity();
    unsubscribeFromStore();
    syncAfterEdit.cancel();
    clearTimeout(nextRunTimer);
  };
}
