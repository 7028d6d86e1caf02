import { addDays, toInstant, type Client, type Job, type Lead } from '@trade-service/domain';
import { uniqBy } from 'es-toolkit/array';
import { sql } from 'kysely';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { getSyncSummary } from '../../sync/sync-summary.ts';
import { groupByInvoice, listBillableVisits, listUninvoicedVisits } from '../billing/billable-visit-queries.ts';
import { listInvoices, type InvoiceSummary } from '../invoices/invoice-queries.ts';
import { listJobs, type JobSummary } from '../jobs/job-queries.ts';
import { listVisits, type VisitSummary } from '../jobs/visit-queries.ts';
import { countOpenLeads, listLeads } from '../leads/lead-queries.ts';
import { getAmountsOwed, type AmountsOwed } from '../money/money-queries.ts';
import { listQuotes, type QuoteSummary } from '../quotes/quote-queries.ts';
import { listUnannouncedMoves, listUnannouncedSkips } from '../visits/unannounced-visit-queries.ts';
import { countUnfinishedVisits, listUnfinishedVisits } from '../visits/unfinished-visit-queries.ts';
import { findXeroAttention, type XeroAttention } from '../xero/xero-attention.ts';
import {
  listFailedBookings,
  listFailedDocuments,
  listFailedReports,
  type FailedBooking,
  type FailedDocument,
  type FailedReport,
} from './failed-delivery-queries.ts';

const ROWS_PER_KIND = 10;

/** Fewer than the other kinds, so that a burst of enquiries does not push the rest off the screen. */
const LEAD_ROW_COUNT = 3;

/** A finished job with no invoice after this long, such as warranty work, is taken to need none. */
const INVOICE_REMINDER_DAYS = 60;

/** A report has no later state that shows that the client has it, since sharing the PDF leaves no delivery. */
const REPORT_REMINDER_DAYS = 7;

export interface NeedsYou {
  syncIssueCount: number;
  xeroAttention: XeroAttention | null;
  /** The newest of `newLeadCount`. */
  newLeads: Lead[];
  newLeadCount: number;
  failedDocuments: FailedDocument[];
  failedReports: FailedReport[];
  failedBookings: FailedBooking[];
  bouncedClients: Client[];
  rescheduleRequests: VisitSummary[];
  unannouncedMoves: VisitSummary[];
  unannouncedSkips: VisitSummary[];
  unscheduledJobs: JobSummary[];
  /** The first of the `unfinishedVisitCount` that started before today. */
  oldestUnfinishedVisit: VisitSummary | null;
  unfinishedVisitCount: number;
  uninvoicedJobs: JobSummary[];
  uninvoicedVisits: VisitSummary[];
  /** The number of clients who are billed monthly and have an uninvoiced visit before this month. */
  monthlyClientCount: number;
  draftInvoices: InvoiceSummary[];
  draftQuotes: QuoteSummary[];
  owed: AmountsOwed;
}

interface NeedsYouOptions {
  today: string;
  timezone: string;
}

export async function getNeedsYou(reader: LocalReader, { today, timezone }: NeedsYouOptions): Promise<NeedsYou> {
  const limit = ROWS_PER_KIND;
  const firstUninvoicedDate = addDays(today, -INVOICE_REMINDER_DAYS);
  const getDayStart = (date: string): string => toInstant(date, '00:00', timezone);
  return {
    syncIssueCount: (await getSyncSummary(reader)).issueCount,
    xeroAttention: await findXeroAttention(reader),
    newLeads: await listLeads(reader, { statuses: ['new'], limit: LEAD_ROW_COUNT }),
    newLeadCount: (await countOpenLeads(reader)).newCount,
    failedDocuments: await listFailedDocuments(reader, today),
    failedReports: await listFailedReports(reader, getDayStart(addDays(today, -REPORT_REMINDER_DAYS))),
    failedBookings: await listFailedBookings(reader, getDayStart(today)),
    bouncedClients: await listBouncedClients(reader),
    rescheduleRequests: await listVisits(reader, {
      firstDate: null,
      lastDate: null,
      timezone,
      states: ['planned', 'on_way'],
      bookingStatus: 'reschedule_requested',
      limit,
    }),
    unannouncedMoves: await listUnannouncedMoves(reader, { today, timezone }),
    unannouncedSkips: await listUnannouncedSkips(reader, { today, timezone }),
    unscheduledJobs: await listJobs(reader, { statuses: ['draft'], limit }),
    oldestUnfinishedVisit: (await listUnfinishedVisits(reader, { today, timezone, limit: 1 }))[0] ?? null,
    unfinishedVisitCount: await countUnfinishedVisits(reader, { today, timezone }),
    uninvoicedJobs: await listUninvoicedJobs(reader, getDayStart(firstUninvoicedDate)),
    uninvoicedVisits: await listUninvoicedVisits(reader, { firstDate: firstUninvoicedDate, timezone, limit }),
    monthlyClientCount: await countMonthlyClients(reader, { today, timezone }),
    draftInvoices: await listInvoices(reader, { filter: { status: 'draft', today }, limit }),
    draftQuotes: await listQuotes(reader, { filter: { status: 'draft', today }, limit }),
    owed: await getAmountsOwed(reader, { today }),
  };
}

async function listBouncedClients(reader: LocalReader): Promise<Client[]> {
  const rows = await reader
    .selectFrom('clients')
    .select('data')
    // SQLite scans its index for this range, and would scan the table for "is not null".
    .where('bouncedEmail', '>', '')
    .whereRef('bouncedEmail', '=', 'email')
    // The unary plus stops SQLite from choosing the index of isArchived, which matches nearly every client.
    .where(sql`+isArchived`, '=', 0)
    .limit(ROWS_PER_KIND)
    .execute();
  return rows.map(({ data }) => parseJsonText(data));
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

/** Counts only the clients for whom monthly billing plans an invoice. */
async function countMonthlyClients(reader: LocalReader, { today, timezone }: NeedsYouOptions): Promise<number> {
  const summaries = await listBillableVisits(reader, {
    firstDate: addDays(today, -INVOICE_REMINDER_DAYS),
    lastDate: addDays(`${today.slice(0, 7)}-01`, -1),
    timezone,
    billings: ['monthly'],
  });
  const dueSummaries = groupByInvoice(summaries).flatMap(([, group]) => group);
  return uniqBy(dueSummaries, ({ client }) => client.id).length;
}
