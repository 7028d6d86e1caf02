import {
  UNFINISHED_STATES,
  type ExtraItem,
  type Invoice,
  type Job,
  type Quote,
  type Visit,
} from '@trade-service/domain';
import { sql } from 'kysely';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { buildSearchCondition } from '../../database/search-condition.ts';
import { findRow, listRows } from '../../database/synced-rows.ts';
import { findParties, type DocumentListOptions, type Parties } from '../documents/document-queries.ts';

export interface JobSummary {
  job: Job;
  clientName: string;
}

interface JobListOptions extends DocumentListOptions {
  statuses?: Job['status'][];
  scheduleType?: Job['scheduleType'];
}

// Null, which sorts first, for a job that needs scheduling.
const nextVisitStart = sql`(select min(startAt) from ${sql.table('visits')} where jobId = jobs.id and +state in (${sql.join(UNFINISHED_STATES)}))`;

/** Returns open jobs soonest first when `statuses` asks for them, and otherwise the newest first. */
export async function listJobs(
  reader: LocalReader,
  { clientId, search, statuses, scheduleType, limit }: JobListOptions,
): Promise<JobSummary[]> {
  let query = reader
    .selectFrom('jobs')
    .innerJoin('clients', 'clients.id', 'jobs.clientId')
    .select(['jobs.data', 'clients.name as clientName'])
    .limit(limit);
  if (clientId) query = query.where('clientId', '=', clientId);
  if (scheduleType) query = query.where('scheduleType', '=', scheduleType);
  if (search) query = query.where(await buildSearchCondition(reader, 'jobs', search));
  if (statuses) query = query.where('status', 'in', statuses);

  if (!statuses) query = query.orderBy('jobs.createdAt', 'desc');
  else if (statuses.includes('scheduled')) query = query.orderBy(nextVisitStart);
  else query = query.orderBy('jobs.startAt', 'desc');

  const rows = await query.execute();
  return rows.map(({ data, clientName }) => ({ job: parseJsonText(data), clientName }));
}

export interface JobDetail extends Parties {
  job: Job;
  quote: Quote | null;
  visits: Visit[];
  extraItems: ExtraItem[];
  invoices: Invoice[];
}

export async function findJobDetail(reader: LocalReader, { jobId }: { jobId: string }): Promise<JobDetail | null> {
  const job = await findRow(reader, 'jobs', jobId);
  const parties = job && (await findParties(reader, job));
  if (!parties) return null;
  const visits = await reader
    .selectFrom('visits')
    .select('data')
    .where('jobId', '=', jobId)
    .orderBy('startAt')
    .execute();
  const invoices = await reader
    .selectFrom('invoices')
    .select('data')
    .where(({ or, eb, selectFrom }) =>
      or([
        eb('jobId', '=', jobId),
        eb('extraJobId', '=', jobId),
        eb(
          'id',
          'in',
          selectFrom('visits')
            .select(sql<string>`invoiceId`.as('id'))
            .where('visits.jobId', '=', jobId),
        ),
        eb(
          'id',
          'in',
          selectFrom('extraItems')
            .select(sql<string>`invoiceId`.as('id'))
            .where('extraItems.jobId', '=', jobId),
        ),
      ]),
    )
    .orderBy('createdAt')
    .execute();
  return {
    ...parties,
    job,
    quote: await findRow(reader, 'quotes', job.quoteId),
    visits: visits.map(({ data }) => parseJsonText(data)),
    extraItems: await listRows(reader, 'extraItems', 'jobId', jobId),
    invoices: invoices.map(({ data }) => parseJsonText(data)),
  };
}
