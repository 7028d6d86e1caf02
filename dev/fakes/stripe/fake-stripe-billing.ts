import type { Clock } from '../../../apps/server/src/services/services.ts';
import { buildEvent, postEvent, type FakeEvent } from './fake-events.ts';
import { createStripeId, parseStripeId, toEpochSeconds } from './stripe-objects.ts';

export const FAKE_BILLING_SETTINGS = { priceId: 'price_fake', webhookSecret: 'whsec_fake_billing' };

const DAY_SECONDS = 24 * 60 * 60;
const PERIOD_SECONDS = 30 * DAY_SECONDS;

export interface FakeSubscriptionCheckout {
  id: string;
  customer: string;
  status: 'open' | 'complete' | 'expired';
  trialEnd: number | undefined;
  trialDayCount: number | undefined;
  successUrl: string;
  cancelUrl: string;
}

export interface FakeSubscription {
  id: string;
  customer: string;
  status: 'trialing' | 'active' | 'past_due' | 'unpaid' | 'incomplete' | 'canceled';
  periodEnd: number;
  cancel_at: number | null;
  cancel_at_period_end: boolean;
}

/** The platform account's side of the fake Stripe. Like Stripe, it lets a customer hold several subscriptions. */
export class FakeStripeBilling {
  readonly price = { currency: 'aud', unit_amount: 2900, recurring: { interval: 'month', interval_count: 1 } };
  /** The business of each customer that has not been deleted. */
  readonly businessIdsByCustomer = new Map<string, string>();
  readonly checkouts = new Map<string, FakeSubscriptionCheckout>();
  readonly subscriptions: FakeSubscription[] = [];
  readonly portalSessions = new Map<string, { customer: string; returnUrl: string }>();
  private readonly webhookUrl: string;
  private readonly clock: Clock;

  constructor(webhookUrl: string, clock: Clock) {
    this.webhookUrl = webhookUrl;
    this.clock = clock;
  }

  /** Finds a checkout by its id or by the address of its page. */
  getCheckout(idOrUrl: string): FakeSubscriptionCheckout {
    const checkout = this.checkouts.get(parseStripeId(idOrUrl));
    if (!checkout) throw new Error(`The fake Stripe has no subscription checkout ${idOrUrl}`);
    return checkout;
  }

  /** Returns the subscriptions that have not been cancelled. */
  listSubscriptions(customerId: string): FakeSubscription[] {
    return this.subscriptions.filter(({ customer, status }) => customer === customerId && status !== 'canceled');
  }

  /** Completes an open checkout, and returns its subscription and its event, not yet delivered. */
  completeCheckout(checkout: FakeSubscriptionCheckout): { subscription: FakeSubscription; event: FakeEvent } {
    const { id, customer, status, trialDayCount } = checkout;
    if (status !== 'open') throw new Error(`Checkout ${id} has status ${status}; expected open`);
    checkout.status = 'complete';
    const now = this.getEpochSeconds();
    const trialEnd = trialDayCount === undefined ? checkout.trialEnd : now + trialDayCount * DAY_SECONDS;
    const subscription: FakeSubscription = {
      id: createStripeId('sub'),
      customer,
      status: trialEnd === undefined ? 'active' : 'trialing',
      periodEnd: trialEnd ?? now + PERIOD_SECONDS,
      cancel_at: null,
      cancel_at_period_end: false,
    };
    this.subscriptions.unshift(subscription);
    return { subscription, event: buildEvent('checkout.session.completed', undefined, { id, customer }) };
  }

  /** Applies `changes`, and returns their event, not yet delivered. */
  updateSubscription(subscription: FakeSubscription, changes: Partial<FakeSubscription>): FakeEvent {
    Object.assign(subscription, changes);
    const type = `customer.subscription.${subscription.status === 'canceled' ? 'deleted' : 'updated'}`;
    return buildEvent(type, undefined, serializeSubscription(subscription));
  }

  deliverEvent(event: FakeEvent, secret = FAKE_BILLING_SETTINGS.webhookSecret): Promise<number> {
    return postEvent(this.webhookUrl, event, secret);
  }

  getEpochSeconds(): number {
    return toEpochSeconds(this.clock.now());
  }
}

export function serializeSubscription({ periodEnd, ...fields }: FakeSubscription): object {
  return { ...fields, object: 'subscription', items: { object: 'list', data: [{ current_period_end: periodEnd }] } };
}
