import { getBaseName } from './fileNames';
import { ImportError, type DateOrder, type ImportProblem } from './ImportError';
import type { ParsedImport } from './parsedImport';
import { parseTextFile } from './parseTextFile';
import { extractArchive } from './parsing/zipArchive';
import { scaleProgress, splitProgress, type ProgressListener } from './progress';
import { assertCount } from './sizeLimits';

/** With any other problem in one file, the other files are still imported. */
const FATAL_PROBLEM_CODES: ImportProblem['code'][] = [
  'ambiguousDate',
  'newerVersion',
  'tooManyRows',
  'xmlTooLarge',
];

function createSkippedFile(path: string): ParsedImport {
  const fileName = getBaseName(path);
  const origin = { fileName, rowNumber: null };

  return {
    groups: [],
    places: [],
    skippedRows: [{ origin, name: fileName, reason: 'unreadableFile' }],
    ignoredColumns: [],
  };
}

/** Returns one result per file of a ZIP or KMZ. Throws when none of them is readable. */
export async function parseArchive(
  archive: Uint8Array,
  dateOrder: DateOrder | undefined,
  onProgress: ProgressListener,
): Promise<ParsedImport[]> {
  const [onExtractProgress, onParseProgress] = splitProgress(onProgress);
  const { files, nestedArchivePaths } = await extractArchive(archive, onExtractProgress);
  const parsedFiles: ParsedImport[] = [];
  const errorsByPath = new Map<string, ImportError>();
  let rowCount = 0;

  for (const [index, { path, bytes }] of files.entries()) {
    const onFileProgress = scaleProgress(
      onParseProgress,
      index / files.length,
      (index + 1) / files.length,
    );

    try {
      const parsed = await parseTextFile(getBaseName(path), bytes, dateOrder, onFileProgress);
      parsedFiles.push(parsed);
      rowCount += parsed.places.length + parsed.skippedRows.length;
      assertCount('tooManyRows', rowCount);
    } catch (error) {
      if (!(error instanceof ImportError) || FATAL_PROBLEM_CODES.includes(error.problem.code)) {
        throw error;
      }

      errorsByPath.set(path, error);
    }
  }

  for (const path of nestedArchivePaths) {
    errorsByPath.set(
      path,
      new ImportError({ code: 'nestedArchive' }, `${path} is a nested archive`),
    );
  }

  if (parsedFiles.length === 0) {
    const [firstError] = errorsByPath.values();

    throw firstError ?? new ImportError({ code: 'unsupportedFormat' }, 'archive has no place file');
  }

  return [...parsedFiles, ...Array.from(errorsByPath.keys(), createSkippedFile)];
}
