import type { Business, Plan } from '@trade-service/domain';

/** A subscription that has not ended. */
export interface GatewaySubscription {
  id: string;
  /** `suspended` gives no access: its payment never succeeded, or the retries ran out. */
  status: 'active' | 'pastDue' | 'suspended';
  periodEndsAt: string;
  /** Null unless it is set to be cancelled. */
  cancelsAt: string | null;
}

export interface SubscriptionCheckoutRequest {
  customerId: string;
  businessId: string;
  /** The first charge is no earlier than this. */
  trialEndsAt: string;
  now: string;
  returnUrl: string;
}

/** The product's own subscription, on the platform's account. Every request throws `stripe_unavailable` if it fails. */
export interface SubscriptionGateway {
  getPlan(): Promise<Plan>;
  /** Returns the new customer's id. */
  createCustomer(business: Business): Promise<string>;
  /** Also cancels the customer's subscriptions at once. Idempotent. */
  deleteCustomer(customerId: string): Promise<void>;
  /** Has a short timeout, because the app's launch waits for it. */
  listSubscriptions(customerId: string): Promise<GatewaySubscription[]>;
  cancelSubscription(subscriptionId: string): Promise<void>;
  createCheckout(request: SubscriptionCheckoutRequest): Promise<void>;
  /** Returns the checkouts that can still be completed, newest first. */
  listOpenCheckouts(customerId: string): Promise<{ id: string; url: string }[]>;
  /** Does nothing to a checkout that is no longer open. */
  expireCheckout(checkoutId: string): Promise<void>;
  /** Returns the address of a page on which the customer can change their card, see invoices and cancel. */
  createPortalUrl(customerId: string, returnUrl: string): Promise<string>;
  /** Returns the customer that the event is about, if any. Throws `invalid_signature` unless the provider signed `body`. */
  readEventCustomerId(body: Buffer, signature: string): string | null;
}
