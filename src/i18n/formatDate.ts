import moment from 'moment';

/** Formats a calendar date or a timestamp as "4 Jan", with the year unless it is that of `today`. */
export function formatDate(date: string | number, today: string): string {
  return moment(date).format(moment(date).isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function formatDateWithWeekday(date: string, today: string): string {
  return `${moment(date).format('ddd')}, ${formatDate(date, today)}`;
}
