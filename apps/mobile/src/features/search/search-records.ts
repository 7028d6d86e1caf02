import type { LocalReader } from '../../database/local-schema.ts';
import { listClients, type ClientSummary } from '../clients/client-queries.ts';
import { listInvoices, type InvoiceSummary } from '../invoices/invoice-queries.ts';
import { listJobs, type JobSummary } from '../jobs/job-queries.ts';
import { listQuotes, type QuoteSummary } from '../quotes/quote-queries.ts';

const RESULTS_PER_KIND = 8;

export interface SearchResults {
  clients: ClientSummary[];
  jobs: JobSummary[];
  quotes: QuoteSummary[];
  invoices: InvoiceSummary[];
}

export async function searchRecords(reader: LocalReader, { search }: { search: string }): Promise<SearchResults> {
  const options = { search, limit: RESULTS_PER_KIND };
  return {
    clients: await listClients(reader, { ...options, isArchived: null }),
    jobs: await listJobs(reader, options),
    quotes: await listQuotes(reader, options),
    invoices: await listInvoices(reader, options),
  };
}
