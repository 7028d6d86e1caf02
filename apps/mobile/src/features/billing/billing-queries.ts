import {
  buildVisitInvoice,
  calculateTotals,
  findDocumentDestination,
  type Client,
  type DateOptions,
  type Job,
  type MessageDestination,
  type ServerFeatures,
  type VisitInvoice,
} from '@trade-service/domain';
import { groupBy, sortBy } from 'es-toolkit/array';
import type { LocalReader } from '../../database/local-schema.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { listUnfinishedVisits } from '../visits/unfinished-visit-queries.ts';
import { groupByInvoice, listBillableVisits, isPriceMissing } from './billable-visit-queries.ts';

/** One invoice that monthly billing would send. */
export interface PlannedInvoice extends VisitInvoice {
  key: string;
  client: Client;
  /** Null if the visits belong to several jobs. */
  jobId: string | null;
  totalCents: number;
  /** Null if there is no way to reach the client. */
  destination: MessageDestination | null;
}

interface BillingOptions {
  lastDate: string | null;
  timezone: string;
  gstRegistered: boolean;
  features?: Pick<ServerFeatures, 'sms'>;
}

/** Groups the billable visits of recurring jobs into an invoice per client. Visits with no usual price are left out. */
export async function listPlannedInvoices(
  reader: LocalReader,
  { lastDate, timezone, gstRegistered, features = { sms: true } }: BillingOptions,
): Promise<PlannedInvoice[]> {
  const summaries = await listBillableVisits(reader, {
    firstDate: null,
    lastDate,
    timezone,
    billings: ['monthly', 'per_visit'],
  });
  const invoices = groupByInvoice(summaries).flatMap(([key, [first, ...others]]): PlannedInvoice[] => {
    if (!first) return [];
    const invoice = buildVisitInvoice([first, ...others], { timezone, gstRegistered });
    const { totalCents } = calculateTotals({ ...invoice.content, gstRegistered });
    return [
      {
        ...invoice,
        key,
        client: first.client,
        jobId: others.every(({ job }) => job.id === first.job.id) ? first.job.id : null,
        totalCents,
        destination: findDocumentDestination(first.client, features),
      },
    ];
  });
  return sortBy(invoices, [({ client }) => client.name.toLowerCase()]);
}

export interface UnpricedJob {
  job: Job;
  client: Client;
  visitCount: number;
}

/** Returns the jobs billed monthly that have completed, unbilled visits and no items. */
export async function listUnpricedJobs(
  reader: LocalReader,
  { timezone }: { timezone: string },
): Promise<UnpricedJob[]> {
  const summaries = await listBillableVisits(reader, {
    firstDate: null,
    lastDate: null,
    timezone,
    billings: ['monthly'],
  });
  const unpricedSummaries = summaries.filter(isPriceMissing);
  return Object.values(groupBy(unpricedSummaries, ({ job }) => job.id)).flatMap(([first, ...others]) =>
    first ? [{ job: first.job, client: first.client, visitCount: 1 + others.length }] : [],
  );
}

/** Returns the work of jobs billed monthly that `listPlannedInvoices` omits. `unfinishedVisits` is oldest first. */
export async function findOmittedWork(
  reader: LocalReader,
  { today, timezone }: DateOptions,
): Promise<{ unpricedJobs: UnpricedJob[]; unfinishedVisits: VisitSummary[] }> {
  const pastSummaries = await listUnfinishedVisits(reader, { today, timezone });
  return {
    unpricedJobs: await listUnpricedJobs(reader, { timezone }),
    unfinishedVisits: pastSummaries.filter(
      ({ job, visit }) => job.scheduleType === 'recurring' && job.billing === 'monthly' && visit.invoiceId === null,
    ),
  };
}
