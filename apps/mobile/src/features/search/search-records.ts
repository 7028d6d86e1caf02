import type { Lead } from '@trade-service/domain';
import { sql } from 'kysely';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { buildSearchCondition } from '../../database/search-condition.ts';
import { matchSearch } from '../../database/search-text.ts';
import { listClients, type ClientSummary } from '../clients/client-queries.ts';
import { listExpenses, type ExpenseSummary } from '../expenses/expense-queries.ts';
import { listInvoices, type InvoiceSummary } from '../invoices/invoice-queries.ts';
import { listJobs, type JobSummary } from '../jobs/job-queries.ts';
import { listProjects, type ProjectSummary } from '../projects/project-queries.ts';
import { listQuotes, type QuoteSummary } from '../quotes/quote-queries.ts';

export const INITIAL_RESULT_COUNT = 5;

export interface SearchResults {
  clients: ClientSummary[];
  leads: Lead[];
  jobs: JobSummary[];
  projects: ProjectSummary[];
  quotes: QuoteSummary[];
  invoices: InvoiceSummary[];
  expenses: ExpenseSummary[];
}

export type ResultCounts = Partial<Record<keyof SearchResults, number>>;

interface SearchOptions {
  search: string;
  limit: number;
}

/** Returns up to one more result of each kind than `shownCounts` asks for, which tells whether there are more. */
export async function searchRecords(
  reader: LocalReader,
  { search, shownCounts = {} }: { search: string; shownCounts?: ResultCounts },
): Promise<SearchResults> {
  const getOptions = (kind: keyof SearchResults): SearchOptions => ({
    search,
    limit: (shownCounts[kind] ?? INITIAL_RESULT_COUNT) + 1,
  });
  return {
    clients: await searchClients(reader, getOptions('clients')),
    leads: await searchLeads(reader, getOptions('leads')),
    jobs: await listJobs(reader, getOptions('jobs')),
    projects: await listProjects(reader, getOptions('projects')),
    quotes: await listQuotes(reader, getOptions('quotes')),
    invoices: await listInvoices(reader, getOptions('invoices')),
    expenses: await listExpenses(reader, getOptions('expenses')),
  };
}

/** Gives each client the address that matched, in place of their first. */
async function searchClients(reader: LocalReader, { search, limit }: SearchOptions): Promise<ClientSummary[]> {
  const summaries = await listClients(reader, { search, limit, isArchived: null });
  if (summaries.length === 0) return [];
  const clientIds = summaries.map(({ client }) => client.id);
  const rows = await reader
    .selectFrom('locations')
    .innerJoin('clients', 'clients.id', 'locations.clientId')
    .select('locations.data')
    .where('locations.clientId', 'in', clientIds)
    .where(matchSearch(sql`clients.searchText || ' ' || locations.searchText`, search))
    .orderBy('locations.isArchived')
    .orderBy('locations.createdAt')
    .execute();
  const locations = rows.map(({ data }) => parseJsonText(data));
  return summaries.map(({ client, location }) => ({
    client,
    location: locations.find(({ clientId }) => clientId === client.id) ?? location,
  }));
}

async function searchLeads(reader: LocalReader, { search, limit }: SearchOptions): Promise<Lead[]> {
  const rows = await reader
    .selectFrom('leads')
    .select('data')
    .where(await buildSearchCondition(reader, 'leads', search))
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ data }) => parseJsonText(data));
}
