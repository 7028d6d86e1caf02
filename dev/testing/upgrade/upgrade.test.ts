import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { pino } from 'pino';
import { describe, expect, onTestFinished } from 'vitest';
import type { SqlConnection } from '../../../apps/mobile/src/database/sql-connection.ts';
import { openUserDatabase } from '../../../apps/mobile/src/sync/account.ts';
import { connectDatabase } from '../../../apps/server/src/database/connect-database.ts';
import type { Database } from '../../../apps/server/src/database/database-schema.ts';
import { migrateDatabase } from '../../../apps/server/src/database/migrate-database.ts';
import { createSqliteOpener } from '../../fakes/node/node-sqlite.ts';
import { createTemporaryDatabase, dropDatabase } from '../../server/databases.ts';
import { startTemporaryServer } from '../../server/temporary-server.ts';
import { dumpDatabase } from '../dump-database.ts';
import { listSchemaErrors } from '../list-schema-errors.ts';
import { test } from '../server-test.ts';
import { signIn, TestOwner } from '../test-owner.ts';
import { TestPhone } from '../test-phone.ts';
import {
  FIXTURE_ACCOUNT_NAME,
  listFixtureVersions,
  restorePhoneDatabase,
  restoreServerDatabase,
} from './saved-databases.ts';
import { tableNames } from '@trade-service/domain';
import { TEST_NOW } from '@trade-service/domain/testing';

const PHONE_TABLES = [...tableNames, 'outbox', 'syncIssues', 'priorRows'];

describe.for(listFixtureVersions())('the databases of version %s', (version) => {
  test('the server keeps every row', async () => {
    const database = await openSavedServerDatabase(version);
    const savedRows = await readServerRows(database);

    await migrateDatabase(database);

    const rowsByTable = await readServerRows(database);
    expect(savedRows['public.invoices']?.length).toBeGreaterThan(0);
    for (const [table, rows] of Object.entries(savedRows)) {
      expect(rowsByTable[table], table).toEqual(expect.arrayContaining(rows.map(matchFields)));
    }
  });

  test("the server's schema ends equal to a new database's", async ({ server }) => {
    const database = await openSavedServerDatabase(version);

    await migrateDatabase(database);

    expect(await describeServerSchema(database)).toEqual(await describeServerSchema(server.dependencies.database));
  });

  test('the phone keeps every row, pending mutation and sync issue', async () => {
    const connection = await openSavedPhoneDatabase(version);
    const savedRows = await readPhoneRows(connection);

    await migratePhoneDatabase(connection);

    expect([savedRows.outbox?.length, savedRows.syncIssues?.length]).not.toContain(0);
    expect(await readPhoneRows(connection)).toMatchObject(savedRows);
  });

  test("the phone's schema ends equal to a new database's", async () => {
    const connection = await openSavedPhoneDatabase(version);
    const newConnection = await createSqliteOpener()('new.db');
    await migratePhoneDatabase(newConnection);

    await migratePhoneDatabase(connection);

    expect(await describePhoneSchema(connection)).toEqual(await describePhoneSchema(newConnection));
  });

  test("the upgraded server applies the upgraded phone's pending mutations", async () => {
    const clock = { now: () => TEST_NOW };
    const server = await startTemporaryServer({ clock, prepareDatabase: (url) => restoreServerDatabase(version, url) });
    onTestFinished(server.close);
    const session = await signIn(server.url, FIXTURE_ACCOUNT_NAME);
    const connection = await openSavedPhoneDatabase(version);
    const openDatabase = (): Promise<SqlConnection> => Promise.resolve(connection);
    const phone = await TestPhone.open(session, { serverUrl: server.url, fetch, clock, openDatabase });
    const savedIssues = await phone.listIssues();
    const owner = await TestOwner.find(server, session);

    await phone.sync();

    expect([await phone.listOutbox(), await phone.listIssues()]).toEqual([[], savedIssues]);
    expect(listSchemaErrors(await owner.getAllRows())).toEqual([]);
    expect(await phone.getAllRows()).toEqual(await owner.getAllRows());
  });
});

async function openSavedServerDatabase(version: string): Promise<Database> {
  const databaseUrl = await createTemporaryDatabase();
  const database = connectDatabase(databaseUrl, pino({ level: 'error' }));
  onTestFinished(() => database.destroy().then(() => dropDatabase(databaseUrl)));
  await restoreServerDatabase(version, databaseUrl);
  return database;
}

async function openSavedPhoneDatabase(version: string): Promise<SqlConnection> {
  const directory = await mkdtemp(join(tmpdir(), 'trade-service-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await restorePhoneDatabase(version, join(directory, 'phone.db'));
  return createSqliteOpener(directory)('phone.db');
}

async function migratePhoneDatabase(connection: SqlConnection): Promise<void> {
  await openUserDatabase({ openDatabase: () => Promise.resolve(connection) }, FIXTURE_ACCOUNT_NAME);
}

async function readServerRows(database: Database): Promise<Record<string, object[]>> {
  const entries = Object.entries(await dumpDatabase(database));
  return Object.fromEntries(entries.map(([table, rows]) => [table, rows.map((row) => JSON.parse(row) as object)]));
}

/** Matches a row that has the fields of `row`, since a migration can add more. */
function matchFields(row: object): unknown {
  return expect.objectContaining(row);
}

async function readPhoneRows(connection: SqlConnection): Promise<Record<string, object[]>> {
  const rowsByTable: Record<string, object[]> = {};
  for (const { name } of await connection.query<{ name: string }>('pragma table_list', [])) {
    if (PHONE_TABLES.includes(name))
      rowsByTable[name] = await connection.query(`select * from ${name} order by id`, []);
  }
  return rowsByTable;
}

async function describeServerSchema(database: Database): Promise<string[]> {
  const { rows } = await sql<{ line: string }>`
    select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) as line
      from information_schema.columns where table_schema = 'public'
    union select indexdef from pg_indexes where schemaname = 'public'
    union select conrelid::regclass || ' ' || pg_get_constraintdef(oid)
      from pg_constraint where connamespace = 'public'::regnamespace
    order by line
  `.execute(database);
  return rows.map(({ line }) => line);
}

function describePhoneSchema(connection: SqlConnection): Promise<object[]> {
  return connection.query('select name, sql from sqlite_schema order by name', []);
}
