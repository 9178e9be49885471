import type { PlaceEntry } from '../../domain/placeEntry';
import type { KeyValuePair, KeyValueStorage } from '../../services/KeyValueStorage';
import type { PersistedState } from '../appState';
import type { ChangeSet, Section } from './changeSet';
import { encodeValue, getShardId, SHARD_KEY_PREFIX, STORAGE_KEYS } from './storageFormat';

function encodeShards(entries: PersistedState['entries'], shardIds: Set<string>): KeyValuePair[] {
  const shards = new Map<string, PlaceEntry[]>(Array.from(shardIds, (shardId) => [shardId, []]));

  entries.forEach((entry, placeId) => shards.get(getShardId(placeId))?.push(entry));

  return Array.from(shards, ([shardId, shard]) => [SHARD_KEY_PREFIX + shardId, encodeValue(shard)]);
}

/**
 * `multiSet` is not atomic on iOS. This order leaves valid data after any interruption: groups
 * before their places, and the sync cursor after the records that it covers.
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

  await writeSection('groups', [...state.groups.values()]);

  if (changes.shardIds.size > 0) {
    await storage.multiSet(encodeShards(state.entries, changes.shardIds));
  }

  await writeSection('settings', state.settings);
  await writeSection('session', state.session);
  await writeSection('sync', state.sync);
}
