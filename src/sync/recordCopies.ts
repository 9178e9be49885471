/**
 * Copies of records that the server has never seen. Each keeps its original's timestamps, so that
 * when two devices make the same copy, the later one does not overwrite edits to the earlier one.
 */
import { createPlaceEntry, type PlaceEntry } from '../domain/placeEntry';
import { LOCAL_AUTHOR, type Group, type Place, type Visit } from '../domain/records';

export function copyGroup(group: Group, id: string): Group {
  return { ...group, id, ownerCode: null, shared: false, deletedAt: null, isPending: true };
}

export function copyPlace(place: Place, id: string): Place {
  return { ...place, id, createdBy: LOCAL_AUTHOR, isPending: true };
}

export function copyVisit(visit: Visit, id: string, placeId: string): Visit {
  return { ...visit, id, placeId, createdBy: LOCAL_AUTHOR, isPending: true };
}

export function copyWithNewIds(
  place: Place,
  visits: readonly Visit[],
  createId: () => string,
): PlaceEntry {
  const placeId = createId();

  return createPlaceEntry(
    copyPlace(place, placeId),
    visits.map((visit) => copyVisit(visit, createId(), placeId)),
  );
}
