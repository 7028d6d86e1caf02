import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { connectFakeAccount } from '../../../../dev/fakes/stripe/connect-fake-account.ts';
import { dumpDatabase } from '../../../../dev/testing/dump-database.ts';
import { listPublicPaths } from '../../../../dev/testing/list-routes.ts';
import { createSampleBusiness } from '../../../../dev/testing/sample-business.ts';
import { test, type TestServer } from '../../../../dev/testing/server-test.ts';
import { XeroDriver } from '../../../../dev/testing/xero-driver.ts';

const UNKNOWN_TOKEN = 'a'.repeat(22);
/** Stripe's onboarding returns here. Xero's callback does nothing without its `state`, so it needs no exception. */
const STRIPE_RETURN_PATH = '/stripe-setup/:token';

test('no public GET or HEAD changes a row or sends a message', async ({ server, owner }) => {
  const business = await createSampleBusiness(owner);
  const paths = listPublicPaths(server).filter((path) => path !== STRIPE_RETURN_PATH);
  await waitForDueTasks(server);
  const messageCount = server.inbox.messages.length;

  const changedTables = await listChangedTables(server, async () => {
    for (const path of paths) {
      const url = `${business.getPublicUrl(path)}?answer=accept&revision=1`;
      await readResponse(url);
      await readResponse(url, 'HEAD');
    }
  });

  expect(paths).toContain('/q/:token');
  expect(changedTables).toEqual([]);
  expect(server.inbox.messages).toHaveLength(messageCount);
});

test("Stripe's return page changes only the status that it reads from Stripe", async ({ server, owner }) => {
  const { database } = server.dependencies;
  await connectFakeAccount(server.dependencies, owner.businessId);
  const { onboardingToken } = await database
    .selectFrom('stripeConnections')
    .select('onboardingToken')
    .where('businessId', '=', owner.businessId)
    .executeTakeFirstOrThrow();
  await owner.write(({ store }) => store.update('businesses', owner.businessId, { cardPaymentStatus: 'onboarding' }));
  const business = await owner.store.get('businesses', owner.businessId);

  const changedTables = await listChangedTables(server, () =>
    readResponse(`${server.url}/stripe-setup/${onboardingToken}`),
  );

  expect(changedTables).toEqual(['businesses']);
  expect(await owner.store.get('businesses', owner.businessId)).toEqual({ ...business, cardPaymentStatus: 'active' });
});

test("Xero's callback only uses up its state, and stores the tokens and the connection", async ({ server, owner }) => {
  const callbackUrl = await new XeroDriver(owner).submitConsent();

  const changedTables = await listChangedTables(server, () => readResponse(callbackUrl));

  // The row of `businesses` holds the change counter.
  expect(changedTables).toEqual(['businesses', 'xero_authorizations', 'xero_connections', 'xero_tokens']);
});

test("opening Xero's callback again changes nothing", async ({ server, owner }) => {
  const callbackUrl = await new XeroDriver(owner).submitConsent();
  await readResponse(callbackUrl);

  expect(await listChangedTables(server, () => readResponse(callbackUrl))).toEqual([]);
});

test.for(['its token', 'an unknown token'])(
  'every private link, with %s, is not indexed, stored, framed or sent as a referrer',
  async (tokenKind, { server, owner }) => {
    const business = await createSampleBusiness(owner);
    const paths = [...listPublicPaths(server).filter((path) => path.includes(':token')), '/xero/callback'];

    for (const path of paths) {
      const url = business.getPublicUrl(tokenKind === 'its token' ? path : path.replace(':token', UNKNOWN_TOKEN));
      const { headers } = await readResponse(url);

      expect(Object.fromEntries(headers), path).toMatchObject({
        'x-robots-tag': 'noindex, nofollow',
        'cache-control': 'no-store',
        // The tracking page gives the tile server its origin, which has no token.
        'referrer-policy': path === '/t/:token' ? 'strict-origin' : 'no-referrer',
        'x-content-type-options': 'nosniff',
      });
      expect(headers.get('content-security-policy'), path).toContain("frame-ancestors 'none'");
    }
  },
);

test('every page has a policy that allows no inline or foreign script', async ({ server, owner }) => {
  const business = await createSampleBusiness(owner);

  for (const path of listPublicPaths(server)) {
    const { headers } = await readResponse(business.getPublicUrl(path));
    if (!headers.get('content-type')?.startsWith('text/html')) continue;

    const policy = headers.get('content-security-policy') ?? '';
    expect(policy, path).toContain("default-src 'none'");
    expect(/script-src ([^;]*)/.exec(policy)?.[1] ?? "'none'", path).toMatch(/^'(none|self|sha256-[^']+)'$/);
  }
});

test('the log holds no token, whether a link is whole, mistyped or posted to', async ({ server, owner }) => {
  const business = await createSampleBusiness(owner);
  const callbackUrl = await new XeroDriver(owner).submitConsent();
  const links = listPublicPaths(server).filter((path) => path.includes(':token'));

  for (const url of [...links.map(business.getPublicUrl), callbackUrl]) {
    for (const suffix of ['', '/unknown', '%', '.'.repeat(200)]) await readResponse(url + suffix);
    for (const method of ['POST', 'DELETE']) await readResponse(url, method);
  }

  const log = server.logLines.join('');
  const secrets = [
    ...Object.values(business.tokens),
    ...new URL(callbackUrl).searchParams.values(),
    owner.session.token,
  ];
  expect(log).toContain('/i/:token');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

async function readResponse(url: string, method = 'GET'): Promise<Response> {
  const response = await fetch(url, { method, redirect: 'manual' });
  await response.arrayBuffer();
  return response;
}

/** Leaves out the task queue's tables, which its workers change by themselves. */
async function listChangedTables(server: TestServer, act: () => Promise<unknown>): Promise<string[]> {
  const rowsBefore = await dumpDatabase(server.dependencies.database);
  await act();
  const rowsAfter = await dumpDatabase(server.dependencies.database);
  return Object.keys(rowsAfter)
    .filter((table) => table.startsWith('public.') && !isEqual(rowsAfter[table], rowsBefore[table]))
    .map((table) => table.slice('public.'.length))
    .sort();
}

async function waitForDueTasks({ dependencies }: TestServer): Promise<void> {
  const query = sql`select name from pgboss.job where state < 'completed' and start_after <= now() and data ? 'businessId'`;
  await expect.poll(async () => (await query.execute(dependencies.database)).rows).toEqual([]);
}
