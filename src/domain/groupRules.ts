import { getDueRatio, getDueState, type DueState } from './due';
import { GROUP_COLORS } from './inputs';
import { isGroupReadOnly, type Viewer } from './permissions';
import type { PlaceStatus } from './placeStatus';
import type { Group } from './records';

/** Counts against `intervalDays` in place of each group's own, so that a form can preview a change. */
export function countByDueState(
  statuses: readonly PlaceStatus[],
  intervalDays: number,
): Record<DueState, number> {
  const counts = { neverVisited: 0, due: 0, notYet: 0 };

  for (const { daysSince } of statuses) {
    counts[getDueState(getDueRatio(daysSince, intervalDays))] += 1;
  }

  return counts;
}

/** The groups that can take the places of `groupId`, private ones first. Without any, it must stay. */
export function listMoveTargets(
  viewer: Viewer,
  groups: readonly Group[],
  groupId: string,
): Group[] {
  const targets = groups.filter((group) => group.id !== groupId && !isGroupReadOnly(viewer, group));

  return [...targets.filter(({ shared }) => !shared), ...targets.filter(({ shared }) => shared)];
}

export function findLeastUsedColor(groups: readonly Group[]): string {
  function countUses(color: string): number {
    return groups.filter((group) => group.color === color).length;
  }

  return Object.values(GROUP_COLORS).reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}
