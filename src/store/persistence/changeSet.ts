import type { PlaceEntry } from '../../domain/placeEntry';
import type { Group } from '../../domain/records';
import type { PersistedState } from '../appState';
import type { StoredState } from './readStoredState';
import { getShardId, type STORAGE_KEYS } from './storageFormat';

export type Section = keyof typeof STORAGE_KEYS;

/** The parts of the state that differ from storage. */
export interface ChangeSet {
  sections: Set<Section>;
  shardIds: Set<string>;
  orphanShardIds: Set<string>;
  removedGroups: Map<string, Group>;
  removedEntries: Map<string, PlaceEntry>;
}

interface MapDifference<Value> {
  /** The shards of the added, replaced and removed values. */
  shardIds: Set<string>;
  removedValues: Map<string, Value>;
}

const SECTIONS: Section[] = ['groups', 'settings', 'session', 'sync'];

export function createEmptyChangeSet(): ChangeSet {
  return {
    sections: new Set(),
    shardIds: new Set(),
    orphanShardIds: new Set(),
    removedGroups: new Map(),
    removedEntries: new Map(),
  };
}

export function isChangeSetEmpty({ sections, shardIds, orphanShardIds }: ChangeSet): boolean {
  return sections.size === 0 && shardIds.size === 0 && orphanShardIds.size === 0;
}

export function mergeChangeSets(first: ChangeSet, second: ChangeSet): ChangeSet {
  return {
    sections: new Set([...first.sections, ...second.sections]),
    shardIds: new Set([...first.shardIds, ...second.shardIds]),
    orphanShardIds: new Set([...first.orphanShardIds, ...second.orphanShardIds]),
    removedGroups: new Map([...first.removedGroups, ...second.removedGroups]),
    removedEntries: new Map([...first.removedEntries, ...second.removedEntries]),
  };
}

function compareMaps<Value>(
  previous: ReadonlyMap<string, Value>,
  current: ReadonlyMap<string, Value>,
): MapDifference<Value> {
  const shardIds = new Set<string>();
  const removedValues = new Map<string, Value>();

  if (previous !== current) {
    current.forEach((value, id) => {
      if (previous.get(id) !== value) {
        shardIds.add(getShardId(id));
      }
    });

    previous.forEach((value, id) => {
      if (!current.has(id)) {
        shardIds.add(getShardId(id));
        removedValues.set(id, value);
      }
    });
  }

  return { shardIds, removedValues };
}

export function findChanges(previous: StoredState, current: PersistedState): ChangeSet {
  const entryDifference = compareMaps(previous.entries, current.entries);

  return {
    sections: new Set(SECTIONS.filter((section) => previous[section] !== current[section])),
    shardIds: entryDifference.shardIds,
    orphanShardIds: compareMaps(previous.orphanVisits, current.orphanVisits).shardIds,
    removedGroups: compareMaps(previous.groups ?? new Map(), current.groups).removedValues,
    removedEntries: entryDifference.removedValues,
  };
}
