import { z } from 'zod';
import type { Business } from '../business/business.ts';
import { documentContentSchema } from '../documents/document-content.ts';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import type { Pricing } from '../money/calculate-totals.ts';
import { dateSchema, instantSchema } from '../time/time-schemas.ts';

export const DEFAULT_QUOTE_VALIDITY_DAYS = 30;

export const quoteFieldsSchema = documentContentSchema.extend({ expiresOn: dateSchema });
export type QuoteFields = z.infer<typeof quoteFieldsSchema>;

export const quoteSchema = quoteFieldsSchema.extend({
  id: idSchema,
  status: z.enum(['draft', 'sent', 'accepted', 'declined']),
  /** Rises with each edit after the first send. A client accepts one revision. */
  revision: z.int(),
  /** The registration that the current revision was priced with. Null on a draft, which follows the business. */
  gstRegistered: z.boolean().nullable(),
  number: z.string().nullable(),
  publicToken: z.string().nullable(),
  issueDate: dateSchema.nullable(),
  jobId: idSchema.nullable(),
  /** The lead that the quote was made from, whose status follows it. */
  leadId: idSchema.nullable(),
  acceptedAt: instantSchema.nullable(),
  declinedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

export type QuoteDisplayStatus = Quote['status'] | 'expired';

export function getQuoteDisplayStatus({ status, expiresOn }: Quote, today: string): QuoteDisplayStatus {
  return status === 'sent' && expiresOn < today ? 'expired' : status;
}

export function getQuotePricing({ items, taxMode, gstRegistered }: Quote, business: Business): Pricing {
  return { items, taxMode, gstRegistered: gstRegistered ?? business.gstRegistered };
}

export function assertQuoteNotExpired({ id, expiresOn }: Quote, today: string): void {
  if (expiresOn < today) {
    throw new DomainError('quote_expired', `Quote ${id} has expiresOn ${expiresOn}; expected ${today} or later`);
  }
}

export function assertQuoteNotAccepted({ id, status }: Quote): void {
  if (status === 'accepted') throw new DomainError('quote_already_accepted', `Quote ${id} has status accepted`);
}
