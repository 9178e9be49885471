import type { PlaceEntry } from '../domain/placeEntry';
import type { Group } from '../domain/records';
import type { AppStore } from './appState';

export interface RecordChanges {
  groups?: readonly Group[];
  entries?: readonly PlaceEntry[];
}

function upsertValues<Value>(
  valuesById: ReadonlyMap<string, Value>,
  values: readonly Value[],
  getId: (value: Value) => string,
): ReadonlyMap<string, Value> {
  if (values.length === 0) {
    return valuesById;
  }

  const result = new Map(valuesById);

  for (const value of values) {
    result.set(getId(value), value);
  }

  return result;
}

/** Inserts or replaces records in one state change. It checks no permissions; actions do. */
export function putRecords(store: AppStore, { groups = [], entries = [] }: RecordChanges): void {
  store.setState((state) => ({
    groups: upsertValues(state.groups, groups, (group) => group.id),
    entries: upsertValues(state.entries, entries, (entry) => entry.place.id),
  }));
}
