import {
  calculateJobMargins,
  type Business,
  type Expense,
  type ExtraItem,
  type Invoice,
  type Job,
  type Visit,
  type JobMargin,
  type MarginRecords,
} from '@trade-service/domain';
import { difference, uniq, uniqBy } from 'es-toolkit/array';
import { sql, type RawBuilder } from 'kysely';
import { findBusiness } from '../../database/find-business.ts';
import { parseJsonText, type JsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';

/** Returns the margin of each job in `jobIds` that exists, in no particular order. Every lookup uses an index. */
export async function listJobMargins(reader: LocalReader, jobIds: string[], business: Business): Promise<JobMargin[]> {
  return calculateJobMargins(await loadMarginRecords(reader, jobIds), business);
}

export async function findJobMargin(reader: LocalReader, { jobId }: { jobId: string }): Promise<JobMargin | null> {
  const [business, records] = await Promise.all([findBusiness(reader), loadMarginRecords(reader, [jobId])]);
  const [margin] = business ? calculateJobMargins(records, business) : [];
  return margin ?? null;
}

/** Returns a job's expenses, the latest first. */
export function listJobExpenses(reader: LocalReader, { jobId }: { jobId: string }): Promise<Expense[]> {
  return listData(reader.selectFrom('expenses').select('data').where('jobId', '=', jobId).orderBy('date', 'desc'));
}

// Queries queue behind those of every other open screen, so independent ones are sent together and empty ones skipped.
async function loadMarginRecords(reader: LocalReader, jobIds: string[]): Promise<MarginRecords> {
  const [jobs, jobInvoices, expenses, jobExtraItems] = await Promise.all([
    listData(reader.selectFrom('jobs').select('data').where(isAmong('id', jobIds))),
    listData(
      reader
        .selectFrom('invoices')
        .select('data')
        .where(({ or }) => or([isAmong('jobId', jobIds), isAmong('extraJobId', jobIds)])),
    ),
    listData(reader.selectFrom('expenses').select('data').where(isAmong('jobId', jobIds))),
    listData(reader.selectFrom('extraItems').select('data').where(isAmong('jobId', jobIds))),
  ]);
  const { sharedInvoices, ...seriesRecords } = await loadSeriesRecords(reader, { jobs, jobInvoices, jobExtraItems });
  const invoices = [...jobInvoices, ...sharedInvoices];
  const adjustedIds = invoices.filter(({ adjustedCents }) => adjustedCents !== 0).map(({ id }) => id);
  const notesQuery = reader.selectFrom('adjustmentNotes').select('data').where(isAmong('invoiceId', adjustedIds));
  const adjustmentNotes = adjustedIds.length > 0 ? await listData(notesQuery) : [];
  return { ...seriesRecords, jobs, invoices, adjustmentNotes, expenses };
}

async function loadSeriesRecords(
  reader: LocalReader,
  { jobs, jobInvoices, jobExtraItems }: { jobs: Job[]; jobInvoices: Invoice[]; jobExtraItems: ExtraItem[] },
): Promise<{ visits: Visit[]; extraItems: ExtraItem[]; sharedInvoices: Invoice[]; otherJobs: Job[] }> {
  // A job that has extra items was a series when it got them.
  const seriesIds = uniq([
    ...jobs.filter(({ scheduleType }) => scheduleType === 'recurring').map(({ id }) => id),
    ...jobExtraItems.map(({ jobId }) => jobId),
  ]);
  if (seriesIds.length === 0) return { visits: [], extraItems: [], sharedInvoices: [], otherJobs: [] };
  const selectVisits = reader.selectFrom('visits').select('data');
  const seriesVisits = await listData(
    selectVisits
      .where(isAmong('jobId', seriesIds))
      .where((eb) => eb.or([eb('state', '=', 'done'), eb('invoiceId', 'is not', null)])),
  );

  // A monthly invoice for several jobs has no jobId, and is found through its visits and extra items.
  const visitInvoiceIds = uniq([...seriesVisits, ...jobExtraItems].flatMap(({ invoiceId }) => invoiceId ?? []));
  const sharedInvoiceIds = difference(
    visitInvoiceIds,
    jobInvoices.map(({ id }) => id),
  );
  const [sharedInvoices, sharedVisits, sharedExtraItems] = await Promise.all([
    listData(reader.selectFrom('invoices').select('data').where(isAmong('id', sharedInvoiceIds))),
    listData(selectVisits.where(isAmong('invoiceId', sharedInvoiceIds))),
    listData(reader.selectFrom('extraItems').select('data').where(isAmong('invoiceId', sharedInvoiceIds))),
  ]);
  const otherJobIds = difference(uniq(sharedVisits.map(({ jobId }) => jobId)), seriesIds);
  return {
    visits: uniqBy([...seriesVisits, ...sharedVisits], ({ id }) => id),
    extraItems: uniqBy([...jobExtraItems, ...sharedExtraItems], ({ id }) => id),
    sharedInvoices,
    otherJobs: await listData(reader.selectFrom('jobs').select('data').where(isAmong('id', otherJobIds))),
  };
}

/** Binds `ids` as one JSON array, since SQLite limits the number of parameters. */
function isAmong(column: 'id' | 'jobId' | 'extraJobId' | 'invoiceId', ids: string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(ids)}))`;
}

async function listData<Row>(query: { execute: () => Promise<{ data: JsonText<Row> }[]> }): Promise<Row[]> {
  return (await query.execute()).map(({ data }) => parseJsonText(data));
}
