import {
  acceptsCardPayment,
  getBalanceCents,
  getBuyer,
  getInvoiceHeading,
  getInvoicePricing,
  getOverpaidCents,
  getSeller,
  issueInvoice,
  resolveDueDate,
  type AmountRow,
  type Invoice,
} from '@trade-service/domain';
import { sortBy } from 'es-toolkit';
import type { DocumentKind, ViewContext } from '../documents/document-kind.ts';
import { buildPricingView, type DocumentView } from '../documents/document-view.ts';
import { buildAdjustmentNoteView } from './adjustment-note-view.ts';
import { buildEarlierBalancesView } from './earlier-balances.ts';
import { getInvoiceLink, INVOICE_PATH } from './invoice-link.ts';

export const invoiceKind: DocumentKind = {
  table: 'invoices',
  publicPath: INVOICE_PATH,
  issue: (context, invoiceId, contentHash) => issueInvoice(context, { invoiceId, contentHash }),
  getView: async (context, invoiceId) => buildInvoiceView(context, await context.store.get('invoices', invoiceId)),
  async listRelatedViews(context, invoiceId) {
    const notes = sortBy(await context.store.list('adjustmentNotes', 'invoiceId', invoiceId), ['createdAt']);
    return Promise.all(notes.map((note) => buildAdjustmentNoteView(context, note)));
  },
};

/** An issued invoice shows its frozen parties and dates; a draft shows those it would get today. */
export async function buildInvoiceView(
  { store, business, today, publicUrl }: ViewContext,
  invoice: Invoice,
): Promise<DocumentView> {
  const pricing = getInvoicePricing(invoice, business);
  const pricingView = buildPricingView(pricing);
  const { totalCents } = pricingView;
  const issueDate = invoice.issueDate ?? today;
  const acceptsCard = acceptsCardPayment(invoice, business);
  const isPayable = invoice.status !== 'paid' && invoice.status !== 'void';

  return {
    ...pricingView,
    ...(await buildEarlierBalancesView(store, invoice, issueDate)),
    noun: 'invoice',
    heading: getInvoiceHeading(pricing.gstRegistered),
    number: invoice.number,
    link: getInvoiceLink(publicUrl, invoice),
    seller: invoice.seller ?? getSeller(business),
    buyer: invoice.buyer ?? (await getBuyer(store, invoice)),
    title: invoice.title,
    notes: invoice.notes,
    issueDate,
    deadline: { label: 'Due', date: resolveDueDate(invoice.dueDate, issueDate, business) },
    headline: getHeadline(invoice, totalCents),
    balanceRows: getBalanceRows(invoice),
    requestedAction: isPayable ? 'pay' : null,
    acceptsCard,
    isVoid: invoice.status === 'void',
    // Once paid, adjusted or void, the PDF says so, which keeps a client from paying twice.
    frozenPdfPath:
      invoice.status === 'sent' && invoice.adjustedCents === 0
        ? `invoices/${invoice.id}-${invoice.number}${acceptsCard ? '-card' : ''}.pdf`
        : null,
  };
}

function getHeadline({ status, paidCents, adjustedCents }: Invoice, totalCents: number): AmountRow {
  if (status === 'void') return { label: 'Void', amountCents: totalCents };
  if (status === 'paid' && paidCents > 0) return { label: 'Paid in full', amountCents: totalCents - adjustedCents };
  return { label: 'Amount due', amountCents: totalCents - adjustedCents - paidCents };
}

function getBalanceRows(invoice: Invoice): AmountRow[] {
  const rows = [
    { label: 'Adjustments', amountCents: -invoice.adjustedCents },
    { label: 'Paid', amountCents: invoice.paidCents },
  ].filter(({ amountCents }) => amountCents !== 0);
  if (rows.length === 0) return [];
  const overpaidCents = getOverpaidCents(invoice);
  return [
    ...rows,
    overpaidCents > 0
      ? { label: 'Overpaid', amountCents: overpaidCents }
      : { label: 'Balance', amountCents: getBalanceCents(invoice) },
  ];
}
