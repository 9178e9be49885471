import { parsePosition, parsePositionText } from './position';

it.each([
  '-34.91',
  '-34,91',
  '−34.91',
  '-3.491E+01',
  '(34.91)',
  '34.91-',
  '-３４.９１',
  '34.91° S',
  'S34.91',
  `34°54'36"S`,
  '34º 54′ 36″ S',
])('reads the latitude %s', (text) => {
  expect(parsePosition(text, '1')?.lat).toBeCloseTo(-34.91, 8);
});

it.each(['about 34', '0x10', '1,234,567', 'Infinity'])('reads no number from %s', (text) => {
  expect(parsePosition(text, '1')?.lat).toBeNaN();
});

it('accepts a position on the equator', () => {
  expect(parsePosition('0', '32.5')).toEqual({ lat: 0, lng: 32.5 });
});

it('reads no position from an address', () => {
  expect(parsePositionText('12 Elm Row, Leith')).toBeNull();
});

it.each([
  'https://maps.google.com/?q=42.3,-71.12',
  'https://www.google.com/maps/search/?api=1&query=42.3%2C-71.12',
  'https://www.google.com/maps/search/42.3,+-71.12',
  'https://www.google.com/maps/place/Sur/@42.3,-71.12,17z',
  'geo:42.3,-71.12',
  '(42.3, -71.12)',
])('reads the position in %s', (text) => {
  expect(parsePositionText(text)).toEqual({ lat: 42.3, lng: -71.12 });
});

it('prefers the position of the place to the center of the viewport', () => {
  const url = 'https://www.google.com/maps/place/Sur/@42.0,-71.0,15z/data=!8m2!3d42.3!4d-71.12';

  expect(parsePositionText(url)).toEqual({ lat: 42.3, lng: -71.12 });
});

it('reads no position from a query that is a street address', () => {
  expect(parsePositionText('https://maps.google.com/?q=12,+5th+Avenue')).toBeNull();
});
