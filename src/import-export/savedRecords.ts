/** The views of the store that import and export share. */
import { getVisits, type PlaceEntry } from '../domain/placeEntry';
import { isLive, type Group } from '../domain/records';
import type { PersistedState } from '../store/appState';
import { UNEDITED_TIMESTAMP } from '../store/initialGroups';

export type SavedRecords = Pick<PersistedState, 'groups' | 'entries'>;

export interface SavedPlace {
  entry: PlaceEntry;
  group: Group;
}

/** Omits deleted places, and places whose group has not synced yet. */
export function listSavedPlaces({ groups, entries }: SavedRecords): SavedPlace[] {
  return [...entries.values()].flatMap((entry) => {
    const group = groups.get(entry.place.groupId);

    return group && isLive(entry.place) ? [{ entry, group }] : [];
  });
}

/** Returns the distinct dates of the live visits, oldest first. */
export function listVisitDates(entry: PlaceEntry): string[] {
  const liveVisits = getVisits(entry).filter(isLive);

  return [...new Set(liveVisits.map(({ date }) => date))].sort();
}

/** Returns the group of a fresh install while it is unedited and has never held a place. */
export function findUnusedDefaultGroup({ groups, entries }: SavedRecords): Group | undefined {
  return [...groups.values()].find(
    (group) =>
      group.updatedAt === UNEDITED_TIMESTAMP &&
      isLive(group) &&
      !group.shared &&
      ![...entries.values()].some(({ place }) => place.groupId === group.id),
  );
}
