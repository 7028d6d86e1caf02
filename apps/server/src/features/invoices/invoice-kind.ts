import {
  getBuyer,
  getInvoiceHeading,
  getInvoicePricing,
  getSeller,
  issueInvoice,
  resolveDueDate,
  type AmountRow,
  type Invoice,
} from '@trade-service/domain';
import type { DocumentKind, ViewContext } from '../documents/document-kind.ts';
import { buildPricingView, type DocumentView } from '../documents/document-view.ts';

export const invoiceKind: DocumentKind = {
  table: 'invoices',
  publicPath: '/i',
  issue: (context, invoiceId, contentHash) => issueInvoice(context, { invoiceId, contentHash }),
  getView: async (context, invoiceId) => buildInvoiceView(context, await context.store.get('invoices', invoiceId)),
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
  const isPayable = invoice.status !== 'paid' && invoice.status !== 'void';

  return {
    ...pricingView,
    noun: 'invoice',
    heading: getInvoiceHeading(pricing.gstRegistered),
    number: invoice.number,
    link: invoice.publicToken && `${publicUrl}${invoiceKind.publicPath}/${invoice.publicToken}`,
    seller: invoice.seller ?? getSeller(business),
    buyer: invoice.buyer ?? (await getBuyer(store, invoice)),
    title: invoice.title,
    notes: invoice.notes,
    issueDate,
    deadline: { label: 'Due', date: resolveDueDate(invoice.dueDate, issueDate, business) },
    headline: isPayable
      ? { label: 'Amount due', amountCents: totalCents - invoice.paidCents }
      : { label: invoice.status === 'paid' ? 'Paid in full' : 'Void', amountCents: totalCents },
    balanceRows: getBalanceRows(totalCents, invoice.paidCents),
    requestedAction: isPayable ? 'pay' : null,
    isVoid: invoice.status === 'void',
    // Once paid or void, the PDF says so, which keeps a client from paying twice.
    frozenPdfPath: invoice.status === 'sent' ? `invoices/${invoice.id}.pdf` : null,
  };
}

function getBalanceRows(totalCents: number, paidCents: number): AmountRow[] {
  if (paidCents === 0) return [];
  const balanceCents = totalCents - paidCents;
  return [
    { label: 'Paid', amountCents: paidCents },
    { label: balanceCents < 0 ? 'Overpaid' : 'Balance', amountCents: Math.abs(balanceCents) },
  ];
}
