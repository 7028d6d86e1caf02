import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, idParamsSchema, makeIdempotent } from './fake-request-rules.ts';
import type { FakeAccount, FakeSession, FakeStripe } from './fake-stripe.ts';
import { createStripeId, toList } from './stripe-objects.ts';

const accountSchema = z.strictObject({
  contact_email: z.email(),
  display_name: z.string(),
  dashboard: z.literal('full'),
  identity: z.object({ country: z.string() }),
  defaults: z.object({ responsibilities: z.object({ fees_collector: z.string(), losses_collector: z.string() }) }),
  configuration: z.object({ merchant: z.object({}) }),
  metadata: z.record(z.string(), z.string()).optional(),
});

const accountLinkSchema = z.strictObject({
  account: z.string(),
  use_case: z.object({ account_onboarding: z.strictObject({ return_url: z.url(), refresh_url: z.url() }) }),
});

// Version 1 bodies are forms, whose nested keys are kept flat here.
const sessionSchema = z.object({
  mode: z.literal('payment'),
  'line_items[0][quantity]': z.literal('1'),
  'line_items[0][price_data][currency]': z.string().length(3),
  'line_items[0][price_data][unit_amount]': z.coerce.number().int().min(50).max(99_999_999),
  'line_items[0][price_data][product_data][name]': z.string().min(1),
  'payment_method_types[0]': z.never().optional(),
  customer_email: z.email().optional(),
  success_url: z.url(),
  cancel_url: z.url(),
});

const querySchema = z.record(z.string(), z.string());

/** The connected accounts' API: accounts, onboarding links, Checkout Sessions and refunds. */
export function registerFakeStripeApi(app: FastifyInstance, stripe: FakeStripe): void {
  registerAccountApi(app, stripe);
  registerCheckoutApi(app, stripe);
}

function registerAccountApi(app: FastifyInstance, stripe: FakeStripe): void {
  const createAccount = makeIdempotent(({ body }) => {
    const id = createStripeId('acct');
    stripe.accounts.set(id, { id, name: accountSchema.parse(body).display_name, status: 'restricted' });
    return { id };
  });
  app.post('/v2/core/accounts', createAccount);

  app.get('/v2/core/accounts/:id', ({ params, query }) => {
    const { id, status } = getAccount(stripe, idParamsSchema.parse(params).id);
    const includedFields = Object.values(querySchema.parse(query));
    const entries = status === 'restricted' ? [{ awaiting_action_from: 'user' }] : [];
    return {
      id,
      configuration: includedFields.includes('configuration.merchant')
        ? { merchant: { capabilities: { card_payments: { status } } } }
        : null,
      requirements: includedFields.includes('requirements') ? { entries } : null,
    };
  });

  const createAccountLink = makeIdempotent(({ body }) => {
    const { account, use_case } = accountLinkSchema.parse(body);
    const { return_url: returnUrl, refresh_url: refreshUrl } = use_case.account_onboarding;
    const id = createStripeId('link');
    stripe.accountLinks.set(id, { accountId: getAccount(stripe, account).id, returnUrl, refreshUrl, isUsed: false });
    return { url: `${stripe.url}/setup/${id}` };
  });
  app.post('/v2/core/account_links', createAccountLink);
}

function registerCheckoutApi(app: FastifyInstance, stripe: FakeStripe): void {
  const createSession = makeIdempotent(({ headers, body }) => {
    const account = getAccount(stripe, headers['stripe-context']);
    if (account.status !== 'active') throw new ApiError(400, 'This account cannot currently make charges');
    const form = sessionSchema.parse(body);
    const session: FakeSession = {
      id: createStripeId('cs_test'),
      accountId: account.id,
      description: form['line_items[0][price_data][product_data][name]'],
      amountCents: form['line_items[0][price_data][unit_amount]'],
      currency: form['line_items[0][price_data][currency]'],
      successUrl: form.success_url,
      cancelUrl: form.cancel_url,
      status: 'open',
      paymentIntent: null,
    };
    stripe.sessions.set(session.id, session);
    return stripe.serializeSession(session);
  });
  app.post('/v1/checkout/sessions', createSession);

  app.get('/v1/checkout/sessions/:id', (request) =>
    stripe.serializeSession(
      getSession(stripe, request),
      querySchema.parse(request.query)['expand[0]'] === 'payment_intent.latest_charge',
    ),
  );

  const expireSession = makeIdempotent((request) => {
    const session = getSession(stripe, request);
    if (session.status !== 'open') throw new ApiError(400, 'Only an open Checkout Session can be expired');
    session.status = 'expired';
    return stripe.serializeSession(session);
  });
  app.post('/v1/checkout/sessions/:id/expire', expireSession);

  app.get('/v1/checkout/sessions', (request) =>
    toList(filterByPaymentIntent(stripe, request).map((session) => stripe.serializeSession(session))),
  );

  app.get('/v1/refunds', (request) => {
    const intentId = filterByPaymentIntent(stripe, request)[0]?.paymentIntent?.id;
    return toList(stripe.refunds.filter((refund) => refund.payment_intent === intentId).reverse());
  });
}

function getAccount(stripe: FakeStripe, id: unknown): FakeAccount {
  const account = stripe.accounts.get(String(id));
  if (!account) throw new ApiError(403, `No access to account ${String(id)}`);
  return account;
}

function listSessions(stripe: FakeStripe, { headers }: FastifyRequest): FakeSession[] {
  const { id } = getAccount(stripe, headers['stripe-context']);
  return [...stripe.sessions.values()].filter(({ accountId }) => accountId === id);
}

function getSession(stripe: FakeStripe, request: FastifyRequest): FakeSession {
  const session = listSessions(stripe, request).find(({ id }) => id === idParamsSchema.parse(request.params).id);
  if (!session) throw new ApiError(404, 'No such checkout.session');
  return session;
}

function filterByPaymentIntent(stripe: FakeStripe, request: FastifyRequest): FakeSession[] {
  return listSessions(stripe, request).filter(
    ({ paymentIntent }) => paymentIntent?.id === querySchema.parse(request.query).payment_intent,
  );
}
