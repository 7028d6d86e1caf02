import { isTableName, type IndexedFields, type PullPage, type Rows, type TableName } from '@trade-service/domain';
import { sql } from 'kysely';
import { parseJsonText, type JsonText } from './json-text.ts';
import type { LocalReader, LocalTransaction } from './local-schema.ts';
import { buildSearchText } from './search-text.ts';

export async function findRow<Table extends TableName>(
  reader: LocalReader,
  table: Table,
  id: string | null,
): Promise<Rows[Table] | null> {
  if (id === null) return null;
  const [row] = await listRows(reader, table, 'id', id);
  return row ?? null;
}

export async function listRows<Table extends TableName>(
  reader: LocalReader,
  table: Table,
  field: IndexedFields[Table] | 'id',
  value: string | boolean,
): Promise<Rows[Table][]> {
  const rows = await reader
    .selectFrom<TableName>(table)
    .select(sql<JsonText<Rows[Table]>>`data`.as('data'))
    .where(sql.ref(field), '=', typeof value === 'boolean' ? Number(value) : value)
    .orderBy('id')
    .execute();
  return rows.map(({ data }) => parseJsonText(data));
}

/** Inserts or replaces `rows` in one statement, so a page of any size crosses the native bridge once. */
export async function upsertRows(
  transaction: LocalTransaction,
  table: TableName,
  rows: { id: string }[],
): Promise<void> {
  const entries = JSON.stringify(rows.map((row) => [row.id, row, buildSearchText(table, row)]));
  // `insert or replace` would skip the delete trigger. Without `where true`, SQLite parses `on` as part of a join.
  await sql`
    insert into ${sql.table(table)} (id, data, searchText)
    select value ->> 0, value -> 1, value ->> 2 from json_each(${entries}) where true
    on conflict (id) do update set data = excluded.data, searchText = excluded.searchText
  `.execute(transaction);
}

/** Writes the server's rows. A table that only a newer server has is ignored. */
export async function upsertTables(transaction: LocalTransaction, rowsByTable: PullPage['rowsByTable']): Promise<void> {
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    if (isTableName(tableName)) await upsertRows(transaction, tableName, rows);
  }
}

export async function deleteRow(transaction: LocalTransaction, table: TableName, id: string): Promise<void> {
  await transaction.deleteFrom(table).where('id', '=', id).execute();
}
