import type { TableName } from '@trade-service/domain';
import { sql } from 'kysely';
import type { LocalReader, LocalTransaction } from './local-schema.ts';

/** Saves the current value of a row, unless an earlier pending mutation has already saved the server's. */
export async function savePriorRow(transaction: LocalTransaction, table: TableName, id: string): Promise<void> {
  await sql`
    insert or ignore into ${sql.table('priorRows')} (id, tableName, data, searchText)
    select ${id}, ${table}, data, searchText from (select 1) left join ${sql.table(table)} on id = ${id}
  `.execute(transaction);
}

/** Undoes every pending mutation, leaving only what the server has confirmed. */
export async function restorePriorRows(transaction: LocalTransaction): Promise<void> {
  const tables = await transaction.selectFrom('priorRows').select('tableName').distinct().execute();
  for (const { tableName } of tables) {
    const priorRows = transaction.selectFrom('priorRows').where('tableName', '=', tableName);
    await transaction.deleteFrom(tableName).where('id', 'in', priorRows.select('id')).execute();
    await transaction
      .insertInto(tableName)
      .columns(['id', 'data', 'searchText'])
      .expression(priorRows.select(['id', 'data', 'searchText']).where('data', 'is not', null))
      .execute();
  }
  if (tables.length > 0) await transaction.deleteFrom('priorRows').execute();
}

export async function hasUnsyncedChanges(reader: LocalReader, { id }: { id: string }): Promise<boolean> {
  return (await reader.selectFrom('priorRows').select('id').where('id', '=', id).executeTakeFirst()) !== undefined;
}
