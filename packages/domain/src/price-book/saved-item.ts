import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { Pricing } from '../money/calculate-totals.ts';
import { convertTaxMode } from '../money/convert-tax-mode.ts';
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

/**
 * Returns a line for one of a saved item, with its price converted to the tax mode of the document that it joins.
 * It has the saved item's `id`, which a document that can hold the item twice must replace.
 */
export function getSavedLine(
  { id, description, kind, unitPriceCents, gstCode, unitCostCents, taxMode }: SavedItem,
  pricing: Pick<Pricing, 'taxMode' | 'gstRegistered'>,
): LineItem {
  const item = {
    id,
    description,
    kind,
    qty: 1,
    unitPriceCents,
    gstCode,
    ...(unitCostCents !== null && { unitCostCents }),
  };
  return convertTaxMode(item, taxMode, pricing);
}
