import type { DueState } from './due';
import { getDaysUntilDue, type PlaceStatus } from './placeStatus';

/** Ties go to the longest saved place, then to the ID, so that every device shows one order. */
function compareByDueRatio(first: PlaceStatus, second: PlaceStatus): number {
  if (first.dueRatio !== second.dueRatio) {
    return second.dueRatio - first.dueRatio;
  }

  if (first.place.createdAt !== second.place.createdAt) {
    return first.place.createdAt - second.place.createdAt;
  }

  return first.place.id < second.place.id ? -1 : 1;
}

export function sortByDueRatio(statuses: readonly PlaceStatus[]): PlaceStatus[] {
  return [...statuses].sort(compareByDueRatio);
}

/** Adds `statuses` to the sorted `ranking` in one pass, without sorting it again. */
export function mergeIntoRanking(
  ranking: readonly PlaceStatus[],
  statuses: readonly PlaceStatus[],
): PlaceStatus[] {
  const additions = sortByDueRatio(statuses);
  const mergedRanking: PlaceStatus[] = [];
  let additionIndex = 0;
  let addition = additions[additionIndex];

  for (const status of ranking) {
    while (addition && compareByDueRatio(addition, status) < 0) {
      mergedRanking.push(addition);
      additionIndex += 1;
      addition = additions[additionIndex];
    }

    mergedRanking.push(status);
  }

  return mergedRanking.concat(additions.slice(additionIndex));
}

export function groupByDueState(statuses: readonly PlaceStatus[]): Record<DueState, PlaceStatus[]> {
  const statusesByState: Record<DueState, PlaceStatus[]> = {
    neverVisited: [],
    due: [],
    notYet: [],
  };

  for (const status of statuses) {
    statusesByState[status.dueState].push(status);
  }

  return statusesByState;
}

/** With mixed intervals, the place that is due soonest need not have the highest ratio. */
export function findSoonestDue(statuses: readonly PlaceStatus[]): PlaceStatus | undefined {
  let soonest = statuses[0];

  for (const status of statuses) {
    if (soonest && getDaysUntilDue(status) < getDaysUntilDue(soonest)) {
      soonest = status;
    }
  }

  return soonest;
}
