import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { tableNames } from '@trade-service/domain';
import { insertDraftInvoice, insertVisit, TEST_TIMES } from '@trade-service/domain/testing';
import { mapValues, pickBy } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { seedDemoBusiness } from '../../../../../dev/demo/seed-demo-business.ts';
import { connectFakeAccount } from '../../../../../dev/fakes/stripe/connect-fake-account.ts';
import { dumpDatabase } from '../../../../../dev/testing/dump-database.ts';
import type { TestServer } from '../../../../../dev/testing/server-test.ts';
import { signInWithApple } from '../../../../../dev/testing/sign-in-with-apple.ts';
import { requestCheckout, subscribeOwner, test, TRIAL_END } from '../../../../../dev/testing/subscription-test.ts';
import { EMAIL_DESTINATION, sendRequest, signIn, TestOwner } from '../../../../../dev/testing/test-owner.ts';
import { XeroDriver } from '../../../../../dev/testing/xero-driver.ts';
import { XeroError } from '../../services/xero-gateway.ts';
import { retryCleanups } from './account-cleanups.ts';
import { deleteAccount, deleteAccountRows } from './delete-account.ts';

const DELETE_PATH = '/api/account/delete';

/** The demo business, with rows in the server-only tables too. */
async function createDemoOwner(server: TestServer): Promise<TestOwner> {
  const accountName = randomUUID();
  await seedDemoBusiness(server.dependencies, accountName);
  const owner = await TestOwner.setUpBusiness(server, await signIn(server.url, accountName));
  await connectFakeAccount(server.dependencies, owner.businessId);
  await subscribeOwner(owner);
  await owner.send('invoices', await owner.write(insertDraftInvoice));
  await owner.push(owner.buildMutation('updateBusiness', { changes: { licence: '1' } }));
  const visit = await owner.write(insertVisit);
  const message = { ...TEST_TIMES, deliveryId: randomUUID(), destination: EMAIL_DESTINATION };
  await owner.request('POST', `/api/visits/${visit.id}/booking`, message);
  await owner.request('POST', `/api/visits/${visit.id}/on-my-way`, {
    ...message,
    deliveryId: randomUUID(),
    shouldTrack: true,
  });
  await owner.request('POST', '/api/push-token', { token: `ExpoPushToken[${owner.businessId}]` });
  await owner.request('POST', '/api/exports/estimate', { scope: 'everything' });
  await owner.request('POST', '/api/website/preview');
  await new XeroDriver(owner).connect();
  return owner;
}

/** Returns the rows that mention the owner's business, user or email address, by table. */
async function findOwnerRows({ server, businessId, session }: TestOwner): Promise<Record<string, string[]>> {
  const identifiers = [businessId, session.userId, String(session.email)];
  const rowsByTable = mapValues(await dumpDatabase(server.dependencies.database), (rows) =>
    rows.filter((row) => identifiers.some((identifier) => row.includes(identifier))),
  );
  return pickBy(rowsByTable, (rows) => rows.length > 0) as Record<string, string[]>;
}

async function listOwnerFiles({ server, businessId }: TestOwner): Promise<string[]> {
  return (await readdir(server.storageDirectory, { recursive: true })).filter((path) => path.includes(businessId));
}

async function listPublicUrls({ server, businessId }: TestOwner): Promise<string[]> {
  const { rows } = await sql<{ path: string }>`
    select '/q/' || public_token as path from quotes where business_id = ${businessId} and public_token is not null
    union all
    select '/t/' || token from tracking_sessions where business_id = ${businessId}
    union all
    select '/s/' || slug from websites where business_id = ${businessId}
    union all
    select '/site-preview/' || token from website_previews where business_id = ${businessId}
    union all
    select '/b/' || public_token from visits where business_id = ${businessId} and public_token is not null
    union all
    select '/i/' || public_token from invoices where business_id = ${businessId} and public_token is not null
  `.execute(server.dependencies.database);
  return rows.map(({ path }) => server.url + path);
}

