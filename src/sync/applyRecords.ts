/** Puts records from the server into a draft. `sent` is given for the response to a push. */
import { createPlaceEntry, getVisits, upsertVisits, type PlaceEntry } from '../domain/placeEntry';
import type { Group, Place, Visit } from '../domain/records';
import { resolveGroup, resolvePlace, resolveVisit, type SentVersions } from './conflicts';
import type { Draft } from './draft';
import { setGroupRevoked } from './revocations';

const NOTHING_SENT: SentVersions = new Map();

function mergeVisits(entry: PlaceEntry, visits: readonly Visit[], sent: SentVersions): PlaceEntry {
  const visitsById = new Map(getVisits(entry).map((visit) => [visit.id, visit]));

  for (const visit of visits) {
    visitsById.set(visit.id, resolveVisit(visitsById.get(visit.id), visit, sent));
  }

  return createPlaceEntry(entry.place, [...visitsById.values()]);
}

function groupByPlaceId(visits: readonly Visit[]): Map<string, Visit[]> {
  const visitsByPlaceId = new Map<string, Visit[]>();

  for (const visit of visits) {
    const placeVisits = visitsByPlaceId.get(visit.placeId) ?? [];
    placeVisits.push(visit);
    visitsByPlaceId.set(visit.placeId, placeVisits);
  }

  return visitsByPlaceId;
}

export function applyGroups(draft: Draft, groups: readonly Group[], sent = NOTHING_SENT): void {
  for (const group of groups) {
    draft.groups.set(group.id, resolveGroup(draft.groups.get(group.id), group, sent));
    setGroupRevoked(draft, group.id, false);
  }
}

export function applyPlaces(draft: Draft, places: readonly Place[], sent = NOTHING_SENT): void {
  for (const remotePlace of places) {
    const localEntry = draft.entries.get(remotePlace.id);
    const place = resolvePlace(localEntry?.place, remotePlace, sent);
    const orphans = draft.orphanVisits.get(place.id) ?? [];
    const entry = localEntry ?? upsertVisits(createPlaceEntry(place, []), orphans);

    draft.entries.set(place.id, { ...entry, place });
    draft.orphanVisits.delete(place.id);
  }
}

export function applyVisits(draft: Draft, visits: readonly Visit[], sent = NOTHING_SENT): void {
  for (const [placeId, placeVisits] of groupByPlaceId(visits)) {
    const entry = draft.entries.get(placeId);

    if (entry) {
      draft.entries.set(placeId, mergeVisits(entry, placeVisits, sent));
    } else {
      draft.orphanVisits.set(placeId, [...(draft.orphanVisits.get(placeId) ?? []), ...placeVisits]);
    }
  }
}
