import { joinDetails } from '../fields/text.ts';
import type { Totals } from '../money/calculate-totals.ts';
import { formatMoney } from '../money/format-money.ts';
import type { GstCode, LineItem, TaxMode } from '../money/line-item.ts';

// Wording that the app, the PDFs and the public pages share.

export const gstCodeLabels: Record<GstCode, string> = { GST: 'GST 10%', FREE: 'GST-free', NONE: 'No GST' };

export const NO_GST_NOTICE = 'No GST has been charged.';

/** Describes a line as "3 × $120.00 · Material · GST-free". A single discount or deduction has no quantity. */
export function describeLine({ qty, unitPriceCents, kind, gstCode }: LineItem, gstRegistered: boolean): string {
  return joinDetails(
    (unitPriceCents >= 0 || qty !== 1) && `${qty} × ${formatMoney(unitPriceCents)}`,
    kind === 'material' && 'Material',
    gstRegistered && gstCode !== 'GST' && gstCodeLabels[gstCode],
  );
}

export interface AmountRow {
  label: string;
  amountCents: number;
}

/** Returns the rows that stand above a document's total. An unregistered business has none. */
export function getSubtotalRows(totals: Totals, pricing: { taxMode: TaxMode; gstRegistered: boolean }): AmountRow[] {
  if (!pricing.gstRegistered) return [];
  const isInclusive = pricing.taxMode === 'inclusive';
  return [
    { label: isInclusive ? 'Subtotal ex GST' : 'Subtotal', amountCents: totals.subtotalCents },
    { label: isInclusive ? 'GST included' : 'GST', amountCents: totals.gstCents },
  ];
}
