/** Turns each row of any format into a place within the app's limits, or into a skipped row. */
import type { Coordinates } from '../../domain/geo';
import { MAX_PLACE_NAME_LENGTH } from '../../domain/inputs';
import { cleanText, foldText } from '../../domain/text';
import { getFileStem } from '../fileNames';
import type { DateOrder } from '../ImportError';
import type {
  ImportedGroup,
  ImportedPlace,
  ParsedImport,
  RowOrigin,
  SkippedRow,
} from '../parsedImport';
import { forEachInBatches, splitProgress, type ProgressListener } from '../progress';
import { assertCount } from '../sizeLimits';
import { DateColumn } from './dateColumn';
import { isValidPosition } from './position';
import type { RowSource, SourceRow } from './sourceRow';
import { shortenPlaceTexts, shortenText, toGroupName } from './textLimits';

const COORDINATE_NAME_DECIMALS = 5;

function formatCoordinates({ lat, lng }: Coordinates): string {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(COORDINATE_NAME_DECIMALS))).join(', ');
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

function createImportedPlace(
  row: SourceRow,
  position: Coordinates,
  origin: RowOrigin,
): ImportedPlace {
  return {
    ...shortenPlaceTexts(getRowName(row) || formatCoordinates(position), row),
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

/** `dates` is null when the row's last visit is not a date. */
function addLastVisit(row: SourceRow, dates: string[] | null): SourceRow {
  return dates
    ? { ...row, visitDates: [...(row.visitDates ?? []), ...dates] }
    : { ...row, skipReason: 'invalidDate' };
}

export async function collectRows(
  fileName: string,
  { rowReaders, groups = [], ignoredColumns = [] }: RowSource,
  dateOrder: DateOrder | undefined,
  onProgress: ProgressListener,
): Promise<ParsedImport> {
  assertCount('tooManyRows', rowReaders.length);

  const [onReadProgress, onConvertProgress] = splitProgress(onProgress);
  const sourceRows: SourceRow[] = [];
  const dateColumn = new DateColumn(dateOrder);

  await forEachInBatches(rowReaders, onReadProgress, (readRow) => {
    const sourceRow = readRow();
    sourceRows.push(sourceRow);

    if (!sourceRow.skipReason) {
      dateColumn.addCell(sourceRow.lastVisitText ?? '');
    }
  });

  const places: ImportedPlace[] = [];
  const skippedRows: SkippedRow[] = [];

  await forEachInBatches(sourceRows, onConvertProgress, (sourceRow, index) => {
    const { rowNumber = index + 1, lastVisitText = '' } = sourceRow;
    const origin = { fileName, rowNumber };
    const row = sourceRow.skipReason
      ? sourceRow
      : addLastVisit(sourceRow, dateColumn.readCell(lastVisitText, rowNumber));

    if (!row.skipReason && row.position && isValidPosition(row.position)) {
      places.push(createImportedPlace(row, row.position, origin));
    } else {
      skippedRows.push(createSkippedRow(row, origin));
    }
  });

  return { groups, places, skippedRows, ignoredColumns };
}
