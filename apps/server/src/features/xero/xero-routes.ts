import {
  DomainError,
  emptyResponseSchema,
  onboardingResponseSchema,
  xeroAccountsRequestSchema,
  xeroAccountsResponseSchema,
  xeroOrganisationsResponseSchema,
  xeroResolveRequestSchema,
  xeroSetupRequestSchema,
} from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { getBusinessId } from '../../http/request-session.ts';
import { XeroError } from '../../services/xero-gateway.ts';
import { startConsent } from './connect-xero.ts';
import { disconnectXero } from './disconnect-xero.ts';
import { resolveProblem, retryProblems } from './resolve-problem.ts';
import { listOrganisations, loadAccounts, saveSetup } from './set-up-xero.ts';
import { syncXero } from './sync-xero.ts';

/** Each of these commands can be repeated safely, so none takes an idempotency key. */
export function registerXeroRoutes(app: App, dependencies: Dependencies): void {
  const response = { 200: emptyResponseSchema };

  app.post('/api/xero/connect', { schema: { response: { 200: onboardingResponseSchema } } }, async (request) => ({
    url: await startConsent(dependencies, getBusinessId(request)),
  }));

  app.post(
    '/api/xero/organisations',
    { schema: { response: { 200: xeroOrganisationsResponseSchema } } },
    async (request) => ({
      organisations: await listOrganisations(dependencies, getBusinessId(request)).catch(throwDomainError),
    }),
  );

  app.post(
    '/api/xero/accounts',
    { schema: { body: xeroAccountsRequestSchema, response: { 200: xeroAccountsResponseSchema } } },
    (request) =>
      loadAccounts(dependencies, { ...request.body, businessId: getBusinessId(request) }).catch(throwDomainError),
  );

  app.post('/api/xero/setup', { schema: { body: xeroSetupRequestSchema, response } }, async (request) => {
    await saveSetup(dependencies, getBusinessId(request), request.body).catch(throwDomainError);
    return {};
  });

  app.post('/api/xero/sync', { schema: { response } }, async (request) => {
    const businessId = getBusinessId(request);
    await retryProblems(dependencies, businessId);
    await syncXero(dependencies, businessId, { isRequestedByOwner: true });
    return {};
  });

  app.post('/api/xero/resolve', { schema: { body: xeroResolveRequestSchema, response } }, async (request) => {
    const businessId = getBusinessId(request);
    await resolveProblem(dependencies, businessId, request.body);
    if (request.body.action !== 'dismiss') await syncXero(dependencies, businessId, { isRequestedByOwner: true });
    return {};
  });

  app.post('/api/xero/disconnect', { schema: { response } }, async (request) => {
    await disconnectXero(dependencies, getBusinessId(request));
    return {};
  });
}

function throwDomainError(error: unknown): never {
  if (!(error instanceof XeroError)) throw error;
  const code = error.reason === 'unauthorized' ? 'xero_not_connected' : 'xero_unavailable';
  throw new DomainError(code, error.message, { cause: error });
}
