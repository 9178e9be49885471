export const hours = {
  unknown: 'hours unknown',
  closed: 'Closed',
  openNow: 'Open now',
  openAllDay: 'Open 24 hours',
  openUntil: 'Open until {{time}}',
  closesSoonAt: 'Closes soon · {{time}}',
  closedUntil: 'Closed until {{time}}',
  closedOpensAt: 'Closed · opens {{time}}',
  tomorrowAt: 'tomorrow {{time}}',
  weekdayAt: '{{weekday}} {{time}}',
  weekLabel: '{{status}}. Hours for the week',
} as const;
