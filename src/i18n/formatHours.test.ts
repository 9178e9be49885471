import { getOpenStatus } from '../domain/openingHours';
import { WEEKDAYS } from '../domain/weeklyHours';
import { formatOpenStatus, formatShortOpenStatus } from './formatHours';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const OVERNIGHT_HOURS = { mon: ['18:00', '02:00'] };
const SPLIT_AT_MIDNIGHT_HOURS = { mon: ['18:00', '24:00'], tue: ['00:00', '02:00'] };
const LUNCH_BREAK_HOURS = { mon: ['10:00', '14:00', '16:30', '20:00'] };

function formatStatus(
  hours,
  localTime,
  { uses24HourClock = true, format = formatOpenStatus } = {},
) {
  const now = new Date(localTime);

  return format(getOpenStatus(JSON.stringify(hours), now), { now, uses24HourClock });
}

describe.each([
  ['one range', OVERNIGHT_HOURS],
  ['two ranges that meet at midnight', SPLIT_AT_MIDNIGHT_HOURS],
])('Monday 18:00–02:00 as %s', (_form, hours) => {
  it.each([`${MONDAY}T22:00`, `${TUESDAY}T01:00`])('is open until 02:00 at %s', (localTime) => {
    expect(formatStatus(hours, localTime)).toBe('Open until 02:00');
  });

  it('is closed from 02:00', () => {
    expect(formatStatus(hours, `${TUESDAY}T02:00`)).toBe('Closed · opens Mon 18:00');
  });
});

it('carries Sunday night into Monday', () => {
  expect(formatStatus({ sun: ['20:00', '03:00'] }, `${MONDAY}T01:00`)).toBe('Open until 03:00');
});

it('names the next opening during a break', () => {
  expect(formatStatus(LUNCH_BREAK_HOURS, `${MONDAY}T15:00`)).toBe('Closed · opens 16:30');
});

it('names an opening on the next day', () => {
  expect(formatStatus({ tue: ['08:00', '12:00'] }, `${MONDAY}T15:00`)).toBe(
    'Closed · opens tomorrow 08:00',
  );
});

it('warns shortly before closing', () => {
  expect(formatStatus(LUNCH_BREAK_HOURS, `${MONDAY}T13:30`)).toBe('Closes soon · 14:00');
});

it('recognizes a place that never closes', () => {
  const hours = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, ['00:00', '24:00']]));

  expect(formatStatus(hours, `${MONDAY}T23:50`)).toBe('Open 24 hours');
});

it('follows the 12-hour setting', () => {
  expect(formatStatus(LUNCH_BREAK_HOURS, `${MONDAY}T11:00`, { uses24HourClock: false })).toBe(
    'Open until 2:00 PM',
  );
});

it.each([
  [`${MONDAY}T15:00`, 'Closed until 16:30'],
  [`${TUESDAY}T15:00`, 'Closed until Mon'],
])('shortens the closed label at %s to "%s"', (localTime, expectedLabel) => {
  expect(formatStatus(LUNCH_BREAK_HOURS, localTime, { format: formatShortOpenStatus })).toBe(
    expectedLabel,
  );
});

it.each([
  null,
  '',
  'Mo-Fr 9-5',
  '[]',
  'null',
  '{"mon":["08:00"]}',
  '{"mon":["8am","25:00"]}',
  '{"monday":["08:00","18:00"]}',
])('treats hoursJson %p as unknown', (hoursJson) => {
  expect(getOpenStatus(hoursJson, new Date(`${MONDAY}T12:00`))).toEqual({ state: 'unknown' });
});
