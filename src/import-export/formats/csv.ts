/** Spreadsheets, Google Takeout's lists and Verdue's own CSV export. */
import { unescapeCell } from '../cellEscaping';
import { parseCsvTable, type CsvRow, type CsvTable } from '../parsing/csvTable';
import { readFields } from '../parsing/fieldLabels';
import { mapFieldsToRow, type RowSource, type SourceRow } from '../parsing/sourceRow';

function readRow({ columns, labels }: CsvTable, { cells, rowNumber }: CsvRow): SourceRow {
  const fields = readFields(columns, cells.map(unescapeCell));
  const row = { ...mapFieldsToRow(fields), rowNumber };

  // An unquoted separator shifts the cells after it, which can yield a valid but wrong position.
  const hasExtraCells = cells.slice(labels.length).some((cell) => cell.trim() !== '');

  return hasExtraCells ? { ...row, skipReason: 'extraCells' } : row;
}

export function readCsv(text: string): RowSource {
  const table = parseCsvTable(text);

  return { rowReaders: table.rows.map((csvRow) => () => readRow(table, csvRow)) };
}
