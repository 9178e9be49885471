import { parseConfig } from '../../config/parse-config.js';
import { databaseConfigSchema } from '../../database/database.config.js';
import { runImportCommand } from './import-command.js';

await runImportCommand(() => parseConfig(databaseConfigSchema, process.env).DATABASE_URL);
