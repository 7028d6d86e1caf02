import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { stripeWebhookSchema } from '../../http/stripe-webhooks.ts';
import { getSubscriptionGateway } from '../../services/optional-services.ts';
import { reconcileSubscription } from './reconcile-subscription.ts';

export const SUBSCRIPTION_WEBHOOK_PATH = '/webhooks/stripe-billing';

/** Stripe repeats an event whose request fails. */
export function registerSubscriptionWebhookRoute(app: App, dependencies: Dependencies): void {
  app.post(SUBSCRIPTION_WEBHOOK_PATH, { schema: stripeWebhookSchema }, async ({ body, headers }, reply) => {
    const customerId = getSubscriptionGateway(dependencies).readEventCustomerId(body, headers['stripe-signature']);
    if (customerId !== null) await reconcileSubscription(dependencies, customerId);
    return reply.status(204).send();
  });
}
