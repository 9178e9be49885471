/** Parses `hoursJson`, such as `{"tue":["11:00","14:00","18:00","24:00"]}`. */

const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

/** Minutes from the start of a day. The `end` of an overnight range exceeds `MINUTES_PER_DAY`. */
export interface TimeRange {
  start: number;
  end: number;
}

/** The ranges of each day, Monday first. */
export type WeeklyHours = TimeRange[][];

const TIME_PATTERN = /^(([01]?\d|2[0-3]):[0-5]\d|24:00)$/;
const WEEKDAY_INDEXES = new Map<string, number>(WEEKDAYS.map((weekday, index) => [weekday, index]));

/** Holds only valid times, so its size is bounded. */
const minutesByTime = new Map<unknown, number>();

function parseTime(time: unknown): number {
  const cachedMinutes = minutesByTime.get(time);

  if (cachedMinutes !== undefined) {
    return cachedMinutes;
  }

  if (typeof time !== 'string' || !TIME_PATTERN.test(time)) {
    throw new TypeError(`time must be between 00:00 and 24:00, received ${JSON.stringify(time)}`);
  }

  const [hour, minute] = time.split(':');
  const minutes = Number(hour) * MINUTES_PER_HOUR + Number(minute);
  minutesByTime.set(time, minutes);

  return minutes;
}

function parseRanges(times: unknown[]): TimeRange[] {
  const ranges: TimeRange[] = [];

  for (let index = 0; index < times.length; index += 2) {
    const start = parseTime(times[index]);
    const end = parseTime(times[index + 1]);

    ranges.push({ start, end: end > start ? end : end + MINUTES_PER_DAY });
  }

  return ranges;
}

/** "Open now" parses every place, and a zod schema made that several times slower. */
function parseWeek(timesByWeekday: unknown): WeeklyHours {
  if (typeof timesByWeekday !== 'object' || !timesByWeekday || Array.isArray(timesByWeekday)) {
    throw new TypeError('timesByWeekday must be an object');
  }

  const weeklyHours: WeeklyHours = WEEKDAYS.map(() => []);

  for (const weekday of Object.keys(timesByWeekday)) {
    const weekdayIndex = WEEKDAY_INDEXES.get(weekday);
    const times = (timesByWeekday as Record<string, unknown>)[weekday];

    if (weekdayIndex === undefined || !Array.isArray(times)) {
      throw new TypeError(`Key ${weekday} must be a weekday with an array of times`);
    }

    weeklyHours[weekdayIndex] = parseRanges(times);
  }

  return weeklyHours;
}

/** Returns null for missing or unparseable hours. */
export function parseWeeklyHours(hoursJson: string | null): WeeklyHours | null {
  if (hoursJson === null) {
    return null;
  }

  try {
    return parseWeek(JSON.parse(hoursJson));
  } catch {
    return null;
  }
}

/** Returns 0 for Monday. */
export function getWeekdayIndex(date: Date): number {
  return (date.getDay() + WEEKDAYS.length - 1) % WEEKDAYS.length;
}

export function getMinuteOfDay(date: Date): number {
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

function coversMinute(ranges: TimeRange[] | undefined, minute: number): boolean {
  return ranges?.some(({ start, end }) => start <= minute && minute < end) ?? false;
}

/** Also true within an overnight range of the day before. */
export function isOpenAt(
  weeklyHours: WeeklyHours,
  weekdayIndex: number,
  minuteOfDay: number,
): boolean {
  return (
    coversMinute(weeklyHours[weekdayIndex], minuteOfDay) ||
    coversMinute(weeklyHours.at(weekdayIndex - 1), minuteOfDay + MINUTES_PER_DAY)
  );
}
