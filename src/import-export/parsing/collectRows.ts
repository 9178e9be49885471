/** Turns each row of any format into a place within the app's limits, or into a skipped row. */
import type { Coordinates } from '../../domain/geo';
import {
  MAX_ADDRESS_LENGTH,
  MAX_GROUP_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLACE_NAME_LENGTH,
} from '../../domain/inputs';
import { cleanText, foldText } from '../../domain/text';
import { common } from '../../i18n/locales/en/common';
import { getFileStem } from '../fileNames';
import type {
  ImportedGroup,
  ImportedPlace,
  ParsedImport,
  RowOrigin,
  SkippedRow,
} from '../parsedImport';
import { forEachInBatches, type ProgressListener } from '../progress';
import { assertCount } from '../sizeLimits';
import { isValidPosition } from './position';
import { joinParagraphs, type RowSource, type SourceRow } from './sourceRow';

const COORDINATE_NAME_DECIMALS = 5;
const MAX_UNITS_PER_CODE_POINT = 2;

/** `maxLength` counts code points. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }

  const characters = Array.from(text.slice(0, (maxLength + 1) * MAX_UNITS_PER_CODE_POINT));
  const start = characters.slice(0, maxLength - 1).join('');

  return characters.length <= maxLength ? text : `${start.trimEnd()}…`;
}

function formatCoordinates({ lat, lng }: Coordinates): string {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(COORDINATE_NAME_DECIMALS))).join(', ');
}

export function toGroupName(text: string): string {
  return shortenText(cleanText(text) || common.groupNames.default, MAX_GROUP_NAME_LENGTH);
}

function resolveGroup({ group }: SourceRow, fileName: string): ImportedGroup {
  if (typeof group === 'object') {
    return group;
  }

  const fullName = group || getFileStem(fileName);

  return { key: `name:${foldText(fullName)}`, name: toGroupName(fullName), sourceId: null };
}

function getRowName(row: SourceRow): string {
  return cleanText(row.name ?? '') || cleanText(row.address ?? '');
}

function fitTexts(
  row: SourceRow,
  position: Coordinates,
): Pick<ImportedPlace, 'name' | 'address' | 'note' | 'shortenedText'> {
  const fullName = getRowName(row) || formatCoordinates(position);
  const name = shortenText(fullName, MAX_PLACE_NAME_LENGTH);
  const isNameShortened = name !== fullName;

  const fullAddress = cleanText(row.address ?? '');
  const fullNote = joinParagraphs([isNameShortened ? fullName : null, cleanText(row.note ?? '')]);
  const address = shortenText(fullAddress, MAX_ADDRESS_LENGTH);
  const note = shortenText(fullNote, MAX_NOTE_LENGTH);
  const texts = { name, address: address || null, note: note || null };

  if (address !== fullAddress || note !== fullNote) {
    return { ...texts, shortenedText: 'details' };
  }

  return { ...texts, shortenedText: isNameShortened ? 'name' : null };
}

function createImportedPlace(
  row: SourceRow,
  position: Coordinates,
  origin: RowOrigin,
): ImportedPlace {
  return {
    ...fitTexts(row, position),
    ...position,
    origin,
    group: resolveGroup(row, origin.fileName),
    providerId: row.providerId ?? null,
    hoursJson: row.hoursJson ?? null,
    sourceId: row.sourceId ?? null,
    savedAt: row.savedAt ?? null,
    visitDates: [...new Set(row.visitDates)].sort(),
  };
}

function createSkippedRow(row: SourceRow, origin: RowOrigin): SkippedRow {
  return {
    origin,
    name: shortenText(getRowName(row), MAX_PLACE_NAME_LENGTH),
    reason: row.skipReason ?? (row.position ? 'invalidPosition' : 'needsPosition'),
  };
}

export async function collectRows(
  fileName: string,
  { rowReaders, groups = [] }: RowSource,
  onProgress: ProgressListener,
): Promise<ParsedImport> {
  assertCount('tooManyRows', rowReaders.length);

  const places: ImportedPlace[] = [];
  const skippedRows: SkippedRow[] = [];

  await forEachInBatches(rowReaders, onProgress, (readRow, index) => {
    const row = readRow();
    const origin = { fileName, rowNumber: row.rowNumber ?? index + 1 };

    if (!row.skipReason && row.position && isValidPosition(row.position)) {
      places.push(createImportedPlace(row, row.position, origin));
    } else {
      skippedRows.push(createSkippedRow(row, origin));
    }
  });

  return { groups, places, skippedRows };
}
