/** Spreadsheets, Google Takeout's lists and Verdue's own CSV export. */
import { unescapeCell } from '../cellEscaping';
import { parseCsvTable, type CsvRow, type CsvTable } from '../parsing/csvTable';
import { readFields, toText } from '../parsing/fieldLabels';
import { mapFieldsToRow, type RowSource, type SourceRow } from '../parsing/sourceRow';

const FOUR_WHOLE_NUMBERS = /^ *-?\d+\t\d+\t *-?\d+\t\d+ *(\t|$)/;

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/** Unquoted, `48,85,2,35` splits into four whole numbers, the first two under the coordinates. */
function hasSplitDecimals(columns: CsvTable['columns'], cells: string[]): boolean {
  const firstIndex = Math.min(
    columns.get('latitude') ?? Infinity,
    columns.get('longitude') ?? Infinity,
  );

  return FOUR_WHOLE_NUMBERS.test(cells.slice(firstIndex).join('\t'));
}

function readRow({ columns, labels }: CsvTable, { cells, rowNumber }: CsvRow): SourceRow {
  const fields = readFields(columns, cells.map(unescapeCell));
  const row = { ...mapFieldsToRow(fields), rowNumber };

  // An unquoted separator shifts the cells after it, which can yield a valid but wrong position.
  const hasExtraCells =
    cells.slice(labels.length).some(hasText) || hasSplitDecimals(columns, cells);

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
