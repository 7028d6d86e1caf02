import { formatCsvHeader, formatCsvRows, type CsvColumn, type Rows, type TableName } from '@trade-service/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database-schema.ts';
import { getRowColumns } from '../../database/postgres-store.ts';

const PAGE_ROW_COUNT = 200;

export interface RowSelection<Table extends TableName> {
  businessId: string;
  table: Table;
  /** Must not be null in any selected row. */
  sortField: keyof Rows[Table] & string;
  condition?: RawBuilder<boolean>;
}

/** Yields rows by keyset pagination, so that no connection is held while a slow client reads. */
export async function* generateRowPages<Table extends TableName>(
  database: Database,
  { businessId, table, sortField, condition = sql<boolean>`true` }: RowSelection<Table>,
): AsyncGenerator<Rows[Table][]> {
  let isAfterCursor = sql<boolean>`true`;
  for (;;) {
    const { rows } = await sql<Rows[Table]>`
      select ${getRowColumns(table)} from ${sql.table(table)}
      where business_id = ${businessId} and ${condition} and ${isAfterCursor}
      order by ${sql.ref(sortField)}, id limit ${PAGE_ROW_COUNT}
    `.execute(database);
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    yield rows;
    isAfterCursor = sql<boolean>`(${sql.ref(sortField)}, id) > (${lastRow[sortField]}, ${lastRow.id})`;
  }
}

/** Returns the rows whose `field` is one of `values`. */
export async function listRowsIn<Table extends TableName>(
  database: Database,
  { businessId, table }: { businessId: string; table: Table },
  field: keyof Rows[Table] & string,
  values: (string | null)[],
): Promise<Rows[Table][]> {
  const { rows } = await sql<Rows[Table]>`
    select ${getRowColumns(table)} from ${sql.table(table)}
    where business_id = ${businessId} and ${sql.ref(field)} = any(${values})
  `.execute(database);
  return rows;
}

/** Yields a CSV of `pages`, each converted by `toCsvRows`. */
export async function* generateCsv<Row, CsvRow>(
  columns: CsvColumn<CsvRow>[],
  pages: AsyncIterable<Row[]>,
  toCsvRows: (rows: Row[]) => CsvRow[] | Promise<CsvRow[]>,
): AsyncGenerator<string> {
  yield formatCsvHeader(columns);
  for await (const rows of pages) yield formatCsvRows(columns, await toCsvRows(rows));
}
