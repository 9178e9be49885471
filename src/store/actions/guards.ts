/** Lookups that throw an ActionError when the record is missing or may not be changed. */
import {
  canEditGroup,
  canRemoveRecord,
  isGroupReadOnly,
  type Viewer,
} from '../../domain/permissions';
import type { PlaceEntry } from '../../domain/placeEntry';
import type { Group, Place } from '../../domain/records';
import type { AppStore } from '../appState';
import { selectViewer } from '../selectors';
import { ActionError } from './ActionError';

export function getViewer(store: AppStore): Viewer {
  return selectViewer(store.getState(), store.getNow());
}

export function requireWritableGroup(store: AppStore, groupId: string): Group {
  const group = store.getState().groups.get(groupId);

  if (!group) {
    throw new ActionError('notFound', `Group ${groupId} does not exist`);
  }

  if (isGroupReadOnly(getViewer(store), group)) {
    throw new ActionError('readOnly', `Shared group ${groupId} is read-only without plan access`);
  }

  return group;
}

export function requireOwnedGroup(store: AppStore, groupId: string): Group {
  const group = requireWritableGroup(store, groupId);

  if (!canEditGroup(getViewer(store), group)) {
    throw new ActionError('ownerOnly', `Group ${groupId} is owned by ${group.ownerCode}`);
  }

  return group;
}

export function requireWritableEntry(
  store: AppStore,
  placeId: string,
): { entry: PlaceEntry; group: Group } {
  const entry = store.getState().entries.get(placeId);

  if (!entry) {
    throw new ActionError('notFound', `Place ${placeId} does not exist`);
  }

  return { entry, group: requireWritableGroup(store, entry.place.groupId) };
}

export function assertPlaceRemovable(store: AppStore, group: Group, place: Place): void {
  if (!canRemoveRecord(getViewer(store), group, place)) {
    throw new ActionError('authorOnly', `Place ${place.id} was created by ${place.createdBy}`);
  }
}
