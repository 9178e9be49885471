/**
 * Text that a spreadsheet would run as a formula, or convert as it does `007` and `7-11`. The CSV
 * export puts an apostrophe before it. Text that already starts with apostrophes gets one more, so
 * that the import can always remove exactly one.
 */
export const TEXT_NEEDING_ESCAPE = /^'*(?:[=+\-@＝＋－＠\t\r]|\d[\d .,:/%eE+-]*$)/;

export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && TEXT_NEEDING_ESCAPE.test(cell) ? cell.slice(1) : cell;
}
