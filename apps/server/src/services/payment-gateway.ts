import type { Business, CardCharge } from '@trade-service/domain';

export type AccountStatus = Exclude<Business['cardPaymentStatus'], 'disconnected'>;

export interface CheckoutRequest {
  accountId: string;
  /** A repeat with the same key returns the same session. */
  idempotencyKey: string;
  invoiceId: string;
  description: string;
  amountCents: number;
  customerEmail: string | null;
  successUrl: string;
  cancelUrl: string;
}

export interface SessionKey {
  accountId: string;
  sessionId: string;
}

export interface CheckoutState {
  /** The payment page. Null once the session has completed or expired. */
  url: string | null;
  /** Null unless the session was paid in AUD. */
  charge: CardCharge | null;
}

/** What a webhook says has changed. Its contents can be out of date, so handlers read the current state. */
export type GatewayEvent =
  | { subject: 'account'; accountId: string }
  | { subject: 'session'; accountId: string; sessionId: string }
  | { subject: 'refund'; accountId: string; chargeReference: string };

/** Card payments on each business's own account. Every request throws `stripe_unavailable` if it fails. */
export interface PaymentGateway {
  /** The origin of the payment pages, which a Pay form redirects to. */
  checkoutOrigin: string;
  /** Returns the new account's id. */
  createAccount(business: Business, idempotencyKey: string): Promise<string>;
  /** Returns the address of a single-use onboarding form. */
  createOnboardingLink(options: { accountId: string; returnUrl: string; refreshUrl: string }): Promise<string>;
  /** Has a short timeout, because sending an invoice waits for it. */
  getAccountStatus(accountId: string): Promise<AccountStatus>;
  createCheckout(request: CheckoutRequest): Promise<{ sessionId: string; url: string | null }>;
  getCheckout(key: SessionKey): Promise<CheckoutState>;
  /** Accepts a session that has already expired. Throws for a paid one, so that the caller does not start a second. */
  expireCheckout(key: SessionKey): Promise<void>;
  findSessionId(accountId: string, chargeReference: string): Promise<string | null>;
  /** Returns null for an event that needs no action. Throws `invalid_signature` unless the provider signed `body`. */
  readEvent(body: Buffer, signature: string): GatewayEvent | null;
}
