import { countElapsedDays, getDueRatio, getDueState, type DueState } from './due';
import type { PlaceEntry } from './placeEntry';
import type { Group, Place } from './records';

/** How due a place is on one day. */
export interface PlaceStatus {
  place: Place;
  group: Group;
  /** Null for a never-visited place. */
  daysSince: number | null;
  /** Not clamped. */
  dueRatio: number;
  dueState: DueState;
}

export function getPlaceStatus(entry: PlaceEntry, group: Group, todayNumber: number): PlaceStatus {
  const { place, lastVisitDay } = entry;
  const daysSince = lastVisitDay === null ? null : countElapsedDays(lastVisitDay, todayNumber);
  const dueRatio = getDueRatio(daysSince, group.intervalDays);

  return { place, group, daysSince, dueRatio, dueState: getDueState(dueRatio) };
}

/** Negative for an overdue place, and 0 for a never-visited one. */
export function getDaysUntilDue({ group, daysSince }: PlaceStatus): number {
  return daysSince === null ? 0 : group.intervalDays - daysSince;
}
