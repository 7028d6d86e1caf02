import { divideAndRound, type Pricing } from './calculate-totals.ts';
import type { LineItem, TaxMode } from './line-item.ts';

/** Returns `item`, which is priced in `sourceTaxMode`, with its unit price converted to the tax mode of `pricing`. */
export function convertTaxMode(
  item: LineItem,
  sourceTaxMode: TaxMode,
  { taxMode, gstRegistered }: Pick<Pricing, 'taxMode' | 'gstRegistered'>,
): LineItem {
  if (sourceTaxMode === taxMode || item.gstCode !== 'GST' || !gstRegistered) return item;
  const [numerator, denominator] = sourceTaxMode === 'exclusive' ? [11n, 10n] : [10n, 11n];
  return { ...item, unitPriceCents: divideAndRound(BigInt(item.unitPriceCents) * numerator, denominator) };
}
