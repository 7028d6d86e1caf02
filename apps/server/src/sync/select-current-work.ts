import { addMinutes, MINUTES_PER_DAY, type PullPage, type TableName } from '@trade-service/domain';
import { sql, type RawBuilder } from 'kysely';
import { getRowColumns } from '../database/postgres-store.ts';
import type { Dependencies } from '../dependencies.ts';
import { getLatestCursor } from './pull-changes.ts';

/** Reaches the start of today in every time zone. */
const PAST_DAY_COUNT = 2;
const FUTURE_DAY_COUNT = 8;

/**
 * Returns the business and the coming week's visits, with what is needed to work on them.
 * Pull pages go oldest first, so without this a first sync would deliver these rows last.
 */
export function selectCurrentWork(
  { database, clock }: Dependencies,
  businessId: string,
): Promise<{ latestVersion: number; rowsByTable: PullPage['rowsByTable'] }> {
  const isOwned = sql`business_id = ${businessId}`;
  const isCurrentVisit = sql`start_at
    between ${addMinutes(clock.now(), -PAST_DAY_COUNT * MINUTES_PER_DAY)}
    and ${addMinutes(clock.now(), FUTURE_DAY_COUNT * MINUTES_PER_DAY)}`;
  const jobIds = sql`(select job_id from visits where ${isOwned} and ${isCurrentVisit})`;
  const clientIds = sql`(select client_id from jobs where ${isOwned} and id in ${jobIds})`;
  const conditions: [TableName, RawBuilder<unknown>][] = [
    ['businesses', sql`true`],
    ['visits', isCurrentVisit],
    ['extraItems', sql`visit_id in (select id from visits where ${isOwned} and ${isCurrentVisit})`],
    ['jobs', sql`id in ${jobIds}`],
    ['jobForms', sql`job_id in ${jobIds}`],
    ['clients', sql`id in ${clientIds}`],
    ['locations', sql`client_id in ${clientIds}`],
  ];

  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const rowsByTable: PullPage['rowsByTable'] = {};
      for (const [table, condition] of conditions) {
        const query = sql<{ id: string }>`
          select ${getRowColumns(table)} from ${sql.table(table)} where ${isOwned} and ${condition}
        `;
        rowsByTable[table] = (await query.execute(transaction)).rows;
      }
      return { latestVersion: (await getLatestCursor(transaction, businessId)).version, rowsByTable };
    });
}
