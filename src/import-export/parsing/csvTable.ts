import Papa, { type ParseError } from 'papaparse';

import { ImportError } from '../ImportError';
import { assertCount } from '../sizeLimits';
import { findColumns, type Columns } from './fieldLabels';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 20_000;
const EMPTY_CELL = /^[\s-]*$/;

interface Header {
  delimiter: string;
  rowIndex: number;
  labels: string[];
  columns: Columns;
}

export interface CsvRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  columns: Columns;
  labels: string[];
  rows: CsvRow[];
}

function canIdentifyPlace({ columns }: Header): boolean {
  return columns.has('name') || (columns.has('latitude') && columns.has('longitude'));
}

/**
 * Returns the row and delimiter that give the most known labels. Papa Parse's own detection counts
 * cells, which a title row or decimal commas mislead.
 */
function findHeader(text: string): Header {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (labels, rowIndex) => ({ delimiter, rowIndex, labels, columns: findColumns(labels) }),
    ),
  );
  const [header] = candidates
    .filter(canIdentifyPlace)
    .sort((first, second) => second.columns.size - first.columns.size);

  if (!header) {
    throw new ImportError(
      { code: 'missingColumns' },
      `No header with a name column is in the first ${HEADER_SEARCH_ROW_COUNT} rows`,
    );
  }

  return header;
}

function isDataRow({ rowNumber, cells }: CsvRow, { rowIndex, labels, columns }: Header): boolean {
  const isBelowHeader = rowNumber > rowIndex + 1;
  const isEmpty = [...columns.values()].every((index) => EMPTY_CELL.test(cells[index] ?? ''));
  const isRepeatedHeader = labels.every((label, index) => label === cells[index]);

  return isBelowHeader && !isEmpty && !isRepeatedHeader;
}

/** The rows after an unbalanced quote would become the text of one cell. */
function assertQuotesBalanced(errors: readonly ParseError[], rowNumber: number): void {
  const quoteError = errors.find(({ type }) => type === 'Quotes');

  if (quoteError) {
    throw new ImportError(
      { code: 'unbalancedQuote', rowNumber },
      `${quoteError.message} in row ${rowNumber}`,
    );
  }
}

/** Papa Parse reads a quote after a space as text, and would split the hand-typed `a, "b, c"`. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedCell = new RegExp(
    `(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*")(?= *(?:[${delimiter}\\n]|$))`,
    'g',
  );

  return text.replace(quotedCell, '$1$2');
}

export function parseCsvTable(fileText: string): CsvTable {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const rows: CsvRow[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, header.delimiter), {
    delimiter: header.delimiter,
    // Fast mode splits every line before the first step, so the row limit could not stop it.
    fastMode: false,
    step: ({ data: cells, errors }) => {
      rowNumber++;
      assertQuotesBalanced(errors, rowNumber);

      if (isDataRow({ rowNumber, cells }, header)) {
        rows.push({ rowNumber, cells });
        assertCount('tooManyRows', rows.length);
      }
    },
  });

  return { columns: header.columns, labels: header.labels, rows };
}
