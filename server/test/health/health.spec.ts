import { dropDatabase } from '../../dev/database-admin.js';
import { createTestApp, type TestApp } from '../support/test-app.js';

describe('GET /health', () => {
  let testApp: TestApp;

  beforeEach(async () => {
    testApp = await createTestApp();
  });
  afterEach(() => testApp.close());

  it('answers ok while the database is reachable', async () => {
    const response = await testApp.http.get('/health');

    expect(response.status).toBe(200);
    expect(response.body).toEqual({ status: 'ok' });
  });

  it('answers 503 when the database is unreachable', async () => {
    await dropDatabase(testApp.config.DATABASE_URL);

    const response = await testApp.http.get('/health');

    expect(response.status).toBe(503);
    expect(response.body.code).toBe('database_unavailable');
  });
});
