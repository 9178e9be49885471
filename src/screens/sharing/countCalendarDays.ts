import moment from 'moment';

/** Counts local midnights between two dates or instants. It is never negative, whatever the clock says. */
export function countCalendarDays(start: string, end: string): number {
  return Math.max(0, moment(end).startOf('day').diff(moment(start).startOf('day'), 'days'));
}
