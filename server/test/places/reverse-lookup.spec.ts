import { saveFeatures } from '../../src/places/import/save-features.js';
import { it } from '../support/app-fixture.js';
import { buildCafe, buildFeature, CENTER, getOffsetPoint } from '../support/osm-features.js';

const ADDRESS_TAGS = { 'addr:housenumber': '4', 'addr:street': 'Rue Ex' };
const EMPTY_RESULT = { name: null, address: null, providerId: null, hours: null };

describe('GET /places/reverse', () => {
  it('returns the name, address, providerId and hours of a place', async ({ database, http }) => {
    const cafe = buildFeature({
      ...ADDRESS_TAGS,
      amenity: 'cafe',
      name: 'Café Lune',
      opening_hours: 'Mo 08:00-18:00',
    });
    await saveFeatures(database, [cafe]);

    const response = await http.get('/places/reverse').query(CENTER);

    expect(response.body).toEqual({
      name: 'Café Lune',
      address: '4 Rue Ex',
      providerId: cafe.providerId,
      hours: { mon: ['08:00', '18:00'] },
    });
  });

  it('chooses the nearest place in meters, not in degrees', async ({ database, http }) => {
    await saveFeatures(database, [
      buildCafe('North', getOffsetPoint({ northM: 30 })),
      buildCafe('East', getOffsetPoint({ eastM: 20 })),
    ]);

    const response = await http.get('/places/reverse').query(CENTER);

    expect(response.body.name).toBe('East');
  });

  it.for([
    { northM: 0, eastM: 49, expectedName: 'Lune' },
    { northM: 0, eastM: 51, expectedName: null },
    { northM: 40, eastM: 40, expectedName: null },
  ])(
    'returns the name $expectedName from $northM m north and $eastM m east',
    async ({ expectedName, ...offset }, { database, http }) => {
      await saveFeatures(database, [buildCafe('Lune', getOffsetPoint(offset))]);

      const response = await http.get('/places/reverse').query(CENTER);

      expect(response.body.name).toBe(expectedName);
    },
  );

  it('returns only the nearest address when no place is near', async ({ database, http }) => {
    await saveFeatures(database, [
      buildFeature({ 'addr:street': 'Far Street' }, getOffsetPoint({ northM: 150 })),
      buildFeature(ADDRESS_TAGS, getOffsetPoint({ eastM: 100 })),
    ]);

    const response = await http.get('/places/reverse').query(CENTER);

    expect(response.body).toEqual({ ...EMPTY_RESULT, address: '4 Rue Ex' });
  });

  it('gives a place without an address the nearest one', async ({ database, http }) => {
    await saveFeatures(database, [
      buildCafe('Lune'),
      buildFeature(ADDRESS_TAGS, getOffsetPoint({ eastM: 10 })),
    ]);

    const response = await http.get('/places/reverse').query(CENTER);

    expect(response.body).toMatchObject({ name: 'Lune', address: '4 Rue Ex' });
  });

  it('returns nulls when the nearest address is over 250 m away', async ({ database, http }) => {
    await saveFeatures(database, [buildFeature(ADDRESS_TAGS, getOffsetPoint({ eastM: 251 }))]);

    const response = await http.get('/places/reverse').query(CENTER);

    expect(response.body).toEqual(EMPTY_RESULT);
  });

  it.for([
    {
      boundary: 'antimeridian',
      place: { lat: -16.5, lng: -179.9999 },
      center: { lat: -16.5, lng: 179.9999 },
    },
    { boundary: 'pole', place: { lat: -89.9999, lng: 90 }, center: { lat: -89.9999, lng: -90 } },
  ])('finds a place across the $boundary', async ({ place, center }, { database, http }) => {
    await saveFeatures(database, [buildCafe('Lune', place)]);

    const response = await http.get('/places/reverse').query(center);

    expect(response.body.name).toBe('Lune');
  });
});
