import { buildPlace, buildPlaceStatus, TEST_NOW } from '../../test/support/builders';
import { excludeClosedPlaces, filterByText } from './placeFilter';

function buildStatuses(overrides) {
  return [buildPlaceStatus({ place: buildPlace(overrides) })];
}

it.each([
  ['krahenfuss', 'Krähenfuß'],
  ['CAFE', 'Café'],
  ['кофе', 'Кофе'],
  ['食堂', '山田食堂'],
  ["o'neill", 'O’Neill'],
  ['100%', '100% Arabica'],
  ['lune cafe', 'Café Lune'],
])('finds "%s" in the name %s', (query, name) => {
  expect(filterByText(buildStatuses({ name }), query)).toHaveLength(1);
});

it('finds text in a note', () => {
  expect(filterByText(buildStatuses({ note: 'Try the cardamom bun' }), 'cardamom')).toHaveLength(1);
});

it('treats pattern characters as text', () => {
  expect(filterByText(buildStatuses({ name: 'Café Lune' }), '.*')).toEqual([]);
});

it.each([
  ['keeps an open place', '{"sat":["08:00","18:00"]}', 1],
  ['keeps a place with unknown hours', null, 1],
  ['excludes a closed place', '{"sat":["18:00","23:00"]}', 0],
])('%s', (_behavior, hoursJson, expectedCount) => {
  expect(excludeClosedPlaces(buildStatuses({ hoursJson }), new Date(TEST_NOW))).toHaveLength(
    expectedCount,
  );
});
