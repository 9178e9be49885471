import { inspect } from 'node:util';

import { Logger } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { it } from '../support/app-fixture.js';
import { createTestApp } from '../support/test-app.js';
import { createTestDatabase } from '../support/test-database.js';

const VALID_PATHS = [
  '/places/reverse?lat=12.3456&lng=12.3456',
  '/places/search?q=secret&bbox=12.3456,12.3456,13,13',
];

describe('places validation', () => {
  it.for([
    ['reverse?lng=0', 'lat'],
    ['reverse?lat=&lng=0', 'lat'],
    ['reverse?lat=91&lng=0', 'lat'],
    ['reverse?lat=0&lng=east', 'lng'],
    ['reverse?lat=0&lng=Infinity', 'lng'],
    ['reverse?lat=0&lng=1&lng=2', 'lng'],
    ['search?q=lune', 'bbox'],
    ['search?q=lune&bbox=0,0,1', 'bbox'],
    ['search?q=lune&bbox=,,,', 'bbox'],
    ['search?q=lune&bbox=0,1,1,0', 'bbox'],
    ['search?q=lune&bbox=0,0,181,1', 'bbox'],
    ['search?category=zoo&bbox=0,0,1,1', 'category'],
    ['search?bbox=0,0,1,1', 'q'],
    ['search?q=%20&bbox=0,0,1,1', 'q'],
    [`search?q=${'a'.repeat(81)}&bbox=0,0,1,1`, 'q'],
  ])('answers %s with a 400 that names %s', async ([path, parameter], { http }) => {
    const response = await http.get(`/places/${path}`);

    expect(response.status).toBe(400);
    expect(response.body).toEqual({
      code: 'validation_failed',
      message: expect.stringMatching(`^${parameter}[:.]`),
    });
  });
});

describe('search timeout', () => {
  it('answers search_timeout instead of a partial result', async ({ database, startApp }) => {
    const { http } = await startApp({ PLACE_SEARCH_TIMEOUT_MS: '50' });

    const response = await database.transaction(async (transaction) => {
      await transaction.execute(sql`LOCK TABLE osm_place`);

      return http.get('/places/search?q=zz&bbox=0,0,1,1');
    });

    expect(response.status).toBe(422);
    expect(response.body.code).toBe('search_timeout');
  });
});

describe('places privacy', () => {
  it.for(VALID_PATHS)('forbids caching %s', async (path, { http }) => {
    const response = await http.get(path);

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it.for(VALID_PATHS)(
    'logs a failure of %s without its parameters',
    async (path, { onTestFinished }) => {
      const databaseUrl = await createTestDatabase({ isMigrated: false });
      const { http, close } = await createTestApp({ variables: { DATABASE_URL: databaseUrl } });
      const logError = vi.spyOn(Logger.prototype, 'error').mockReturnValue();
      onTestFinished(() => close());
      onTestFinished(() => logError.mockRestore());

      await http
        .get(path)
        .expect(500, { code: 'internal_server_error', message: 'Internal server error' });

      const log = inspect(logError.mock.calls, { depth: null });
      expect(log).toContain('relation "osm_place" does not exist');
      expect(log).not.toMatch(/secret|12\.34/);
    },
  );
});
