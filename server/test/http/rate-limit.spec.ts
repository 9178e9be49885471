import { it } from '../support/app-fixture.js';

const REVERSE_PATH = '/places/reverse?lat=0&lng=0';
const SEARCH_PATH = '/places/search?q=cafe&bbox=0,0,1,1';

describe('rate limiting', () => {
  it.for([REVERSE_PATH, SEARCH_PATH])(
    'answers 429 past the limit on %s',
    async (path, { startApp }) => {
      const { http } = await startApp({ RATE_LIMIT_PER_MINUTE: '1' });
      await http.get(path).expect(200);

      const response = await http.get(path);

      expect(response.status).toBe(429);
      expect(response.body.code).toBe('too_many_requests');
      expect(response.headers).toHaveProperty('retry-after');
    },
  );

  it('ignores X-Forwarded-For when no proxy is configured', async ({ startApp }) => {
    const { http } = await startApp({ RATE_LIMIT_PER_MINUTE: '1' });
    await http.get(REVERSE_PATH).set('X-Forwarded-For', '192.0.2.1');

    const response = await http.get(REVERSE_PATH).set('X-Forwarded-For', '192.0.2.2');

    expect(response.status).toBe(429);
  });

  it('counts the clients behind a trusted proxy separately', async ({ startApp }) => {
    const { http } = await startApp({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' });
    await http.get(REVERSE_PATH).set('X-Forwarded-For', '192.0.2.1');

    const response = await http.get(REVERSE_PATH).set('X-Forwarded-For', '192.0.2.2');

    expect(response.status).toBe(200);
  });

  it('exempts the health route', async ({ startApp }) => {
    const { http } = await startApp({ RATE_LIMIT_PER_MINUTE: '1' });
    await http.get('/health');

    const response = await http.get('/health');

    expect(response.status).toBe(200);
  });
});
