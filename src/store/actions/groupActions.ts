import { listMoveTargets } from '../../domain/groupRules';
import { groupInputSchema, type GroupInput } from '../../domain/inputs';
import { editPlace } from '../../domain/placeEdits';
import type { PlaceEntry } from '../../domain/placeEntry';
import { createGroup } from '../../domain/recordFactories';
import { editRecord, isLive, type Group } from '../../domain/records';
import type { AppStore } from '../appState';
import { putRecords } from '../putRecords';
import { selectVisibleGroups } from '../selectors';
import { ActionError } from './ActionError';
import { getViewer, requireOwnedGroup, requireWritableGroup } from './guards';

export function addGroup(store: AppStore, input: GroupInput): Group {
  const group = createGroup(store.createId(), groupInputSchema.parse(input), store.getNow());
  putRecords(store, { groups: [group] });

  return group;
}

export function updateGroup(store: AppStore, groupId: string, changes: Partial<GroupInput>): void {
  const group = requireOwnedGroup(store, groupId);
  const input = groupInputSchema.parse({ ...group, ...changes });

  putRecords(store, { groups: [editRecord<Group>(group, input, store.getNow())] });
}

function moveEntries(store: AppStore, groupId: string, targetGroupId: string | null): PlaceEntry[] {
  const entries = [...store.getState().entries.values()].filter(
    ({ place }) => place.groupId === groupId && isLive(place),
  );

  if (entries.length === 0) {
    return [];
  }

  if (targetGroupId === null || targetGroupId === groupId) {
    throw new RangeError(
      `targetGroupId must name a group other than ${groupId}, received ${targetGroupId}`,
    );
  }

  requireWritableGroup(store, targetGroupId);

  return entries.map((entry) => ({
    ...entry,
    place: editPlace(entry.place, { groupId: targetGroupId }, store.getNow()),
  }));
}

/** Moves the group's places to `targetGroupId`, which may be null only for an empty group. */
export function deleteGroup(store: AppStore, groupId: string, targetGroupId: string | null): void {
  const group = requireOwnedGroup(store, groupId);
  const groups = selectVisibleGroups(store.getState());

  if (listMoveTargets(getViewer(store), groups, groupId).length === 0) {
    throw new ActionError('lastGroup', `Group ${groupId} is the only writable group`);
  }

  const now = store.getNow();

  putRecords(store, {
    groups: [editRecord(group, { deletedAt: now }, now)],
    entries: moveEntries(store, groupId, targetGroupId),
  });
}