async function getDistinctStatuses(urls: string[]): Promise<Set<number>> {
  return new Set(await Promise.all(urls.map(async (url) => (await fetch(url, { method: 'HEAD' })).status)));
}

test('deletion leaves no row in any table, and no file', async ({ server }) => {
  const owner = await createDemoOwner(server);
  const tablesBefore = Object.keys(await findOwnerRows(owner));
  const filesBefore = await listOwnerFiles(owner);

  await owner.request('POST', DELETE_PATH);

  expect(tablesBefore.length).toBeGreaterThan(tableNames.length);
  expect(tablesBefore).toEqual(expect.arrayContaining(['pgboss.job', 'public.rate_limits', 'public.push_tokens']));
  expect(filesBefore).not.toEqual([]);
  expect(await findOwnerRows(owner)).toEqual({});
  expect(await listOwnerFiles(owner)).toEqual([]);
});

test('every table is either deleted with its user, or holds nothing of a business', async ({ server }) => {
  const { rows } = await sql<{ name: string }>`
    with recursive cascading (id) as (
      select 'users'::regclass::oid
      union
      select conrelid from pg_constraint join cascading on confrelid = cascading.id where confdeltype = 'c'
    )
    select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and oid not in (select id from cascading) order by 1
  `.execute(server.dependencies.database);

  expect(rows.map(({ name }) => name)).toEqual([
    'account_cleanups',
    'deleted_sessions',
    'kysely_migration',
    'kysely_migration_lock',
    'rate_limits',
    'sign_in_nonces',
  ]);
});

test('deletion ends every public link, and the website', async ({ server }) => {
  const owner = await createDemoOwner(server);
  const urls = await listPublicUrls(owner);
  const statusesBefore = await getDistinctStatuses(urls);

  await owner.request('POST', DELETE_PATH);

  expect(new Set(urls.map((url) => new URL(url).pathname.split('/')[1]))).toEqual(
    new Set(['q', 'i', 'b', 't', 's', 'site-preview']),
  );
  expect(statusesBefore).toEqual(new Set([200]));
  expect(await getDistinctStatuses(urls)).toEqual(new Set([404]));
});

test('deletion leaves another business unchanged', async ({ server, owner }) => {
  const otherOwner = await createDemoOwner(server);
  const getState = async () => ({
    rows: await otherOwner.getAllRows(),
    tables: Object.keys(await findOwnerRows(otherOwner)),
    files: await listOwnerFiles(otherOwner),
    subscriptions: structuredClone(server.stripe.billing.subscriptions),
  });
  const stateBefore = await getState();

  await owner.request('POST', DELETE_PATH);

  expect(await getState()).toEqual(stateBefore);
});

test('deletion cancels the subscription', async ({ owner }) => {
  const subscription = await subscribeOwner(owner);

  await owner.request('POST', DELETE_PATH);

  expect(subscription.status).toBe('canceled');
});

test('deletion expires a checkout that is still open', async ({ server, owner }) => {
  const url = await requestCheckout(owner);

  await owner.request('POST', DELETE_PATH);

  expect(server.stripe.billing.getCheckout(url).status).toBe('expired');
});

test("deletion revokes Xero's token", async ({ server, owner }) => {
  await new XeroDriver(owner).connect();

  await owner.request('POST', DELETE_PATH);

  expect(server.xero.grants.at(-1)?.isRevoked).toBe(true);
});

test("a revocation that Xero's outage prevents is retried", async ({ server, owner }) => {
  await new XeroDriver(owner).connect();
  const xeroGateway = vi.mockObject(server.dependencies.xeroGateway);
  xeroGateway?.revokeToken.mockRejectedValue(new XeroError('outage', 'Status 503'));
  await deleteAccount({ ...server.dependencies, xeroGateway }, owner.session.userId);
  expect(server.xero.grants.at(-1)?.isRevoked).toBe(false);

  await retryCleanups(server.dependencies);

  expect(server.xero.grants.at(-1)?.isRevoked).toBe(true);
});

