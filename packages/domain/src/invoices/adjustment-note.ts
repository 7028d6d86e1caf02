import { z } from 'zod';
import type { Business } from '../business/business.ts';
import { idSchema } from '../fields/id.ts';
import { shortTextSchema } from '../fields/text.ts';
import { splitByGstCode, subtractPortions } from '../money/gst-portions.ts';
import { gstPortionSchema, type GstPortion } from '../money/line-item.ts';
import { dateSchema, instantSchema } from '../time/time-schemas.ts';
import { getInvoicePricing, type Invoice } from './invoice.ts';

/** A reduction of an issued invoice. It never changes once created. */
export const adjustmentNoteSchema = z.object({
  id: idSchema,
  invoiceId: idSchema,
  /** Null until the server has numbered it. */
  number: z.string().nullable(),
  reason: shortTextSchema.min(1, 'Say why the invoice is being reduced.'),
  /** What comes off the invoice, per GST code. */
  portions: z.array(gstPortionSchema),
  issueDate: dateSchema,
  createdAt: instantSchema,
});
export type AdjustmentNote = z.infer<typeof adjustmentNoteSchema>;

/** Returns what an invoice bills per GST code, less its adjustment notes. */
export function getAdjustedPortions(invoice: Invoice, notes: AdjustmentNote[], business: Business): GstPortion[] {
  return subtractPortions(
    splitByGstCode(getInvoicePricing(invoice, business)),
    notes.flatMap(({ portions }) => portions),
  );
}
