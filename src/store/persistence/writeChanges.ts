import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { PersistedState } from '../appState';
import type { ChangeSet, Section } from './changeSet';
import {
  encodeValue,
  getShardId,
  ORPHAN_KEY_PREFIX,
  SHARD_KEY_PREFIX,
  STORAGE_KEYS,
} from './storageFormat';

function collectShards<Value>(
  valuesByPlaceId: ReadonlyMap<string, Value>,
  shardIds: Set<string>,
  toItem: (value: Value, placeId: string) => unknown,
): Map<string, unknown[]> {
  const shards = new Map<string, unknown[]>(Array.from(shardIds, (shardId) => [shardId, []]));

  if (shards.size > 0) {
    valuesByPlaceId.forEach((value, placeId) =>
      shards.get(getShardId(placeId))?.push(toItem(value, placeId)),
    );
  }

  return shards;
}

/**
 * `multiSet` is not atomic on iOS. This order leaves valid data after any interruption: groups
 * before their places, a copy before the removal of its original, and the sync cursor after the
 * records that it covers.
 */
export async function writeChanges(
  storage: KeyValueStorage,
  state: PersistedState,
  changes: ChangeSet,
): Promise<void> {
  async function writeSection(section: Section, data: unknown): Promise<void> {
    if (changes.sections.has(section)) {
      await storage.multiSet([[STORAGE_KEYS[section], encodeValue(data)]]);
    }
  }

  async function writeShards(keyPrefix: string, shards: Map<string, unknown[]>): Promise<void> {
    if (shards.size > 0) {
      await storage.multiSet(
        Array.from(shards, ([shardId, items]) => [keyPrefix + shardId, encodeValue(items)]),
      );
    }
  }

  async function writeRecords(records: Pick<PersistedState, 'groups' | 'entries'>): Promise<void> {
    const shards = collectShards(records.entries, changes.shardIds, (entry) => entry);

    await writeSection('groups', [...records.groups.values()]);
    await writeShards(SHARD_KEY_PREFIX, shards);
  }

  if (changes.removedGroups.size > 0 || changes.removedEntries.size > 0) {
    await writeRecords({
      groups: new Map([...changes.removedGroups, ...state.groups]),
      entries: new Map([...changes.removedEntries, ...state.entries]),
    });
  }

  await writeRecords(state);
  await writeShards(
    ORPHAN_KEY_PREFIX,
    collectShards(state.orphanVisits, changes.orphanShardIds, (visits, placeId) => [
      placeId,
      visits,
    ]),
  );
  await writeSection('settings', state.settings);
  await writeSection('session', state.session);
  await writeSection('sync', state.sync);
}