test("deletion revokes Apple's token, also before setup", async ({ server }) => {
  const subject = randomUUID();
  const { token } = await signInWithApple(server, subject);

  const response = await sendRequest(server.url + DELETE_PATH, { token });

  expect(await response.json()).toEqual({ hasUnrevokedAppleAccess: false });
  expect([...server.apple.subjectsByRefreshToken.values()]).not.toContain(subject);
});

test('deletion without an Apple token returns hasUnrevokedAppleAccess true', async ({ server }) => {
  const { token } = await signInWithApple(server, randomUUID(), 'unknown-code');

  const response = await sendRequest(server.url + DELETE_PATH, { token });

  expect(await response.json()).toEqual({ hasUnrevokedAppleAccess: true });
});

test('a lapsed owner can delete their account', async ({ server, owner }) => {
  server.time.now = TRIAL_END;

  expect((await owner.request('POST', DELETE_PATH)).status).toBe(200);
});

test("deletion during the providers' outage removes the data at once", async ({ server }) => {
  const owner = await TestOwner.setUpBusiness(server, await signInWithApple(server, randomUUID()));
  const subscription = await subscribeOwner(owner);
  server.stripe.isDown = server.apple.isDown = true;

  await owner.request('POST', DELETE_PATH);

  expect(await findOwnerRows(owner)).toEqual({});
  expect(subscription.status).toBe('trialing');
});

test("the cleanups that the providers' outage prevents are completed by the retry", async ({ server }) => {
  const subject = randomUUID();
  const owner = await TestOwner.setUpBusiness(server, await signInWithApple(server, subject));
  const subscription = await subscribeOwner(owner);
  server.stripe.isDown = server.apple.isDown = true;
  await owner.request('POST', DELETE_PATH);
  server.stripe.isDown = server.apple.isDown = false;

  await retryCleanups(server.dependencies);

  expect(subscription.status).toBe('canceled');
  expect([...server.apple.subjectsByRefreshToken.values()]).not.toContain(subject);
  expect(await server.dependencies.database.selectFrom('accountCleanups').selectAll().execute()).toEqual([]);
});

test('a crash after the rows are deleted is completed by the retry', async ({ server, owner }) => {
  const subscription = await subscribeOwner(owner);
  await owner.send('invoices', await owner.write(insertDraftInvoice));
  await deleteAccountRows(server.dependencies, owner.session.userId);

  await retryCleanups(server.dependencies);

  expect(subscription.status).toBe('canceled');
  expect(await listOwnerFiles(owner)).toEqual([]);
  expect(await findOwnerRows(owner)).toEqual({});
});

test('a file that is written after the deletion is discarded', async ({ server, owner }) => {
  await owner.request('POST', DELETE_PATH);

  const write = server.dependencies.fileStorage.write(owner.businessId, 'late.pdf', Buffer.from('late'));

  await expect(write).rejects.toMatchObject({ code: 'not_found' });
  expect(await listOwnerFiles(owner)).toEqual([]);
});

test("another phone's request fails with account_deleted", async ({ server }) => {
  const accountName = randomUUID();
  const [firstSession, secondSession] = [await signIn(server.url, accountName), await signIn(server.url, accountName)];
  await sendRequest(server.url + DELETE_PATH, { token: firstSession.token });

  const response = await sendRequest(`${server.url}/api/subscription`, { token: secondSession.token });

  expect(await response.json()).toMatchObject({ code: 'account_deleted' });
});

test('deletion notifies the long polls of the business', async ({ server, owner }) => {
  const listener = vi.fn();
  server.dependencies.changeListener.subscribe(owner.businessId, listener);

  await owner.request('POST', DELETE_PATH);

  await expect.poll(() => listener).toHaveBeenCalledOnce();
});

test('signing in again starts a new, empty account', async ({ server }) => {
  const accountName = randomUUID();
  const owner = await TestOwner.setUpBusiness(server, await signIn(server.url, accountName));
  await owner.request('POST', DELETE_PATH);

  const session = await signIn(server.url, accountName);

  expect(session.hasBusiness).toBe(false);
  expect(session.userId).not.toBe(owner.session.userId);
});
