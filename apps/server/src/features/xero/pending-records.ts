import type { XeroConnection, XeroRecord, XeroRecordKind } from '@trade-service/domain';
import { chunk, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/database-schema.ts';
import type { OrganisationKey } from '../../database/xero-tables.ts';
import { getLatestCursor } from '../../sync/pull-changes.ts';

/** As many records as one lookup in Xero can name. */
const BATCH_SIZE = 40;
const MAX_INSERT_ROWS = 1000;

export interface PendingRecord {
  recordId: string;
  sequence: number;
}

/**
 * Queues the records that were written since the last scan, which it finds by their `version`.
 * A payment or an adjustment note updates its invoice, so those tables need no scan.
 */
export async function scanChanges(database: Database, key: OrganisationKey): Promise<void> {
  const { businessId, organisationId } = key;
  await database.transaction().execute(async (transaction) => {
    const { scannedVersion, settings } = await transaction
      .selectFrom('xeroSyncStates')
      .select(['scannedVersion', 'settings'])
      .where(({ and }) => and(key))
      .forUpdate()
      .executeTakeFirstOrThrow();
    const { version } = await getLatestCursor(transaction, businessId);

    const isChanged = sql`business_id = ${businessId} and version > ${scannedVersion} and version <= ${version}`;
    const isLinked = (kind: XeroRecordKind): unknown => sql`exists (
      select from xero_links
      where business_id = ${businessId} and organisation_id = ${organisationId} and kind = ${kind} and record_id = id
    )`;
    const shouldSendExpenses = settings.expenses !== null;
    await sql`
      insert into xero_pending_records (business_id, organisation_id, record_kind, record_id)
      select ${businessId}, ${organisationId}, record_kind, id from (
        select 'client' as record_kind, id, version from clients where ${isChanged} and ${isLinked('client')}
        union all
        select 'invoice', id, version from invoices
        where ${isChanged} and status <> 'draft' and (issue_date >= ${settings.startDate} or ${isLinked('invoice')})
        union all
        select 'expense', id, version from expenses
        where ${isChanged} and ${shouldSendExpenses} and (date >= ${settings.startDate} or ${isLinked('expense')})
        union all
        select 'expense', id, version from tombstones
        where ${isChanged} and ${shouldSendExpenses} and table_name = 'expenses'
      ) as changes
      order by version
      on conflict do nothing
    `.execute(transaction);
    await transaction
      .updateTable('xeroSyncStates')
      .set({ scannedVersion: version })
      .where(({ and }) => and(key))
      .execute();
  });
}

/** Empties the queue, so that the next scan fills it from every row. */
export async function restartScan(transaction: Database, key: OrganisationKey): Promise<void> {
  await transaction
    .updateTable('xeroSyncStates')
    .set({ scannedVersion: 0, polledAt: null })
    .where(({ and }) => and(key))
    .execute();
  await transaction
    .deleteFrom('xeroPendingRecords')
    .where(({ and }) => and(key))
    .execute();
}

export async function queueRecords(
  database: Database,
  key: OrganisationKey,
  records: Pick<XeroRecord, 'recordKind' | 'recordId'>[],
): Promise<void> {
  const rows = records.map(({ recordKind, recordId }) => ({ ...key, recordKind, recordId }));
  const uniqueRows = uniqBy(rows, ({ recordKind, recordId }) => recordKind + recordId);
  for (const rowChunk of chunk(uniqueRows, MAX_INSERT_ROWS)) {
    await database
      .insertInto('xeroPendingRecords')
      .values(rowChunk)
      .onConflict((conflict) =>
        conflict
          .columns(['businessId', 'organisationId', 'recordKind', 'recordId'])
          .doUpdateSet({ sequence: sql`default` }),
      )
      .execute();
  }
}

export function listNextBatch(
  database: Database,
  key: OrganisationKey,
  { recordKind, afterSequence }: { recordKind: XeroRecordKind; afterSequence: number },
): Promise<PendingRecord[]> {
  return database
    .selectFrom('xeroPendingRecords')
    .select(['recordId', 'sequence'])
    .where(({ and }) => and({ ...key, recordKind }))
    .where('sequence', '>', afterSequence)
    .orderBy('sequence')
    .limit(BATCH_SIZE)
    .execute();
}

export async function dequeueRecords(
  database: Database,
  key: OrganisationKey,
  { recordKind, records }: { recordKind: XeroRecordKind; records: PendingRecord[] },
): Promise<void> {
  await database
    .deleteFrom('xeroPendingRecords')
    .where(({ and }) => and({ ...key, recordKind }))
    .where('sequence', '=', sql<number>`any(${records.map(({ sequence }) => sequence)})`)
    .execute();
}

export async function countPendingRecords(
  database: Database,
  key: OrganisationKey,
): Promise<XeroConnection['waitingCounts']> {
  const rows = await database
    .selectFrom('xeroPendingRecords')
    .select(({ fn }) => ['recordKind', fn.countAll<number>().as('recordCount')])
    .where(({ and }) => and(key))
    .groupBy('recordKind')
    .execute();
  return Object.fromEntries(rows.map(({ recordKind, recordCount }) => [recordKind, recordCount]));
}
