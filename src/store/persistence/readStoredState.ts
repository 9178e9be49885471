import { z } from 'zod';

import { placeEntrySchema, type PlaceEntry } from '../../domain/placeEntry';
import { groupSchema, visitSchema } from '../../domain/records';
import { sessionSchema } from '../../domain/session';
import { settingsSchema } from '../../domain/settings';
import { syncStateSchema } from '../../domain/syncState';
import type { KeyValuePair, KeyValueStorage } from '../../services/KeyValueStorage';
import type { PersistedState } from '../appState';
import {
  BACKUP_KEY_PREFIX,
  decodeValue,
  encodeValue,
  ORPHAN_KEY_PREFIX,
  SHARD_KEY_PREFIX,
  STORAGE_KEYS,
  UnsupportedStorageVersionError,
} from './storageFormat';

/** What storage holds. A part is absent when it was never written or was unreadable. */
export type StoredState = Partial<PersistedState> &
  Pick<PersistedState, 'entries' | 'orphanVisits'>;

interface DecodedStorage {
  storedState: StoredState;
  unreadablePairs: KeyValuePair[];
}

const groupsSchema = z.array(groupSchema);
const shardSchema = z.compile(z.array(placeEntrySchema));
const orphanShardSchema = z.array(z.tuple([z.string(), z.array(visitSchema)]));

function isDataKey(key: string): boolean {
  return (
    key.startsWith(SHARD_KEY_PREFIX) ||
    key.startsWith(ORPHAN_KEY_PREFIX) ||
    Object.values<string>(STORAGE_KEYS).includes(key)
  );
}

function decodeStorage(values: ReadonlyMap<string, string | null>): DecodedStorage {
  const unreadablePairs: KeyValuePair[] = [];

  function decodeKey<Data>(key: string, schema: z.ZodType<Data>): Data | undefined {
    const value = values.get(key);

    if (typeof value !== 'string') {
      return undefined;
    }

    try {
      return decodeValue(value, schema);
    } catch (error) {
      // Data from a newer release is intact, so it must not be moved aside as corrupt.
      if (error instanceof UnsupportedStorageVersionError) {
        throw error;
      }

      unreadablePairs.push([key, value]);

      return undefined;
    }
  }

  function decodeShards<Item>(keyPrefix: string, schema: z.ZodType<Item[]>): Item[] {
    return [...values.keys()]
      .filter((key) => key.startsWith(keyPrefix))
      .flatMap((key) => decodeKey(key, schema) ?? []);
  }

  const entries = new Map<string, PlaceEntry>();

  for (const entry of decodeShards(SHARD_KEY_PREFIX, shardSchema)) {
    entries.set(entry.place.id, entry);
  }

  const groups = decodeKey(STORAGE_KEYS.groups, groupsSchema);
  const storedState: StoredState = {
    entries,
    orphanVisits: new Map(decodeShards(ORPHAN_KEY_PREFIX, orphanShardSchema)),
    groups: groups && new Map(groups.map((group) => [group.id, group])),
    settings: decodeKey(STORAGE_KEYS.settings, settingsSchema),
    session: decodeKey(STORAGE_KEYS.session, sessionSchema),
    sync: decodeKey(STORAGE_KEYS.sync, syncStateSchema),
  };

  return { storedState, unreadablePairs };
}

async function moveToBackupKeys(
  storage: KeyValueStorage,
  pairs: KeyValuePair[],
  now: number,
): Promise<void> {
  await storage.multiSet(pairs.map(([key, value]) => [`${BACKUP_KEY_PREFIX}${now}:${key}`, value]));
  await storage.multiRemove(pairs.map(([key]) => key));
}

/** Reads every value. An unreadable one is moved to a backup key, and the others still load. */
export async function readStoredState(
  storage: KeyValueStorage,
  now: number,
): Promise<{ storedState: StoredState; hasUnreadableData: boolean }> {
  const keys = (await storage.getAllKeys()).filter(isDataKey);
  const { storedState, unreadablePairs } = decodeStorage(new Map(await storage.multiGet(keys)));

  if (unreadablePairs.length === 0) {
    return { storedState, hasUnreadableData: false };
  }

  // The cursor is reset first, so that the next sync fetches the lost records after any interruption.
  const sync = storedState.sync && { ...storedState.sync, cursor: null };

  if (sync) {
    await storage.multiSet([[STORAGE_KEYS.sync, encodeValue(sync)]]);
  }

  await moveToBackupKeys(storage, unreadablePairs, now);

  return { storedState: { ...storedState, sync }, hasUnreadableData: true };
}
