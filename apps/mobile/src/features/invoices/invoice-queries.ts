import {
  buildJobInvoice,
  documentContentSchema,
  getUnbilledPortions,
  listPendingDeductions,
  listUnpaidDeductedInvoices,
  sumPortions,
  type AdjustmentNote,
  type Deduction,
  type Delivery,
  type DocumentContent,
  type Invoice,
  type InvoiceFields,
  type Job,
  type Payment,
  type VisitInvoice,
} from '@trade-service/domain';
import { sortBy } from 'es-toolkit/array';
import { findBusiness } from '../../database/find-business.ts';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { buildSearchCondition } from '../../database/search-condition.ts';
import { createSqliteReader } from '../../database/sqlite-store.ts';
import { findRow, listRows } from '../../database/synced-rows.ts';
import {
  findParties,
  listDeliveries,
  selectIsUndelivered,
  type DocumentListOptions,
  type Parties,
} from '../documents/document-queries.ts';

export type InvoiceFilter = 'draft' | 'sent' | 'overdue' | 'paid' | 'void';

export const UNPAID_STATUSES: Invoice['status'][] = ['sent', 'partially_paid'];

export interface InvoiceSummary {
  invoice: Invoice;
  clientName: string;
  isUndelivered: boolean;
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
    .select([
      'invoices.data',
      'clients.name as clientName',
      selectIsUndelivered(reader, 'invoices').as('isUndelivered'),
    ])
    .orderBy('invoices.createdAt', 'desc')
    .limit(limit);
  if (clientId) query = query.where('clientId', '=', clientId);
  if (search) query = query.where(await buildSearchCondition(reader, 'invoices', search));
  if (filter) {
    const { status, today } = filter;
    query = query.where('status', 'in', status === 'sent' || status === 'overdue' ? UNPAID_STATUSES : [status]);
    if (status === 'overdue') query = query.where('dueDate', '<', today);
  }

  const rows = await query.execute();
  return rows.map(({ data, clientName, isUndelivered }) => ({
    invoice: parseJsonText(data),
    clientName,
    isUndelivered: isUndelivered === 1,
  }));
}

export interface InvoiceDetail extends Parties {
  invoice: Invoice;
  job: Job | null;
  payments: Payment[];
  adjustmentNotes: AdjustmentNote[];
  deliveries: Delivery[];
  unpaidDeductedInvoices: Invoice[];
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
    adjustmentNotes: sortBy(await listRows(reader, 'adjustmentNotes', 'invoiceId', invoiceId), ['createdAt']),
    deliveries: await listDeliveries(reader, invoiceId),
    unpaidDeductedInvoices: await listUnpaidDeductedInvoices(createSqliteReader(reader), invoice),
  };
}

export interface InvoicePrefill extends Omit<VisitInvoice, 'content'> {
  jobId: string | null;
  fields: InvoiceFields;
  deductions: Deduction[];
}

/** Returns the fields of a new invoice for a job, or of a copy of an invoice. `visitId` is that of `buildJobInvoice`. */
export async function findInvoicePrefill(
  reader: LocalReader,
  {
    jobId,
    visitId,
    sourceInvoiceId,
    timezone,
  }: { jobId?: string; visitId?: string; sourceInvoiceId?: string; timezone: string },
): Promise<InvoicePrefill | null> {
  const sourceInvoice = await findRow(reader, 'invoices', sourceInvoiceId ?? null);
  if (sourceInvoice) {
    const links = { jobId: null, visitIds: [], extraItemIds: [], baseItemsHash: null };
    return { ...links, deductions: [], fields: buildInvoiceFields(sourceInvoice) };
  }

  const job = await findRow(reader, 'jobs', jobId ?? null);
  const business = await findBusiness(reader);
  if (!job || !business) return null;
  const visits = await listRows(reader, 'visits', 'jobId', job.id);
  const extraItems = await listRows(reader, 'extraItems', 'jobId', job.id);
  const { content, ...links } = buildJobInvoice(
    { job, visits, extraItems, visitId },
    { timezone, gstRegistered: business.gstRegistered },
  );
  return {
    ...links,
    jobId: job.id,
    fields: buildInvoiceFields(content),
    deductions: await listJobDeductions(reader, { jobId: job.id }),
  };
}

export function buildInvoiceFields(content: DocumentContent): InvoiceFields {
  return { ...documentContentSchema.parse(content), dueDate: null, shouldAddPaymentLink: true };
}

/** Returns what a new invoice for a job will deduct. */
export async function listJobDeductions(
  reader: LocalReader,
  { jobId }: { jobId: string | null },
): Promise<Deduction[]> {
  const business = await findBusiness(reader);
  return business ? listPendingDeductions({ store: createSqliteReader(reader), business }, jobId) : [];
}

export interface JobBilling extends Parties {
  job: Job;
  unbilledCents: number;
}

export async function findJobBilling(reader: LocalReader, { jobId }: { jobId: string }): Promise<JobBilling | null> {
  const business = await findBusiness(reader);
  const job = await findRow(reader, 'jobs', jobId);
  const parties = job && (await findParties(reader, job));
  if (!business || !parties) return null;
  const portions = await getUnbilledPortions({ store: createSqliteReader(reader), business }, job);
  return { ...parties, job, unbilledCents: sumPortions(portions).totalCents };
}
