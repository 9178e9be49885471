import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppStore } from '../contexts/StoreContext';
import { startSyncSchedule, syncPendingChanges } from '../sync/startSyncSchedule';
import type { SyncEngine } from '../sync/SyncEngine';

/** Runs the sync schedule while `isEnabled` is true and the app is in the foreground. */
export function useSyncSchedule(engine: SyncEngine, isEnabled: boolean): void {
  const store = useAppStore();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }

    let stopSchedule = startSyncSchedule(store, engine);

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        stopSchedule();
        stopSchedule = startSyncSchedule(store, engine);
      } else if (appState === 'background') {
        // People record a visit and put the phone away before the debounce ends.
        stopSchedule();
        syncPendingChanges(store, engine);
      }
    });

    return () => {
      subscription.remove();
      stopSchedule();
    };
  }, [store, engine, isEnabled]);
}
