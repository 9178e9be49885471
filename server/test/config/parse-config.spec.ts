import { parseConfig } from '../../src/config/parse-config.js';
import { databaseConfigSchema } from '../../src/database/database.config.js';
import { httpConfigSchema } from '../../src/http/http.config.js';

describe('parseConfig', () => {
  it('names every missing and invalid variable in one error', () => {
    const schema = httpConfigSchema.and(databaseConfigSchema);

    expect(() => parseConfig(schema, { PORT: 'http', TRUSTED_PROXY_COUNT: '-1' })).toThrow(
      /PORT: .*\n.*TRUSTED_PROXY_COUNT: .*\n.*DATABASE_URL is missing/,
    );
  });

  it('omits an invalid value from the error, because it can hold a password', () => {
    expect(() =>
      parseConfig(databaseConfigSchema, { DATABASE_URL: 'mysql://user:secret@localhost' }),
    ).toThrow(/DATABASE_URL: must be a postgres:\/\/ URL$/);
  });

  it('uses the default for an empty variable', () => {
    expect(parseConfig(httpConfigSchema, { PORT: '' }).PORT).toBe(3000);
  });
});
