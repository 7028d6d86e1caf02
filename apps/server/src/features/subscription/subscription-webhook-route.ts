import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { getSubscriptionGateway } from './billing-customers.ts';
import { reconcileSubscription } from './reconcile-subscription.ts';

export const SUBSCRIPTION_WEBHOOK_PATH = '/webhooks/stripe-billing';

const schema = { body: z.instanceof(Buffer), headers: z.looseObject({ 'stripe-signature': z.string() }) };

/** `app` must keep a JSON body as bytes, as the Connect webhook's scope does. Stripe repeats an event that fails. */
export function registerSubscriptionWebhookRoute(app: App, dependencies: Dependencies): void {
  app.post(SUBSCRIPTION_WEBHOOK_PATH, { schema }, async ({ body, headers }, reply) => {
    const customerId = getSubscriptionGateway(dependencies).readEventCustomerId(body, headers['stripe-signature']);
    if (customerId !== null) await reconcileSubscription(dependencies, customerId);
    return reply.status(204).send();
  });
}
