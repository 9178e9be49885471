import type { PlaceInput } from './inputs';
import { editRecord, getNextTimestamp, type Place } from './records';

/** `groupUpdatedAt` advances only on a move, so that another edit cannot undo a move when it syncs. */
export function editPlace(place: Place, changes: Partial<PlaceInput>, now: number): Place {
  const editedPlace = editRecord<Place>(place, changes, now);

  if (editedPlace.groupId === place.groupId) {
    return editedPlace;
  }

  return { ...editedPlace, groupUpdatedAt: getNextTimestamp(place.groupUpdatedAt, now) };
}
