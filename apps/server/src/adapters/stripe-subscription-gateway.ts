import { countMinutesBetween, MINUTES_PER_DAY, planSchema, type Plan } from '@trade-service/domain';
import Stripe from 'stripe';
import { z } from 'zod';
import type { GatewaySubscription, SubscriptionGateway } from '../services/subscription-gateway.ts';
import {
  createStripeClient,
  fromEpochSeconds,
  SHORT_TIMEOUT_OPTIONS,
  throwUnavailable,
  verifyEvent,
  type StripeClientOptions,
} from './stripe-client.ts';

export interface StripeSubscriptionOptions extends StripeClientOptions {
  /** A recurring price in AUD. */
  priceId: string;
}

// Stripe refuses a `trial_end` that is less than 48 hours ahead. The extra hour allows for clock skew.
const MIN_TRIAL_END_MINUTES = 49 * 60;
const PAGE_SIZE = 100;

const customerReferenceSchema = z.object({ customer: z.string() });

export function createStripeSubscriptionGateway(options: StripeSubscriptionOptions): SubscriptionGateway {
  const stripe = createStripeClient(options);

  return {
    getPlan: () => stripe.prices.retrieve(options.priceId).then(toPlan, throwUnavailable),

    async createCustomer({ id, name, email }) {
      const parameters = { name, email, metadata: { business_id: id } };
      return (await stripe.customers.create(parameters).catch(throwUnavailable)).id;
    },

    async deleteCustomer(customerId) {
      await stripe.customers.del(customerId).catch(ignoreMissingResource);
    },

    async listSubscriptions(customer) {
      // Without a `status` filter, the list omits cancelled subscriptions.
      const list = await stripe.subscriptions
        .list({ customer, limit: PAGE_SIZE }, SHORT_TIMEOUT_OPTIONS)
        .catch(ignoreMissingResource);
      return (list?.data ?? []).filter(({ status }) => status !== 'incomplete_expired').map(toGatewaySubscription);
    },

    async cancelSubscription(subscriptionId) {
      await stripe.subscriptions.cancel(subscriptionId).catch(ignoreMissingResource);
    },

    async createCheckout({ customerId, businessId, trialEndsAt, now, returnUrl }) {
      const parameters: Stripe.Checkout.SessionCreateParams = {
        mode: 'subscription',
        customer: customerId,
        client_reference_id: businessId,
        line_items: [{ price: options.priceId, quantity: 1 }],
        subscription_data: { ...getTrialParameters(trialEndsAt, now), metadata: { business_id: businessId } },
        success_url: returnUrl,
        cancel_url: returnUrl,
      };
      await stripe.checkout.sessions.create(parameters).catch(throwUnavailable);
    },

    async listOpenCheckouts(customer) {
      const list = await stripe.checkout.sessions
        .list({ customer, status: 'open', limit: PAGE_SIZE })
        .catch(ignoreMissingResource);
      return (list?.data ?? []).flatMap(({ id, url }) => (url === null ? [] : [{ id, url }]));
    },

    async expireCheckout(checkoutId) {
      try {
        await stripe.checkout.sessions.expire(checkoutId);
      } catch (error) {
        const { status } = await stripe.checkout.sessions.retrieve(checkoutId).catch(throwUnavailable);
        if (status === 'open') throwUnavailable(error);
      }
    },

    async createPortalUrl(customer, returnUrl) {
      const parameters = { customer, return_url: returnUrl };
      return (await stripe.billingPortal.sessions.create(parameters).catch(throwUnavailable)).url;
    },

    readEventCustomerId(body, signature) {
      const event = verifyEvent(options, body, signature);
      if (!event || event.account !== undefined) return null;
      return customerReferenceSchema.safeParse(event.data.object).data?.customer ?? null;
    },
  };
}

function ignoreMissingResource(error: unknown): null {
  if (error instanceof Stripe.errors.StripeError && error.code === 'resource_missing') return null;
  return throwUnavailable(error);
}

function toPlan({ id, currency, unit_amount, recurring }: Stripe.Price): Plan {
  const fields = { amountCents: unit_amount, interval: recurring?.interval, intervalCount: recurring?.interval_count };
  const plan = planSchema.safeParse(fields).data;
  if (!plan || currency !== 'aud') throw new Error(`Price ${id} is not a fixed recurring price in AUD`);
  return plan;
}

/** Carries the rest of the free trial over. Its last two days can only be given as whole days, so they round up. */
function getTrialParameters(trialEndsAt: string, now: string): { trial_end?: number; trial_period_days?: number } {
  const remainingMinutes = countMinutesBetween(now, trialEndsAt);
  if (remainingMinutes <= 0) return {};
  if (remainingMinutes >= MIN_TRIAL_END_MINUTES) return { trial_end: Math.ceil(Date.parse(trialEndsAt) / 1000) };
  return { trial_period_days: Math.ceil(remainingMinutes / MINUTES_PER_DAY) };
}

function toGatewaySubscription(subscription: Stripe.Subscription): GatewaySubscription {
  const { id, status, items, cancel_at, cancel_at_period_end } = subscription;
  const periodEnd = Math.max(...items.data.map((item) => item.current_period_end));
  const cancelTime = cancel_at ?? (cancel_at_period_end ? periodEnd : null);
  return {
    id,
    status: toGatewayStatus(status),
    periodEndsAt: fromEpochSeconds(periodEnd),
    cancelsAt: cancelTime === null ? null : fromEpochSeconds(cancelTime),
  };
}

function toGatewayStatus(status: Stripe.Subscription.Status): GatewaySubscription['status'] {
  if (status === 'active' || status === 'trialing') return 'active';
  return status === 'past_due' ? 'pastDue' : 'suspended';
}
