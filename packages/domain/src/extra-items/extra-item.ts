import { sortBy } from 'es-toolkit/array';
import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { convertTaxMode } from '../money/convert-tax-mode.ts';
import { lineItemSchema, taxModeSchema, type LineItem, type TaxMode } from '../money/line-item.ts';
import { instantSchema } from '../time/time-schemas.ts';

/** A line that one visit of a series has in addition to the job's items. */
export const extraItemSchema = z.object({
  /** Equal to `item.id`. */
  id: idSchema,
  jobId: idSchema,
  visitId: idSchema,
  item: lineItemSchema,
  /** Whether `item.unitPriceCents` includes GST. */
  taxMode: taxModeSchema,
  /** The invoice that bills it. It is not the visit's invoice if the item was added after that was issued. */
  invoiceId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type ExtraItem = z.infer<typeof extraItemSchema>;

/** Returns the line of an extra item, priced in the tax mode of the document that it joins. */
export function getExtraLine(
  { item, taxMode }: ExtraItem,
  pricing: { taxMode: TaxMode; gstRegistered: boolean },
): LineItem {
  return convertTaxMode(item, taxMode, pricing);
}

/** Returns `extraItems` in the order in which they were added. */
export function sortExtraItems(extraItems: ExtraItem[]): ExtraItem[] {
  return sortBy(extraItems, ['createdAt', 'id']);
}
