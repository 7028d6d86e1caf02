import { DomainError } from '@trade-service/domain';
import Stripe from 'stripe';

export interface StripeClientOptions {
  baseUrl: string;
  secretKey: string;
  /** The signing secret of the gateway's webhook endpoint. */
  webhookSecret: string;
}

const REQUEST_TIMEOUT_MS = 10_000;

/** For a read that a user waits for, and that has a fallback. */
export const SHORT_TIMEOUT_OPTIONS: Stripe.RequestOptions = { timeout: 3000, maxNetworkRetries: 0 };

export function createStripeClient({ baseUrl, secretKey }: StripeClientOptions): Stripe {
  const { hostname, port, protocol } = new URL(baseUrl);
  return new Stripe(secretKey, {
    host: hostname,
    ...(port && { port }),
    protocol: protocol === 'http:' ? 'http' : 'https',
    timeout: REQUEST_TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
  });
}

/** Throws `invalid_signature` unless Stripe signed `body`. Returns null for an event of the other mode, live or test. */
export function verifyEvent(
  { secretKey, webhookSecret }: StripeClientOptions,
  body: Buffer,
  signature: string,
): Stripe.Event | null {
  let event: Stripe.Event;
  try {
    event = Stripe.webhooks.constructEvent(body, signature, webhookSecret);
  } catch {
    // The SDK's error holds the whole body, which must not reach the log.
    throw new DomainError('invalid_signature', 'Stripe-Signature does not match the body');
  }
  // A live endpoint also receives the test events of connected accounts.
  return event.livemode === secretKey.includes('_live_') ? event : null;
}

export function throwUnavailable(error: unknown): never {
  throw new DomainError('stripe_unavailable', 'The Stripe request failed', { cause: error });
}

export function fromEpochSeconds(epochSeconds: number): string {
  return new Date(epochSeconds * 1000).toISOString();
}
