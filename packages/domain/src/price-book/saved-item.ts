import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { divideAndRound, type Pricing } from '../money/calculate-totals.ts';
import { lineItemSchema, taxModeSchema, type LineItem, type TaxMode } from '../money/line-item.ts';
import { instantSchema } from '../time/time-schemas.ts';

export const savedItemFieldsSchema = z.object({
  description: lineItemSchema.shape.description,
  kind: lineItemSchema.shape.kind,
  unitPriceCents: lineItemSchema.shape.unitPriceCents,
  gstCode: lineItemSchema.shape.gstCode,
  unitCostCents: lineItemSchema.shape.unitCostCents.unwrap().nullable(),
  /** Whether `unitPriceCents` includes GST. */
  taxMode: taxModeSchema,
});

/** An entry of the price book. */
export const savedItemSchema = savedItemFieldsSchema.extend({
  id: idSchema,
  useCount: z.int(),
  createdAt: instantSchema,
});
export type SavedItem = z.infer<typeof savedItemSchema>;

export function getSavedItemFields(item: LineItem, taxMode: TaxMode): z.infer<typeof savedItemFieldsSchema> {
  const { description, kind, unitPriceCents, gstCode, unitCostCents = null } = item;
  return { description, kind, unitPriceCents, gstCode, unitCostCents, taxMode };
}

/** Returns a line for one of a saved item, with its price converted to the tax mode of the document that it joins. */
export function getSavedLine(
  { description, kind, unitPriceCents, gstCode, unitCostCents, taxMode }: SavedItem,
  pricing: Pick<Pricing, 'taxMode' | 'gstRegistered'>,
): LineItem {
  const item = { description, kind, qty: 1, unitPriceCents, gstCode, ...(unitCostCents !== null && { unitCostCents }) };
  if (taxMode === pricing.taxMode || gstCode !== 'GST' || !pricing.gstRegistered) return item;
  const [numerator, denominator] = taxMode === 'exclusive' ? [11n, 10n] : [10n, 11n];
  return { ...item, unitPriceCents: divideAndRound(BigInt(unitPriceCents) * numerator, denominator) };
}
