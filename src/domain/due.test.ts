import { evaluateInTimeZone } from '../../test/support/evaluateInTimeZone';
import { getDaysSince, getDueHue, getDueRatio, getDueState } from './due';

describe('getDaysSince', () => {
  it('returns 0 until the end of the visit date', () => {
    expect(getDaysSince('2027-01-09', new Date(2027, 0, 9, 23, 59))).toBe(0);
  });

  it('returns 1 from midnight', () => {
    expect(getDaysSince('2027-01-09', new Date(2027, 0, 10, 0, 0))).toBe(1);
  });

  it('counts the 23-hour day of a daylight saving change as one day', () => {
    const expression = `getDaysSince('2026-03-08', new Date('2026-03-09T00:30-04:00'))`;

    expect(evaluateInTimeZone('America/New_York', expression)).toBe(1);
  });

  it('counts a leap day', () => {
    expect(getDaysSince('2028-02-28', new Date(2028, 2, 1))).toBe(2);
  });

  it('returns 0 for a visit dated tomorrow', () => {
    expect(getDaysSince('2027-01-10', new Date(2027, 0, 9))).toBe(0);
  });
});

describe('getDueRatio', () => {
  it('does not clamp an overdue ratio', () => {
    expect(getDueRatio(30, 10)).toBe(3);
  });

  it('returns Infinity for a never-visited place', () => {
    expect(getDueRatio(null, 10)).toBe(Infinity);
  });
});

it.each([
  [0, 0],
  [0.5, 60],
  [1, 120],
  [3, 120],
])('maps ratio %d to hue %d', (dueRatio, expectedHue) => {
  expect(getDueHue(dueRatio)).toBe(expectedHue);
});

it.each([
  [0.99, 'notYet'],
  [1, 'due'],
  [Infinity, 'neverVisited'],
])('maps ratio %d to state %s', (dueRatio, expectedState) => {
  expect(getDueState(dueRatio)).toBe(expectedState);
});
