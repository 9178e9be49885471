/** Removes the records that the user can no longer read, and keeps what the user contributed. */
import { isAuthor } from '../domain/permissions';
import { createPlaceEntry, getVisits, type PlaceEntry } from '../domain/placeEntry';
import { isLive } from '../domain/records';
import type { AppStore } from '../store/appState';
import { ensureLiveGroup } from './defaultGroup';
import { getGroupEntries, updateWithDraft, type Draft } from './draft';
import type { GroupNames } from './groupNames';
import { ensurePlaceCopy, getOwnVisits } from './privateCopies';

export function setGroupRevoked(draft: Draft, groupId: string, isRevoked: boolean): void {
  const otherIds = draft.sync.revokedGroupIds.filter((id) => id !== groupId);

  draft.sync = { ...draft.sync, revokedGroupIds: isRevoked ? [...otherIds, groupId] : otherIds };
}

function hasContribution(draft: Draft, entry: PlaceEntry): boolean {
  return (
    entry.place.isPending ||
    isAuthor(draft.viewer, entry.place.createdBy) ||
    getOwnVisits(draft, entry).length > 0
  );
}

/** Returns whether the user got a private copy of the place. */
export function revokePlace(draft: Draft, placeId: string, names: GroupNames): boolean {
  const entry = draft.entries.get(placeId);
  draft.entries.delete(placeId);
  draft.orphanVisits.delete(placeId);

  if (!entry || !isLive(entry.place) || !hasContribution(draft, entry)) {
    return false;
  }

  return ensurePlaceCopy(draft, entry, names);
}

/** A revocation does not name the visit's place, so this reads every visit. */
export function revokeVisits(draft: Draft, visitIds: ReadonlySet<string>): void {
  if (visitIds.size === 0) {
    return;
  }

  for (const [placeId, entry] of draft.entries) {
    const keptVisits = getVisits(entry).filter(({ id }) => !visitIds.has(id));

    if (keptVisits.length < entry.visitRows.length) {
      draft.entries.set(placeId, createPlaceEntry(entry.place, keptVisits));
    }
  }

  for (const [placeId, visits] of draft.orphanVisits) {
    draft.orphanVisits.set(
      placeId,
      visits.filter(({ id }) => !visitIds.has(id)),
    );
  }
}

/**
 * A revoked group outlives its places, whose copies take its name and interval. A place with an
 * unsent move into the group stays there until the server's answer says where it belongs.
 */
export function removeEmptyRevokedGroups(draft: Draft): void {
  for (const groupId of draft.sync.revokedGroupIds) {
    if (getGroupEntries(draft, groupId).length === 0) {
      draft.groups.delete(groupId);
      setGroupRevoked(draft, groupId, false);
    }
  }
}

/** Does what a pull would do after the user has left a group, for when sync cannot run. */
export function removeLeftGroup(store: AppStore, groupId: string, names: GroupNames): void {
  updateWithDraft(store, (draft) => {
    setGroupRevoked(draft, groupId, true);
    getGroupEntries(draft, groupId).forEach(({ place }) => revokePlace(draft, place.id, names));
    removeEmptyRevokedGroups(draft);
    ensureLiveGroup(draft, names);

    // The server may hold one of these places in another group. A full pull brings it back.
    draft.sync = { ...draft.sync, cursor: null };
  });
}
