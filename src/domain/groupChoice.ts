import { canRemoveRecord, isAuthor, isGroupReadOnly, type Viewer } from './permissions';
import type { PlaceStatus } from './placeStatus';
import { isLive, type Group, type Place } from './records';

export function canMovePlace(viewer: Viewer, { place, group }: PlaceStatus): boolean {
  return canRemoveRecord(viewer, group, place);
}

/** Returns the groups that a new place, or the `edited` one, can be saved in. */
export function getGroupChoices(groups: Group[], viewer: Viewer, edited?: PlaceStatus): Group[] {
  if (edited && !canMovePlace(viewer, edited)) {
    return [edited.group];
  }

  return groups.filter(
    (group) => group.id === edited?.group.id || (isLive(group) && !isGroupReadOnly(viewer, group)),
  );
}

/** Prefers the group that the user last added a place to, then a private one. */
export function getDefaultGroupId(
  choices: Group[],
  places: Place[],
  viewer: Viewer,
): string | undefined {
  const choiceIds = new Set(choices.map(({ id }) => id));
  const [lastAddedPlace] = places
    .filter(({ groupId, createdBy }) => choiceIds.has(groupId) && isAuthor(viewer, createdBy))
    .sort((first, second) => second.createdAt - first.createdAt);

  return lastAddedPlace?.groupId ?? (choices.find(({ shared }) => !shared) ?? choices[0])?.id;
}
