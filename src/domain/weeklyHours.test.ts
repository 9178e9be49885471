import * as fc from 'fast-check';

import { buildPlace, buildPlaceStatus } from '../../test/support/builders';
import { getOpenStatus } from './openingHours';
import { excludeClosedPlaces } from './placeFilter';
import { parseWeeklyHours, WEEKDAYS } from './weeklyHours';

const timeArbitrary = fc.nat(24).map((hour) => `${hour}:00`);
const dayArbitrary = fc
  .array(fc.tuple(timeArbitrary, timeArbitrary), { maxLength: 2 })
  .map((ranges) => ranges.flat());
const hoursJsonArbitrary = fc
  .dictionary(fc.constantFrom(...WEEKDAYS), dayArbitrary)
  .map((hours) => JSON.stringify(hours));
const instantArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 7 }), fc.nat(23), fc.constantFrom(0, 59))
  .map(([day, hour, minute]) => new Date(2027, 0, day, hour, minute));

it('parses several ranges a day, the last one overnight', () => {
  const tuesday = [
    { start: 540, end: 840 },
    { start: 1080, end: 1560 },
  ];

  expect(parseWeeklyHours('{"tue":["9:00","14:00","18:00","02:00"]}')).toEqual([
    [],
    tuesday,
    [],
    [],
    [],
    [],
    [],
  ]);
});

it.each([
  'Mo-Fr 08:00-18:00',
  'null',
  '[]',
  '7',
  '{"monday":["08:00","18:00"]}',
  '{"mon":"08:00-18:00"}',
  '{"mon":["08:00"]}',
  '{"mon":["08:00","24:01"]}',
  '{"mon":[8,18]}',
])('returns null for %s', (hoursJson) => {
  expect(parseWeeklyHours(hoursJson)).toBeNull();
});

it('hides a place from "Open now" exactly while its status is closed', () => {
  fc.assert(
    fc.property(hoursJsonArbitrary, fc.array(instantArbitrary), (hoursJson, instants) => {
      const statuses = [buildPlaceStatus({ place: buildPlace({ hoursJson }) })];

      expect(instants.map((now) => excludeClosedPlaces(statuses, now).length === 0)).toEqual(
        instants.map((now) => getOpenStatus(hoursJson, now).state === 'closed'),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
