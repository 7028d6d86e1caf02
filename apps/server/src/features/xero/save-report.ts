import {
  deriveId,
  type MutationContext,
  type XeroLogEntry,
  type XeroProblem,
  type XeroRecordKind,
} from '@trade-service/domain';
import { isEqual } from 'es-toolkit';
import type { Database } from '../../database/database-schema.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import { dequeueRecords, type PendingRecord } from './pending-records.ts';
import type { SyncBatch } from './sync-batch.ts';

const MAX_LOG_ENTRIES = 100;

/** Adds the batch's events to the log, and dequeues `finishedRecords` and replaces their problems. */
export function saveReport(
  { dependencies, key, report }: SyncBatch,
  recordKind: XeroRecordKind,
  finishedRecords: PendingRecord[],
): Promise<void> {
  return writeBusiness(dependencies, key.businessId, async (context, transaction) => {
    const { store, createdAt } = context;
    const connection = await store.find('xeroConnections', key.businessId);
    // The owner may have disconnected, or changed organisation, during the batch.
    if (connection?.organisation?.id !== key.organisationId) return;

    const entries: XeroLogEntry[] = [...report.entries];
    const existingProblems = await listProblems(transaction, key.businessId, finishedRecords);
    for (const { recordId } of finishedRecords) {
      const id = deriveId(recordId, `xero-problem:${recordKind}`);
      const existing = existingProblems.find((problem) => problem.id === id);
      const problem = report.problems.get(recordId);
      if (!problem) {
        if (existing) await store.delete('xeroProblems', id);
      } else if (!isEqual(existing?.cause, problem.cause)) {
        const { cause, ...record } = problem;
        const fields = { ...record, cause, isDismissed: false, createdAt };
        if (existing) await store.update('xeroProblems', id, fields);
        else await store.insert('xeroProblems', { ...fields, id });
        entries.push({ ...record, event: 'problem', amountCents: null, createdAt });
      }
    }

    await dequeueRecords(transaction, key, { recordKind, records: finishedRecords });
    if (entries.length === 0) return;
    const log = [...entries.reverse(), ...connection.log].slice(0, MAX_LOG_ENTRIES);
    await store.update('xeroConnections', key.businessId, { log });
  });
}

/** Returns the problems of `records`, or by default all of the business's. */
export async function listProblems(
  database: Database,
  businessId: string,
  records?: { recordId: string }[],
): Promise<XeroProblem[]> {
  const query = database.selectFrom('xeroProblems').selectAll().where('businessId', '=', businessId);
  if (!records) return query.execute();
  const recordIds = records.map(({ recordId }) => recordId);
  return recordIds.length === 0 ? [] : query.where('recordId', 'in', recordIds).execute();
}

export async function deleteProblems({ store, business }: MutationContext, transaction: Database): Promise<void> {
  for (const { id } of await listProblems(transaction, business.id)) await store.delete('xeroProblems', id);
}
