import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { instantSchema } from '../time/time-schemas.ts';

export const notificationSchema = z.object({
  id: idSchema,
  kind: z.enum([
    'new_lead',
    'quote_accepted',
    'quote_declined',
    'booking_accepted',
    'reschedule_requested',
    'card_payment',
    'payment_link_missing',
    'message_not_delivered',
  ]),
  title: z.string(),
  body: z.string(),
  /** The record that a tap opens. */
  targetTable: z.enum(['clients', 'leads', 'quotes', 'jobs', 'invoices']),
  targetId: idSchema,
  isRead: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

/** What a push message carries besides its text. */
export const pushDataSchema = notificationSchema.pick({ id: true, targetTable: true, targetId: true });
export type PushData = z.infer<typeof pushDataSchema>;
