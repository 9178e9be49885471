import { parseUserCode } from './userCode';

it('ignores case, spaces and dashes', () => {
  expect(parseUserCode(' k7qm-4xpd ')).toBe('K7QM4XPD');
});

it.each(['', 'K7QM4XP', 'K7QM4XPDA', 'K7QM4XP0'])('rejects "%s"', (text) => {
  expect(parseUserCode(text)).toBeNull();
});
