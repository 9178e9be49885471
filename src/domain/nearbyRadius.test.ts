import { formatDistance } from '../i18n/formatDistance';
import { findClosestRadiusPreset, listRadiusOptions } from './nearbyRadius';

it('offers 200 m to 10 km', () => {
  expect(listRadiusOptions(1000, 'km')).toEqual([200, 500, 1000, 2000, 5000, 10_000]);
});

it('offers round values in miles', () => {
  const labels = listRadiusOptions(1609, 'mi').map((meters) => formatDistance(meters, 'mi'));

  expect(labels).toEqual(['0.2 mi', '0.3 mi', '0.6 mi', '1 mi', '3 mi', '6 mi']);
});

it('offers a radius that is no preset in place of the closest preset', () => {
  expect(listRadiusOptions(800, 'km')).toEqual([200, 500, 800, 2000, 5000, 10_000]);
});

it.each(listRadiusOptions(1000, 'km'))(
  'returns to %d m after a change to miles and back',
  (meters) => {
    expect(findClosestRadiusPreset(findClosestRadiusPreset(meters, 'mi'), 'km')).toBe(meters);
  },
);
