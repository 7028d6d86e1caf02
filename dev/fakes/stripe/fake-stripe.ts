import type { Clock } from '../../../apps/server/src/services/services.ts';
import { buildEvent, postEvent, type FakeEvent } from './fake-events.ts';
import type { FakeStripeBilling } from './fake-stripe-billing.ts';
import { createStripeId, parseStripeId, toEpochSeconds } from './stripe-objects.ts';

export const FAKE_STRIPE_SECRETS = { secretKey: 'sk_test_fake', webhookSecret: 'whsec_fake' };

export interface FakeAccount {
  id: string;
  name: string;
  status: 'restricted' | 'pending' | 'active' | 'rejected';
}

export interface FakeSession {
  id: string;
  accountId: string;
  description: string;
  amountCents: number;
  currency: string;
  successUrl: string;
  cancelUrl: string;
  status: 'open' | 'complete' | 'expired';
  paymentIntent: { id: string; created: number } | null;
}

export interface FakeRefund {
  id: string;
  payment_intent: string;
  amount: number;
  created: number;
  status: 'succeeded' | 'failed';
}

/** The state of the fake Stripe, and what a client or an owner can do to it outside the API. */
export class FakeStripe {
  readonly billing: FakeStripeBilling;
  readonly accounts = new Map<string, FakeAccount>();
  readonly sessions = new Map<string, FakeSession>();
  readonly refunds: FakeRefund[] = [];
  /** The onboarding links by id. A link works once. */
  readonly accountLinks = new Map<
    string,
    { accountId: string; returnUrl: string; refreshUrl: string; isUsed: boolean }
  >();
  /** While true, every API request gets a 500. */
  isDown = false;
  url = '';
  private readonly webhookUrl: string;
  private readonly clock: Clock;

  constructor(webhookUrl: string, clock: Clock, billing: FakeStripeBilling) {
    this.billing = billing;
    this.webhookUrl = webhookUrl;
    this.clock = clock;
  }

  /** Finds a session by its id or by the address of its page. */
  getSession(idOrUrl: string): FakeSession {
    const session = this.sessions.get(parseStripeId(idOrUrl));
    if (!session) throw new Error(`The fake Stripe has no session ${idOrUrl}`);
    return session;
  }

  /** Completes an open session with a payment, and returns its event, not yet delivered. */
  paySession(session: FakeSession): FakeEvent {
    if (session.status !== 'open') throw new Error(`Session ${session.id} has status ${session.status}; expected open`);
    session.status = 'complete';
    session.paymentIntent = { id: createStripeId('pi'), created: this.getEpochSeconds() };
    return buildEvent('checkout.session.completed', session.accountId, this.serializeSession(session));
  }

  /** Refunds part or all of a paid session, and returns its event, not yet delivered. */
  refundSession(session: FakeSession, amount: number): FakeEvent {
    if (!session.paymentIntent || amount > this.getRefundableCents(session)) {
      throw new Error(`Session ${session.id} does not have ${amount} cents to refund`);
    }
    const refund: FakeRefund = {
      id: createStripeId('re'),
      payment_intent: session.paymentIntent.id,
      amount,
      created: this.getEpochSeconds(),
      status: 'succeeded',
    };
    this.refunds.push(refund);
    return buildEvent('refund.created', session.accountId, { ...refund });
  }

  getRefundableCents({ paymentIntent, amountCents }: FakeSession): number {
    if (!paymentIntent) return 0;
    const refunds = this.refunds.filter(
      (refund) => refund.payment_intent === paymentIntent.id && refund.status !== 'failed',
    );
    return refunds.reduce((cents, { amount }) => cents - amount, amountCents);
  }

  /** Posts a signed event to the app's webhook, and returns the response's status. */
  deliverEvent(event: FakeEvent, secret = FAKE_STRIPE_SECRETS.webhookSecret): Promise<number> {
    return postEvent(this.webhookUrl, event, secret);
  }

  serializeSession({ id, status, amountCents, currency, paymentIntent }: FakeSession, isExpanded = false): object {
    const expandedIntent = paymentIntent && { id: paymentIntent.id, latest_charge: { created: paymentIntent.created } };
    return {
      id,
      object: 'checkout.session',
      status,
      url: status === 'open' ? `${this.url}/pay/${id}` : null,
      amount_total: amountCents,
      currency,
      payment_status: paymentIntent ? 'paid' : 'unpaid',
      payment_intent: isExpanded ? expandedIntent : (paymentIntent?.id ?? null),
    };
  }

  private getEpochSeconds(): number {
    return toEpochSeconds(this.clock.now());
  }
}
