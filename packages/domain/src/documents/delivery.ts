import { z } from 'zod';
import { emailSchema } from '../fields/email.ts';
import { idSchema } from '../fields/id.ts';
import { mobilePhoneSchema } from '../fields/phone.ts';
import { instantSchema } from '../time/time-schemas.ts';

export const destinationSchema = z.discriminatedUnion('channel', [
  z.object({ channel: z.literal('email'), recipient: emailSchema }),
  z.object({ channel: z.literal('sms'), recipient: mobilePhoneSchema }),
  z.object({ channel: z.literal('share'), recipient: z.literal('') }),
]);
export type Destination = z.infer<typeof destinationSchema>;

/** One attempt to send a quote or an invoice. */
export const deliverySchema = z.object({
  id: idSchema,
  documentTable: z.enum(['quotes', 'invoices']),
  documentId: idSchema,
  channel: z.enum(['email', 'sms', 'share']),
  recipient: z.string(),
  status: z.enum(['sending', 'sent', 'failed']),
  failureCode: z.enum(['recipient_refused', 'delivery_failed']).nullable(),
  createdAt: instantSchema,
});
export type Delivery = z.infer<typeof deliverySchema>;
