import {
  createDuplicateIdError,
  createNotFoundError,
  type Store,
  type StoreReader,
  type TableName,
} from '@trade-service/domain';
import type { LocalReader, LocalTransaction } from './local-schema.ts';
import { savePriorRow } from './prior-rows.ts';
import { deleteRow, findRow, listRows, upsertRows } from './synced-rows.ts';

export function createSqliteReader(reader: LocalReader): StoreReader {
  return {
    find: (table, id) => findRow(reader, table, id),

    list: (table, field, value) => listRows(reader, table, field, value),

    async get(table, id) {
      const row = await findRow(reader, table, id);
      if (!row) throw createNotFoundError(table, id);
      return row;
    },
  };
}

/** Returns a store that saves the prior value of each row that it writes, and adds the row's id to `writtenIds`. */
export function createSqliteStore(transaction: LocalTransaction, writtenIds: Set<string>): Store {
  async function recordWrite(table: TableName, id: string): Promise<void> {
    writtenIds.add(id);
    await savePriorRow(transaction, table, id);
  }

  const store: Store = {
    ...createSqliteReader(transaction),

    async insert(table, row) {
      if (await store.find(table, row.id)) throw createDuplicateIdError(table, row.id);
      await recordWrite(table, row.id);
      await upsertRows(transaction, table, [row]);
    },

    async update(table, id, changes) {
      const row = await store.get(table, id);
      await recordWrite(table, id);
      await upsertRows(transaction, table, [{ ...row, ...changes }]);
    },

    async delete(table, id) {
      await recordWrite(table, id);
      await deleteRow(transaction, table, id);
    },
  };
  return store;
}
