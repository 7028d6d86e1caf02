import type { FastifyReply, FastifyRequest } from 'fastify';
import { findRequestGrant } from './fake-identity-routes.ts';
import type { FakeOrganisation } from './fake-organisation.ts';
import type { FakeResponse } from './fake-responses.ts';
import type { FakeXero } from './fake-xero.ts';
import { addMinutes } from '@trade-service/domain';

export const ACCOUNTING_PREFIX = '/api.xro/2.0';

const IDEMPOTENCY_MINUTES = 6;

const scopesByPathSegment: Record<string, string> = {
  Attachments: 'accounting.attachments',
  Organisation: 'accounting.settings.read',
  Accounts: 'accounting.settings.read',
  Contacts: 'accounting.contacts',
  Invoices: 'accounting.invoices',
  CreditNotes: 'accounting.invoices',
  Payments: 'accounting.payments',
  BankTransactions: 'accounting.banktransactions',
};

type AccountingHandler<Request> = (organisation: FakeOrganisation, request: Request) => FakeResponse;

/** Returns a wrapper that applies what every accounting request is subject to: access, limits, idempotency and faults. */
export function createRequestRules(xero: FakeXero) {
  const storedResponses = new Map<string, { request: string; response: FakeResponse; expiresAt: string }>();

  function respondOnce(request: FastifyRequest, respond: () => FakeResponse): FakeResponse {
    const key = request.headers['idempotency-key'];
    if (typeof key !== 'string') return respond();
    const requestText = JSON.stringify([request.url, request.body]);
    const stored = storedResponses.get(key);
    if (stored && stored.expiresAt > xero.clock.now()) {
      if (stored.request === requestText) return stored.response;
      return { status: 400, body: { Message: 'The Idempotency-Key was used with a different request.' } };
    }
    const response = respond();
    const expiresAt = addMinutes(xero.clock.now(), IDEMPOTENCY_MINUTES);
    storedResponses.set(key, { request: requestText, response, expiresAt });
    return response;
  }

  return <Request extends FastifyRequest>(handle: AccountingHandler<Request>) =>
    (request: Request, reply: FastifyReply): FastifyReply => {
      const path = (request.routeOptions.url ?? '').replace(ACCOUNTING_PREFIX, '');
      const grant = findRequestGrant(xero, request);
      const scope = Object.entries(scopesByPathSegment).find(([segment]) => path.includes(segment))?.[1];
      if (!grant?.scopes.includes(scope ?? '')) return reply.status(401).send();
      const organisation = grant.organisations.find(({ id }) => id === request.headers['xero-tenant-id']);
      if (!organisation) return reply.status(403).send();
      if (organisation.isDown) return reply.status(503).send('Service unavailable');
      const retryAfterSeconds = findRetryAfter(organisation, xero.clock.now());
      if (retryAfterSeconds !== null) return reply.status(429).header('retry-after', retryAfterSeconds).send();

      const route = `${request.method} ${path}`;
      organisation.requests.push({ route, body: request.body, receivedAt: xero.clock.now() });
      const { status, body } = respondOnce(request, () => handle(organisation, request));
      if (organisation.routeToLoseResponse !== route) return reply.status(status).send(body);

      organisation.routeToLoseResponse = null;
      request.socket.destroy();
      return reply.hijack();
    };
}

/** Returns the seconds until a request is allowed, or null if one is allowed now. */
function findRetryAfter(
  { requests, maxRequestsPerDay, maxRequestsPerMinute }: FakeOrganisation,
  now: string,
): number | null {
  const windows = [
    { maxCount: maxRequestsPerDay, seconds: 86_400 },
    { maxCount: maxRequestsPerMinute, seconds: 60 },
  ];
  for (const { maxCount, seconds } of windows) {
    const oldestRequest = requests.at(-maxCount);
    const waitSeconds = oldestRequest ? seconds - (Date.parse(now) - Date.parse(oldestRequest.receivedAt)) / 1000 : 0;
    if (waitSeconds > 0) return Math.ceil(waitSeconds);
  }
  return null;
}
