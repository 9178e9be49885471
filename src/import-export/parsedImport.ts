import type { GroupInput, PlaceInput } from '../domain/inputs';

export interface ImportedGroup extends Partial<GroupInput> {
  /** Unique within one import. A backup can hold two groups of one name. */
  key: string;
  name: string;
  /** The group's ID on the phone that wrote the backup; null for every other format. */
  sourceId: string | null;
}

/** Where a row is. In a file that is not a table, `rowNumber` counts the features from 1. */
export interface RowOrigin {
  fileName: string;
  rowNumber: number | null;
}

export interface ImportedPlace extends Omit<PlaceInput, 'groupId'> {
  origin: RowOrigin;
  group: ImportedGroup;
  /** The place's ID on the phone that wrote the backup; null for every other format. */
  sourceId: string | null;
  savedAt: number | null;
  /** Distinct calendar dates, oldest first. */
  visitDates: string[];
  /** Which text exceeded its limit: only the name, which the note then holds in full, or more. */
  shortenedText: 'name' | 'details' | null;
}

export type SkipReason =
  | 'needsPosition'
  | 'invalidPosition'
  | 'notAPoint'
  | 'invalidDate'
  | 'futureDate'
  | 'extraCells'
  | 'duplicate'
  | 'review'
  | 'unreadableRow'
  | 'unreadableFile';

export interface SkippedRow {
  origin: RowOrigin;
  /** Empty when the row has neither a name nor an address. */
  name: string;
  reason: SkipReason;
}

export interface ParsedImport {
  /** Includes a backup's empty groups. */
  groups: ImportedGroup[];
  places: ImportedPlace[];
  skippedRows: SkippedRow[];
  /** The labels of the spreadsheet columns that hold values and are not imported. */
  ignoredColumns: string[];
}
