import {
  addDays,
  toInstant,
  UNFINISHED_STATES,
  type Client,
  type Delivery,
  type Job,
  type Lead,
} from '@trade-service/domain';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { getSyncSummary } from '../../sync/sync-summary.ts';
import { listInvoices, UNPAID_STATUSES, type InvoiceSummary } from '../invoices/invoice-queries.ts';
import { listJobs, type JobSummary } from '../jobs/job-queries.ts';
import { listVisits, type VisitSummary } from '../jobs/visit-queries.ts';
import { countOpenLeads, listLeads } from '../leads/lead-queries.ts';
import { getAmountsOwed, type AmountsOwed } from '../money/money-queries.ts';
import { listQuotes, type QuoteSummary } from '../quotes/quote-queries.ts';
import { findXeroAttention, type XeroAttention } from '../xero/xero-attention.ts';

const ROWS_PER_KIND = 10;

/** Fewer than the other kinds, so that a burst of enquiries does not push the rest off the screen. */
const LEAD_ROW_COUNT = 3;

/** A finished job with no invoice after this long, such as warranty work, is taken to need none. */
const INVOICE_REMINDER_DAYS = 60;

export interface FailedDelivery {
  delivery: Delivery;
  number: string | null;
}

export interface NeedsYou {
  syncIssueCount: number;
  xeroAttention: XeroAttention | null;
  /** The newest of `newLeadCount`. */
  newLeads: Lead[];
  newLeadCount: number;
  failedDeliveries: FailedDelivery[];
  bouncedClients: Client[];
  rescheduleRequests: VisitSummary[];
  unscheduledJobs: JobSummary[];
  unfinishedVisits: VisitSummary[];
  uninvoicedJobs: JobSummary[];
  uninvoicedVisits: VisitSummary[];
  draftInvoices: InvoiceSummary[];
  draftQuotes: QuoteSummary[];
  owed: AmountsOwed;
}

export async function getNeedsYou(
  reader: LocalReader,
  { today, timezone }: { today: string; timezone: string },
): Promise<NeedsYou> {
  const limit = ROWS_PER_KIND;
  return {
    syncIssueCount: (await getSyncSummary(reader)).issueCount,
    xeroAttention: await findXeroAttention(reader),
    newLeads: await listLeads(reader, { statuses: ['new'], limit: LEAD_ROW_COUNT }),
    newLeadCount: (await countOpenLeads(reader)).newCount,
    failedDeliveries: await listFailedDeliveries(reader, today),
    bouncedClients: await listBouncedClients(reader),
    rescheduleRequests: await listVisits(reader, {
      firstDate: null,
      lastDate: null,
      timezone,
      states: ['planned', 'on_way'],
      bookingStatus: 'reschedule_requested',
      limit,
    }),
    unscheduledJobs: await listJobs(reader, { statuses: ['draft'], limit }),
    unfinishedVisits: await listVisits(reader, {
      firstDate: null,
      lastDate: addDays(today, -1),
      timezone,
      states: UNFINISHED_STATES,
      limit,
    }),
    uninvoicedJobs: await listUninvoicedJobs(
      reader,
      toInstant(addDays(today, -INVOICE_REMINDER_DAYS), '00:00', timezone),
    ),
    uninvoicedVisits: await listVisits(reader, {
      firstDate: addDays(today, -INVOICE_REMINDER_DAYS),
      lastDate: null,
      timezone,
      states: ['done'],
      unbilled: ['per_visit'],
      limit,
    }),
    draftInvoices: await listInvoices(reader, { filter: { status: 'draft', today }, limit }),
    draftQuotes: await listQuotes(reader, { filter: { status: 'draft', today }, limit }),
    owed: await getAmountsOwed(reader, { today }),
  };
}

/** Returns the failed deliveries that are the latest of a document which still awaits the client. */
async function listFailedDeliveries(reader: LocalReader, today: string): Promise<FailedDelivery[]> {
  const openDocuments = reader
    .selectFrom('invoices')
    .select(['id', 'number'])
    .where('status', 'in', UNPAID_STATUSES)
    .unionAll(
      reader.selectFrom('quotes').select(['id', 'number']).where('status', '=', 'sent').where('expiresOn', '>=', today),
    );
  const rows = await reader
    .selectFrom(openDocuments.as('documents'))
    .innerJoin('deliveries', 'deliveries.documentId', 'documents.id')
    .select(['deliveries.data', 'documents.number'])
    .where('deliveries.status', '=', 'failed')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('deliveries as later')
            .select('later.id')
            .whereRef('later.documentId', '=', 'deliveries.documentId')
            .whereRef('later.createdAt', '>', 'deliveries.createdAt'),
        ),
      ),
    )
    .orderBy('deliveries.createdAt')
    .execute();
  return rows.map(({ data, number }) => ({ delivery: parseJsonText(data), number }));
}

async function listBouncedClients(reader: LocalReader): Promise<Client[]> {
  const rows = await reader
    .selectFrom('clients')
    .select('data')
    // SQLite scans its index for this range, and would scan the table for "is not null".
    .where('bouncedEmail', '>', '')
    .whereRef('bouncedEmail', '=', 'email')
    .limit(ROWS_PER_KIND)
    .execute();
  return rows.map(({ data }) => parseJsonText(data)).filter(({ isArchived }) => !isArchived);
}

async function listUninvoicedJobs(
  reader: LocalReader,
  earliestStartAt: string,
): Promise<{ job: Job; clientName: string }[]> {
  const rows = await reader
    .selectFrom('jobs')
    .innerJoin('clients', 'clients.id', 'jobs.clientId')
    .select(['jobs.data', 'clients.name as clientName'])
    .where('jobs.status', '=', 'completed')
    .where('jobs.scheduleType', '!=', 'recurring')
    .where('jobs.startAt', '>=', earliestStartAt)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('invoices')
            .select('invoices.id')
            .whereRef('invoices.jobId', '=', 'jobs.id')
            .where('invoices.status', '!=', 'void')
            .where('invoices.stage', 'is', null),
        ),
      ),
    )
    .orderBy('jobs.startAt', 'desc')
    .limit(ROWS_PER_KIND)
    .execute();
  return rows.map(({ data, clientName }) => ({ job: parseJsonText(data), clientName }));
}
