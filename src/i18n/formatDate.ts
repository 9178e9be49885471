import moment from 'moment';

import { preventLineBreaks } from '../domain/text';

const NEAR_MONTH_COUNT = 6;

/** Formats a calendar date or a timestamp as "4 Jan", with the year unless it is that of `today`. */
export function formatDate(date: string | number, today: string): string {
  return moment(date).format(moment(date).isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** Formats a calendar date as "Mon, 4 Jan", with the year unless the date is near `today`. */
export function formatDateWithWeekday(date: string, today: string): string {
  const isNear = Math.abs(moment(date).diff(today, 'months')) < NEAR_MONTH_COUNT;

  return preventLineBreaks(moment(date).format(isNear ? 'ddd, D MMM' : 'ddd, D MMM YYYY'));
}
