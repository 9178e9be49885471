import type { GroupInput, PlaceInput } from './inputs';
import { LOCAL_AUTHOR, type Group, type Place, type SyncedRecord, type Visit } from './records';

function createSyncedRecord(id: string, now: number): SyncedRecord {
  return { id, updatedAt: now, deletedAt: null, isPending: true };
}

export function createGroup(id: string, input: GroupInput, now: number): Group {
  return { ...input, ...createSyncedRecord(id, now), ownerCode: null, shared: false };
}

export function createPlace(id: string, input: PlaceInput, now: number): Place {
  return {
    ...input,
    ...createSyncedRecord(id, now),
    groupUpdatedAt: now,
    createdAt: now,
    createdBy: LOCAL_AUTHOR,
  };
}

export function createVisit(
  id: string,
  input: Pick<Visit, 'placeId' | 'date'>,
  now: number,
): Visit {
  return { ...input, ...createSyncedRecord(id, now), createdAt: now, createdBy: LOCAL_AUTHOR };
}
