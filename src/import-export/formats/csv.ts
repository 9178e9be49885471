/** Spreadsheets, Google Takeout's lists and Verdue's own CSV export. */
import { unescapeCell } from '../cellEscaping';
import { parseCsvTable, type CsvRow, type CsvTable } from '../parsing/csvTable';
import { readFields, toText } from '../parsing/fieldLabels';
import { mapFieldsToRow, type RowSource, type SourceRow } from '../parsing/sourceRow';

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

function readRow({ columns, labels }: CsvTable, { cells, rowNumber }: CsvRow): SourceRow {
  const fields = readFields(columns, cells.map(unescapeCell));
  const row = { ...mapFieldsToRow(fields), rowNumber };

  // An unquoted separator shifts the cells after it, which can yield a valid but wrong position.
  const hasExtraCells = cells.slice(labels.length).some(hasText);

  return hasExtraCells ? { ...row, skipReason: 'extraCells' } : row;
}

function listIgnoredColumns({ columns, labels, rows }: CsvTable): string[] {
  const ignoredIndexes = new Set<number>();

  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (hasText(cell)) {
        ignoredIndexes.add(index);
      }
    });
  }

  columns.forEach((index) => ignoredIndexes.delete(index));

  return labels.filter((label, index) => hasText(label) && ignoredIndexes.has(index)).map(toText);
}

export function readCsv(text: string): RowSource {
  const table = parseCsvTable(text);

  return {
    rowReaders: table.rows.map((csvRow) => () => readRow(table, csvRow)),
    ignoredColumns: listIgnoredColumns(table),
  };
}
