import { billingPageResponseSchema, DomainError, planSchema, subscriptionSchema } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { getBusinessId } from '../../http/request-session.ts';
import { sendPage } from '../../pages/configure-public-pages.ts';
import { icons } from '../../pages/icons.ts';
import { renderMessagePage } from '../../pages/render-page.ts';
import { getSubscriptionGateway } from '../../services/optional-services.ts';
import { findCustomerId } from './billing-customers.ts';
import { readSubscription } from './read-subscription.ts';
import { startSubscription } from './start-subscription.ts';

const RETURN_PATH = '/subscription/return';
const SUBSCRIPTION_DEEP_LINK = 'tradeservice://settings/subscription';

/** Each of these commands can be repeated safely, so none takes an idempotency key. */
export function registerSubscriptionRoutes(app: App, dependencies: Dependencies): void {
  const returnUrl = dependencies.publicUrl + RETURN_PATH;
  const pageOptions = { schema: { response: { 200: billingPageResponseSchema } } };

  app.post('/api/subscription', { schema: { response: { 200: subscriptionSchema } } }, (request) =>
    readSubscription(dependencies, getBusinessId(request)),
  );

  app.post('/api/subscription/plan', { schema: { response: { 200: planSchema } } }, () =>
    getSubscriptionGateway(dependencies).getPlan(),
  );

  app.post('/api/subscription/checkout', pageOptions, async (request) => ({
    url: await startSubscription(dependencies, getBusinessId(request), returnUrl),
  }));

  app.post('/api/subscription/portal', pageOptions, async (request) => {
    const gateway = getSubscriptionGateway(dependencies);
    const businessId = getBusinessId(request);
    const customerId = await findCustomerId(dependencies.database, businessId);
    if (customerId === null) throw new DomainError('never_subscribed', `Business ${businessId} has no Stripe customer`);
    return { url: await gateway.createPortalUrl(customerId, returnUrl) };
  });
}

/** The page that Stripe's checkout and portal send the owner's browser to, whatever the outcome. */
export function registerSubscriptionReturnPage(app: App): void {
  app.get(RETURN_PATH, (_request, reply) => {
    const page = renderMessagePage({
      icon: icons.creditCard,
      heading: 'You can close this page',
      message: 'The app shows any change to your subscription.',
      appLink: SUBSCRIPTION_DEEP_LINK,
    });
    return sendPage(reply, page);
  });
}
