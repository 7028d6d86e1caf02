import { glob, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { difference, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { openLocalDatabase } from '../../apps/mobile/src/database/local-database.ts';
import type { SqlParameter } from '../../apps/mobile/src/database/sql-connection.ts';
import { upsertRows } from '../../apps/mobile/src/database/synced-rows.ts';
import { createSqliteOpener } from '../fakes/node/node-sqlite.ts';
import { findSubjects } from './sample-business/find-subjects.ts';
import { generateRows } from './sample-business/generate-rows.ts';
import {
  getDetailQueries,
  getListQueries,
  getReportQueries,
  getSearchQueries,
  type BoundQuery,
} from './screen-queries.ts';
import { tableNames } from '@trade-service/domain';

/** The synced tables that gain rows for as long as the business works. */
const growingTables = difference(tableNames, [
  'businesses',
  'websites',
  'xeroConnections',
  'formTemplates',
  'savedItems',
]);

// The phone never runs ANALYZE, so SQLite plans a small business's queries as it does a large one's.
const connection = await createSqliteOpener()('test.db');
const statements: { sql: string; parameters: SqlParameter[] }[] = [];
const database = await openLocalDatabase({
  query(sql, parameters) {
    statements.push({ sql, parameters });
    return connection.query(sql, parameters);
  },
});
const rows = await generateRows({ seed: 1, clientCount: 60 });
for (const table of tableNames) await database.write((transaction) => upsertRows(transaction, table, rows[table]));

const subjects = await findSubjects(database.reader);
const screens = { ...getListQueries(subjects), ...getDetailQueries(subjects), ...getReportQueries(subjects) };
const searches = getSearchQueries(subjects);

interface Plan {
  sql: string;
  steps: string[];
}

/** Runs `queries`, and returns the plan of each statement that they sent. */
async function explainQueries(queries: BoundQuery[] = []): Promise<Plan[]> {
  statements.length = 0;
  for (const { run } of queries) await run(database.reader);
  return Promise.all(
    statements.map(async ({ sql, parameters }) => {
      const steps = await connection.query<{ detail: string }>(`explain query plan ${sql}`, parameters);
      return { sql, steps: steps.map(({ detail }) => detail) };
    }),
  );
}

function listUnlimitedScans(plan: Plan): string[] {
  const scanPattern = new RegExp(`^SCAN (${[...growingTables, 'searchTerms'].join('|')})\\b`);
  return plan.steps.filter((step) => scanPattern.test(step)).slice(isFirstPageOfIndex(plan) ? 1 : 0);
}

/** SQLite also calls it a scan to read the first rows of an index, which stops at the limit. */
function isFirstPageOfIndex({ sql, steps }: Plan): boolean {
  const isSorted = steps.some((step) => step.includes('TEMP B-TREE'));
  return sql.endsWith('limit ?') && !isSorted && /^SCAN \w+ USING (COVERING )?INDEX/.test(steps[0] ?? '');
}

test.for(Object.keys(screens))('the screen "%s" scans no growing table', async (name) => {
  const plans = await explainQueries(screens[name]);

  expect(plans).not.toEqual([]);
  expect(plans.flatMap(listUnlimitedScans)).toEqual([]);
});

test.for(Object.keys(searches))('the search "%s" scans no growing table', async (name) => {
  const plans = await explainQueries(searches[name]);

  expect(plans).not.toEqual([]);
  expect(plans.flatMap(listUnlimitedScans)).toEqual([]);
});

test.for([
  ['Money', 'visits_invoiceId_state_jobId_startAt (invoiceId=? AND state=? AND jobId=?)'],
  ['Jobs, recurring', 'jobs_scheduleType_status_billing_id (scheduleType=? AND status=?)'],
  ['Quotes, sent', 'quotes_status_expiresOn (status=? AND expiresOn>?)'],
  ['Quotes, expired', 'quotes_status_createdAt (status=?)'],
] as const)('the screen "%s" skips the finished work of past years by %s', async ([name, expected]) => {
  const plans = await explainQueries(screens[name]);

  expect(plans.flatMap(({ steps }) => steps)).toContainEqual(expect.stringContaining(expected));
});

test('every live query of the app is explained here, apart from those of the settings and sync state', async () => {
  const usedNames: string[] = [];
  for await (const path of glob(join(import.meta.dirname, '../../apps/mobile/src/features/**/*.{ts,tsx}'))) {
    const calls = (await readFile(path, 'utf8')).matchAll(/use(?:Live|Paged|Focused)Query\(\s*(\w+)/g);
    usedNames.push(...[...calls].map(([, name]) => String(name)));
  }

  const explainedNames = Object.values({ ...screens, ...searches }).flatMap((queries) =>
    queries.map(({ name }) => name),
  );
  expect(difference(uniq(usedNames), explainedNames).sort()).toEqual([
    'findBusiness',
    'findCachedSubscription',
    'findWebsite',
    'isUploadQueued',
    'listSyncIssues',
  ]);
});
