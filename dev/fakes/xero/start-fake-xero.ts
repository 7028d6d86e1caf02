import formBody from '@fastify/formbody';
import { fastify } from 'fastify';
import { createXeroGateway } from '../../../apps/server/src/adapters/xero/xero-gateway.ts';
import type { Clock } from '../../../apps/server/src/services/services.ts';
import type { XeroGateway } from '../../../apps/server/src/services/xero-gateway.ts';
import { registerFakeAccountingRoutes } from './fake-accounting-routes.ts';
import { registerFakeBooksPage } from './fake-books-page.ts';
import { registerFakeIdentityRoutes } from './fake-identity-routes.ts';
import { ACCOUNTING_PREFIX } from './fake-request-rules.ts';
import { FAKE_XERO_CREDENTIALS, FakeXero } from './fake-xero.ts';

const MAX_REQUEST_BYTES = 3_500_000;

/** Starts the fake on the host of `publicUrl`, and returns it with the real adapter pointed at it. */
export async function startFakeXero(
  publicUrl: string,
  clock: Clock,
): Promise<{ xero: FakeXero; xeroGateway: XeroGateway; close: () => Promise<void> }> {
  const xero = new FakeXero(clock);
  xero.addOrganisation('Demo Company (AU)');
  xero.addOrganisation('Family Trust');

  const app = fastify({ forceCloseConnections: true, bodyLimit: MAX_REQUEST_BYTES });
  await app.register(formBody);
  registerFakeIdentityRoutes(app, xero);
  registerFakeBooksPage(app, xero);
  await app.register(
    (accountingScope, _options, done) => {
      registerFakeAccountingRoutes(accountingScope, xero);
      done();
    },
    { prefix: ACCOUNTING_PREFIX },
  );
  const url = await app.listen({ host: new URL(publicUrl).hostname, port: 0 });
  xero.url = url;

  const xeroGateway = createXeroGateway({ ...FAKE_XERO_CREDENTIALS, loginUrl: url, identityUrl: url, apiUrl: url });
  return { xero, xeroGateway, close: () => app.close() };
}
