import { placeInputSchema, type PlaceInput } from '../../domain/inputs';
import { createPlaceEntry } from '../../domain/placeEntry';
import { editPlace } from '../../domain/placeEdits';
import { createPlace } from '../../domain/recordFactories';
import { editRecord, type Place } from '../../domain/records';
import type { AppStore } from '../appState';
import { putRecords } from '../putRecords';
import { assertPlaceRemovable, requireWritableEntry, requireWritableGroup } from './guards';

export function addPlace(store: AppStore, input: PlaceInput): Place {
  requireWritableGroup(store, input.groupId);

  const place = createPlace(store.createId(), placeInputSchema.parse(input), store.getNow());
  putRecords(store, { entries: [createPlaceEntry(place, [])] });

  return place;
}

export function updatePlace(store: AppStore, placeId: string, changes: Partial<PlaceInput>): void {
  const { entry, group } = requireWritableEntry(store, placeId);
  const input = placeInputSchema.parse({ ...entry.place, ...changes });

  if (input.groupId !== group.id) {
    assertPlaceRemovable(store, group, entry.place);
    requireWritableGroup(store, input.groupId);
  }

  const place = editPlace(entry.place, input, store.getNow());
  putRecords(store, { entries: [{ ...entry, place }] });
}

function setPlaceDeletedAt(store: AppStore, placeId: string, deletedAt: number | null): void {
  const { entry, group } = requireWritableEntry(store, placeId);
  assertPlaceRemovable(store, group, entry.place);

  const place = editRecord(entry.place, { deletedAt }, store.getNow());
  putRecords(store, { entries: [{ ...entry, place }] });
}

/** The place's tombstone also hides its visits. */
export function deletePlace(store: AppStore, placeId: string): void {
  setPlaceDeletedAt(store, placeId, store.getNow());
}

export function restorePlace(store: AppStore, placeId: string): void {
  setPlaceDeletedAt(store, placeId, null);
}
