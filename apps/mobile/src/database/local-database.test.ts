import { expect, test, vi } from 'vitest';
import { createSqliteOpener } from '../../../../dev/fakes/node/node-sqlite.ts';
import { openLocalDatabase, type LocalDatabase } from './local-database.ts';
import type { LocalReader, LocalTransaction } from './local-schema.ts';
import { upsertRows } from './synced-rows.ts';

const insertClientRow = (transaction: LocalTransaction): Promise<void> =>
  upsertRows(transaction, 'clients', [{ id: 'a' }]);

async function watchClientIds(): Promise<{ database: LocalDatabase; results: string[][]; query: unknown }> {
  const database = await openLocalDatabase(await createSqliteOpener()('test.db'));
  const results: string[][] = [];
  const query = vi.fn(async (reader: LocalReader) =>
    (await reader.selectFrom('clients').select('id').execute()).map(({ id }) => id),
  );
  database.watch(query, { onResult: (ids) => results.push(ids), onError: (error) => expect.fail(String(error)) });
  await expect.poll(() => results).toEqual([[]]);
  return { database, results, query };
}

test('a watched query runs again after a commit to its table', async () => {
  const { database, results } = await watchClientIds();

  await database.write(insertClientRow);

  await expect.poll(() => results).toEqual([[], ['a']]);
});

test('a watched query ignores a commit that only read its table', async () => {
  const { database, query } = await watchClientIds();

  await database.write(async (transaction) => {
    await transaction.selectFrom('clients').select('id').execute();
    await upsertRows(transaction, 'jobs', [{ id: 'a' }]);
  });

  expect(query).toHaveBeenCalledTimes(1);
});

test('commits during a run of a watched query cause one more run, which alone reports', async () => {
  const database = await openLocalDatabase(await createSqliteOpener()('test.db'));
  const commitsDone = Promise.withResolvers<void>();
  const query = vi.fn(async (reader: LocalReader) => {
    const rows = await reader.selectFrom('clients').select('id').execute();
    await commitsDone.promise;
    return rows.length;
  });
  const onResult = vi.fn();
  database.watch(query, { onResult, onError: (error) => expect.fail(String(error)) });

  for (const id of ['a', 'b', 'c']) await database.write((transaction) => upsertRows(transaction, 'clients', [{ id }]));
  commitsDone.resolve();

  await expect.poll(() => onResult.mock.calls).toEqual([[3]]);
  expect(query).toHaveBeenCalledTimes(2);
});

test('a write that throws is rolled back', async () => {
  const { database } = await watchClientIds();

  const write = database.write((transaction) =>
    insertClientRow(transaction).then(() => Promise.reject(new Error('failed'))),
  );

  await expect(write).rejects.toThrow('failed');
  expect(await database.reader.selectFrom('clients').select('id').execute()).toEqual([]);
});
