import { buildPlace } from '../../test/support/builders';
import { getPositionNorth } from '../../test/support/getPositionNorth';
import { PlaceIndex } from './placeMatching';

const savedPlace = buildPlace({ name: 'Café Lune', providerId: 'n1' });
const index = new PlaceIndex([savedPlace]);

it('matches the same providerId at any distance', () => {
  expect(index.findMatch({ name: 'Renamed', providerId: 'n1', ...getPositionNorth(500) })).toBe(
    savedPlace,
  );
});

it('matches the same name within 25 m, ignoring case and accents', () => {
  expect(index.findMatch({ name: 'CAFE LUNE', ...getPositionNorth(24) })).toBe(savedPlace);
});

it('does not match the same name beyond 25 m', () => {
  expect(index.findMatch({ name: 'Café Lune', ...getPositionNorth(26) })).toBeUndefined();
});

it('does not match another name at the same position', () => {
  expect(index.findMatch({ name: 'Horno Sur', ...getPositionNorth(0) })).toBeUndefined();
});
