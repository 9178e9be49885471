/** Spreadsheets, Google Takeout's lists and Verdue's own CSV export. */
import { unescapeCell } from '../cellEscaping';
import type { DateOrder } from '../ImportError';
import { parseCsvTable, type CsvRow, type CsvTable } from '../parsing/csvTable';
import { DateColumn } from '../parsing/dateColumn';
import { readFields, type FieldTexts } from '../parsing/fieldLabels';
import { mapFieldsToRow, type RowSource, type SourceRow } from '../parsing/sourceRow';
import { forEachInBatches, type ProgressListener } from '../progress';

function readCells({ columns }: CsvTable, { cells }: CsvRow): FieldTexts {
  return readFields(columns, cells.map(unescapeCell));
}

function readRow(table: CsvTable, csvRow: CsvRow, dateColumn: DateColumn): SourceRow {
  const fields = readCells(table, csvRow);
  const row = { ...mapFieldsToRow(fields), rowNumber: csvRow.rowNumber };

  // An unquoted separator shifts the cells after it, which can yield a valid but wrong position.
  if (csvRow.cells.slice(table.columnCount).some((cell) => cell.trim() !== '')) {
    return { ...row, skipReason: 'extraCells' };
  }

  const visitDates = dateColumn.readCell(fields.lastVisit ?? '', csvRow.rowNumber);

  return visitDates ? { ...row, visitDates } : { ...row, skipReason: 'invalidDate' };
}

export async function readCsv(
  text: string,
  dateOrder: DateOrder | undefined,
  onProgress: ProgressListener,
): Promise<RowSource> {
  const table = parseCsvTable(text);
  const dateColumn = new DateColumn(dateOrder);

  await forEachInBatches(table.rows, onProgress, (csvRow) =>
    dateColumn.addCell(readCells(table, csvRow).lastVisit ?? ''),
  );

  return { rowReaders: table.rows.map((csvRow) => () => readRow(table, csvRow, dateColumn)) };
}
