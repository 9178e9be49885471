import { hasExtension, XML_EXTENSIONS } from './fileNames';
import { ImportError, type CountLimitCode } from './ImportError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;

/** XML is parsed in one step, into a tree many times its size. */
const MAX_XML_MEGABYTES = 5;
export const MAX_XML_BYTES = MAX_XML_MEGABYTES * BYTES_PER_MEGABYTE;

/** A backup reaches MAX_FILE_BYTES before the row limit, and its groups are not counted. */
export const COUNT_LIMITS: Record<CountLimitCode, number> = {
  tooManyFiles: 2000,
  tooManyGroups: 500,
  tooManyRows: 100_000,
};

export function assertCount(code: CountLimitCode, count: number): void {
  const limit = COUNT_LIMITS[code];

  if (count > limit) {
    throw new ImportError(
      { code, limit },
      `${code}: count must be at most ${limit}, received ${count}`,
    );
  }
}

export function assertXmlSize(byteCount: number): void {
  if (byteCount > MAX_XML_BYTES) {
    throw new ImportError(
      { code: 'xmlTooLarge', limit: MAX_XML_MEGABYTES },
      `byteCount of XML must be at most ${MAX_XML_BYTES}, received ${byteCount}`,
    );
  }
}

export function assertTotalSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new ImportError(
      { code: 'tooLarge', limit: MAX_FILE_MEGABYTES },
      `byteCount must be at most ${MAX_FILE_BYTES}, received ${byteCount}`,
    );
  }
}

export function assertFileSize(fileName: string, byteCount: number): void {
  if (hasExtension(fileName, XML_EXTENSIONS)) {
    assertXmlSize(byteCount);
  }

  assertTotalSize(byteCount);
}
