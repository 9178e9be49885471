// Lets the app's integration tests, which have no PostgreSQL client, remove their database.
import { dropDatabase } from './database-admin.js';

const [databaseUrl] = process.argv.slice(2);
if (!databaseUrl) {
  throw new Error('Usage: drop-database.ts DATABASE_URL');
}

await dropDatabase(databaseUrl);
