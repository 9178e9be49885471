import moment from 'moment';

import type { OpenStatus, UpcomingTime } from '../domain/openingHours';
import { MINUTES_PER_DAY, type TimeRange } from '../domain/weeklyHours';
import { i18n } from '.';

export interface Clock {
  now: Date;
  uses24HourClock: boolean;
}

function formatTime(minuteOfDay: number, { uses24HourClock }: Clock): string {
  return moment
    .utc(0)
    .add(minuteOfDay, 'minutes')
    .format(uses24HourClock ? 'HH:mm' : 'h:mm A');
}

function formatWeekday(dayOffset: number, { now }: Clock): string {
  return moment(now).add(dayOffset, 'days').format('ddd');
}

function formatOpeningTime({ dayOffset, minuteOfDay }: UpcomingTime, clock: Clock): string {
  const time = formatTime(minuteOfDay, clock);

  if (dayOffset === 0) {
    return time;
  }

  if (dayOffset === 1) {
    return i18n.t('hours.tomorrowAt', { time });
  }

  return i18n.t('hours.weekdayAt', {
    weekday: formatWeekday(dayOffset, clock),
    time,
  });
}

export function formatOpenStatus(status: OpenStatus, clock: Clock): string {
  if (status.state === 'unknown') {
    return i18n.t('hours.unknown');
  }

  if (status.state === 'closed') {
    return status.opensAt
      ? i18n.t('hours.closedOpensAt', { time: formatOpeningTime(status.opensAt, clock) })
      : i18n.t('hours.closed');
  }

  if (!status.closesAt || status.closesAt.minutesFromNow > MINUTES_PER_DAY) {
    return i18n.t('hours.openAllDay');
  }

  const time = formatTime(status.closesAt.minuteOfDay, clock);

  return i18n.t(status.isClosingSoon ? 'hours.closesSoonAt' : 'hours.openUntil', { time });
}

/** Like `formatOpenStatus`, but short enough to share a line in a row. */
export function formatShortOpenStatus(status: OpenStatus, clock: Clock): string {
  if (status.state !== 'closed' || !status.opensAt) {
    return formatOpenStatus(status, clock);
  }

  const { dayOffset, minuteOfDay, minutesFromNow } = status.opensAt;
  const time =
    minutesFromNow < MINUTES_PER_DAY
      ? formatTime(minuteOfDay, clock)
      : formatWeekday(dayOffset, clock);

  return i18n.t('hours.closedUntil', { time });
}

export function formatDayHours(ranges: TimeRange[], clock: Clock): string {
  if (ranges.length === 0) {
    return i18n.t('hours.closed');
  }

  if (ranges.some(({ start, end }) => start === 0 && end === MINUTES_PER_DAY)) {
    return i18n.t('hours.openAllDay');
  }

  return ranges
    .map(({ start, end }) => `${formatTime(start, clock)}–${formatTime(end, clock)}`)
    .join(', ');
}
