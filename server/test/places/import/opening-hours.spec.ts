import { parseOpeningHours } from '../../../src/places/import/opening-hours.js';

const ALL_DAY = ['00:00', '24:00'];

describe('parseOpeningHours', () => {
  it.each([
    ['Mo 08:00-18:00', { mon: ['08:00', '18:00'] }],
    ['Tu 11:00-14:00,18:00-24:00', { tue: ['11:00', '14:00', '18:00', '24:00'] }],
    ['Mo-We 09:30-17:00; Tu off', { mon: ['09:30', '17:00'], wed: ['09:30', '17:00'] }],
    ['Mo 12:00-00:00', { mon: ['12:00', '24:00'] }],
    ['Mo 18:00-02:00', { mon: ['18:00', '02:00'] }],
    ['Su 18:00-02:00', { sun: ['18:00', '02:00'] }],
    ['Fr 18:00-26:00', { fri: ['18:00', '02:00'] }],
    ['Fr 10:00-24:00; Sa 00:00-24:00', { fri: ['10:00', '24:00'], sat: ALL_DAY }],
    ['Fr 06:00-06:00', { fri: ['06:00', '24:00'], sat: ['00:00', '06:00'] }],
  ])('converts %s', (tagValue, expectedHours) => {
    expect(parseOpeningHours(tagValue)).toEqual(expectedHours);
  });

  it('converts 24/7 to seven whole days', () => {
    expect(Object.values(parseOpeningHours('24/7') ?? {})).toEqual(Array(7).fill(ALL_DAY));
  });

  it.each(['Su 13:00-21:00', 'Su off'])('keeps an overnight range before the rule %s', (rule) => {
    expect(parseOpeningHours(`Fr-Sa 10:00-03:00; ${rule}`)?.sat).toEqual(['10:00', '03:00']);
  });

  it('adds no overnight range to a day that a later rule closes', () => {
    expect(parseOpeningHours('Sa 10:00-03:00; Sa-Su off')).toEqual({});
  });

  it.each([
    ['a season', 'Jun-Aug 10:00-20:00'],
    ['public holidays', 'Mo-Fr 10:00-20:00; PH off'],
    ['the week of the month', 'Sa[1] 10:00-14:00'],
    ['daylight', 'sunrise-sunset'],
  ])('returns null for hours that depend on %s', (_dependency, tagValue) => {
    expect(parseOpeningHours(tagValue)).toBeNull();
  });

  it.each(['Mo-Fr 18:00+', '"by appointment"', 'ask the owner'])(
    'returns null for the indefinite value %s',
    (tagValue) => {
      expect(parseOpeningHours(tagValue)).toBeNull();
    },
  );
});
