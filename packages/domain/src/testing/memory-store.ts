import { createDuplicateIdError, createNotFoundError, type Store } from '../store/store.ts';
import type { Rows, TableName } from '../store/tables.ts';

/** A store for tests of the rules alone. It passes the same contract test as the SQLite and PostgreSQL stores. */
export function createMemoryStore(): Store {
  const tables = new Map<TableName, Map<string, unknown>>();

  function getTable<Table extends TableName>(table: Table): Map<string, Rows[Table]> {
    if (!tables.has(table)) tables.set(table, new Map());
    return tables.get(table) as Map<string, Rows[Table]>;
  }

  const store: Store = {
    find: (table, id) => Promise.resolve(structuredClone(getTable(table).get(id) ?? null)),

    async get(table, id) {
      const row = await store.find(table, id);
      if (!row) throw createNotFoundError(table, id);
      return row;
    },

    list(table, field, value) {
      const rows = [...getTable(table).values()].filter((row) => Reflect.get(row, field) === value);
      return Promise.resolve(structuredClone(rows.sort((left, right) => (left.id < right.id ? -1 : 1))));
    },

    async insert(table, row) {
      if (await store.find(table, row.id)) throw createDuplicateIdError(table, row.id);
      getTable(table).set(row.id, structuredClone(row));
    },

    async update(table, id, changes) {
      getTable(table).set(id, { ...(await store.get(table, id)), ...structuredClone(changes) });
    },

    delete: (table, id) => Promise.resolve(void getTable(table).delete(id)),
  };
  return store;
}
