import type { Coordinates } from '../../domain/geo';
import type { ImportedGroup, ImportedPlace, SkipReason } from '../parsedImport';
import type { FieldTexts } from './fieldLabels';
import { choosePosition, parsePosition, parsePositionText } from './position';

type OptionalFields = Partial<
  Pick<
    ImportedPlace,
    'name' | 'address' | 'note' | 'providerId' | 'hoursJson' | 'sourceId' | 'savedAt' | 'visitDates'
  >
>;

/** What a format reads from one row or feature, before any limit is applied. */
export interface SourceRow extends OptionalFields {
  position?: Coordinates | null;
  /** A name, or a backup's group. Without either, the group is named after the file. */
  group?: string | ImportedGroup;
  /** As the file spells it. Its order of day and month can depend on the other rows. */
  lastVisitText?: string;
  /** Defaults to the row's index plus one. */
  rowNumber?: number;
  skipReason?: SkipReason;
}

/** The rows of one file. Each is read on demand, so that a long file can be read in batches. */
export interface RowSource {
  rowReaders: (() => SourceRow)[];
  /** Groups that exist even when no row names them. */
  groups?: ImportedGroup[];
  ignoredColumns?: string[];
}

export function joinParagraphs(paragraphs: readonly (string | null | undefined)[]): string {
  return [...new Set(paragraphs.filter(Boolean))].join('\n');
}

function toSingleLine(text = ''): string {
  return text.replace(/\s+/g, (spaces) => (/[\t\r\n]/.test(spaces) ? ' ' : spaces));
}

export function mapFieldsToRow(fields: FieldTexts): SourceRow {
  const locationPosition = parsePositionText(fields.location);
  const locationAddress = locationPosition ? '' : fields.location;

  return {
    name: toSingleLine(fields.name),
    address: toSingleLine(fields.address || locationAddress),
    note: joinParagraphs([fields.note, fields.comment]),
    group: toSingleLine(fields.group),
    lastVisitText: fields.lastVisit,
    position: choosePosition([
      parsePosition(fields.latitude, fields.longitude),
      parsePositionText(fields.position),
      locationPosition,
      parsePositionText(fields.url),
    ]),
  };
}

/** Returns null for a missing or invalid timestamp, and for one before 1970. */
export function parseTimestamp(value: unknown): number | null {
  const timestamp = typeof value === 'string' ? Date.parse(value) : NaN;

  return timestamp >= 0 ? timestamp : null;
}
