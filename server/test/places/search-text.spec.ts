import { saveFeatures } from '../../src/places/import/save-features.js';
import { it } from '../support/app-fixture.js';
import { buildCafe, buildFeature } from '../support/osm-features.js';
import { CONTINENT_BBOX, DISTRICT_BBOX, searchNames } from '../support/search-names.js';

const MATCHES = [
  ['krahenfuss', 'Krähenfuß'],
  ['CAFE', 'Café'],
  ['кофе', 'Кофе'],
  ['食堂', '山田食堂'],
  ['식당', '서울식당'],
  ['ﾗｰﾒﾝ', 'ラーメン'],
  ['مطعم', 'مَطْعَم'],
  ['ΚΗΠΟΣ', 'Κήπος'],
  ['lodz', 'Łódź'],
  ['ＳＵＳＨＩ', 'Sushi'],
  ['100%', '100% Vegan'],
  ['_', 'Snack_Bar'],
  ['\\', 'Back\\Room'],
  ["o'neill", 'O’Neill'],
  ['oneill', 'O’Neill'],
  ['st john', 'St. John'],
  ['chao now', 'Chao! Now'],
  ['prêt-à-manger', 'Pret A Manger'],
  ['pizza express', 'PizzaExpress'],
  ['  1000   lakes ', '1000 Lakes'],
];
const NAMES = [...new Set(MATCHES.map(([, name]) => name))];

describe.each([
  ['district', DISTRICT_BBOX],
  ['continent', CONTINENT_BBOX],
])('search text in a %s view', (_view, bbox) => {
  it.for(MATCHES)('%s finds only %s', async ([searchText, expectedName], { database, http }) => {
    const cafes = NAMES.map((name) => buildCafe(name));
    await saveFeatures(database, cafes);

    expect(await searchNames(http, { q: searchText, bbox })).toEqual([expectedName]);
  });
});

describe('search text', () => {
  it('finds a place by its English name', async ({ database, http }) => {
    await saveFeatures(database, [
      buildFeature({ amenity: 'cafe', name: 'Луна', 'name:en': 'Moon' }),
    ]);

    expect(await searchNames(http, { q: 'moon' })).toEqual(['Луна']);
  });

  it('distinguishes voiced kana from unvoiced kana', async ({ database, http }) => {
    await saveFeatures(database, [buildCafe('パン'), buildCafe('ハンバーグ')]);

    expect(await searchNames(http, { q: 'パン' })).toEqual(['パン']);
  });

  it.for(['\u0000', '\u0301'])('finds nothing for %j', async (searchText, { database, http }) => {
    await saveFeatures(database, [buildCafe('Café')]);

    expect(await searchNames(http, { q: searchText })).toEqual([]);
  });
});
