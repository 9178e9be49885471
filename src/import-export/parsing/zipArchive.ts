import {
  strFromU8,
  Unzip,
  UnzipInflate,
  unzipSync,
  type UnzipFile,
  type UnzipFileInfo,
} from 'fflate';

import { ARCHIVE_EXTENSIONS, getBaseName, hasExtension, TEXT_EXTENSIONS } from '../fileNames';
import { ImportError } from '../ImportError';
import type { ProgressListener } from '../progress';
import { assertCount, assertFileSize, assertTotalSize } from '../sizeLimits';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Deflate expands about 1,000 times at most, so one chunk stays below the size limit. */
const CHUNK_BYTES = 16 * 1024;

export interface ArchiveContents {
  files: { path: string; bytes: Uint8Array }[];
  /** Archives inside the archive, which are never opened. */
  nestedArchivePaths: string[];
}

interface Output {
  bytes: Uint8Array;
  writtenByteCount: number;
}

export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function isSystemEntry({ name }: UnzipFileInfo): boolean {
  return name.includes('__MACOSX') || getBaseName(name).startsWith('.');
}

/** macOS writes UTF-8 names without the flag that says so, and fflate would read them as Latin-1. */
function decodeEntryName(bytes: Uint8Array): string {
  return strFromU8(bytes);
}

/** Reads the central directory and inflates nothing. */
function listEntries(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];

  unzipSync(archive, {
    filenameDecoder: decodeEntryName,
    filter: (entry) => {
      entries.push(entry);
      assertCount('tooManyFiles', entries.length);

      return false;
    },
  });

  return entries.filter((entry) => !isSystemEntry(entry));
}

function startInflating(file: UnzipFile, output: Output): void {
  file.ondata = (error, chunk) => {
    if (error) {
      throw error;
    }

    // This throws a RangeError as soon as an entry exceeds the size that it declared.
    output.bytes.set(chunk, output.writtenByteCount);
    output.writtenByteCount += chunk.length;
  };
  file.start();
}

/** Streams, because `unzipSync` cannot be stopped inside an entry whose declared size is false. */
async function inflateEntries(
  archive: Uint8Array,
  entries: readonly UnzipFileInfo[],
  onProgress: ProgressListener,
): Promise<ArchiveContents['files']> {
  const outputs = new Map<string, Output>();

  for (const { name, originalSize } of entries) {
    outputs.set(name, { bytes: new Uint8Array(originalSize), writtenByteCount: 0 });
  }

  const stream = new Unzip((file) => {
    const output = outputs.get(file.name);

    if (output) {
      startInflating(file, output);
    }
  });
  stream.filenameDecoder = decodeEntryName;
  stream.register(UnzipInflate);

  for (let start = 0; start < archive.length; start += CHUNK_BYTES) {
    const end = Math.min(start + CHUNK_BYTES, archive.length);
    stream.push(archive.subarray(start, end), end === archive.length);
    await onProgress(end / archive.length);
  }

  return Array.from(outputs, ([path, { bytes, writtenByteCount }]) => {
    if (writtenByteCount !== bytes.length) {
      throw new RangeError(`${path} must have ${bytes.length} bytes, received ${writtenByteCount}`);
    }

    return { path, bytes };
  });
}

/** Returns the entries that can hold places. Others, such as a KMZ's images, are not inflated. */
export async function extractArchive(
  archive: Uint8Array,
  onProgress: ProgressListener,
): Promise<ArchiveContents> {
  try {
    const entries = listEntries(archive);
    const textEntries = entries.filter(({ name }) => hasExtension(name, TEXT_EXTENSIONS));
    const nestedArchives = entries.filter(({ name }) => hasExtension(name, ARCHIVE_EXTENSIONS));

    textEntries.forEach(({ name, originalSize }) => assertFileSize(name, originalSize));
    assertTotalSize(entries.reduce((total, { originalSize }) => total + originalSize, 0));

    return {
      files: await inflateEntries(archive, textEntries, onProgress),
      nestedArchivePaths: nestedArchives.map(({ name }) => name),
    };
  } catch (cause) {
    if (cause instanceof ImportError) {
      throw cause;
    }

    throw new ImportError({ code: 'damaged' }, 'archive is not a readable ZIP file', { cause });
  }
}
