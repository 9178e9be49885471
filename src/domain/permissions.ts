/** What the user of this device may change. The server enforces the same rules. */
import { LOCAL_AUTHOR, type Group, type Place, type Visit } from './records';

export interface Viewer {
  userCode: string | null;
  hasPlanAccess: boolean;
}

export function isAuthor(viewer: Viewer, createdBy: string): boolean {
  return createdBy === LOCAL_AUTHOR || createdBy === viewer.userCode;
}

export function isGroupOwner(viewer: Viewer, group: Group): boolean {
  return !group.shared || group.ownerCode === viewer.userCode;
}

export function isGroupReadOnly(viewer: Viewer, group: Group): boolean {
  return group.shared && !viewer.hasPlanAccess;
}

export function canEditGroup(viewer: Viewer, group: Group): boolean {
  return !isGroupReadOnly(viewer, group) && isGroupOwner(viewer, group);
}

/** Removing a record means deleting it, or moving it out of its group. */
export function canRemoveRecord(viewer: Viewer, group: Group, record: Place | Visit): boolean {
  if (isGroupReadOnly(viewer, group)) {
    return false;
  }

  return isGroupOwner(viewer, group) || isAuthor(viewer, record.createdBy);
}
