import type { PullPage } from '@trade-service/domain';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createSqliteOpener } from '../../../../dev/fakes/node/node-sqlite.ts';
import { eraseLocalDatabase } from './erase-local-database.ts';
import { openLocalDatabase, type LocalDatabase } from './local-database.ts';
import type { LocalReader } from './local-schema.ts';
import { restorePriorRows, savePriorRow } from './prior-rows.ts';
import { buildSearchCondition, COMBINED_COMMON_ROW_COUNT, MAX_SORTED_ROW_COUNT } from './search-condition.ts';
import { deleteRow, upsertTables } from './synced-rows.ts';

const client = { id: 'client', name: 'Priya Raman' };
const location = { id: 'location', clientId: 'client', address: 'Kent St' };

/** Returns a database with `jobCount` jobs that match "priya kent drain", and three that each lack one of those words. */
async function openDatabaseWithJobs(jobCount: number): Promise<LocalDatabase> {
  const database = await openLocalDatabase(await createSqliteOpener()('test.db'));
  const job = { clientId: 'client', locationId: 'location', title: 'Blocked drain' };
  await writeRows(database, {
    clients: [client, { id: 'otherClient', name: 'Noah Supriya' }],
    locations: [
      location,
      { id: 'otherLocation', clientId: 'client', address: 'Evans St' },
      { id: 'otherClientLocation', clientId: 'otherClient', address: 'Kent Rd' },
    ],
    jobs: [
      ...range(jobCount).map((index) => ({ ...job, id: `job${index}` })),
      { ...job, id: 'otherTitle', title: 'Subdrain' },
      { ...job, id: 'otherLocation', locationId: 'otherLocation' },
      { ...job, id: 'otherClient', clientId: 'otherClient', locationId: 'otherClientLocation' },
    ],
  });
  return database;
}

function writeRows(database: LocalDatabase, rowsByTable: PullPage['rowsByTable']): Promise<void> {
  return database.write((transaction) => upsertTables(transaction, rowsByTable));
}

async function searchIds(reader: LocalReader, table: 'jobs' | 'clients', search: string): Promise<string[]> {
  const condition = await buildSearchCondition(reader, table, search);
  const rows = await reader.selectFrom(table).select('id').where(condition).orderBy('rowNumber').execute();
  return rows.map(({ id }) => id);
}

async function listTerms({ reader }: LocalDatabase, tableName: 'clients' | 'jobs'): Promise<string[]> {
  const rows = await reader.selectFrom('searchTerms').select('term').where('tableName', '=', tableName).execute();
  return rows.map(({ term }) => term).toSorted();
}

test.for([1, MAX_SORTED_ROW_COUNT + 1, COMBINED_COMMON_ROW_COUNT + 1])(
  'a search returns exactly its %i matching rows',
  async (jobCount) => {
    const { reader } = await openDatabaseWithJobs(jobCount);

    expect(await searchIds(reader, 'jobs', 'priya kent drain')).toEqual(range(jobCount).map((index) => `job${index}`));
  },
);

test('a rare word and a common word must both match', async () => {
  const { reader } = await openDatabaseWithJobs(COMBINED_COMMON_ROW_COUNT);

  expect([await searchIds(reader, 'jobs', 'evans drain'), await searchIds(reader, 'jobs', 'noah priya')]).toEqual([
    ['otherLocation'],
    [],
  ]);
});

test("an update replaces a row's terms", async () => {
  const database = await openDatabaseWithJobs(0);

  await writeRows(database, { clients: [{ ...client, name: 'Priya Shah' }] });

  expect(await listTerms(database, 'clients')).toEqual(['noah', 'priya', 'shah', 'supriya']);
});

test("a deletion removes a row's terms", async () => {
  const database = await openDatabaseWithJobs(0);

  await database.write((transaction) => deleteRow(transaction, 'clients', client.id));

  expect(await listTerms(database, 'clients')).toEqual(['noah', 'supriya']);
});

test('a reverted row is found by its earlier words only', async () => {
  const database = await openDatabaseWithJobs(0);
  await database.write((transaction) => savePriorRow(transaction, 'clients', client.id));
  await writeRows(database, { clients: [{ ...client, name: 'Priya Shah' }] });

  await database.write(restorePriorRows);

  const { reader } = database;
  expect([await searchIds(reader, 'clients', 'raman'), await searchIds(reader, 'clients', 'shah')]).toEqual([
    ['client'],
    [],
  ]);
});

test('erasing the database leaves no term', async () => {
  const database = await openDatabaseWithJobs(1);

  await database.write(eraseLocalDatabase);

  expect(await database.reader.selectFrom('searchTerms').selectAll().execute()).toEqual([]);
});

test("a watched search of jobs runs again when a location's address changes", async () => {
  const database = await openDatabaseWithJobs(1);
  const results: string[][] = [];
  database.watch((reader) => searchIds(reader, 'jobs', 'wattle drain'), {
    onResult: (ids) => results.push(ids),
    onError: (error) => expect.fail(String(error)),
  });
  await expect.poll(() => results).toEqual([[]]);

  await writeRows(database, { locations: [{ ...location, address: 'Wattle Ave' }] });

  await expect.poll(() => results).toEqual([[], ['job0']]);
});
