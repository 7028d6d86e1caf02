import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, idParamsSchema } from './fake-request-rules.ts';
import { FAKE_BILLING_SETTINGS, serializeSubscription, type FakeSubscriptionCheckout } from './fake-stripe-billing.ts';
import type { FakeStripe } from './fake-stripe.ts';
import { createStripeId, toList } from './stripe-objects.ts';

export const PLATFORM_PREFIX = '/platform';

const MIN_TRIAL_END_SECONDS = 48 * 60 * 60;

const customerSchema = z.strictObject({ name: z.string(), email: z.email(), 'metadata[business_id]': z.string() });

const checkoutSchema = z.object({
  mode: z.literal('subscription'),
  customer: z.string(),
  'line_items[0][price]': z.literal(FAKE_BILLING_SETTINGS.priceId),
  'line_items[0][quantity]': z.literal('1'),
  'subscription_data[trial_end]': z.coerce.number().int().optional(),
  'subscription_data[trial_period_days]': z.coerce.number().int().min(1).optional(),
  success_url: z.url(),
  cancel_url: z.url(),
});

const portalSchema = z.strictObject({ customer: z.string(), return_url: z.url() });
const listQuerySchema = z.object({ customer: z.string(), status: z.string().optional() });

/** The platform account's API: customers, the price, subscriptions and the portal. */
export function registerFakeBillingApi(app: FastifyInstance, stripe: FakeStripe): void {
  const { billing } = stripe;

  app.get('/v1/prices/:id', ({ params }) => {
    const { id } = idParamsSchema.parse(params);
    if (id !== FAKE_BILLING_SETTINGS.priceId) throw createMissingError(id);
    return { id, ...billing.price };
  });

  app.post('/v1/customers', ({ body }) => {
    const id = createStripeId('cus');
    billing.businessIdsByCustomer.set(id, customerSchema.parse(body)['metadata[business_id]']);
    return { id };
  });

  app.delete('/v1/customers/:id', ({ params }) => {
    const { id } = idParamsSchema.parse(params);
    assertCustomerExists(stripe, id);
    billing.businessIdsByCustomer.delete(id);
    for (const subscription of billing.listSubscriptions(id)) subscription.status = 'canceled';
    return { id, deleted: true };
  });

  app.get('/v1/subscriptions', ({ query }) => {
    const { customer } = listQuerySchema.parse(query);
    assertCustomerExists(stripe, customer);
    return toList(billing.listSubscriptions(customer).map(serializeSubscription));
  });

  app.delete('/v1/subscriptions/:id', ({ params }) => {
    const { id } = idParamsSchema.parse(params);
    const subscription = billing.subscriptions.find((entry) => entry.id === id && entry.status !== 'canceled');
    if (!subscription) throw createMissingError(id);
    subscription.status = 'canceled';
    return serializeSubscription(subscription);
  });

  app.post('/v1/billing_portal/sessions', ({ body }) => {
    const { customer, return_url: returnUrl } = portalSchema.parse(body);
    assertCustomerExists(stripe, customer);
    const id = createStripeId('bps');
    billing.portalSessions.set(id, { customer, returnUrl });
    return { id, url: `${stripe.url}/portal/${id}` };
  });

  registerCheckoutApi(app, stripe);
}

function registerCheckoutApi(app: FastifyInstance, stripe: FakeStripe): void {
  const { billing } = stripe;
  const path = `${PLATFORM_PREFIX}/v1/checkout/sessions`;
  const getCheckout = ({ params }: FastifyRequest): FakeSubscriptionCheckout =>
    billing.getCheckout(idParamsSchema.parse(params).id);
  const serializeCheckout = ({ id, status }: FakeSubscriptionCheckout): object => ({
    id,
    status,
    url: status === 'open' ? `${stripe.url}/subscribe/${id}` : null,
  });

  app.post(path, ({ body }) => {
    const form = checkoutSchema.parse(body);
    assertCustomerExists(stripe, form.customer);
    const trialEnd = form['subscription_data[trial_end]'];
    if (trialEnd !== undefined && trialEnd < billing.getEpochSeconds() + MIN_TRIAL_END_SECONDS) {
      throw new ApiError(400, 'trial_end has to be at least 48 hours in the future');
    }
    const checkout: FakeSubscriptionCheckout = {
      id: createStripeId('cs_test'),
      customer: form.customer,
      status: 'open',
      trialEnd,
      trialDayCount: form['subscription_data[trial_period_days]'],
      successUrl: form.success_url,
      cancelUrl: form.cancel_url,
    };
    billing.checkouts.set(checkout.id, checkout);
    return serializeCheckout(checkout);
  });

  app.get(path, ({ query }) => {
    const { customer, status } = listQuerySchema.parse(query);
    assertCustomerExists(stripe, customer);
    const checkouts = [...billing.checkouts.values()].filter(
      (checkout) => checkout.customer === customer && checkout.status === status,
    );
    return toList(checkouts.reverse().map(serializeCheckout));
  });

  app.get(`${path}/:id`, (request) => serializeCheckout(getCheckout(request)));

  app.post(`${path}/:id/expire`, (request) => {
    const checkout = getCheckout(request);
    if (checkout.status !== 'open') throw new ApiError(400, 'Only an open Checkout Session can be expired');
    checkout.status = 'expired';
    return serializeCheckout(checkout);
  });
}

function assertCustomerExists({ billing }: FakeStripe, customerId: string): void {
  if (!billing.businessIdsByCustomer.has(customerId)) throw createMissingError(customerId);
}

function createMissingError(id: string): ApiError {
  return new ApiError(404, `No such object: ${id}`, 'resource_missing');
}
