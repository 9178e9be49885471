import {
  getMinuteOfDay,
  getWeekdayIndex,
  MINUTES_PER_DAY,
  parseWeeklyHours,
  WEEKDAYS,
  type TimeRange,
  type WeeklyHours,
} from './weeklyHours';

const MINUTES_PER_WEEK = WEEKDAYS.length * MINUTES_PER_DAY;
const CLOSING_SOON_MINUTES = 45;

export interface UpcomingTime {
  /** 0 for today, 1 for tomorrow. */
  dayOffset: number;
  minuteOfDay: number;
  minutesFromNow: number;
}

export type OpenStatus =
  | { state: 'unknown' }
  /** `closesAt` is null for a place that never closes. */
  | { state: 'open'; closesAt: UpcomingTime | null; isClosingSoon: boolean }
  /** `opensAt` is null for a place that never opens. */
  | { state: 'closed'; opensAt: UpcomingTime | null };

/** Lists the ranges from yesterday to a week ahead, in minutes from the start of today. */
function listRanges(weeklyHours: WeeklyHours, todayIndex: number): TimeRange[] {
  const ranges: TimeRange[] = [];

  for (let dayOffset = -1; dayOffset <= WEEKDAYS.length; dayOffset++) {
    const weekdayIndex = (todayIndex + dayOffset + WEEKDAYS.length) % WEEKDAYS.length;
    const dayStart = dayOffset * MINUTES_PER_DAY;

    for (const { start, end } of weeklyHours[weekdayIndex] ?? []) {
      ranges.push({ start: dayStart + start, end: dayStart + end });
    }
  }

  return ranges.sort((first, second) => first.start - second.start);
}

/** Joins ranges that touch, so that 18:00–24:00 followed by 00:00–02:00 closes at 02:00. */
function mergeRanges(sortedRanges: TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];

  for (const range of sortedRanges) {
    const previous = mergedRanges.at(-1);

    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      mergedRanges.push({ ...range });
    }
  }

  return mergedRanges;
}

function toUpcomingTime(minute: number, currentMinute: number): UpcomingTime {
  return {
    dayOffset: Math.floor(minute / MINUTES_PER_DAY),
    minuteOfDay: minute % MINUTES_PER_DAY,
    minutesFromNow: minute - currentMinute,
  };
}

export function getOpenStatus(hoursJson: string | null, now: Date): OpenStatus {
  const weeklyHours = parseWeeklyHours(hoursJson);

  if (!weeklyHours) {
    return { state: 'unknown' };
  }

  const currentMinute = getMinuteOfDay(now);
  const ranges = mergeRanges(listRanges(weeklyHours, getWeekdayIndex(now)));
  const range = ranges.find(({ end }) => end > currentMinute);

  if (!range) {
    return { state: 'closed', opensAt: null };
  }

  if (range.start > currentMinute) {
    return { state: 'closed', opensAt: toUpcomingTime(range.start, currentMinute) };
  }

  if (range.end - range.start >= MINUTES_PER_WEEK) {
    return { state: 'open', closesAt: null, isClosingSoon: false };
  }

  const closesAt = toUpcomingTime(range.end, currentMinute);

  return {
    state: 'open',
    closesAt,
    isClosingSoon: closesAt.minutesFromNow <= CLOSING_SOON_MINUTES,
  };
}
