import { buildAddressRow, buildPlaceRow } from '../../../src/places/import/tag-mapping.js';
import { buildCafe, buildFeature } from '../../support/osm-features.js';

describe('buildPlaceRow', () => {
  it.each([
    [{ amenity: 'cafe' }, ['cafe']],
    [{ amenity: 'restaurant' }, ['restaurant']],
    [{ amenity: 'food_court' }, ['fast_food']],
    [{ amenity: 'pub' }, ['bar']],
    [{ shop: 'bakery' }, ['bakery']],
    [{ amenity: 'ice_cream' }, ['dessert']],
    [{ leisure: 'park' }, ['park']],
    [{ tourism: 'museum' }, ['culture']],
    [{ amenity: 'theatre' }, ['culture']],
    [{ amenity: 'cafe', shop: 'bakery' }, ['cafe', 'bakery']],
    [{ amenity: 'cafe; bar' }, ['cafe', 'bar']],
  ])('maps %j to %j', (tags, expectedCategories) => {
    const row = buildPlaceRow(buildFeature({ ...tags, name: 'Lune' }));

    expect(row?.categories).toEqual(expectedCategories);
  });

  it.each([{ amenity: 'cafe' }, { amenity: 'cafe', name: ' ' }, { amenity: 'bank', name: 'Lune' }])(
    'ignores %j',
    (tags) => {
      expect(buildPlaceRow(buildFeature(tags))).toBeNull();
    },
  );

  it('truncates a name to 80 characters without splitting an emoji', () => {
    const row = buildPlaceRow(buildCafe(`${'a'.repeat(79)}🍜`));

    expect(row?.name).toBe('a'.repeat(79));
  });
});

describe('buildAddressRow', () => {
  it.each([
    [{ 'addr:housenumber': '4', 'addr:street': 'Rue Ex' }, '4 Rue Ex'],
    [{ 'addr:housenumber': '4', 'addr:place': 'Old Market' }, '4 Old Market'],
    [{ 'addr:street': 'Rue Ex' }, 'Rue Ex'],
  ])('formats %j as %s', (tags, expectedAddress) => {
    expect(buildAddressRow(buildFeature(tags))?.address).toBe(expectedAddress);
  });

  it('ignores a house number without a street', () => {
    expect(buildAddressRow(buildFeature({ 'addr:housenumber': '4' }))).toBeNull();
  });
});
