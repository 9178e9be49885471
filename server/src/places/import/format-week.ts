import { type OpeningHours, openingHoursSchema } from '../places.schemas.js';

const WEEKDAYS = openingHoursSchema.keyof().options;

export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = WEEKDAYS.length * MINUTES_PER_DAY;

interface MinuteRange {
  start: number;
  end: number;
}

/** `openMinutes` has one element for each minute of the week, starting on Monday at 00:00. */
export function formatWeek(openMinutes: boolean[]): OpeningHours {
  const rangesByDay = WEEKDAYS.map((_weekday, dayIndex) =>
    findOpenRanges(openMinutes.slice(dayIndex * MINUTES_PER_DAY, (dayIndex + 1) * MINUTES_PER_DAY)),
  );

  for (const [dayIndex, ranges] of rangesByDay.entries()) {
    joinOvernightRange(ranges, rangesByDay[(dayIndex + 1) % WEEKDAYS.length]);
  }

  const hours: OpeningHours = {};
  for (const [dayIndex, ranges] of rangesByDay.entries()) {
    if (ranges.length > 0) {
      hours[WEEKDAYS[dayIndex]] = ranges.flatMap(({ start, end }) => [start, end]).map(formatTime);
    }
  }

  return hours;
}

function findOpenRanges(openMinutes: boolean[]): MinuteRange[] {
  const ranges: MinuteRange[] = [];
  let start = openMinutes.indexOf(true);

  while (start !== -1) {
    const closingMinute = openMinutes.indexOf(false, start);
    const end = closingMinute === -1 ? openMinutes.length : closingMinute;

    ranges.push({ start, end });
    start = openMinutes.indexOf(true, end);
  }

  return ranges;
}

/** Turns 18:00-24:00 and the next day's 00:00-02:00 into 18:00-02:00. */
function joinOvernightRange(ranges: MinuteRange[], nextDayRanges: MinuteRange[]): void {
  const evening = ranges.at(-1);
  const morning = nextDayRanges.at(0);

  if (evening?.end === MINUTES_PER_DAY && morning?.start === 0 && morning.end < evening.start) {
    evening.end = morning.end;
    nextDayRanges.shift();
  }
}

function formatTime(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];

  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
