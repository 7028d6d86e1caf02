import {
  getBuyer,
  getInvoicePricing,
  getSeller,
  gstCodeLabels,
  sumPortions,
  type AdjustmentNote,
} from '@trade-service/domain';
import type { ViewContext } from '../documents/document-kind.ts';
import { buildPricingView, type DocumentView } from '../documents/document-view.ts';

/** Shows a note as a document whose lines are the amounts taken off, with its invoice's frozen parties. */
export async function buildAdjustmentNoteView(
  { store, business }: ViewContext,
  note: AdjustmentNote,
): Promise<DocumentView> {
  const invoice = await store.get('invoices', note.invoiceId);
  const { gstRegistered } = getInvoicePricing(invoice, business);
  const deductions = note.portions.map((portion) => ({
    ...portion,
    invoiceId: invoice.id,
    description: note.portions.length > 1 ? `${note.reason} (${gstCodeLabels[portion.gstCode]} items)` : note.reason,
  }));

  return {
    ...buildPricingView({ items: [], deductions, taxMode: 'exclusive', gstRegistered }),
    noun: 'adjustment note',
    heading: 'Adjustment Note',
    number: note.number,
    link: null,
    seller: invoice.seller ?? getSeller(business),
    buyer: invoice.buyer ?? (await getBuyer(store, invoice)),
    title: `Reduces the amount payable on invoice ${invoice.number}`,
    notes: '',
    issueDate: note.issueDate,
    deadline: { label: 'Invoice date', date: invoice.issueDate ?? note.issueDate },
    headline: { label: 'Credit', amountCents: sumPortions(note.portions).totalCents },
    balanceRows: [],
    earlierBalances: [],
    totalsNotice: null,
    requestedAction: null,
    acceptsCard: false,
    isVoid: false,
    frozenPdfPath: `adjustment-notes/${note.id}-${note.number}.pdf`,
  };
}
