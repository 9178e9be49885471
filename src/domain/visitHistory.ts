import moment from 'moment';

import { getDayNumber } from './calendarDate';
import { getVisits, type PlaceEntry } from './placeEntry';
import { isLive, type Visit } from './records';

const MONTH_FORMAT = 'YYYY-MM';

/** The live visits of one place on one date. Several members can each record the same date. */
export interface VisitDay {
  date: string;
  visits: Visit[];
}

export interface MonthCount {
  /** `YYYY-MM` */
  month: string;
  visitCount: number;
}

/** Returns one item per visited date, newest first. */
export function getVisitDays(entry: PlaceEntry): VisitDay[] {
  const visitsByDate = new Map<string, Visit[]>();

  for (const visit of getVisits(entry).filter(isLive)) {
    visitsByDate.set(visit.date, [...(visitsByDate.get(visit.date) ?? []), visit]);
  }

  return Array.from(visitsByDate, ([date, visits]) => ({ date, visits })).sort((first, second) =>
    first.date < second.date ? 1 : -1,
  );
}

/** Returns the median gap, which one long absence does not skew, or null below two visits. */
export function getUsualGapDays(visitDays: readonly VisitDay[]): number | null {
  const gaps = visitDays
    .flatMap(({ date }, index) => {
      const earlierDay = visitDays[index + 1];

      return earlierDay ? [getDayNumber(date) - getDayNumber(earlierDay.date)] : [];
    })
    .sort((first, second) => first - second);

  const lowerMiddle = gaps[Math.floor((gaps.length - 1) / 2)];
  const upperMiddle = gaps[Math.floor(gaps.length / 2)];

  if (lowerMiddle === undefined || upperMiddle === undefined) {
    return null;
  }

  return Math.round((lowerMiddle + upperMiddle) / 2);
}

export function getMonth(date: string): string {
  return date.slice(0, MONTH_FORMAT.length);
}

/** Covers the `monthCount` months that end with the month of `today`, oldest first. */
export function countVisitsByMonth(
  visitDays: readonly VisitDay[],
  today: string,
  monthCount: number,
): MonthCount[] {
  return Array.from({ length: monthCount }, (_, index) => {
    const month = moment
      .utc(today)
      .subtract(monthCount - 1 - index, 'months')
      .format(MONTH_FORMAT);

    return { month, visitCount: visitDays.filter(({ date }) => getMonth(date) === month).length };
  });
}
