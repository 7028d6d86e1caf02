import { emptyResponseSchema, idSchema, onboardingResponseSchema } from '@trade-service/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { getBusinessId } from '../../http/request-session.ts';
import { sendPage, tokenParamsSchema } from '../../pages/configure-public-pages.ts';
import { icons } from '../../pages/icons.ts';
import { renderMessagePage } from '../../pages/render-page.ts';
import { addPaymentLink } from './payment-link.ts';
import {
  createOnboardingLink,
  disconnectAccount,
  getOnboarding,
  ONBOARDING_PATH,
  refreshAccountStatus,
  startOnboarding,
} from './stripe-connection.ts';

const INTEGRATIONS_DEEP_LINK = 'tradeservice://settings/integrations';

const disconnectRequestSchema = z.object({ shouldKeepAccount: z.boolean().default(false) }).nullish();

/** Each of these commands can be repeated safely, so none takes an idempotency key. */
export function registerStripeRoutes(app: App, dependencies: Dependencies): void {
  const response = { 200: emptyResponseSchema };

  app.post('/api/stripe/connect', { schema: { response: { 200: onboardingResponseSchema } } }, async (request) => ({
    url: await startOnboarding(dependencies, getBusinessId(request)),
  }));

  app.post('/api/stripe/refresh', { schema: { response } }, async (request) => {
    await refreshAccountStatus(dependencies, getBusinessId(request));
    return {};
  });

  app.post('/api/stripe/disconnect', { schema: { body: disconnectRequestSchema, response } }, async (request) => {
    await disconnectAccount(dependencies, getBusinessId(request), request.body ?? undefined);
    return {};
  });

  app.post(
    '/api/invoices/:documentId/payment-link',
    { schema: { params: z.object({ documentId: idSchema }), response } },
    async (request) => {
      await addPaymentLink(dependencies, { businessId: getBusinessId(request), ...request.params });
      return {};
    },
  );
}

/** The pages that Stripe's onboarding form sends the owner's browser to. */
export function registerOnboardingPages(app: App, dependencies: Dependencies): void {
  const options = { schema: { params: tokenParamsSchema } };

  app.get(`${ONBOARDING_PATH}/:token`, options, async (request, reply) => {
    const { businessId } = await getOnboarding(dependencies, request.params.token);
    const status = await refreshAccountStatus(dependencies, businessId);
    const heading = status === 'active' ? 'Stripe is connected' : 'Your progress is saved';
    const message = 'You can close this page.';
    return sendPage(
      reply,
      renderMessagePage({ icon: icons.creditCard, heading, message, appLink: INTEGRATIONS_DEEP_LINK }),
    );
  });

  app.get(`${ONBOARDING_PATH}/:token/refresh`, options, async ({ params: { token } }, reply) => {
    const { accountId } = await getOnboarding(dependencies, token);
    return reply.redirect(await createOnboardingLink(dependencies, accountId, token), 303);
  });
}
