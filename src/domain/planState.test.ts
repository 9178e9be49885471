import { getPlanState, needsServerCheck } from './planState';

const NOW = 1_000;

it.each([
  ['none', null, 'none'],
  ['active', NOW + 1, 'active'],
  ['canceled', NOW + 1, 'canceled'],
  ['past_due', NOW + 1, 'pastDue'],
  ['active', NOW, 'unconfirmed'],
  ['canceled', NOW, 'ended'],
  ['past_due', NOW, 'onHold'],
] as const)('maps status %s with period end %s to %s', (status, currentPeriodEnd, expected) => {
  expect(getPlanState({ status, currentPeriodEnd }, NOW)).toBe(expected);
});

it.each([
  { when: 'the period is running', currentPeriodEnd: NOW + 1, checkedAt: 0, expected: false },
  { when: 'the server was never asked', currentPeriodEnd: 500, checkedAt: 0, expected: true },
  {
    when: 'the period ended after the check',
    currentPeriodEnd: 500,
    checkedAt: 499,
    expected: true,
  },
  {
    when: 'the period had ended at the check',
    currentPeriodEnd: 500,
    checkedAt: 500,
    expected: false,
  },
])('needsServerCheck is $expected when $when', ({ currentPeriodEnd, checkedAt, expected }) => {
  expect(needsServerCheck({ status: 'active', currentPeriodEnd }, checkedAt, NOW)).toBe(expected);
});
