import { isInBounds } from './isInBounds';

it.each([
  [179.9, true],
  [-179.9, true],
  [0, false],
])('for longitude %d in bounds across the antimeridian, is %s', (lng, expected) => {
  expect(isInBounds({ lat: -16.5, lng }, { west: 179, south: -17, east: -179, north: -16 })).toBe(
    expected,
  );
});

it('excludes a position north of the bounds', () => {
  expect(isInBounds({ lat: 2, lng: 0 }, { west: -1, south: -1, east: 1, north: 1 })).toBe(false);
});
