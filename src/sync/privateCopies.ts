/** Private copies of shared records. Their IDs are derived, so that copying twice gives one copy. */
import { isAuthor } from '../domain/permissions';
import { createPlaceEntry, getVisits, upsertVisits, type PlaceEntry } from '../domain/placeEntry';
import {
  editRecord,
  isLive,
  type Group,
  type Place,
  type SyncedRecord,
  type Visit,
} from '../domain/records';
import type { AppStore } from '../store/appState';
import { createUneditedGroup } from '../store/initialGroups';
import { deriveId } from './derivedIds';
import { getGroupEntries, isPrivateGroup, updateWithDraft, type Draft } from './draft';
import { formatCopyName, type GroupNames } from './groupNames';
import { copyGroup, copyPlace, copyVisit } from './recordCopies';

export function restoreIfDeleted<RecordType extends SyncedRecord>(
  record: RecordType,
  now: number,
): RecordType {
  return isLive(record) ? record : editRecord({ ...record, deletedAt: null }, {}, now);
}

export function getOwnVisits({ viewer }: Draft, entry: PlaceEntry): Visit[] {
  return getVisits(entry).filter((visit) => isLive(visit) && isAuthor(viewer, visit.createdBy));
}

function ensureGroupCopy(draft: Draft, groupId: string, names: GroupNames): Group {
  let copyId = deriveId(draft.userId, groupId);

  // The user may have shared an earlier copy.
  while (draft.groups.get(copyId)?.shared) {
    copyId = deriveId(draft.userId, copyId);
  }

  const original = draft.groups.get(groupId) ?? createUneditedGroup(groupId, names.default);
  const name = formatCopyName(original.name, names);
  const copy = draft.groups.get(copyId) ?? copyGroup({ ...original, name }, copyId);
  draft.groups.set(copyId, copy);

  return copy;
}

function createPlaceCopy(draft: Draft, place: Place, copyId: string, names: GroupNames): Place {
  const groupId = isPrivateGroup(draft, place.groupId)
    ? place.groupId
    : ensureGroupCopy(draft, place.groupId, names).id;

  return copyPlace({ ...place, groupId }, copyId);
}

/**
 * Copies the place with the user's own visits, or adds the missing visits to an earlier copy.
 * Returns whether the user has one more place as a result.
 */
export function ensurePlaceCopy(
  draft: Draft,
  entry: PlaceEntry,
  names: GroupNames,
  copyId = deriveId(draft.userId, entry.place.id),
): boolean {
  const earlierCopy = draft.entries.get(copyId);
  const visits = getOwnVisits(draft, entry).map((visit) =>
    copyVisit(visit, deriveId(copyId, visit.id), copyId),
  );

  if (!earlierCopy) {
    const place = createPlaceCopy(draft, entry.place, copyId, names);
    draft.entries.set(copyId, createPlaceEntry(place, visits));

    return true;
  }

  const copiedIds = new Set(getVisits(earlierCopy).map(({ id }) => id));
  const missingVisits = visits.filter(({ id }) => !copiedIds.has(id));

  if (isLive(earlierCopy.place) && missingVisits.length === 0) {
    return false;
  }

  // The user has moved the earlier copy to a shared group, whose members must not get these visits.
  if (!isPrivateGroup(draft, earlierCopy.place.groupId)) {
    return ensurePlaceCopy(draft, entry, names, deriveId(draft.userId, copyId));
  }

  const place = restoreIfDeleted(earlierCopy.place, draft.now);
  draft.entries.set(copyId, upsertVisits({ ...earlierCopy, place }, missingVisits));

  return !isLive(earlierCopy.place);
}

/** "Make a private copy": copies every place of the group, with the user's own visits. */
export function copyGroupPrivately(store: AppStore, groupId: string, names: GroupNames): Group {
  return updateWithDraft(store, (draft) => {
    const groupCopy = restoreIfDeleted(ensureGroupCopy(draft, groupId, names), draft.now);
    draft.groups.set(groupCopy.id, groupCopy);

    getGroupEntries(draft, groupId)
      .filter(({ place }) => isLive(place))
      .forEach((entry) => ensurePlaceCopy(draft, entry, names));

    return groupCopy;
  });
}
