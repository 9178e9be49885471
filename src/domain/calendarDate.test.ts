import { evaluateInTimeZone } from '../../test/support/evaluateInTimeZone';
import { addDays, isCalendarDate } from './calendarDate';

it.each([
  ['America/Los_Angeles', '2026-04-17T20:00-07:00', '2026-04-17'],
  ['Asia/Tokyo', '2026-02-21T00:30+09:00', '2026-02-21'],
])('in %s, dates the instant %s as %s', (timeZone, instant, expectedDate) => {
  expect(evaluateInTimeZone(timeZone, `toCalendarDate(new Date('${instant}'))`)).toBe(expectedDate);
});

it.each(['2027-02-30', '2027-1-9', '2027-01-09T12:00', ''])(
  'rejects "%s" as a calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

it('adds days across a year boundary', () => {
  expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
});
