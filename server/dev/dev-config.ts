import { type AppConfig, appConfigSchema } from '../src/config/app.config.js';
import { parseConfig } from '../src/config/parse-config.js';

const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/verdue_dev',
  // Every local client shares the loopback address.
  RATE_LIMIT_PER_MINUTE: '100000',
  SESSION_SECRET: 'session-secret-for-development-only',
};

/** The settings of the dev server, tests and benchmarks. */
export function getDevConfig(overrides: NodeJS.ProcessEnv = {}): AppConfig {
  return parseConfig(appConfigSchema, { ...DEV_DEFAULTS, ...process.env, ...overrides });
}
