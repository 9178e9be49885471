import { loadStandaloneStore } from '../../dev/loadStandaloneStore';
import { MemoryStorage } from '../../dev/memoryStorage';
import type { PlaceEntry } from '../../src/domain/placeEntry';
import type { Group } from '../../src/domain/records';
import type { Session } from '../../src/domain/session';
import type { Settings } from '../../src/domain/settings';
import type { SyncState } from '../../src/domain/syncState';
import { putRecords } from '../../src/store/putRecords';
import { buildGroup } from './builders';

export interface StoreSeed {
  /** Defaults to `buildGroup()` when there are entries, and to a fresh install's group otherwise. */
  groups?: Group[];
  entries?: PlaceEntry[];
  settings?: Partial<Settings>;
  session?: Partial<Session>;
  sync?: Partial<SyncState>;
  getNow?: () => number;
}

/** Returns the real store on in-memory storage, with `seed` already written. */
export async function createTestStore(seed: StoreSeed = {}) {
  const { entries, groups = entries && [buildGroup()], getNow = () => Date.now() } = seed;
  const storage = new MemoryStorage();
  const store = await loadStandaloneStore(storage, { getNow });

  store.setState((state) => ({
    groups: groups ? new Map() : state.groups,
    settings: { ...state.settings, ...seed.settings },
    session: { ...state.session, ...seed.session },
    sync: { ...state.sync, ...seed.sync },
  }));
  putRecords(store, { groups, entries });
  await store.flushWrites();

  return { store, storage };
}
