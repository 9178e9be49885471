import { seedDemoCity } from '../../dev/demo-city/seed-demo-city.js';
import { it } from '../support/app-fixture.js';
import { searchNames } from '../support/search-names.js';

describe('seedDemoCity', () => {
  it(
    'makes the restaurants of Montevideo searchable',
    { timeout: 120_000 },
    async ({ database, http }) => {
      await seedDemoCity(database);

      const names = await searchNames(http, {
        category: 'restaurant',
        bbox: '-56.22,-34.93,-56.12,-34.88',
      });

      expect(names).toHaveLength(50);
    },
  );
});
