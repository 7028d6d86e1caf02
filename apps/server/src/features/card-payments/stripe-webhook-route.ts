import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { stripeWebhookSchema } from '../../http/stripe-webhooks.ts';
import { getPaymentGateway } from '../../services/optional-services.ts';
import type { GatewayEvent } from '../../services/payment-gateway.ts';
import { reconcileSession } from './reconcile-checkouts.ts';
import { refreshAccountStatus } from './stripe-connection.ts';

export const STRIPE_WEBHOOK_PATH = '/webhooks/stripe';

export function registerStripeWebhookRoute(app: App, dependencies: Dependencies): void {
  app.post(STRIPE_WEBHOOK_PATH, { schema: stripeWebhookSchema }, async (request, reply) => {
    const event = getPaymentGateway(dependencies).readEvent(request.body, request.headers['stripe-signature']);
    try {
      if (event) await handleEvent(dependencies, event);
    } catch (error) {
      // Even a DomainError is a 500 here, so that Stripe delivers the event again.
      throw new Error('Stripe event not handled', { cause: error });
    }
    return reply.status(204).send();
  });
}

async function handleEvent(dependencies: Dependencies, event: GatewayEvent): Promise<void> {
  const { database } = dependencies;
  const { accountId } = event;
  switch (event.subject) {
    case 'session':
      return reconcileSession(dependencies, event);
    case 'refund': {
      const sessionId = await getPaymentGateway(dependencies).findSessionId(accountId, event.chargeReference);
      if (sessionId !== null) await reconcileSession(dependencies, { accountId, sessionId });
      return;
    }
    case 'account': {
      const connection = await database
        .selectFrom('stripeConnections')
        .select('businessId')
        .where('accountId', '=', accountId)
        .executeTakeFirst();
      if (connection) await refreshAccountStatus(dependencies, connection.businessId);
    }
  }
}
