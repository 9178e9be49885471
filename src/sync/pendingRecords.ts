import { getVisits } from '../domain/placeEntry';
import type { SyncedRecord } from '../domain/records';
import type { PersistedState } from '../store/appState';
import { hasUnsentEdit, type SentVersions } from './conflicts';
import type { RecordBatch } from './wireFormat';

export function countPendingChanges({ groups, entries }: PersistedState): number {
  let pendingCount = [...groups.values()].filter((group) => group.isPending).length;

  entries.forEach(({ place, pendingVisitCount }) => {
    pendingCount += pendingVisitCount + (place.isPending ? 1 : 0);
  });

  return pendingCount;
}

/** Returns the pending records, apart from those whose version is in `skippedVersions`. */
export function collectPendingRecords(
  state: PersistedState,
  skippedVersions: SentVersions,
): RecordBatch {
  const isIncluded = (record: SyncedRecord): boolean => hasUnsentEdit(record, skippedVersions);
  const entries = [...state.entries.values()];

  return {
    groups: [...state.groups.values()].filter(isIncluded),
    places: entries.map(({ place }) => place).filter(isIncluded),
    visits: entries
      .filter(({ pendingVisitCount }) => pendingVisitCount > 0)
      .flatMap((entry) => getVisits(entry).filter(isIncluded)),
  };
}

/** Slices the sequence of groups, then places, then visits, so that parents are sent first. */
export function sliceBatch(batch: RecordBatch, start: number, end: number): RecordBatch {
  const { groups, places, visits } = batch;

  function sliceRecords<RecordType>(records: RecordType[], offset: number): RecordType[] {
    return records.slice(Math.max(0, start - offset), Math.max(0, end - offset));
  }

  return {
    groups: sliceRecords(groups, 0),
    places: sliceRecords(places, groups.length),
    visits: sliceRecords(visits, groups.length + places.length),
  };
}
