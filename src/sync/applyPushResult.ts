import type { RejectedRecord } from '../api/generated';
import { getVisits, type PlaceEntry } from '../domain/placeEntry';
import { LOCAL_AUTHOR } from '../domain/records';
import { applyGroups, applyPlaces, applyVisits } from './applyRecords';
import { isDerivedId } from './derivedIds';
import { isPrivateGroup, type Draft } from './draft';
import { copyWithNewIds } from './recordCopies';
import { revokePlace } from './revocations';
import type { SyncRun } from './syncRun';
import { listRecords, type RecordBatch } from './wireFormat';

export interface PushResult {
  sent: RecordBatch;
  /** The server's version of each sent record that the user can read, rejected or not. */
  stored: RecordBatch;
  rejectedRecords: RejectedRecord[];
}

/** Handles the cases for which no revocation will arrive. */
function recoverInaccessiblePlace(run: SyncRun, draft: Draft, entry: PlaceEntry): void {
  const { place } = entry;

  if (!isPrivateGroup(draft, place.groupId)) {
    // The user lost the group, possibly before the server ever saw this place.
    if (revokePlace(draft, place.id, run.groupNames)) {
      run.report.copiedPlaceCount++;
    }
  } else if (place.createdBy === LOCAL_AUTHOR && isDerivedId(place.id)) {
    // The ID is taken by an earlier private copy, which is now in a group of someone else.
    const copy = copyWithNewIds(place, getVisits(entry), run.store.createId);
    draft.entries.delete(place.id);
    draft.entries.set(copy.place.id, copy);
  }
}

export function applyPushResult(run: SyncRun, draft: Draft, result: PushResult): void {
  const { sent, stored, rejectedRecords } = result;
  const sentVersions = new Map(listRecords(sent).map(({ id, updatedAt }) => [id, updatedAt]));
  const storedIds = new Set(listRecords(stored).map(({ id }) => id));

  applyGroups(draft, stored.groups, sentVersions);
  applyPlaces(draft, stored.places, sentVersions);
  applyVisits(draft, stored.visits, sentVersions);

  for (const [id, updatedAt] of sentVersions) {
    if (!storedIds.has(id)) {
      run.refusedVersions.set(id, updatedAt);
    }
  }

  for (const { id, code } of rejectedRecords) {
    const entry = draft.entries.get(id);

    if (storedIds.has(id)) {
      run.report.revertedCount++;
    } else if (entry && code === 'no_access') {
      recoverInaccessiblePlace(run, draft, entry);
    }
  }
}
