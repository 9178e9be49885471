import OsmSchedule from 'opening_hours';

import type { OpeningHours } from '../places.schemas.js';
import { formatWeek, MINUTES_PER_DAY, MINUTES_PER_WEEK } from './format-week.js';

const MILLISECONDS_PER_MINUTE = 60_000;

// The library evaluates in local time. No time zone changes its offset in this Monday's week.
const WEEK_START = new Date('2024-01-08T00:00');

// Without a location, the library substitutes fixed times for these.
const SOLAR_EVENTS = /sunrise|sunset|dawn|dusk/;
const TIME_RANGES = /(\d\d:\d\d)-(\d\d:\d\d)/g;

/** Returns null unless the `opening_hours` tag gives the same definite hours every week. */
export function parseOpeningHours(tagValue: string): OpeningHours | null {
  try {
    // The location argument is omitted: passing null selects a default holiday calendar.
    const schedule = new OsmSchedule(tagValue);

    return hasFixedWeek(schedule) ? formatWeek(getOpenMinutes(schedule)) : null;
  } catch {
    // The library throws on invalid syntax, and on holiday rules when it has no location.
    return null;
  }
}

function hasFixedWeek(schedule: OsmSchedule): boolean {
  if (!schedule.isWeekStable() || SOLAR_EVENTS.test(schedule.prettifyValue())) {
    return false;
  }

  const [, unknownDuration] = schedule.getOpenDuration(WEEK_START, getDate(MINUTES_PER_WEEK));

  return unknownDuration === 0;
}

function getOpenMinutes(schedule: OsmSchedule): boolean[] {
  const openMinutes = Array<boolean>(MINUTES_PER_WEEK).fill(false);

  for (const [start, end] of schedule.getOpenIntervals(WEEK_START, getDate(MINUTES_PER_WEEK))) {
    openMinutes.fill(true, getMinuteOfWeek(start), getMinuteOfWeek(end));
  }

  // The library lets the next day's rule cut an overnight range at midnight, as on Saturday in
  // "Fr-Sa 10:00-03:00; Su 13:00-21:00". The place is open until 03:00.
  for (let dayEnd = MINUTES_PER_DAY; dayEnd <= MINUTES_PER_WEEK; dayEnd += MINUTES_PER_DAY) {
    const nextDayStart = dayEnd % MINUTES_PER_WEEK;
    const overnightMinutes = getOvernightMinutes(schedule, getDate(dayEnd - 1));

    openMinutes.fill(true, nextDayStart, nextDayStart + overnightMinutes);
  }

  return openMinutes;
}

/** Returns how far past midnight the rule that applies at `lastMinuteOfDay` extends. */
function getOvernightMinutes(schedule: OsmSchedule, lastMinuteOfDay: Date): number {
  if (!schedule.getState(lastMinuteOfDay)) {
    return 0;
  }

  const rule = schedule.prettifyValue({ rule_index: schedule.getMatchingRule(lastMinuteOfDay) });
  const minutesPastMidnight = [...rule.matchAll(TIME_RANGES)].map(([, startTime, endTime]) =>
    endTime <= startTime ? parseTime(endTime) : parseTime(endTime) - MINUTES_PER_DAY,
  );

  return Math.max(0, ...minutesPastMidnight);
}

function parseTime(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);

  return hours * 60 + minutes;
}

function getDate(minuteOfWeek: number): Date {
  return new Date(WEEK_START.getTime() + minuteOfWeek * MILLISECONDS_PER_MINUTE);
}

function getMinuteOfWeek(date: Date): number {
  return (date.getTime() - WEEK_START.getTime()) / MILLISECONDS_PER_MINUTE;
}
