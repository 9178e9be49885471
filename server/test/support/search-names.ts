import type { SearchResult } from '../../src/places/places.schemas.js';
import type { TestApp } from './test-app.js';

// Both boxes surround CENTER. A district is searched in one query, a continent in several steps.
export const DISTRICT_BBOX = '24.98,59.99,25.02,60.01';
export const CONTINENT_BBOX = '-5,45,55,75';

export async function searchNames(http: TestApp['http'], query: Record<string, string>) {
  const response = await http
    .get('/places/search')
    .query({ bbox: DISTRICT_BBOX, ...query })
    .expect(200);

  return response.body.map((result: SearchResult) => result.name);
}
