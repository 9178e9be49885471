import { ARCHIVE_EXTENSIONS, hasExtension, TABLE_EXTENSIONS, TEXT_EXTENSIONS } from './fileNames';
import { isBackup, readBackup } from './formats/backup';
import { readCsv } from './formats/csv';
import { readGeoJson } from './formats/geoJson';
import { readGpx } from './formats/gpx';
import { readKml } from './formats/kml';
import { ImportError, type DateOrder } from './ImportError';
import type { ParsedImport } from './parsedImport';
import { collectRows } from './parsing/collectRows';
import { assertJsonDepth } from './parsing/nestingDepth';
import type { RowSource } from './parsing/sourceRow';
import { parseXmlDocument } from './parsing/xmlDocument';
import type { ProgressListener } from './progress';
import { assertXmlSize } from './sizeLimits';

function decodeText(fileName: string, bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    const code = hasExtension(fileName, [...TEXT_EXTENSIONS, 'txt'])
      ? 'notUtf8'
      : 'unsupportedFormat';

    throw new ImportError({ code }, `${fileName} is not valid UTF-8`, { cause });
  }
}

function parseJson(text: string): unknown {
  assertJsonDepth(text);

  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ImportError({ code: 'damaged' }, 'text is not valid JSON', { cause });
  }
}

function readJson(text: string): RowSource {
  const json = parseJson(text);

  return isBackup(json) ? readBackup(json) : readGeoJson(json);
}

function readXml(text: string): RowSource {
  const document = parseXmlDocument(text);
  const rootName = document.documentElement?.localName;

  switch (rootName) {
    case 'kml':
      return readKml(document);
    case 'gpx':
      return readGpx(document);
    default:
      throw new ImportError(
        { code: 'unsupportedFormat' },
        `The root element must be kml or gpx, received ${rootName}`,
      );
  }
}

/** The content selects the format, because mail and cloud apps change or remove extensions. */
function readRows(fileName: string, bytes: Uint8Array): RowSource {
  const text = decodeText(fileName, bytes);
  const firstCharacter = /\S/.exec(text)?.[0];

  if (firstCharacter === undefined) {
    return { rowReaders: [] };
  }

  if (hasExtension(fileName, TABLE_EXTENSIONS)) {
    return readCsv(text);
  }

  if (firstCharacter === '<') {
    assertXmlSize(bytes.length);

    return readXml(text);
  }

  if (['{', '['].includes(firstCharacter)) {
    return readJson(text);
  }

  if (hasExtension(fileName, [...TEXT_EXTENSIONS, ...ARCHIVE_EXTENSIONS])) {
    throw new ImportError({ code: 'damaged' }, `${fileName} cannot start with ${firstCharacter}`);
  }

  return readCsv(text);
}

export async function parseTextFile(
  fileName: string,
  bytes: Uint8Array,
  dateOrder: DateOrder | undefined,
  onProgress: ProgressListener,
): Promise<ParsedImport> {
  await onProgress(0);

  return collectRows(fileName, readRows(fileName, bytes), dateOrder, onProgress);
}
