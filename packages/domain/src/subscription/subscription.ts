import { z } from 'zod';
import { instantSchema } from '../time/time-schemas.ts';

/** The business's subscription fields. Only the server writes them. */
export const subscriptionFieldsSchema = z.object({
  /** Stays `trial` or `active` after an end time has passed, so use `isLapsed` or `getSubscriptionPhase`. */
  subscriptionState: z.enum(['trial', 'active', 'expired']),
  trialEndsAt: instantSchema,
  /** When a cancelled subscription ends or ended. Null while it renews, and if the owner has never subscribed. */
  subscriptionEndsAt: instantSchema.nullable(),
  /** The time of the next charge, if there will be one. */
  subscriptionRenewsAt: instantSchema.nullable(),
  /** True while Stripe retries a failed charge. */
  isSubscriptionPastDue: z.boolean(),
});
export type SubscriptionFields = z.infer<typeof subscriptionFieldsSchema>;

export const subscriptionSchema = subscriptionFieldsSchema.extend({
  /** False on a server that cannot take subscriptions, where nothing lapses. */
  isBillingEnabled: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** The one plan's price, in AUD, for each `intervalCount` intervals. */
export const planSchema = z.object({
  amountCents: z.int().nonnegative(),
  interval: z.enum(['day', 'week', 'month', 'year']),
  intervalCount: z.int().positive(),
});
export type Plan = z.infer<typeof planSchema>;

export const billingPageResponseSchema = z.object({ url: z.url() });
