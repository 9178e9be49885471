import { hasExtension, XML_EXTENSIONS } from './fileNames';
import { ImportError } from './ImportError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;

/** XML is parsed in one step, into a tree many times its size. */
const MAX_XML_MEGABYTES = 5;
export const MAX_XML_BYTES = MAX_XML_MEGABYTES * BYTES_PER_MEGABYTE;

export function assertXmlSize(byteCount: number): void {
  if (byteCount > MAX_XML_BYTES) {
    throw new ImportError(
      { code: 'xmlTooLarge', limitMegabytes: MAX_XML_MEGABYTES },
      `byteCount of XML must be at most ${MAX_XML_BYTES}, received ${byteCount}`,
    );
  }
}

export function assertTotalSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new ImportError(
      { code: 'tooLarge', limitMegabytes: MAX_FILE_MEGABYTES },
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
