import {
  getBuyer,
  getQuoteDisplayStatus,
  getQuotePricing,
  getSeller,
  issueQuote,
  type Quote,
} from '@trade-service/domain';
import type { DocumentKind, ViewContext } from '../documents/document-kind.ts';
import { buildPricingView, type DocumentView } from '../documents/document-view.ts';

export const quoteKind: DocumentKind = {
  table: 'quotes',
  publicPath: '/q',
  issue: (context, quoteId, contentHash) => issueQuote(context, { quoteId, contentHash }),
  getView: async (context, quoteId) => buildQuoteView(context, await context.store.get('quotes', quoteId)),
};

export async function buildQuoteView(
  { store, business, today, publicUrl }: ViewContext,
  quote: Quote,
): Promise<DocumentView> {
  const pricing = getQuotePricing(quote, business);
  const pricingView = buildPricingView(pricing);
  return {
    ...pricingView,
    noun: 'quote',
    heading: 'Quote',
    number: quote.number,
    link: quote.publicToken && `${publicUrl}${quoteKind.publicPath}/${quote.publicToken}`,
    seller: { ...getSeller(business), gstRegistered: pricing.gstRegistered },
    buyer: await getBuyer(store, quote),
    title: quote.title,
    notes: quote.notes,
    issueDate: quote.issueDate ?? today,
    deadline: { label: 'Valid until', date: quote.expiresOn },
    headline: { label: 'Total', amountCents: pricingView.totalCents },
    balanceRows: [],
    earlierBalances: [],
    totalsNotice: null,
    requestedAction: getQuoteDisplayStatus(quote, today) === 'sent' ? 'accept' : null,
    acceptsCard: false,
    isVoid: false,
    frozenPdfPath: null,
  };
}
