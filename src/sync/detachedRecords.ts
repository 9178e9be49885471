import { isAuthor, isGroupOwner } from '../domain/permissions';
import { getVisits, type PlaceEntry } from '../domain/placeEntry';
import { isLive, type Group } from '../domain/records';
import { getViewer } from '../store/actions/guards';
import type { AppStore, PersistedState } from '../store/appState';
import { selectVisibleGroups } from '../store/selectors';
import { getGroupEntries } from './draft';
import { copyGroup, copyWithNewIds } from './recordCopies';

/**
 * Returns the visible records as private, pending ones. They get new IDs, because the old ones
 * belong to an account. In a group of someone else, the other members' visits are left out.
 */
export function createDetachedRecords(
  store: AppStore,
): Pick<PersistedState, 'groups' | 'entries' | 'orphanVisits'> {
  const state = store.getState();
  const viewer = getViewer(store);
  const groups = new Map<string, Group>();
  const entries = new Map<string, PlaceEntry>();

  for (const group of selectVisibleGroups(state)) {
    const groupId = store.createId();
    groups.set(groupId, copyGroup(group, groupId));

    for (const entry of getGroupEntries(state, group.id).filter(({ place }) => isLive(place))) {
      const visits = getVisits(entry)
        .filter(isLive)
        .filter(({ createdBy }) => isGroupOwner(viewer, group) || isAuthor(viewer, createdBy));
      const copy = copyWithNewIds({ ...entry.place, groupId }, visits, store.createId);
      entries.set(copy.place.id, copy);
    }
  }

  return { groups, entries, orphanVisits: new Map() };
}
