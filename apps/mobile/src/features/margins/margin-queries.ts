import {
  calculateJobMargins,
  type Business,
  type Expense,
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
  const business = await findBusiness(reader);
  const [margin] = business ? await listJobMargins(reader, [jobId], business) : [];
  return margin ?? null;
}

/** Returns a job's expenses, the latest first. */
export function listJobExpenses(reader: LocalReader, { jobId }: { jobId: string }): Promise<Expense[]> {
  return listData(reader.selectFrom('expenses').select('data').where('jobId', '=', jobId).orderBy('date', 'desc'));
}

async function loadMarginRecords(reader: LocalReader, jobIds: string[]): Promise<MarginRecords> {
  const selectJobs = reader.selectFrom('jobs').select('data');
  const selectVisits = reader.selectFrom('visits').select('data');
  const selectInvoices = reader.selectFrom('invoices').select('data');
  const selectNotes = reader.selectFrom('adjustmentNotes').select('data');

  const jobs = await listData(selectJobs.where(isAmong('id', jobIds)));
  const seriesIds = jobs.filter(({ scheduleType }) => scheduleType === 'recurring').map(({ id }) => id);
  const seriesVisits = await listData(
    selectVisits
      .where(isAmong('jobId', seriesIds))
      .where((eb) => eb.or([eb('state', '=', 'done'), eb('invoiceId', 'is not', null)])),
  );
  const jobInvoices = await listData(selectInvoices.where(isAmong('jobId', jobIds)));

  // A monthly invoice for several jobs has no jobId, and is found through its visits.
  const visitInvoiceIds = uniq(seriesVisits.flatMap(({ invoiceId }) => invoiceId ?? []));
  const sharedInvoiceIds = difference(
    visitInvoiceIds,
    jobInvoices.map(({ id }) => id),
  );
  const sharedInvoices = await listData(selectInvoices.where(isAmong('id', sharedInvoiceIds)));
  const sharedVisits = await listData(selectVisits.where(isAmong('invoiceId', sharedInvoiceIds)));
  const otherJobIds = difference(uniq(sharedVisits.map(({ jobId }) => jobId)), jobIds);

  const invoices = [...jobInvoices, ...sharedInvoices];
  return {
    jobs,
    otherJobs: await listData(selectJobs.where(isAmong('id', otherJobIds))),
    visits: uniqBy([...seriesVisits, ...sharedVisits], ({ id }) => id),
    invoices,
    adjustmentNotes: await listData(
      selectNotes.where(
        isAmong(
          'invoiceId',
          invoices.map(({ id }) => id),
        ),
      ),
    ),
    expenses: await listData(reader.selectFrom('expenses').select('data').where(isAmong('jobId', jobIds))),
  };
}

/** Binds `ids` as one JSON array, since SQLite limits the number of parameters. */
function isAmong(column: 'id' | 'jobId' | 'invoiceId', ids: string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(ids)}))`;
}

async function listData<Row>(query: { execute: () => Promise<{ data: JsonText<Row> }[]> }): Promise<Row[]> {
  return (await query.execute()).map(({ data }) => parseJsonText(data));
}
