import { billingPageResponseSchema, planSchema, subscriptionSchema } from '@trade-service/domain';
import type { Billing } from '../services/billing.ts';
import type { Services } from '../services/services.ts';
import { createApiClient, type ApiClient } from '../sync/api-client.ts';
import { createStallDetector } from '../sync/stall-detector.ts';

/** Reads the subscription from our server, and opens Stripe's pages in the browser. */
export function createServerBilling(services: Pick<Services, 'serverUrl' | 'fetch' | 'browser'>): Billing {
  const { serverUrl, browser } = services;
  const { fetch } = createStallDetector(services);
  const createApi = (token: string): ApiClient => createApiClient({ serverUrl, fetch, token });

  async function openPage(token: string, path: string): Promise<void> {
    const { url } = await createApi(token).post(path, {}, billingPageResponseSchema);
    await browser.open(url);
  }

  return {
    getSubscription: (token) => createApi(token).post('/api/subscription', {}, subscriptionSchema),
    getPlan: (token) => createApi(token).post('/api/subscription/plan', {}, planSchema),
    openCheckout: (token) => openPage(token, '/api/subscription/checkout'),
    openPortal: (token) => openPage(token, '/api/subscription/portal'),
  };
}
