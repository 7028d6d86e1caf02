import { sql } from 'kysely';
import type { LocalTransaction } from './local-schema.ts';

/**
 * Each entry is one schema version. Append only.
 * A version that adds a synced table also sets `syncState.cursor` to null, to fetch the rows that earlier pulls ignored.
 */
const migrations: string[][] = [
  [
    ...defineSyncedTable('businesses', [], []),
    ...defineSyncedTable('websites', [], []),
    ...defineSyncedTable(
      'clients',
      ['name', 'email', 'bouncedEmail', 'isArchived'],
      ['isArchived, searchText, id', 'bouncedEmail'],
    ),
    ...defineSyncedTable('locations', ['clientId', 'address', 'isArchived', 'createdAt'], ['clientId, createdAt']),
    ...defineSyncedTable(
      'quotes',
      ['clientId', 'leadId', 'number', 'status', 'expiresOn', 'createdAt'],
      [
        'clientId, createdAt',
        'leadId',
        'number',
        'status, createdAt',
        'status, expiresOn',
        'createdAt, searchText, clientId',
      ],
    ),
    ...defineSyncedTable(
      'jobs',
      ['clientId', 'locationId', 'leadId', 'projectId', 'status', 'scheduleType', 'billing', 'startAt', 'createdAt'],
      [
        'clientId, createdAt',
        'leadId',
        'projectId',
        'status, startAt, scheduleType, id',
        'scheduleType, status, billing, id',
        'createdAt, searchText, clientId',
      ],
    ),
    ...defineSyncedTable(
      'visits',
      ['jobId', 'startAt', 'state', 'bookingStatus', 'invoiceId'],
      ['jobId, startAt', 'startAt', 'state, startAt', 'bookingStatus', 'invoiceId, state, jobId, startAt'],
    ),
    ...defineSyncedTable(
      'leads',
      ['clientId', 'status', 'createdAt'],
      ['clientId', 'status, createdAt', 'createdAt, searchText'],
    ),
    ...defineSyncedTable('notifications', ['isRead', 'createdAt'], ['isRead', 'createdAt']),
    ...defineSyncedTable(
      'invoices',
      [
        'clientId',
        'jobId',
        'number',
        'status',
        'issueDate',
        'dueDate',
        'totalCents',
        'paidCents',
        'adjustedCents',
        'stage',
        'extraJobId',
        'createdAt',
      ],
      [
        'clientId, createdAt',
        'jobId, stage, status',
        'extraJobId',
        'number',
        'issueDate',
        'status, createdAt',
        'createdAt, searchText, clientId',
      ],
    ),
    ...defineSyncedTable('extraItems', ['jobId', 'visitId', 'invoiceId'], ['jobId', 'visitId', 'invoiceId']),
    ...defineSyncedTable('adjustmentNotes', ['invoiceId', 'issueDate', 'createdAt'], ['invoiceId', 'issueDate']),
    ...defineSyncedTable('formTemplates', ['isDefault'], ['isDefault']),
    ...defineSyncedTable('jobForms', ['jobId'], ['jobId']),
    ...defineSyncedTable(
      'formEntries',
      ['jobId', 'jobFormId', 'visitId', 'visitStartAt'],
      ['jobId, jobFormId', 'jobFormId, visitStartAt'],
    ),
    ...defineSyncedTable('savedItems', ['useCount'], ['useCount', 'searchText']),
    ...defineSyncedTable(
      'payments',
      ['invoiceId', 'receivedAt', 'amountCents'],
      ['invoiceId', 'receivedAt, amountCents'],
    ),
    ...defineSyncedTable(
      'deliveries',
      ['documentId', 'status', 'createdAt'],
      ['documentId, createdAt', 'status, createdAt'],
    ),
    ...defineSyncedTable('projects', ['clientId', 'createdAt'], ['clientId', 'createdAt']),
    ...defineSyncedTable(
      'expenses',
      ['date', 'category', 'amountCents', 'gstCents', 'jobId', 'projectId', 'receiptFileId', 'createdAt'],
      [
        'date, createdAt, searchText',
        'category, date, createdAt',
        'receiptFileId, date, createdAt',
        'searchText, createdAt',
        'date, category, amountCents, gstCents',
        'jobId',
        'projectId',
      ],
    ),
    ...defineSyncedTable('xeroConnections', [], []),
    ...defineSyncedTable(
      'xeroProblems',
      ['recordId', 'isDismissed', 'createdAt'],
      ['recordId', 'isDismissed, createdAt'],
    ),
    ...defineSyncedTable('jobNotes', ['jobId', 'createdAt'], ['jobId, createdAt']),
    ...defineSyncedTable('jobPhotos', ['jobId', 'createdAt'], ['jobId, createdAt']),
    `create table searchTerms (
      tableName text, term text, rowNumber integer, primary key (tableName, term, rowNumber)
    ) without rowid`,
    ...['clients', 'locations', 'leads', 'quotes', 'jobs', 'invoices', 'projects', 'expenses'].flatMap(
      defineSearchTriggers,
    ),
    `create table outbox (
      sequence integer primary key autoincrement, id text not null unique, name text not null, input text not null,
      createdAt text not null, writtenIds text not null,
      isPushed integer not null default 0, failureCount integer not null default 0
    )`,
    `create table syncIssues (
      sequence integer primary key autoincrement, id text not null unique, name text not null, input text not null,
      createdAt text not null, writtenIds text not null, errorCode text not null
    )`,
    'create table priorRows (id text, tableName text, data text, searchText text, primary key (id, tableName))',
    'create table stagedPages (sequence integer primary key autoincrement, page text not null)',
    'create table syncState (cursor text, features text, subscription text, lastSyncedAt text, firstSyncVersion integer)',
    'insert into syncState default values',
    'create table uploads (fileId text primary key)',
  ],
  ['create table editBackups (key text primary key, edits text not null, expiresAt text not null)'],
];

export async function migrateLocalDatabase(transaction: LocalTransaction): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(transaction);
  const pendingMigrations = migrations.slice(rows[0]?.user_version);
  if (pendingMigrations.length === 0) return;

  for (const statement of pendingMigrations.flat()) await sql.raw(statement).execute(transaction);
  await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(transaction);
}

/** Keeps `searchTerms` equal to the terms of `table`.searchText, whichever statement writes the table. */
function defineSearchTriggers(table: string): string[] {
  const selectTerms = (row: 'old' | 'new'): string =>
    `select distinct value from json_each('[' || replace(json_quote(${row}.searchText), ' ', '","') || ']')`;
  const insertTerms = `insert into searchTerms select '${table}', value, new.rowNumber from (${selectTerms('new')});`;
  const deleteTerms = `delete from searchTerms
    where tableName = '${table}' and term in (${selectTerms('old')}) and rowNumber = old.rowNumber;`;
  return [
    `create trigger ${table}_insert after insert on ${table} begin ${insertTerms} end`,
    `create trigger ${table}_delete after delete on ${table} begin ${deleteTerms} end`,
    `create trigger ${table}_update after update on ${table} when new.searchText != old.searchText
      begin ${deleteTerms} ${insertTerms} end`,
  ];
}

function defineSyncedTable(table: string, generatedFields: string[], indexes: string[]): string[] {
  const columns = [
    'rowNumber integer primary key',
    'id text not null unique',
    'data text not null',
    'searchText text not null',
    ...generatedFields.map((field) => `${field} generated always as (data ->> '${field}')`),
  ];
  return [
    `create table ${table} (${columns.join(', ')})`,
    ...indexes.map((fields) => `create index ${table}_${fields.replaceAll(', ', '_')} on ${table} (${fields})`),
  ];
}
