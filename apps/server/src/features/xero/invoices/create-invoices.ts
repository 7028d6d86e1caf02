import {
  calculateTotals,
  getDeductionLines,
  getInvoicePricing,
  type Invoice,
  type Pricing,
  type XeroRecord,
} from '@trade-service/domain';
import type { NewInvoice, XeroInvoice, XeroLine } from '../../../services/xero-gateway.ts';
import { getInvoiceLink } from '../../invoices/invoice-link.ts';
import { resolveContacts } from '../contacts/resolve-contacts.ts';
import { writeItems, type SyncBatch } from '../sync-batch.ts';

export interface InvoicePair {
  record: XeroRecord;
  invoice: Invoice;
  remote: XeroInvoice;
}

/** Returns each invoice with its copy in Xero, which it creates if need be. One that Xero refuses gets a problem instead. */
export async function findOrCreateInvoices(batch: SyncBatch, invoices: Invoice[]): Promise<InvoicePair[]> {
  const { store, ledger, links, report } = batch;
  const invoiceLinks = await links.load(
    'invoice',
    invoices.map(({ id }) => id),
  );
  const linkedInvoices = await ledger.listInvoices([...invoiceLinks.values()].map(({ xeroId }) => xeroId));
  const findLinked = ({ id }: Invoice): XeroInvoice | undefined =>
    linkedInvoices.find((remote) => remote.id === invoiceLinks.get(id)?.xeroId);
  // Xero expires an Idempotency-Key after about 6 minutes, so an invoice is looked up before it is created.
  const numberedInvoices = await ledger.listInvoicesByNumber(
    invoices.filter((invoice) => !findLinked(invoice)).flatMap(({ number }) => number ?? []),
  );

  const pairs: InvoicePair[] = [];
  const newItems = [];
  for (const invoice of invoices) {
    const record = { recordKind: 'invoice' as const, recordId: invoice.id, recordName: invoice.number ?? '' };
    // Another business can have used the same number through this app, so the public link is what identifies it.
    const remote = findLinked(invoice) ?? numberedInvoices.find(({ url }) => url?.endsWith(`/${invoice.publicToken}`));
    if (remote) pairs.push({ record, invoice, remote });
    else newItems.push({ record, invoice, contact: await store.get('clients', invoice.clientId) });
  }

  const items = (await resolveContacts(batch, 'client', newItems)).map((item) => ({
    ...item,
    input: buildInvoice(batch, item.invoice, item.contactId),
  }));
  for (const { record, invoice, saved, rejection } of await writeItems(ledger.createInvoices, items)) {
    report.addProblem(record, rejection);
    if (saved) pairs.push({ record, invoice, remote: saved });
  }

  for (const { record, invoice, remote } of pairs.filter((pair) => !findLinked(pair.invoice))) {
    await links.save('invoice', invoice.id, { xeroId: remote.id });
    report.addEvent(record, 'created', remote.totalCents);
  }
  return pairs;
}

function buildInvoice(
  { dependencies, business, settings }: SyncBatch,
  invoice: Invoice,
  contactId: string,
): NewInvoice {
  const { id, number, issueDate, dueDate, title } = invoice;
  const url = getInvoiceLink(dependencies.publicUrl, invoice);
  if (number === null || issueDate === null || dueDate === null || url === null) {
    throw new Error(`Invoice ${id} lacks a number, issueDate, dueDate or publicToken; expected an issued invoice`);
  }
  const pricing = getInvoicePricing(invoice, business);
  return {
    contactId,
    number,
    reference: title,
    date: issueDate,
    dueDate,
    url,
    accountCode: settings.salesAccountCode,
    taxMode: pricing.gstRegistered ? pricing.taxMode : null,
    lines: buildLines(pricing),
  };
}

function buildLines(pricing: Pricing): XeroLine[] {
  const { items, deductions = [] } = pricing;
  return [
    ...items.map((item) => ({
      ...item,
      gstCents: calculateTotals({ ...pricing, items: [item], deductions: [] }).gstCents,
    })),
    ...deductions.flatMap((deduction) =>
      getDeductionLines({ ...pricing, deductions: [deduction] }).map((line) => ({
        ...line,
        gstCents: 0 - deduction.gstCents,
      })),
    ),
  ];
}
