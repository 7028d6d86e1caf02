import { z } from 'zod';
import { deliverySchema, destinationSchema, messageDestinationSchema } from '../documents/delivery.ts';
import { idSchema } from '../fields/id.ts';

export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });

export const emptyResponseSchema = z.object({});

const identityProviderSchema = z.enum(['apple', 'google']);
export type IdentityProvider = z.infer<typeof identityProviderSchema>;

export const nonceResponseSchema = z.object({ nonce: z.string() });

export const signInRequestSchema = z.object({
  provider: identityProviderSchema,
  idToken: z.string().max(10_000),
  nonce: z.hex().length(64),
  /** From Sign in with Apple. The server exchanges it for the token that deleting the account revokes. */
  authorizationCode: z.string().max(1000).optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  userId: idSchema,
  email: z.string().nullable(),
  hasBusiness: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

export const deleteAccountResponseSchema = z.object({
  /** True if the user signed in with Apple and the server has no token to revoke, so they must remove the app there. */
  hasUnrevokedAppleAccess: z.boolean(),
});
export type DeleteAccountResponse = z.infer<typeof deleteAccountResponseSchema>;

export const sendRequestSchema = z.object({
  /** The idempotency key: a repeat returns the first attempt's delivery and sends nothing. */
  deliveryId: idSchema,
  contentHash: z.string().max(100),
  destination: destinationSchema,
});
export type SendRequest = z.infer<typeof sendRequestSchema>;

export const sendResponseSchema = deliverySchema.pick({ status: true, failureCode: true }).extend({
  number: z.string(),
  /** Set if an invoice asked for a payment link and went without. */
  isPaymentLinkMissing: z.literal(true).optional(),
});
export type SendResponse = z.infer<typeof sendResponseSchema>;

export const onboardingResponseSchema = z.object({ url: z.url() });

export const followUpRequestSchema = z.object({
  deliveryId: idSchema,
  purpose: z.enum(['reminder', 'receipt']),
  destination: messageDestinationSchema,
});
export type FollowUpRequest = z.infer<typeof followUpRequestSchema>;
