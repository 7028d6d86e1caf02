import type { XeroRejection } from '@trade-service/domain';
import { z } from 'zod';

const rejectedElementSchema = z.object({
  StatusAttributeString: z.string().optional(),
  ValidationErrors: z.array(z.object({ Message: z.string() })).default([]),
});

// A validation error has no code, only English text.
const messagePatterns: [XeroRejection['code'], RegExp][] = [
  ['number_taken', /invoice # must be unique/i],
  ['period_locked', /lock date|period is locked|locked period/i],
  ['reconciled', /reconciled/i],
  ['account_invalid', /account code|account (could not be found|type is invalid|is archived|has been archived)/i],
];

/** Returns why Xero refused one element of a write, or null if it saved it. */
export function findRejection(element: unknown): XeroRejection | null {
  const result = rejectedElementSchema.safeParse(element).data;
  if (!result || (result.ValidationErrors.length === 0 && result.StatusAttributeString !== 'ERROR')) return null;
  const message = [...new Set(result.ValidationErrors.map(({ Message }) => Message))].join(' ');
  return { code: messagePatterns.find(([, pattern]) => pattern.test(message))?.[0] ?? 'rejected', message };
}
