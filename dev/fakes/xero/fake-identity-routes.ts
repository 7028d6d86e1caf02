import type { FastifyInstance, FastifyRequest } from 'fastify';
import { html } from 'ghtml';
import { sendPage } from '../../../apps/server/src/pages/configure-public-pages.ts';
import { renderPage } from '../../../apps/server/src/pages/render-page.ts';
import { FAKE_XERO_CREDENTIALS, type FakeGrant, type FakeXero } from './fake-xero.ts';

interface ConsentRoute {
  Querystring: { client_id: string; redirect_uri: string; scope: string; state: string };
  /** `choice` is the ids of organisations, separated by commas. */
  Body: { choice: string };
}

interface TokenRoute {
  Body: { grant_type: string; code: string; redirect_uri: string; refresh_token: string; token: string };
}

const CONSENT_PATH = '/identity/connect/authorize';

export function registerFakeIdentityRoutes(app: FastifyInstance, xero: FakeXero): void {
  app.get<ConsentRoute>(CONSENT_PATH, ({ query }, reply) => {
    const isBroadScope = query.scope.split(' ').includes('accounting.transactions');
    if (query.client_id !== FAKE_XERO_CREDENTIALS.clientId || isBroadScope)
      return reply.status(400).send('invalid_scope');
    const buttons = xero.organisations.map(
      ({ id, name }) => html`<button class="button primary" name="choice" value="${id}">Allow ${name}</button>`,
    );
    const allIds = xero.organisations.map(({ id }) => id).join();
    const body = html`<form method="post" class="card message">
      <p class="caption">Fake Xero. No books are changed.</p>
      <h1>Trade Service wants access to an organisation</h1>
      !${buttons}
      <button class="button secondary" name="choice" value="${allIds}">Allow all</button>
      <button class="button secondary" name="choice" value="">Cancel</button>
    </form>`;
    return sendPage(reply, renderPage('Fake Xero', body));
  });

  app.post<ConsentRoute>(CONSENT_PATH, ({ query: { redirect_uri: redirectUrl, scope, state }, body }, reply) => {
    const organisations = xero.organisations.filter(({ id }) => body.choice.split(',').includes(id));
    const query = new URLSearchParams({ state });
    if (organisations.length === 0) query.set('error', 'access_denied');
    else query.set('code', xero.grantAccess({ organisations, redirectUrl, scopes: scope.split(' ') }));
    return reply.redirect(`${redirectUrl}?${query.toString()}`, 303);
  });

  app.post<TokenRoute>('/connect/token', (request, reply) => {
    if (!hasClientCredentials(request)) return reply.status(400).send({ error: 'invalid_client' });
    const { grant_type, code, redirect_uri, refresh_token } = request.body;
    const tokens =
      grant_type === 'refresh_token' ? xero.refreshTokens(refresh_token) : xero.exchangeCode(code, redirect_uri);
    return tokens ?? reply.status(400).send({ error: 'invalid_grant' });
  });

  app.post<TokenRoute>('/connect/revocation', (request, reply) => {
    if (!hasClientCredentials(request)) return reply.status(400).send({ error: 'invalid_client' });
    const grant = xero.findGrant('refresh', request.body.token);
    if (grant) grant.isRevoked = true;
    return reply.send();
  });

  app.get('/connections', (request, reply) => {
    const grant = findRequestGrant(xero, request);
    if (!grant) return reply.status(401).send();
    return grant.organisations.map(({ id, name }) => ({ tenantId: id, tenantName: name, tenantType: 'ORGANISATION' }));
  });
}

export function findRequestGrant(xero: FakeXero, { headers }: FastifyRequest): FakeGrant | null {
  return xero.findGrant('access', headers.authorization?.replace('Bearer ', '') ?? '');
}

function hasClientCredentials({ headers }: FastifyRequest): boolean {
  const { clientId, clientSecret } = FAKE_XERO_CREDENTIALS;
  return headers.authorization === `Basic ${btoa(`${clientId}:${clientSecret}`)}`;
}
