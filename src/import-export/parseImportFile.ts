import { ImportError, type DateOrder } from './ImportError';
import { parseArchive } from './parseArchive';
import type { ParsedImport } from './parsedImport';
import { parseTextFile } from './parseTextFile';
import { combineFiles } from './parsing/combineFiles';
import { isZipArchive } from './parsing/zipArchive';
import { ignoreProgress, splitProgress, type ProgressListener } from './progress';
import { assertCount, assertFileSize } from './sizeLimits';

const PARSING_PROGRESS_SHARE = 0.9;

interface ParseOptions {
  /** The user's answer to an `ambiguousDate` problem. */
  dateOrder?: DateOrder;
  onProgress?: ProgressListener;
}

/** Reads a file of any supported format. Rejects with an ImportError when it cannot be imported. */
export async function parseImportFile(
  fileName: string,
  bytes: Uint8Array,
  { dateOrder, onProgress = ignoreProgress }: ParseOptions = {},
): Promise<ParsedImport> {
  assertFileSize(fileName, bytes.length);

  const [onParseProgress, onCombineProgress] = splitProgress(onProgress, PARSING_PROGRESS_SHARE);
  const files = isZipArchive(bytes)
    ? await parseArchive(bytes, dateOrder, onParseProgress)
    : [await parseTextFile(fileName, bytes, dateOrder, onParseProgress)];
  const parsed = await combineFiles(files, onCombineProgress);
  const { groups, places, skippedRows } = parsed;

  assertCount('tooManyGroups', groups.filter(({ sourceId }) => sourceId === null).length);

  if (groups.length + places.length + skippedRows.length === 0) {
    throw new ImportError({ code: 'noPlaces' }, `${fileName} has no rows`);
  }

  return parsed;
}
