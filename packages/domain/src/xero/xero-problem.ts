import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { dateSchema, instantSchema } from '../time/time-schemas.ts';
import { xeroRecordSchema } from './xero-connection.ts';

/** Why Xero refused a write. `message` is Xero's own text. */
const xeroRejectionSchema = z.object({
  code: z.enum(['number_taken', 'period_locked', 'reconciled', 'account_invalid', 'rejected']),
  message: z.string(),
});
export type XeroRejection = z.infer<typeof xeroRejectionSchema>;

const xeroProblemCauseSchema = z.discriminatedUnion('code', [
  xeroRejectionSchema,
  z.object({ code: z.literal('contact_archived'), contactName: z.string() }),
  z.object({ code: z.literal('voided_in_xero') }),
  z.object({
    code: z.enum(['total_differs', 'gst_differs', 'balance_differs']),
    localCents: z.int(),
    xeroCents: z.int(),
  }),
  z.object({ code: z.enum(['overpaid', 'refund_needs_note']), amountCents: z.int() }),
  z.object({ code: z.literal('payment_removed'), paymentId: idSchema, amountCents: z.int() }),
  z.object({
    code: z.literal('possible_duplicate'),
    paymentId: idSchema,
    xeroPaymentId: z.string(),
    amountCents: z.int(),
    localDate: dateSchema,
    xeroDate: dateSchema,
  }),
]);
export type XeroProblemCause = z.infer<typeof xeroProblemCauseSchema>;

/** A record that needs the owner before it can match Xero. A record has at most one, and only the server writes it. */
export const xeroProblemSchema = xeroRecordSchema.extend({
  id: idSchema,
  cause: xeroProblemCauseSchema,
  /** A dismissed problem stays hidden until its cause changes. */
  isDismissed: z.boolean(),
  createdAt: instantSchema,
});
export type XeroProblem = z.infer<typeof xeroProblemSchema>;
