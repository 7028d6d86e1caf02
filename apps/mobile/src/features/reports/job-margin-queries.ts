import { getDisplayTitle, type Business, type DateRange, type Margin } from '@trade-service/domain';
import { orderBy } from 'es-toolkit/array';
import type { LocalReader } from '../../database/local-schema.ts';
import { listJobMargins } from '../margins/margin-queries.ts';

export interface RankedJob extends Pick<Margin, 'incomeCents' | 'costCents' | 'profitCents' | 'marginPercent'> {
  jobId: string;
  title: string;
  clientName: string;
  isPartInvoiced: boolean;
}

/** Returns the jobs that were invoiced in `range`, by the margin of the whole job, highest first. */
export async function listRankedJobs(
  reader: LocalReader,
  { business, range }: { business: Business; range: DateRange },
): Promise<RankedJob[]> {
  const invoices = reader
    .selectFrom('invoices')
    .where('issueDate', '>=', range.firstDate)
    .where('issueDate', '<=', range.lastDate)
    .where('status', '!=', 'void');
  // A monthly invoice for several jobs has no jobId, and is found through its visits and extra items.
  const sharedInvoiceIds = invoices.select('id').where('jobId', 'is', null);
  const rows = await invoices
    .select(({ fn }) => fn.coalesce('jobId', 'extraJobId').as('jobId'))
    .union(reader.selectFrom('visits').select('jobId').where('invoiceId', 'in', sharedInvoiceIds))
    .union(reader.selectFrom('extraItems').select('jobId').where('invoiceId', 'in', sharedInvoiceIds))
    .execute();

  const margins = await listJobMargins(
    reader,
    rows.flatMap(({ jobId }) => jobId ?? []),
    business,
  );
  const jobs = margins.map(({ job, invoiceShares, incomeCents, costCents, profitCents, marginPercent, forecast }) => ({
    jobId: job.id,
    title: getDisplayTitle(job),
    clientName: invoiceShares.at(-1)?.invoice.buyer?.name ?? '',
    isPartInvoiced: forecast !== null,
    incomeCents,
    costCents,
    profitCents,
    marginPercent,
  }));
  return orderBy(jobs, [({ marginPercent }) => marginPercent ?? -Infinity, 'profitCents'], ['desc']);
}
