import {
  createContext,
  useCallback,
  useContext,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';

import { useSyncEngine } from '../hooks/useSyncEngine';
import { useSyncSchedule } from '../hooks/useSyncSchedule';
import type { SyncActivity, SyncEngine } from '../sync/SyncEngine';
import { selectCanSync } from '../sync/syncSetup';
import { useIsConnected } from './ApiContext';
import { useClock } from './ClockContext';
import { useAppState } from './StoreContext';
import { useRequiredContext } from './useRequiredContext';

interface SyncControls {
  /** True when the user is signed in, has plan access and has no setup choice to make. */
  canSync: boolean;
  /** Resolves to whether a sync that started after the call succeeded. It never rejects. */
  syncNow: () => Promise<boolean>;
}

const EngineContext = createContext<SyncEngine | null>(null);
const CanSyncContext = createContext(false);

export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  const engine = useSyncEngine();
  const { now } = useClock();
  const isConnected = useIsConnected();
  const canSync = useAppState((state) => selectCanSync(state, now.getTime()));

  useSyncSchedule(engine, canSync && isConnected);

  return (
    <EngineContext value={engine}>
      <CanSyncContext value={canSync}>{children}</CanSyncContext>
    </EngineContext>
  );
}

/** Causes no render while a sync progresses. */
export function useSync(): SyncControls {
  const engine = useRequiredContext(EngineContext, 'SyncProvider');
  const syncNow = useCallback(() => engine.syncNow(), [engine]);

  return { canSync: useContext(CanSyncContext), syncNow };
}

export function useSyncActivity(): SyncActivity {
  return useStore(useRequiredContext(EngineContext, 'SyncProvider').activity);
}
