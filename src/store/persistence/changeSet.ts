import type { PersistedState } from '../appState';
import type { StoredState } from './readStoredState';
import { getShardId, type STORAGE_KEYS } from './storageFormat';

export type Section = keyof typeof STORAGE_KEYS;

/** The parts of the state that differ from storage. */
export interface ChangeSet {
  sections: Set<Section>;
  shardIds: Set<string>;
}

const SECTIONS: Section[] = ['groups', 'settings', 'session', 'sync'];

export function createEmptyChangeSet(): ChangeSet {
  return { sections: new Set(), shardIds: new Set() };
}

export function isChangeSetEmpty({ sections, shardIds }: ChangeSet): boolean {
  return sections.size === 0 && shardIds.size === 0;
}

export function mergeChangeSets(first: ChangeSet, second: ChangeSet): ChangeSet {
  return {
    sections: new Set([...first.sections, ...second.sections]),
    shardIds: new Set([...first.shardIds, ...second.shardIds]),
  };
}

export function findChanges(previous: StoredState, current: PersistedState): ChangeSet {
  const sections = new Set(SECTIONS.filter((section) => previous[section] !== current[section]));
  const shardIds = new Set<string>();

  if (previous.entries !== current.entries) {
    current.entries.forEach((entry, placeId) => {
      if (previous.entries.get(placeId) !== entry) {
        shardIds.add(getShardId(placeId));
      }
    });

    previous.entries.forEach((_, placeId) => {
      if (!current.entries.has(placeId)) {
        shardIds.add(getShardId(placeId));
      }
    });
  }

  return { sections, shardIds };
}
