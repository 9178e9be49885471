import { formatDistance } from './formatDistance';

it.each([
  [0, '0 m'],
  [244, '240 m'],
  [994, '990 m'],
  [995, '1 km'],
  [1260, '1.3 km'],
  [9960, '10 km'],
  [12_400, '12 km'],
  [10_950_000, '10,950 km'],
])('formats %d meters in km as %s', (meters, expected) => {
  expect(formatDistance(meters, 'km')).toBe(expected);
});

it.each([
  [0, '0 ft'],
  [30, '100 ft'],
  [160, '520 ft'],
  [161, '0.1 mi'],
  [1609, '1 mi'],
  [20_000, '12 mi'],
  [10_950_000, '6,804 mi'],
])('formats %d meters in mi as %s', (meters, expected) => {
  expect(formatDistance(meters, 'mi')).toBe(expected);
});
