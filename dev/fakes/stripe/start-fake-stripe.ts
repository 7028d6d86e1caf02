import formBody from '@fastify/formbody';
import { fastify } from 'fastify';
import { STRIPE_WEBHOOK_PATH } from '../../../apps/server/src/features/card-payments/stripe-webhook-route.ts';
import type { Clock } from '../../../apps/server/src/services/services.ts';
import { registerFakeStripeApi } from './fake-stripe-api.ts';
import { registerFakeStripePages } from './fake-stripe-pages.ts';
import { FakeStripe } from './fake-stripe.ts';

/** Starts the fake on the host of `publicUrl`, so that a browser which reaches the app's pages reaches its pages too. */
export async function startFakeStripe(
  publicUrl: string,
  clock: Clock,
): Promise<{ stripe: FakeStripe; close: () => Promise<void> }> {
  const stripe = new FakeStripe(publicUrl + STRIPE_WEBHOOK_PATH, clock);
  const app = fastify({ forceCloseConnections: true });
  await app.register(formBody);
  registerFakeStripePages(app, stripe);
  await app.register((apiScope, _options, done) => {
    registerFakeStripeApi(apiScope, stripe);
    done();
  });
  stripe.url = await app.listen({ host: new URL(publicUrl).hostname, port: 0 });
  return { stripe, close: () => app.close() };
}
