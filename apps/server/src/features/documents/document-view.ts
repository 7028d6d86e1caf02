import {
  calculateLineAmount,
  calculateTotals,
  describeLine,
  formatMoney,
  getDeductionLines,
  getSubtotalRows,
  NO_GST_NOTICE,
  type AmountRow,
  type Buyer,
  type GstCode,
  type Pricing,
  type Seller,
  type TaxMode,
} from '@trade-service/domain';

/** All that a client may see of a quote or an invoice. PDFs, pages and messages are built from this alone. */
export interface DocumentView extends PricingView {
  noun: 'quote' | 'invoice' | 'adjustment note';
  heading: string;
  /** Null on a draft. */
  number: string | null;
  /** Null on a draft. */
  link: string | null;
  seller: Seller;
  buyer: Buyer;
  title: string;
  notes: string;
  issueDate: string;
  deadline: { label: string; date: string };
  /** The amount that the document leads with. */
  headline: AmountRow;
  /** The rows below the total: what was paid and what is left. */
  balanceRows: AmountRow[];
  /** The current balance, by number, of each unpaid invoice that this one deducts. */
  earlierBalances: AmountRow[];
  /** What the PDF prints below the totals. It is dated, and does not change once the document is issued. */
  totalsNotice: string | null;
  /** What the client is asked to do, if anything. */
  requestedAction: 'accept' | 'pay' | null;
  /** True if `link` offers Pay by card. */
  acceptsCard: boolean;
  isVoid: boolean;
  /** Where the PDF is kept, if this view can never change. It holds the number, which a restore can reassign. */
  frozenPdfPath: string | null;
}

interface PricingView {
  lines: LineView[];
  taxMode: TaxMode;
  subtotalRows: AmountRow[];
  totalCents: number;
}

export interface LineView {
  description: string;
  summary: string;
  qty: number;
  unitPriceCents: number;
  gstCode: GstCode;
  amountCents: number;
}

/** Copies line fields one by one, so that `unitCostCents` cannot reach a client. */
export function buildPricingView(pricing: Pricing): PricingView {
  const totals = calculateTotals(pricing);
  return {
    lines: [...pricing.items, ...getDeductionLines(pricing)].map((item) => ({
      description: item.description,
      summary: describeLine(item, pricing.gstRegistered),
      qty: item.qty,
      unitPriceCents: item.unitPriceCents,
      gstCode: item.gstCode,
      amountCents: calculateLineAmount(item),
    })),
    taxMode: pricing.taxMode,
    subtotalRows: getSubtotalRows(totals, pricing),
    totalCents: totals.totalCents,
  };
}

/** Returns the sentence below the total of a seller who is not registered for GST. */
export function getNoGstNotice({ noun }: DocumentView): string {
  return noun === 'quote' ? 'No GST applies.' : NO_GST_NOTICE;
}

/** Returns "$400.00 on INV-0001 and $250.00 on INV-0002". */
export function formatEarlierBalances(balances: AmountRow[]): string {
  const parts = balances.map(({ label, amountCents }) => `${formatMoney(amountCents)} on ${label}`);
  return new Intl.ListFormat('en-AU').format(parts);
}

/** Returns "Tax Invoice INV-0042", or "Draft Tax Invoice". */
export function getDocumentName({ heading, number }: DocumentView): string {
  return number === null ? `Draft ${heading}` : `${heading} ${number}`;
}
