import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { unwrapQueryError } from '../../database/database-errors.js';
import { runWithDatabase } from '../../database/database.js';
import { migrateDatabase } from '../../database/migrate-database.js';
import { type ImportOptions, importOsmFile, type ImportSummary } from './import-osm-file.js';

const USAGE = 'Usage: npm run import:osm -- [--replace] FILE.osm.pbf';
const PROGRESS_STEP_PERCENT = 10;

export async function runImportCommand(
  getDatabaseUrl: () => string | Promise<string>,
): Promise<void> {
  try {
    const options = parseOptions();
    const databaseUrl = await getDatabaseUrl();
    const { host, pathname } = new URL(databaseUrl);
    console.log(`Importing ${options.filePath} into ${host}${pathname}`);

    await migrateDatabase(databaseUrl);
    printSummary(
      await runWithDatabase(databaseUrl, (database) => importOsmFile(database, options)),
    );
  } catch (error) {
    const cause = unwrapQueryError(error);

    console.error(cause instanceof Error && cause.message ? cause.message : cause);
    process.exitCode = 1;
  }
}

function parseOptions(): ImportOptions {
  const { values, positionals } = parseArgs({
    options: { replace: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }

  return {
    // npm runs scripts in the package's directory; INIT_CWD is where the command was typed.
    filePath: resolve(process.env.INIT_CWD ?? '.', positionals[0]),
    shouldReplace: values.replace,
    onProgress: createProgressPrinter(),
  };
}

function createProgressPrinter(): ImportOptions['onProgress'] {
  let previousLine = '';

  return (phase, progress) => {
    const percent = Math.floor((progress * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    const line = `${phase}: ${percent}%`;

    if (line !== previousLine) {
      console.log(line);
      previousLine = line;
    }
  };
}

function printSummary(summary: ImportSummary): void {
  console.log(
    `Imported ${summary.placeCount} places (${summary.placeWithHoursCount} with hours) ` +
      `and ${summary.addressCount} addresses.`,
  );

  if (summary.skippedCount > 0) {
    console.log(`Skipped ${summary.skippedCount} ways and relations with no node in the file.`);
  }
}
