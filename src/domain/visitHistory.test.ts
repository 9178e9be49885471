import { buildEntry, buildPlace, buildVisit, TEST_TODAY } from '../../test/support/builders';
import { createPlaceEntry } from './placeEntry';
import { countVisitsByMonth, getUsualGapDays, getVisitDays } from './visitHistory';

function buildVisitDays(visitedDaysAgo: number[]) {
  return getVisitDays(buildEntry({ visitedDaysAgo }));
}

it('lists the newest date first', () => {
  expect(buildVisitDays([5, 0, 9]).map(({ date }) => date)).toEqual([
    '2027-01-09',
    '2027-01-04',
    '2026-12-31',
  ]);
});

it('merges the visits of one date', () => {
  expect(buildVisitDays([2, 2]).map(({ visits }) => visits.length)).toEqual([2]);
});

it('omits deleted visits', () => {
  expect(getVisitDays(createPlaceEntry(buildPlace(), [buildVisit({ deletedAt: 1 })]))).toEqual([]);
});

it('ignores one long absence in the usual gap', () => {
  expect(getUsualGapDays(buildVisitDays([0, 7, 14, 300]))).toBe(7);
});

it('has no usual gap after a single visit', () => {
  expect(getUsualGapDays(buildVisitDays([3]))).toBeNull();
});

it('counts visits per month, empty months included', () => {
  expect(countVisitsByMonth(buildVisitDays([0, 1, 45]), TEST_TODAY, 3)).toEqual([
    { month: '2026-11', visitCount: 1 },
    { month: '2026-12', visitCount: 0 },
    { month: '2027-01', visitCount: 2 },
  ]);
});
