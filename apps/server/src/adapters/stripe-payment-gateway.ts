import type { CardCharge } from '@trade-service/domain';
import type Stripe from 'stripe';
import type { AccountStatus, GatewayEvent, PaymentGateway } from '../services/payment-gateway.ts';
import {
  createStripeClient,
  fromEpochSeconds,
  SHORT_TIMEOUT_OPTIONS,
  throwUnavailable,
  verifyEvent,
  type StripeClientOptions,
} from './stripe-client.ts';

export function createStripePaymentGateway({
  checkoutOrigin,
  ...clientOptions
}: StripeClientOptions & { checkoutOrigin: string }): PaymentGateway {
  const stripe = createStripeClient(clientOptions);

  return {
    checkoutOrigin,

    async createAccount({ id, name, email }, idempotencyKey) {
      const parameters: Stripe.V2.Core.AccountCreateParams = {
        contact_email: email,
        display_name: name,
        dashboard: 'full',
        identity: { country: 'au' },
        defaults: { currency: 'aud', responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' } },
        configuration: { merchant: { capabilities: { card_payments: { requested: true } } } },
        metadata: { business_id: id },
      };
      const account = await stripe.v2.core.accounts.create(parameters, { idempotencyKey }).catch(throwUnavailable);
      return account.id;
    },

    async createOnboardingLink({ accountId, returnUrl, refreshUrl }) {
      const link = await stripe.v2.core.accountLinks
        .create({
          account: accountId,
          use_case: {
            type: 'account_onboarding',
            account_onboarding: { return_url: returnUrl, refresh_url: refreshUrl },
          },
        })
        .catch(throwUnavailable);
      return link.url;
    },

    getAccountStatus: (accountId) =>
      stripe.v2.core.accounts
        .retrieve(accountId, { include: ['configuration.merchant', 'requirements'] }, SHORT_TIMEOUT_OPTIONS)
        .then(toAccountStatus, throwUnavailable),

    async createCheckout({ accountId, idempotencyKey, invoiceId, ...request }) {
      const parameters: Stripe.Checkout.SessionCreateParams = {
        mode: 'payment',
        line_items: [
          {
            quantity: 1,
            price_data: {
              currency: 'aud',
              unit_amount: request.amountCents,
              product_data: { name: request.description },
            },
          },
        ],
        allowed_payment_method_types: ['card'],
        adaptive_pricing: { enabled: false },
        client_reference_id: invoiceId,
        customer_email: request.customerEmail ?? undefined,
        payment_intent_data: { description: request.description, metadata: { invoice_id: invoiceId } },
        success_url: request.successUrl,
        cancel_url: request.cancelUrl,
      };
      const session = await stripe.checkout.sessions
        .create(parameters, { stripeContext: accountId, idempotencyKey })
        .catch(throwUnavailable);
      return { sessionId: session.id, url: session.url };
    },

    async getCheckout({ accountId, sessionId }) {
      const options = { stripeContext: accountId };
      const session = await stripe.checkout.sessions
        .retrieve(sessionId, { expand: ['payment_intent.latest_charge'] }, options)
        .catch(throwUnavailable);
      return { url: session.url, charge: await loadCharge(stripe, session, options).catch(throwUnavailable) };
    },

    async expireCheckout({ accountId, sessionId }) {
      const options = { stripeContext: accountId };
      try {
        await stripe.checkout.sessions.expire(sessionId, {}, options);
      } catch (error) {
        const { status } = await stripe.checkout.sessions.retrieve(sessionId, {}, options).catch(throwUnavailable);
        if (status !== 'expired') throwUnavailable(error);
      }
    },

    async findSessionId(accountId, chargeReference) {
      const { data } = await stripe.checkout.sessions
        .list({ payment_intent: chargeReference }, { stripeContext: accountId })
        .catch(throwUnavailable);
      return data[0]?.id ?? null;
    },

    readEvent(body, signature) {
      const event = verifyEvent(clientOptions, body, signature);
      return event && toGatewayEvent(event);
    },
  };
}

function toAccountStatus({ configuration, requirements }: Stripe.V2.Core.Account): AccountStatus {
  const status = configuration?.merchant?.capabilities?.card_payments?.status;
  if (status === 'active') return 'active';
  if (status === 'rejected' || status === 'unsupported') return 'rejected';
  const isAwaitingOwner = requirements?.entries?.some((entry) => entry.awaiting_action_from === 'user');
  return status === 'pending' && !isAwaitingOwner ? 'pending' : 'onboarding';
}

async function loadCharge(
  stripe: Stripe,
  session: Stripe.Checkout.Session,
  options: Stripe.RequestOptions,
): Promise<CardCharge | null> {
  const { payment_status, currency, amount_total, payment_intent: intent } = session;
  if (payment_status !== 'paid' || currency !== 'aud') return null;
  if (
    amount_total === null ||
    typeof intent !== 'object' ||
    typeof intent?.latest_charge !== 'object' ||
    !intent.latest_charge
  ) {
    throw new Error(`Session ${session.id} is paid, but has no amount_total or expanded latest_charge`);
  }

  const refunds: CardCharge['refunds'] = [];
  for await (const { id, amount, created, status } of stripe.refunds.list({ payment_intent: intent.id }, options)) {
    const hasFailed = status === 'failed' || status === 'canceled';
    refunds.push({ reference: id, amountCents: amount, createdAt: fromEpochSeconds(created), hasFailed });
  }
  return {
    reference: intent.id,
    amountCents: amount_total,
    paidAt: fromEpochSeconds(intent.latest_charge.created),
    refunds,
  };
}

function toGatewayEvent(event: Stripe.Event): GatewayEvent | null {
  const accountId = event.account;
  if (accountId === undefined) return null;
  if (event.type === 'account.updated') return { subject: 'account', accountId };
  if (event.type === 'checkout.session.completed' || event.type === 'checkout.session.async_payment_succeeded') {
    return { subject: 'session', accountId, sessionId: event.data.object.id };
  }
  if (event.type === 'refund.created' || event.type === 'refund.updated' || event.type === 'refund.failed') {
    const { payment_intent: chargeReference } = event.data.object;
    return typeof chargeReference === 'string' ? { subject: 'refund', accountId, chargeReference } : null;
  }
  return null;
}
