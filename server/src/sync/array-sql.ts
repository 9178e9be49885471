// Each list travels as one array parameter, so a statement's size does not grow with the batch.
import { type Column, getTableColumns, type SQL, sql, type Table } from 'drizzle-orm';

export function buildUuidArray(ids: string[]): SQL {
  return sql`${sql.param(ids)}::uuid[]`;
}

export function matchAnyId(column: Column, ids: string[]): SQL {
  return sql`${column} = ANY(${buildUuidArray(ids)})`;
}

/** Returns a SELECT that yields `rows` with the columns of `table`, in their order. */
export function unnestRows(table: Table, rows: Record<string, unknown>[]): SQL {
  const columnArrays = Object.entries(getTableColumns(table)).map(
    ([key, column]) =>
      sql`${sql.param(rows.map((row) => row[key]))}::${sql.raw(column.getSQLType())}[]`,
  );

  return sql`SELECT * FROM unnest(${sql.join(columnArrays, sql`, `)})`;
}
