import { saveFeatures } from '../../src/places/import/save-features.js';
import { MAX_NAME_MATCH_COUNT } from '../../src/places/place-search.repository.js';
import { it } from '../support/app-fixture.js';
import { buildCafe, buildFeature, CENTER, getOffsetPoint } from '../support/osm-features.js';
import { CONTINENT_BBOX, DISTRICT_BBOX, searchNames } from '../support/search-names.js';

describe('GET /places/search', () => {
  it('returns a plain list of results', async ({ database, http }) => {
    const cafe = buildFeature({
      amenity: 'cafe',
      name: 'Café Lune',
      'addr:housenumber': '4',
      'addr:street': 'Rue Ex',
      opening_hours: 'Mo 08:00-18:00',
    });
    await saveFeatures(database, [cafe]);

    const response = await http.get('/places/search').query({ q: 'lune', bbox: DISTRICT_BBOX });

    expect(response.body).toEqual([
      {
        ...CENTER,
        category: 'cafe',
        providerId: cafe.providerId,
        name: 'Café Lune',
        address: '4 Rue Ex',
        hours: { mon: ['08:00', '18:00'] },
      },
    ]);
  });

  it('filters by category', async ({ database, http }) => {
    await saveFeatures(database, [
      buildCafe('Lune'),
      buildFeature({ amenity: 'pub', name: 'Crown' }),
    ]);

    expect(await searchNames(http, { category: 'bar' })).toEqual(['Crown']);
  });

  it.for([DISTRICT_BBOX, CONTINENT_BBOX])(
    'requires both name and category to match in %s',
    async (bbox, { database, http }) => {
      await saveFeatures(database, [
        buildCafe('Crown Café'),
        buildCafe('Lune'),
        buildFeature({ amenity: 'pub', name: 'Crown' }),
      ]);

      expect(await searchNames(http, { q: 'crown', category: 'cafe', bbox })).toEqual([
        'Crown Café',
      ]);
    },
  );

  it.for([
    { q: '', category: 'cafe' },
    { q: 'lune', category: '' },
  ])('ignores the empty parameter in %j', async (query, { database, http }) => {
    await saveFeatures(database, [buildCafe('Lune')]);

    expect(await searchNames(http, query)).toEqual(['Lune']);
  });

  it('returns the places up to the corners of bbox, and none outside', async ({
    database,
    http,
  }) => {
    await saveFeatures(database, [
      buildCafe('Corner', { lat: 60.01, lng: 25.02 }),
      buildCafe('Outside', { lat: 60.0101, lng: 25 }),
    ]);

    expect(await searchNames(http, { category: 'cafe' })).toEqual(['Corner']);
  });

  it('orders by meters from the center, not by degrees', async ({ database, http }) => {
    await saveFeatures(database, [
      buildCafe('North', getOffsetPoint({ northM: 300 })),
      buildCafe('East', getOffsetPoint({ eastM: 200 })),
    ]);

    expect(await searchNames(http, { category: 'cafe' })).toEqual(['East', 'North']);
  });

  it('searches a bbox that crosses the antimeridian', async ({ database, http }) => {
    await saveFeatures(database, [
      buildCafe('East', { lat: -16.6, lng: -179.9 }),
      buildCafe('West', { lat: -16.5, lng: 179.9 }),
      buildCafe('Greenwich', { lat: -16.5, lng: 0 }),
    ]);

    expect(await searchNames(http, { category: 'cafe', bbox: '179,-17,-179,-16' })).toEqual([
      'West',
      'East',
    ]);
  });

  it('reaches the antipode in a view of the whole world', async ({ database, http }) => {
    await saveFeatures(database, [buildCafe('Antipode', { lat: 0, lng: 180 })]);

    expect(await searchNames(http, { category: 'cafe', bbox: '-180,-90,180,90' })).toEqual([
      'Antipode',
    ]);
  });

  it.for([
    { matchCount: 60, nearestM: 0 },
    { matchCount: 60, nearestM: 500_000 },
    { matchCount: MAX_NAME_MATCH_COUNT + 60, nearestM: 500_000 },
  ])(
    'returns the nearest 50 of $matchCount matches that start $nearestM m away',
    async ({ matchCount, nearestM }, { database, http }) => {
      const cafes = Array.from({ length: matchCount }, (_element, index) =>
        buildCafe(`Lune ${index}`, getOffsetPoint({ northM: nearestM + index * 100 })),
      );
      await saveFeatures(database, cafes.toReversed());

      const names = await searchNames(http, { q: 'lune', bbox: CONTINENT_BBOX });

      expect(names).toEqual(cafes.slice(0, 50).map(({ tags }) => tags.name));
    },
  );
});
