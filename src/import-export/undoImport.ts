import { canRemoveRecord } from '../domain/permissions';
import { createPlaceEntry, getVisits, upsertVisits, type PlaceEntry } from '../domain/placeEntry';
import { editRecord, isLive, type Group, type Place, type Visit } from '../domain/records';
import { getViewer } from '../store/actions/guards';
import type { AppStore } from '../store/appState';
import { createUneditedGroup } from '../store/initialGroups';
import { putRecords } from '../store/putRecords';
import { selectVisibleGroups } from '../store/selectors';
import type { ImportReceipt } from './applyImport';
import { listSavedPlaces } from './savedRecords';

function canRemove(store: AppStore, { place }: PlaceEntry, record: Place | Visit): boolean {
  const group = store.getState().groups.get(place.groupId);

  return group !== undefined && canRemoveRecord(getViewer(store), group, record);
}

function isEditedOrVisited(entry: PlaceEntry, imported: PlaceEntry): boolean {
  if (entry === imported) {
    return false;
  }

  const importedVisitIds = new Set(getVisits(imported).map(({ id }) => id));

  return (
    entry.place.updatedAt !== imported.place.updatedAt ||
    getVisits(entry).some((visit) => isLive(visit) && !importedVisitIds.has(visit.id))
  );
}

/** Returns null for a place that was edited or visited after the import, or may not be deleted. */
function removePlace(store: AppStore, entry: PlaceEntry, imported: PlaceEntry): PlaceEntry | null {
  if (isEditedOrVisited(entry, imported) || !canRemove(store, entry, entry.place)) {
    return null;
  }

  const now = store.getNow();

  // The tombstone hides the place's visits, so those that have not synced need no upload.
  return createPlaceEntry(
    editRecord(entry.place, { deletedAt: now }, now),
    getVisits(entry).filter((visit) => !visit.isPending),
  );
}

/** Returns null when the visits may not be deleted. */
function removeVisits(
  store: AppStore,
  entry: PlaceEntry,
  visitIds: Set<string>,
): PlaceEntry | null {
  const visits = getVisits(entry).filter((visit) => visitIds.has(visit.id) && isLive(visit));

  if (!visits.every((visit) => canRemove(store, entry, visit))) {
    return null;
  }

  const now = store.getNow();
  const tombstones = visits.map((visit) => editRecord(visit, { deletedAt: now }, now));

  return upsertVisits(entry, tombstones);
}

/** Returns one item per live place that the import changed: its new entry, or null if it is kept. */
function revertEntries(store: AppStore, receipt: ImportReceipt): (PlaceEntry | null)[] {
  const addedEntriesById = new Map(receipt.addedEntries.map((entry) => [entry.place.id, entry]));

  return listSavedPlaces(store.getState()).flatMap(({ entry }) => {
    const imported = addedEntriesById.get(entry.place.id);
    const visitIds = receipt.addedVisitIdsByPlaceId.get(entry.place.id);

    if (imported) {
      return [removePlace(store, entry, imported)];
    }

    return visitIds ? [removeVisits(store, entry, visitIds)] : [];
  });
}

/** Deletes the added groups that are empty and private, and always leaves one group. */
function revertGroups(store: AppStore, receipt: ImportReceipt, entries: PlaceEntry[]): Group[] {
  const now = store.getNow();
  const deletedPlaceIds = new Set(
    entries.filter(({ place }) => !isLive(place)).map(({ place }) => place.id),
  );
  const emptyGroupIds = new Set(receipt.addedGroups.map(({ id }) => id));

  for (const { entry, group } of listSavedPlaces(store.getState())) {
    if (!deletedPlaceIds.has(entry.place.id)) {
      emptyGroupIds.delete(group.id);
    }
  }

  const visibleGroups = selectVisibleGroups(store.getState());
  const tombstones = visibleGroups
    .filter((group) => emptyGroupIds.has(group.id) && !group.shared)
    .map((group) => editRecord(group, { deletedAt: now }, now));

  // The default group's tombstone may have synced, and would win over an unedited record of its ID.
  if (receipt.removedDefaultGroup) {
    return [...tombstones, createUneditedGroup(store.createId(), receipt.removedDefaultGroup.name)];
  }

  return tombstones.length === visibleGroups.length ? tombstones.slice(1) : tombstones;
}

/** Removes what an import added, in one store change. It writes tombstones, so the undo syncs. */
export function undoImport(store: AppStore, receipt: ImportReceipt): { keptPlaceCount: number } {
  const results = revertEntries(store, receipt);
  const entries = results.filter((entry) => entry !== null);

  putRecords(store, { groups: revertGroups(store, receipt, entries), entries });

  return { keptPlaceCount: results.length - entries.length };
}
