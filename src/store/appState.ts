import type { StoreApi } from 'zustand/vanilla';

import type { PlaceEntry } from '../domain/placeEntry';
import type { Group, Visit } from '../domain/records';
import type { Session } from '../domain/session';
import type { Settings } from '../domain/settings';
import type { SyncState } from '../domain/syncState';

/** Immutable: persistence and selectors detect a change by object identity. */
export interface PersistedState {
  /** By group ID, tombstones included. */
  groups: ReadonlyMap<string, Group>;
  /** By place ID, tombstones included. */
  entries: ReadonlyMap<string, PlaceEntry>;
  /** By place ID: pulled visits whose place has not arrived yet. Only sync reads them. */
  orphanVisits: ReadonlyMap<string, readonly Visit[]>;
  settings: Settings;
  session: Session;
  sync: SyncState;
}

export interface AppState extends PersistedState {
  /** True from a failed write until a retry succeeds. */
  hasWriteError: boolean;
  /** True when a stored value was unreadable at launch, until the user dismisses the notice. */
  hasUnreadableData: boolean;
}

export interface AppStore extends StoreApi<AppState> {
  createId: () => string;
  getNow: () => number;
  /** Resolves once the current state is in storage, and rejects if the write fails. */
  flushWrites: () => Promise<void>;
}
