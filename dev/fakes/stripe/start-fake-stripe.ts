import type { IncomingMessage } from 'node:http';
import formBody from '@fastify/formbody';
import { fastify } from 'fastify';
import { STRIPE_WEBHOOK_PATH } from '../../../apps/server/src/features/card-payments/stripe-webhook-route.ts';
import { SUBSCRIPTION_WEBHOOK_PATH } from '../../../apps/server/src/features/subscription/subscription-webhook-route.ts';
import type { Clock } from '../../../apps/server/src/services/services.ts';
import { PLATFORM_PREFIX, registerFakeBillingApi } from './fake-billing-api.ts';
import { registerFakeBillingPages } from './fake-billing-pages.ts';
import { registerRequestRules } from './fake-request-rules.ts';
import { registerFakeStripeApi } from './fake-stripe-api.ts';
import { FakeStripeBilling } from './fake-stripe-billing.ts';
import { registerFakeStripePages } from './fake-stripe-pages.ts';
import { FakeStripe } from './fake-stripe.ts';

/** Starts the fake on the host of `publicUrl`, so that a browser which reaches the app's pages reaches its pages too. */
export async function startFakeStripe(
  publicUrl: string,
  clock: Clock,
): Promise<{ stripe: FakeStripe; close: () => Promise<void> }> {
  const billing = new FakeStripeBilling(publicUrl + SUBSCRIPTION_WEBHOOK_PATH, clock);
  const stripe = new FakeStripe(publicUrl + STRIPE_WEBHOOK_PATH, clock, billing);
  const app = fastify({ forceCloseConnections: true, rewriteUrl: routeByAccount });
  await app.register(formBody);
  registerFakeStripePages(app, stripe);
  registerFakeBillingPages(app, billing);
  await app.register((apiScope, _options, done) => {
    registerRequestRules(apiScope, stripe);
    registerFakeStripeApi(apiScope, stripe);
    registerFakeBillingApi(apiScope, stripe);
    done();
  });
  stripe.url = await app.listen({ host: new URL(publicUrl).hostname, port: 0 });
  return { stripe, close: () => app.close() };
}

/** A Checkout request without a Stripe-Context is for the platform's own account, which has routes of its own here. */
function routeByAccount({ url = '/', headers }: IncomingMessage): string {
  const isForPlatform = url.startsWith('/v1/checkout/') && !('stripe-context' in headers);
  return isForPlatform ? PLATFORM_PREFIX + url : url;
}
