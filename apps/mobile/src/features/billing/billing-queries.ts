import {
  buildVisitInvoiceContent,
  calculateTotals,
  getVisitPricing,
  listDestinations,
  type Client,
  type DocumentContent,
  type MessageDestination,
  type ServerFeatures,
} from '@trade-service/domain';
import { groupBy, sortBy } from 'es-toolkit/array';
import type { LocalReader } from '../../database/local-schema.ts';
import { listVisits } from '../jobs/visit-queries.ts';

/** One invoice that monthly billing would send. */
export interface PlannedInvoice {
  key: string;
  client: Client;
  /** Null if the visits belong to several jobs. */
  jobId: string | null;
  visitIds: string[];
  content: DocumentContent;
  totalCents: number;
  /** Null if there is no way to reach the client. */
  destination: MessageDestination | null;
}

interface BillingOptions {
  lastDate: string | null;
  timezone: string;
  gstRegistered: boolean;
  features?: ServerFeatures;
}

/** Groups the completed, unbilled visits of recurring jobs into an invoice per client. Jobs with no items are left out. */
export async function listPlannedInvoices(
  reader: LocalReader,
  { lastDate, timezone, gstRegistered, features }: BillingOptions,
): Promise<PlannedInvoice[]> {
  const summaries = await listVisits(reader, {
    firstDate: null,
    lastDate,
    timezone,
    states: ['done'],
    unbilled: ['monthly', 'per_visit'],
  });
  // An invoice has one tax mode, so a client whose jobs differ in it gets two.
  const groups = groupBy(
    summaries.filter((summary) => getVisitPricing(summary).items.length > 0),
    (summary) => `${summary.client.id} ${getVisitPricing(summary).taxMode}`,
  );

  const invoices = Object.entries(groups).flatMap(([key, [first, ...others]]): PlannedInvoice[] => {
    if (!first) return [];
    const content = buildVisitInvoiceContent([first, ...others], timezone);
    return [
      {
        key,
        client: first.client,
        jobId: others.every(({ job }) => job.id === first.job.id) ? first.job.id : null,
        visitIds: [first, ...others].map(({ visit }) => visit.id),
        content,
        totalCents: calculateTotals({ ...content, gstRegistered }).totalCents,
        destination: listDestinations(first.client, features).at(-1) ?? null,
      },
    ];
  });
  return sortBy(invoices, [({ client }) => client.name.toLowerCase()]);
}
