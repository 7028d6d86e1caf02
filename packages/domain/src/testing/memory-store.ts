import { createDuplicateIdError, createNotFoundError, type Store } from '../store/store.ts';
import { tableNames, type Rows, type TableName } from '../store/tables.ts';

export interface MemoryStore extends Store {
  /** Returns every row, by table and in id order. */
  getAllRows(): Record<string, { id: string }[]>;
}

/** A store for tests of the rules alone. It passes the same contract test as the SQLite and PostgreSQL stores. */
export function createMemoryStore(): MemoryStore {
  const tables = new Map<TableName, Map<string, unknown>>();

  function getTable<Table extends TableName>(table: Table): Map<string, Rows[Table]> {
    if (!tables.has(table)) tables.set(table, new Map());
    return tables.get(table) as Map<string, Rows[Table]>;
  }

  function listAll<Table extends TableName>(table: Table): Rows[Table][] {
    return [...getTable(table).values()].sort((left, right) => (left.id < right.id ? -1 : 1));
  }

  const store: MemoryStore = {
    getAllRows: () => Object.fromEntries(tableNames.map((table) => [table, listAll(table)])),
    find: (table, id) => Promise.resolve(structuredClone(getTable(table).get(id) ?? null)),

    async get(table, id) {
      const row = await store.find(table, id);
      if (!row) throw createNotFoundError(table, id);
      return row;
    },

    list: (table, field, value) =>
      Promise.resolve(structuredClone(listAll(table).filter((row) => Reflect.get(row, field) === value))),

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
