import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { textSchema } from '../fields/text.ts';
import { limits } from '../limits.ts';

export const gstCodeSchema = z.enum(['GST', 'FREE', 'NONE']);
export type GstCode = z.infer<typeof gstCodeSchema>;

export const taxModeSchema = z.enum(['exclusive', 'inclusive']);
export type TaxMode = z.infer<typeof taxModeSchema>;

const AMOUNT_LIMIT_MESSAGE = "An amount can't be more than $10,000,000.";

export const amountCentsSchema = z
  .int()
  .min(-limits.amountCents, AMOUNT_LIMIT_MESSAGE)
  .max(limits.amountCents, AMOUNT_LIMIT_MESSAGE);

export const positiveAmountCentsSchema = amountCentsSchema.positive('Enter an amount above $0.');

const quantitySchema = z
  .number()
  .positive()
  .max(limits.quantity)
  .refine((qty) => Number(qty.toFixed(3)) === qty, 'Use at most 3 decimal places.');

export const lineItemSchema = z
  .object({
    /** Unique in its document. Edits keep it, and so do the line's copies on a job and, unless that is a series, its invoices. */
    id: idSchema,
    description: textSchema.min(1, 'Describe the item.'),
    kind: z.enum(['service', 'material']),
    qty: quantitySchema,
    unitPriceCents: amountCentsSchema,
    gstCode: gstCodeSchema,
    /** What the business paid. Never shown to a client. */
    unitCostCents: amountCentsSchema.nonnegative("A cost can't be less than $0.").optional(),
    /** The expense that paid for a material. It may since have been deleted or moved. Never shown to a client. */
    expenseId: idSchema.optional(),
    /** On an invoice's copy of a series' item, the visit that it bills. */
    visitId: idSchema.optional(),
  })
  .refine((item) => Math.abs(item.qty * item.unitPriceCents) <= limits.amountCents, {
    path: ['unitPriceCents'],
    message: "A line can't come to more than $10,000,000.",
  });
export type LineItem = z.infer<typeof lineItemSchema>;

export const lineItemsSchema = z.array(lineItemSchema).max(limits.lineCount, 'You can have up to 500 items.');

/** The part of a total that has one GST code. */
export const gstPortionSchema = z.object({ gstCode: gstCodeSchema, subtotalCents: z.int(), gstCents: z.int() });
export type GstPortion = z.infer<typeof gstPortionSchema>;

/** A portion that an earlier invoice of the same job billed. It keeps that invoice's GST, so the two cancel exactly. */
export const deductionSchema = gstPortionSchema.extend({
  invoiceId: idSchema,
  description: z.string(),
  /** The balance of that whole invoice when the deducting one was issued. Absent on a draft, and if nothing was owing. */
  balanceAtIssueCents: z.int().optional(),
});
export type Deduction = z.infer<typeof deductionSchema>;
