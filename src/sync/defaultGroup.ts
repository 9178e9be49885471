import { isLive, type Group } from '../domain/records';
import { createUneditedGroup, UNEDITED_TIMESTAMP } from '../store/initialGroups';
import { deriveId } from './derivedIds';
import { getGroupEntries, type Draft } from './draft';
import type { GroupNames } from './groupNames';
import { restoreIfDeleted } from './privateCopies';

/** True for a group that the app made, that nobody edited and that the server has not stored. */
function isUneditedLocalGroup(group: Group): boolean {
  return group.updatedAt === UNEDITED_TIMESTAMP && group.ownerCode === null;
}

/** Without this, each new phone would add its own empty default group to the account. */
export function dropUnusedDefaultGroup(draft: Draft): void {
  const groups = [...draft.groups.values()];

  if (!groups.some((group) => isLive(group) && group.ownerCode !== null)) {
    return;
  }

  groups
    .filter((group) => isUneditedLocalGroup(group) && getGroupEntries(draft, group.id).length === 0)
    .forEach(({ id }) => draft.groups.delete(id));
}

/** A new place needs a group, and revocations or two devices' deletions can remove the last one. */
export function ensureLiveGroup(draft: Draft, names: GroupNames): void {
  if ([...draft.groups.values()].some(isLive)) {
    return;
  }

  const id = deriveId(draft.userId, 'default-group');
  const group = draft.groups.get(id) ?? createUneditedGroup(id, names.default);

  draft.groups.set(id, restoreIfDeleted(group, draft.now));
}
