import type { CachedSubscription, Cursor, PullPage, Rows, ServerFeatures, TableName } from '@trade-service/domain';
import type { Generated, Kysely } from 'kysely';
import type { JsonText } from './json-text.ts';

/** A synced row is stored as JSON. `Fields` are also generated columns, for indexes and filters. */
type SyncedTable<Table extends TableName, Fields extends keyof Rows[Table]> = Pick<Rows[Table], Fields> & {
  /** SQLite's rowid. It exists on this phone only, and changes when an edit is reverted. */
  rowNumber: Generated<number>;
  id: string;
  data: JsonText<Rows[Table]>;
  searchText: string;
};

type SqliteBoolean = 0 | 1;

export interface LocalSchema {
  businesses: SyncedTable<'businesses', never>;
  clients: SyncedTable<'clients', 'name' | 'email' | 'bouncedEmail'> & { isArchived: SqliteBoolean };
  locations: SyncedTable<'locations', 'clientId' | 'address' | 'createdAt'> & { isArchived: SqliteBoolean };
  leads: SyncedTable<'leads', 'clientId' | 'status' | 'createdAt'>;
  quotes: SyncedTable<'quotes', 'clientId' | 'leadId' | 'number' | 'status' | 'expiresOn' | 'createdAt'>;
  jobs: SyncedTable<
    'jobs',
    'clientId' | 'locationId' | 'leadId' | 'projectId' | 'status' | 'scheduleType' | 'billing' | 'startAt' | 'createdAt'
  >;
  visits: SyncedTable<'visits', 'jobId' | 'startAt' | 'state' | 'bookingStatus' | 'invoiceId'>;
  invoices: SyncedTable<
    'invoices',
    | 'clientId'
    | 'jobId'
    | 'number'
    | 'status'
    | 'issueDate'
    | 'dueDate'
    | 'totalCents'
    | 'paidCents'
    | 'adjustedCents'
    | 'stage'
    | 'extraJobId'
    | 'createdAt'
  >;
  extraItems: SyncedTable<'extraItems', 'jobId' | 'visitId' | 'invoiceId'>;
  adjustmentNotes: SyncedTable<'adjustmentNotes', 'invoiceId' | 'issueDate' | 'createdAt'>;
  savedItems: SyncedTable<'savedItems', 'useCount'>;
  formTemplates: SyncedTable<'formTemplates', never> & { isDefault: SqliteBoolean };
  jobForms: SyncedTable<'jobForms', 'jobId'>;
  formEntries: SyncedTable<'formEntries', 'jobId' | 'jobFormId' | 'visitId' | 'visitStartAt'>;
  xeroConnections: SyncedTable<'xeroConnections', never>;
  xeroProblems: SyncedTable<'xeroProblems', 'recordId' | 'createdAt'> & { isDismissed: SqliteBoolean };
  websites: SyncedTable<'websites', never>;
  payments: SyncedTable<'payments', 'invoiceId' | 'receivedAt' | 'amountCents'>;
  deliveries: SyncedTable<'deliveries', 'documentId' | 'status' | 'createdAt'>;
  notifications: SyncedTable<'notifications', 'createdAt'> & { isRead: SqliteBoolean };
  projects: SyncedTable<'projects', 'clientId' | 'createdAt'>;
  expenses: SyncedTable<
    'expenses',
    'date' | 'category' | 'amountCents' | 'gstCents' | 'jobId' | 'projectId' | 'receiptFileId' | 'createdAt'
  >;
  jobNotes: SyncedTable<'jobNotes', 'jobId' | 'createdAt'>;
  jobPhotos: SyncedTable<'jobPhotos', 'jobId' | 'createdAt'>;

  /** Each term of each row's `searchText`. Triggers keep it current. */
  searchTerms: { tableName: TableName; term: string; rowNumber: number };
  outbox: StoredMutation & {
    sequence: Generated<number>;
    isPushed: Generated<SqliteBoolean>;
    failureCount: Generated<number>;
  };
  syncIssues: StoredMutation & { sequence: Generated<number>; errorCode: string };
  /** The server's value of each row that a pending mutation has written. Null if the server has no such row. */
  priorRows: { tableName: TableName; id: string; data: string | null; searchText: string | null };
  stagedPages: { sequence: Generated<number>; page: JsonText<PullPage> };
  /** One row. The cursor is that of the last page received, whether staged or applied. */
  syncState: {
    cursor: JsonText<Cursor> | null;
    features: JsonText<ServerFeatures> | null;
    subscription: JsonText<CachedSubscription> | null;
    lastSyncedAt: string | null;
    /** The version at which the first sync will end. Null until the current work has arrived. */
    firstSyncVersion: number | null;
  };
  uploads: { fileId: string };
  /** The unsaved edits of each form that was open when the app left the foreground. */
  editBackups: { key: string; edits: JsonText<FieldEdits>; expiresAt: string };
}

/** `baseValue` is the field's value before the edit. */
export type FieldEdits = { field: string; value: unknown; baseValue: unknown }[];

export interface StoredMutation {
  id: string;
  name: string;
  input: JsonText<unknown>;
  createdAt: string;
  /** The ids of the rows that it wrote when it ran on the phone. */
  writtenIds: JsonText<string[]>;
}

export type LocalTransaction = Kysely<LocalSchema>;
export type LocalReader = Pick<Kysely<LocalSchema>, 'selectFrom'>;
