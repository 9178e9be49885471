import { groupInputSchema, placeInputSchema } from '../domain/inputs';
import { createPlaceEntry, upsertVisits, type PlaceEntry } from '../domain/placeEntry';
import { createGroup, createPlace, createVisit } from '../domain/recordFactories';
import { editRecord, type Group, type Visit } from '../domain/records';
import { ActionError } from '../store/actions/ActionError';
import { requireWritableEntry, requireWritableGroup } from '../store/actions/guards';
import type { AppStore } from '../store/appState';
import { putRecords } from '../store/putRecords';
import type { ImportedPlace } from './parsedImport';
import { canImportInto, type ImportPlan } from './planImport';
import { forEachInBatches, ignoreProgress, type ProgressListener } from './progress';
import { findUnusedDefaultGroup, listVisitDates } from './savedRecords';

/** What an import changed, for `undoImport`. */
export interface ImportReceipt {
  addedGroups: Group[];
  addedEntries: PlaceEntry[];
  /** The visits that were added to places that were already saved. */
  addedVisitIdsByPlaceId: Map<string, Set<string>>;
  removedDefaultGroup: Group | null;
}

function createVisits(store: AppStore, placeId: string, dates: string[], now: number): Visit[] {
  return dates.map((date) => createVisit(store.createId(), { placeId, date }, now));
}

/** Every record gets a new ID: a backup's IDs can belong to another account on the server. */
function createEntry(
  store: AppStore,
  imported: ImportedPlace,
  groupId: string,
  now: number,
): PlaceEntry {
  const input = placeInputSchema.parse({ ...imported, groupId });
  const place = {
    ...createPlace(store.createId(), input, now),
    createdAt: Math.min(imported.savedAt ?? now, now),
  };

  return createPlaceEntry(place, createVisits(store, place.id, imported.visitDates, now));
}

function assertGroupAcceptsImport(group: Group, { targetGroupId }: ImportPlan): void {
  if (!canImportInto(group, targetGroupId)) {
    throw new ActionError('notFound', `Group ${group.id} is no longer private`);
  }
}

function createMissingVisits(
  store: AppStore,
  plan: ImportPlan,
  now: number,
): { entry: PlaceEntry; visits: Visit[] }[] {
  return plan.savedMatches
    .filter((match) => match.acceptsVisits && match.missingVisitDates.length > 0)
    .map((match) => {
      const { entry, group } = requireWritableEntry(store, match.entry.place.id);
      assertGroupAcceptsImport(group, plan);

      const savedDates = new Set(listVisitDates(entry));
      const dates = match.missingVisitDates.filter((date) => !savedDates.has(date));

      return { entry, visits: createVisits(store, entry.place.id, dates, now) };
    });
}

/** Synchronous, so that no sync can change the store between the checks and the write. */
function commitImport(
  store: AppStore,
  plan: ImportPlan,
  addedGroups: Group[],
  addedEntries: PlaceEntry[],
): ImportReceipt {
  for (const { groupId } of plan.destinations) {
    if (groupId !== null) {
      assertGroupAcceptsImport(requireWritableGroup(store, groupId), plan);
    }
  }

  const now = store.getNow();
  const additions = createMissingVisits(store, plan, now);
  const defaultGroup =
    addedGroups.length > 0 ? findUnusedDefaultGroup(store.getState()) : undefined;
  const removedGroups = defaultGroup ? [editRecord(defaultGroup, { deletedAt: now }, now)] : [];

  putRecords(store, {
    groups: [...addedGroups, ...removedGroups],
    entries: [
      ...addedEntries,
      ...additions.map(({ entry, visits }) => upsertVisits(entry, visits)),
    ],
  });

  return {
    addedGroups,
    addedEntries,
    addedVisitIdsByPlaceId: new Map(
      additions.map(({ entry, visits }) => [entry.place.id, new Set(visits.map(({ id }) => id))]),
    ),
    removedDefaultGroup: defaultGroup ?? null,
  };
}

/** Applies `plan` as one store change, or rejects with an ActionError and changes nothing. */
export async function applyImport(
  store: AppStore,
  plan: ImportPlan,
  onProgress: ProgressListener = ignoreProgress,
): Promise<ImportReceipt> {
  const now = store.getNow();
  const addedGroups: Group[] = [];
  const addedEntries: PlaceEntry[] = [];
  const assignments: { place: ImportedPlace; groupId: string }[] = [];

  for (const destination of plan.destinations) {
    const groupId = destination.groupId ?? store.createId();
    destination.places.forEach((place) => assignments.push({ place, groupId }));

    if (destination.groupId === null) {
      addedGroups.push(createGroup(groupId, groupInputSchema.parse(destination.group), now));
    }
  }

  await forEachInBatches(assignments, onProgress, ({ place, groupId }) => {
    addedEntries.push(createEntry(store, place, groupId, now));
  });

  return commitImport(store, plan, addedGroups, addedEntries);
}
