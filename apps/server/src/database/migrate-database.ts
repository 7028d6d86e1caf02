import { Migrator } from 'kysely/migration';
import type { Database } from './database-schema.ts';
import * as createAccounts from './migrations/001-create-accounts.ts';
import * as createRecords from './migrations/002-create-records.ts';
import * as createScheduling from './migrations/003-create-scheduling.ts';
import * as createPayments from './migrations/004-create-payments.ts';
import * as createRateLimits from './migrations/005-create-rate-limits.ts';
import * as createProjects from './migrations/006-create-projects.ts';
import * as createExpenses from './migrations/007-create-expenses.ts';
import * as createForms from './migrations/008-create-forms.ts';
import * as createJobRecords from './migrations/009-create-job-records.ts';
import * as createLeads from './migrations/010-create-leads.ts';
import * as createWebsites from './migrations/011-create-websites.ts';
import * as createXero from './migrations/012-create-xero.ts';
import * as createSubscriptions from './migrations/013-create-subscriptions.ts';
import * as createUnusedFiles from './migrations/014-create-unused-files.ts';
import * as createExtraItems from './migrations/015-create-extra-items.ts';

const migrations = {
  '001-create-accounts': createAccounts,
  '002-create-records': createRecords,
  '003-create-scheduling': createScheduling,
  '004-create-payments': createPayments,
  '005-create-rate-limits': createRateLimits,
  '006-create-projects': createProjects,
  '007-create-expenses': createExpenses,
  '008-create-forms': createForms,
  '009-create-job-records': createJobRecords,
  '010-create-leads': createLeads,
  '011-create-websites': createWebsites,
  '012-create-xero': createXero,
  '013-create-subscriptions': createSubscriptions,
  '014-create-unused-files': createUnusedFiles,
  '015-create-extra-items': createExtraItems,
};

/** Applies the pending migrations, under a lock that makes concurrent starts safe. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
