import { randomUUID } from 'node:crypto';
import type { SampleContext, Site } from './sample-context.ts';
import { pickExtraLines } from './sample-text.ts';
import {
  addDays,
  calculateTotals,
  getSeller,
  type DocumentContent,
  type ExtraItem,
  type Invoice,
  type Job,
  type Visit,
} from '@trade-service/domain';

interface InvoiceOptions {
  job: Job;
  visits: Visit[];
  content: DocumentContent;
  site: Site;
  sequence: number;
  completedAt: string;
  date: string;
  ageDays: number;
}

/** Adds the invoice of a completed job, with its delivery and payment. Only those of the last month can be unpaid. */
export function addInvoice(
  { random, rows, business }: SampleContext,
  { job, visits, content, site, sequence, completedAt, date, ageDays }: InvoiceOptions,
): void {
  const id = randomUUID();
  const extraItems = (job.scheduleType === 'recurring' ? visits : []).flatMap((visit) =>
    pickExtraLines(random).map((item): ExtraItem => {
      const links = { id: item.id, jobId: job.id, visitId: visit.id, invoiceId: id };
      return { ...links, item, taxMode: content.taxMode, createdAt: visit.endAt };
    }),
  );
  rows.extraItems.push(...extraItems);
  const items = [...content.items, ...extraItems.map(({ item }) => item)];
  const { totalCents } = calculateTotals({ ...content, items, gstRegistered: business.gstRegistered });
  const status = random.pickItem<Invoice['status']>(
    ageDays < 30 ? ['sent', 'partially_paid', 'paid', 'paid', 'paid', 'paid', 'paid'] : ['paid'],
  );
  const paidCents = status === 'sent' ? 0 : Math.round(totalCents / (status === 'paid' ? 1 : 2));
  const { name, email, phone } = site.client;

  for (const visit of visits) visit.invoiceId = id;
  rows.invoices.push({
    ...content,
    id,
    items,
    status,
    totalCents,
    paidCents,
    jobId: job.id,
    visitIds: visits.map((visit) => visit.id),
    extraItemIds: extraItems.map((extraItem) => extraItem.id),
    stage: null,
    extraJobId: null,
    deductions: [],
    adjustedCents: 0,
    shouldAddPaymentLink: false,
    paymentLinkUrl: null,
    voidedAt: null,
    createdAt: completedAt,
    number: `B-${sequence}`,
    publicToken: randomUUID(),
    issueDate: date,
    dueDate: addDays(date, 7),
    seller: getSeller(business),
    buyer: { name, address: site.location.address },
  });
  rows.deliveries.push({
    id: randomUUID(),
    documentTable: 'invoices',
    documentId: id,
    purpose: 'document',
    channel: email ? 'email' : 'sms',
    recipient: email ?? String(phone),
    ...(random.isWithin(2)
      ? { status: 'failed', failureCode: 'not_delivered' }
      : { status: 'sent', failureCode: null }),
    createdAt: completedAt,
  });
  if (paidCents === 0) return;

  rows.payments.push({
    id: randomUUID(),
    invoiceId: id,
    amountCents: paidCents,
    method: random.pickItem(['transfer', 'transfer', 'cash'] as const),
    receivedAt: completedAt,
    reversedPaymentId: null,
    externalRef: null,
  });
}
