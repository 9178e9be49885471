/** Parses `hoursJson`, such as `{"tue":["11:00","14:00","18:00","24:00"]}`. */
import { z } from 'zod';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

/** Minutes from the start of a day. The `end` of an overnight range exceeds `MINUTES_PER_DAY`. */
export interface TimeRange {
  start: number;
  end: number;
}

/** The ranges of each day, Monday first. */
export type WeeklyHours = TimeRange[][];

const timeSchema = z.string().regex(/^(([01]?\d|2[0-3]):[0-5]\d|24:00)$/);
const hoursSchema = z.partialRecord(
  z.enum(WEEKDAYS),
  z.array(timeSchema).refine((times) => times.length % 2 === 0),
);

function parseTime(time: string): number {
  const [hours, minutes] = time.split(':');

  return Number(hours) * MINUTES_PER_HOUR + Number(minutes);
}

function parseRanges([opening, closing, ...laterTimes]: string[]): TimeRange[] {
  if (opening === undefined || closing === undefined) {
    return [];
  }

  const start = parseTime(opening);
  const end = parseTime(closing);

  return [{ start, end: end > start ? end : end + MINUTES_PER_DAY }, ...parseRanges(laterTimes)];
}

/** Returns null for missing or unparseable hours. */
export function parseWeeklyHours(hoursJson: string | null): WeeklyHours | null {
  if (hoursJson === null) {
    return null;
  }

  try {
    const timesByWeekday = hoursSchema.parse(JSON.parse(hoursJson));

    return WEEKDAYS.map((weekday) => parseRanges(timesByWeekday[weekday] ?? []));
  } catch {
    return null;
  }
}

/** Returns 0 for Monday. */
export function getWeekdayIndex(date: Date): number {
  return (date.getDay() + WEEKDAYS.length - 1) % WEEKDAYS.length;
}
