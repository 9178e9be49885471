import { useClock } from '../contexts/ClockContext';
import { toCalendarDate } from '../domain/calendarDate';
import { getDaysSince } from '../domain/due';
import type { Place } from '../domain/records';

/** Returns the calendar days for which `place` has been on the list. */
export function useDaysSaved(place: Place): number {
  return getDaysSince(toCalendarDate(place.createdAt), useClock().now);
}
