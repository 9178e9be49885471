import { createStore } from 'zustand/vanilla';

import { INITIAL_SESSION } from '../domain/session';
import { createDefaultSettings } from '../domain/settings';
import { INITIAL_SYNC_STATE } from '../domain/syncState';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { AppState, AppStore } from './appState';
import { createInitialGroups, type InitialGroupNames } from './initialGroups';
import { readStoredState } from './persistence/readStoredState';
import { startPersistence } from './persistence/startPersistence';

export interface AppStoreOptions {
  storage: KeyValueStorage;
  createId: () => string;
  getNow: () => number;
  /** The phone's region, which selects the distance unit of a fresh install. */
  regionCode: string | null;
  groupNames: InitialGroupNames;
}

/** Reads everything into memory. From then on, each state change is written back. */
export async function loadAppStore(options: AppStoreOptions): Promise<AppStore> {
  const { storage, createId, getNow, regionCode, groupNames } = options;
  const { storedState, hasUnreadableData } = await readStoredState(storage, getNow());

  const store = createStore<AppState>(() => ({
    entries: storedState.entries,
    orphanVisits: storedState.orphanVisits,
    groups: storedState.groups ?? createInitialGroups(storedState.entries, groupNames, createId),
    settings: storedState.settings ?? createDefaultSettings(regionCode),
    session: storedState.session ?? INITIAL_SESSION,
    sync: storedState.sync ?? INITIAL_SYNC_STATE,
    hasWriteError: false,
    hasUnreadableData,
  }));

  const { flushWrites } = startPersistence(store, storage, storedState);

  return { ...store, createId, getNow, flushWrites };
}
