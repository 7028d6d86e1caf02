import {
  createDuplicateIdError,
  createNotFoundError,
  rowSchemas,
  type Rows,
  type Store,
  type StoreReader,
  type TableName,
} from '@trade-service/domain';
import { mapValues, snakeCase } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database-schema.ts';

// Statements here are SQL templates, because the query builder cannot type a table chosen at run time.

// Each list is text, which Kysely need not transform and compile column by column for every statement.
const columnLists = mapValues(rowSchemas, (schema) => {
  const columns = Object.keys(schema.shape).map((field) => `"${snakeCase(field)}" as "${field}"`);
  return sql.raw(columns.join(', '));
});

/** Returns the select list of a synced table. It names the row schema's fields, so server-only columns stay private. */
export function getRowColumns(table: TableName): RawBuilder<unknown> {
  return columnLists[table];
}

export function createPostgresReader(database: Database, businessId: string): StoreReader {
  const selectRows = async <Table extends TableName>(
    table: Table,
    field: string,
    value: string | boolean,
  ): Promise<Rows[Table][]> => {
    const { rows } = await sql<Rows[Table]>`
      select ${getRowColumns(table)} from ${sql.table(table)}
      where business_id = ${businessId} and ${sql.ref(field)} = ${value}
      order by id
    `.execute(database);
    return rows;
  };

  return {
    list: selectRows,

    async find(table, id) {
      const [row] = await selectRows(table, 'id', id);
      return row ?? null;
    },

    async get(table, id) {
      const [row] = await selectRows(table, 'id', id);
      if (!row) throw createNotFoundError(table, id);
      return row;
    },
  };
}

/** Returns a store that stamps each row that it writes with `version`. Only `writeBusiness` and setup call this. */
export function createPostgresStore(transaction: Database, businessId: string, version: number): Store {
  return {
    ...createPostgresReader(transaction, businessId),

    async insert(table, row) {
      const values = { ...row, businessId, version };
      const { numAffectedRows } = await sql`
        insert into ${sql.table(table)} (${listColumns(Object.keys(values))})
        values (${sql.join(Object.values(values).map(toParameter))})
        on conflict (business_id, id) do nothing
      `.execute(transaction);
      if (!numAffectedRows) throw createDuplicateIdError(table, row.id);
    },

    async update(table, id, changes) {
      const assignments = Object.entries({ ...changes, version }).map(
        ([field, value]) => sql`${sql.ref(field)} = ${toParameter(value)}`,
      );
      const { numAffectedRows } = await sql`
        update ${sql.table(table)} set ${sql.join(assignments)} where business_id = ${businessId} and id = ${id}
      `.execute(transaction);
      if (!numAffectedRows) throw createNotFoundError(table, id);
    },

    async delete(table, id) {
      await sql`
        with deleted as (delete from ${sql.table(table)} where business_id = ${businessId} and id = ${id} returning id)
        insert into tombstones (business_id, table_name, id, version)
        select ${businessId}, ${table}, id, ${version} from deleted
        on conflict (business_id, table_name, id) do update set version = excluded.version
      `.execute(transaction);
    },
  };
}

function listColumns(fields: string[]): RawBuilder<unknown> {
  return sql.join(fields.map((field) => sql.id(field)));
}

// pg would send an array as a PostgreSQL array, not as JSON.
function toParameter(value: unknown): unknown {
  return Array.isArray(value) ? JSON.stringify(value) : value;
}
