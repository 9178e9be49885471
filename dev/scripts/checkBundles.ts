/** Fails when an exported production bundle contains a file from dev/ or test/. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const APP_SOURCE = '/src/App.tsx';
const FORBIDDEN_SOURCE = /^\/(dev|test|bench)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);

  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        sourceMapSchema.parse(JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')))
          .sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sources = readSources(platform);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));

  // If the paths changed their form, the pattern above would match nothing and always pass.
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${APP_SOURCE}`);
  }

  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }

  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
