import { z } from 'zod';
import type { App } from './create-app.ts';

export const stripeWebhookSchema = {
  body: z.instanceof(Buffer),
  headers: z.looseObject({ 'stripe-signature': z.string() }),
};

/** Keeps each JSON body in `scope` as a buffer, because Stripe's signature covers its exact bytes. */
export function configureStripeWebhooks(scope: App): void {
  scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
}
