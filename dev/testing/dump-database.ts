import { sql } from 'kysely';
import type { Database } from '../../apps/server/src/database/database-schema.ts';

/** Returns every row of every table as JSON text, by qualified table name. pg-boss's tables are included. */
export async function dumpDatabase(database: Database): Promise<Record<string, string[]>> {
  const connection = database.withoutPlugins();
  const { rows: tables } = await sql<{ schema: string; name: string }>`
    select table_schema as schema, table_name as name from information_schema.tables
    where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')
  `.execute(connection);

  const rowsByTable: Record<string, string[]> = {};
  for (const { schema, name } of tables) {
    const query = sql<{ json: string }>`select to_jsonb(t)::text as json from ${sql.id(schema, name)} t order by 1`;
    rowsByTable[`${schema}.${name}`] = (await query.execute(connection)).rows.map(({ json }) => json);
  }
  return rowsByTable;
}
