import {
  buildVisitInvoiceContent,
  documentContentSchema,
  type Delivery,
  type Invoice,
  type InvoiceFields,
  type Job,
  type Payment,
} from '@trade-service/domain';
import { sql } from 'kysely';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { matchSearch } from '../../database/search-text.ts';
import { findRow, listRows } from '../../database/synced-rows.ts';
import { findParties, listDeliveries, type DocumentListOptions, type Parties } from '../documents/document-queries.ts';

export type InvoiceFilter = 'draft' | 'sent' | 'overdue' | 'paid' | 'void';

export const UNPAID_STATUSES: Invoice['status'][] = ['sent', 'partially_paid'];

export interface InvoiceSummary {
  invoice: Invoice;
  clientName: string;
}

interface InvoiceListOptions extends DocumentListOptions {
  filter?: { status: InvoiceFilter; today: string };
}

/** Returns invoices, newest first. The `sent` filter holds every unpaid invoice, overdue or not. */
export async function listInvoices(
  reader: LocalReader,
  { clientId, search, filter, limit }: InvoiceListOptions,
): Promise<InvoiceSummary[]> {
  let query = reader
    .selectFrom('invoices')
    .innerJoin('clients', 'clients.id', 'invoices.clientId')
    .select(['invoices.data', 'clients.name as clientName'])
    .orderBy('invoices.createdAt', 'desc')
    .limit(limit);
  if (clientId) query = query.where('clientId', '=', clientId);
  if (search) query = query.where(matchSearch(sql`invoices.searchText || ' ' || clients.searchText`, search));
  if (filter) {
    const { status, today } = filter;
    query = query.where('status', 'in', status === 'sent' || status === 'overdue' ? UNPAID_STATUSES : [status]);
    if (status === 'overdue') query = query.where('dueDate', '<', today);
  }

  const rows = await query.execute();
  return rows.map(({ data, clientName }) => ({ invoice: parseJsonText(data), clientName }));
}

export interface InvoiceDetail extends Parties {
  invoice: Invoice;
  job: Job | null;
  payments: Payment[];
  deliveries: Delivery[];
}

export async function findInvoiceDetail(
  reader: LocalReader,
  { invoiceId }: { invoiceId: string },
): Promise<InvoiceDetail | null> {
  const invoice = await findRow(reader, 'invoices', invoiceId);
  const parties = invoice && (await findParties(reader, invoice));
  if (!parties) return null;
  const payments = await reader
    .selectFrom('payments')
    .select('data')
    .where('invoiceId', '=', invoiceId)
    .orderBy('receivedAt')
    .execute();
  return {
    ...parties,
    invoice,
    job: await findRow(reader, 'jobs', invoice.jobId),
    payments: payments.map(({ data }) => parseJsonText(data)),
    deliveries: await listDeliveries(reader, invoiceId),
  };
}

export interface InvoicePrefill {
  jobId: string | null;
  visitIds: string[];
  fields: InvoiceFields;
}

/**
 * Returns the fields of a new invoice for a job. Notes stay behind, because a job's are private.
 * A recurring job's invoice lists the visit `visitId`, or by default each completed visit that is on no invoice.
 */
export async function findInvoicePrefill(
  reader: LocalReader,
  { jobId, visitId, timezone }: { jobId?: string; visitId?: string; timezone: string },
): Promise<InvoicePrefill | null> {
  const job = await findRow(reader, 'jobs', jobId ?? null);
  if (!job) return null;
  const visits = (await listRows(reader, 'visits', 'jobId', job.id))
    .filter(
      ({ id, state, invoiceId }) => invoiceId === null && (visitId === undefined ? state === 'done' : id === visitId),
    )
    .sort((left, right) => left.startAt.localeCompare(right.startAt));
  const [firstVisit, ...otherVisits] = visits.map((visit) => ({ job, visit }));

  const content =
    job.scheduleType === 'recurring' && firstVisit
      ? buildVisitInvoiceContent([firstVisit, ...otherVisits], timezone)
      : { ...documentContentSchema.parse(job), notes: '' };
  return { jobId: job.id, visitIds: visits.map(({ id }) => id), fields: { ...content, dueDate: null } };
}
