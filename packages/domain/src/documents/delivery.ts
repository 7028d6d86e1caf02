import { z } from 'zod';
import { hasInvalidEmail, type Client } from '../clients/client.ts';
import { emailSchema } from '../fields/email.ts';
import { idSchema } from '../fields/id.ts';
import { isAustralianMobile, mobilePhoneSchema } from '../fields/phone.ts';
import { instantSchema } from '../time/time-schemas.ts';

export const messageDestinationSchema = z.discriminatedUnion('channel', [
  z.object({ channel: z.literal('email'), recipient: emailSchema }),
  z.object({ channel: z.literal('sms'), recipient: mobilePhoneSchema }),
]);
export type MessageDestination = z.infer<typeof messageDestinationSchema>;

export const destinationSchema = z.discriminatedUnion('channel', [
  ...messageDestinationSchema.options,
  z.object({ channel: z.literal('share'), recipient: z.literal('') }),
]);
export type Destination = z.infer<typeof destinationSchema>;

/** Returns the ways to reach a client, SMS first. An email address that bounces is left out. */
export function listDestinations(client: Client, { sms } = { sms: true }): MessageDestination[] {
  const { phone, email } = client;
  const destinations: MessageDestination[] = [];
  if (sms && phone !== null && isAustralianMobile(phone)) destinations.push({ channel: 'sms', recipient: phone });
  if (email !== null && !hasInvalidEmail(client)) destinations.push({ channel: 'email', recipient: email });
  return destinations;
}

/** Returns where an invoice goes when the user is not asked. An email carries the PDF, so it is preferred to SMS. */
export function findDocumentDestination(client: Client, features: { sms: boolean }): MessageDestination | null {
  return listDestinations(client, features).at(-1) ?? null;
}

/** One attempt to send a client a quote, an invoice, a form's report or a message about a visit. */
export const deliverySchema = z.object({
  id: idSchema,
  documentTable: z.enum(['quotes', 'invoices', 'visits', 'formEntries']),
  documentId: idSchema,
  purpose: z.enum(['document', 'reminder', 'receipt', 'booking', 'cancellation', 'on_my_way']),
  channel: z.enum(['email', 'sms', 'share']),
  recipient: z.string(),
  status: z.enum(['sending', 'sent', 'failed']),
  /** `not_delivered` means that the provider accepted the message, and later reported that it did not arrive. */
  failureCode: z.enum(['recipient_refused', 'delivery_failed', 'not_delivered']).nullable(),
  createdAt: instantSchema,
});
export type Delivery = z.infer<typeof deliverySchema>;
