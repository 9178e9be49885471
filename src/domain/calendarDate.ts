/** A calendar date is a `YYYY-MM-DD` string with no time zone. */
import moment from 'moment';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
export const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the date on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date | number): string {
  return moment(instant).format(CALENDAR_DATE_FORMAT);
}

export function isCalendarDate(text: string): boolean {
  return moment.utc(text, CALENDAR_DATE_FORMAT, true).isValid();
}

/** Returns the days since 1970-01-01. A date-only string parses as UTC, where every day has 24 hours. */
export function getDayNumber(date: string): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT);
}
