import { addMinutes, MINUTES_PER_DAY } from '@trade-service/domain';
import { insertIssuedInvoice, insertPaymentFor } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { XeroDriver } from '../../../../../dev/testing/xero-driver.ts';
import { test } from '../../../../../dev/testing/xero-test.ts';
import { connectDatabase } from '../../database/connect-database.ts';
import { syncXeroIfDue } from './schedule-syncs.ts';
import { withAccessToken } from './xero-tokens.ts';

test('a consent waits for setup before anything is sent', async ({ owner }) => {
  const xero = new XeroDriver(owner);
  await owner.write(insertIssuedInvoice);

  await xero.authorize();
  await xero.sync();

  expect(await xero.getConnection()).toMatchObject({ status: 'setup', organisation: null });
  expect(xero.organisation.requests).toEqual([]);
});

test('a state works once', async ({ owner }) => {
  const callbackUrl = await new XeroDriver(owner).submitConsent();

  const statuses = [(await fetch(callbackUrl)).status, (await fetch(callbackUrl)).status];

  expect(statuses).toEqual([200, 404]);
});

test('a state expires after 30 minutes', async ({ owner, server }) => {
  const callbackUrl = await new XeroDriver(owner).submitConsent();
  server.time.now = addMinutes(server.time.now, 30);

  expect((await fetch(callbackUrl)).status).toBe(404);
});

test('a cancelled consent connects nothing', async ({ owner }) => {
  const response = await fetch(await new XeroDriver(owner).submitConsent([]));

  expect(await response.text()).toContain('Nothing has been shared or changed.');
  expect(await owner.store.find('xeroConnections', owner.businessId)).toBeNull();
});

test('no token is in the database, the log or a pull', async ({ xero, owner, server }) => {
  xero.organisation.isDown = true;
  await owner.write(insertIssuedInvoice);
  await xero.sync();

  const tokenRows = await server.dependencies.database.selectFrom('xeroTokens').selectAll().execute();
  const pull = await owner.request('POST', '/api/sync/pull', { cursor: null, pendingMutationIds: [] });

  expect(server.logLines.join()).toContain('Xero sync failed');
  expect(JSON.stringify([tokenRows, server.logLines, await pull.text()])).not.toMatch(/fake-(access|refresh|code)/);
});

test('two processes that need a new token at once refresh it once', async ({ xero, server }) => {
  const { dependencies, databaseUrl } = server;
  const otherProcess = { ...dependencies, database: connectDatabase(databaseUrl, dependencies.logger) };
  server.time.now = addMinutes(server.time.now, 31);

  const tokens = await Promise.all(
    [dependencies, otherProcess].map((process) =>
      withAccessToken(process, xero.owner.businessId, (token) => Promise.resolve(token)),
    ),
  );

  await otherProcess.database.destroy();
  expect(tokens[0]).toBe(tokens[1]);
  expect(server.xero.grants.at(-1)?.refreshCount).toBe(1);
});

test('an access token that Xero refuses early is refreshed', async ({ xero, owner, server }) => {
  for (const [value, { kind }] of server.xero.tokens) if (kind === 'access') server.xero.tokens.delete(value);
  await owner.write(insertIssuedInvoice);

  await xero.sync();

  expect(xero.organisation.invoices).toHaveLength(1);
});

test.for(['setup', 'active'])(
  'an idle connection with status %s outlives 60 days',
  async (status, { owner, server }) => {
    const xero = new XeroDriver(owner);
    await (status === 'active' ? xero.connect() : xero.authorize());

    for (const dayCount of [1, 40, 40]) {
      server.time.now = addMinutes(server.time.now, dayCount * MINUTES_PER_DAY);
      await syncXeroIfDue(server.dependencies, owner);
    }

    expect(await xero.post('organisations')).toMatchObject({ organisations: [{ id: xero.organisation.id }] });
  },
);

test('a refresh token that has expired asks the owner to reconnect', async ({ xero, owner, server }) => {
  await owner.write(insertIssuedInvoice);
  server.time.now = addMinutes(server.time.now, 61 * MINUTES_PER_DAY);

  await xero.sync();

  expect(await xero.getConnection()).toMatchObject({ status: 'expired', waitingCounts: { invoice: 1 } });
});

test('reconnecting after access was revoked in Xero sends what waited', async ({ xero, owner, server }) => {
  server.xero.grants.forEach((grant) => (grant.isRevoked = true));
  await owner.write(insertIssuedInvoice);
  await xero.sync();

  await xero.authorize();
  await xero.sync();

  expect(await xero.getConnection()).toMatchObject({ status: 'active', waitingCounts: {} });
  expect(xero.organisation.invoices).toHaveLength(1);
});

test('disconnecting revokes the token and forgets the connection', async ({ xero, owner, server }) => {
  await xero.post('disconnect');

  expect(server.xero.grants.at(-1)?.isRevoked).toBe(true);
  expect(await owner.store.find('xeroConnections', owner.businessId)).toBeNull();
});

test('reconnecting to the same organisation sends nothing twice', async ({ xero, owner }) => {
  await owner.write(async (context) => insertPaymentFor(context, await insertIssuedInvoice(context), 11_000));
  await xero.sync();
  await xero.post('disconnect');

  await xero.connect();
  await xero.sync();

  expect(xero.listWrites()).toEqual(['PUT /Contacts', 'PUT /Invoices', 'PUT /Payments']);
});

test('reconnecting to a different organisation sends it everything, and leaves the first alone', async ({
  xero,
  owner,
}) => {
  const invoice = await owner.write(insertIssuedInvoice);
  await xero.sync();
  xero.organisation.reconcilePayment('INV-0001', { Amount: 110, Date: '2027-01-12' });
  await xero.sync();
  const otherXero = new XeroDriver(owner);

  await otherXero.connect();
  await otherXero.sync();

  expect(otherXero.organisation.invoices).toMatchObject([{ InvoiceNumber: 'INV-0001', Status: 'PAID' }]);
  expect(await owner.store.get('invoices', invoice.id)).toMatchObject({ paidCents: 11_000 });
  expect(xero.listWrites()).toEqual(['PUT /Contacts', 'PUT /Invoices']);
});

test('setup suggests the usual accounts', async ({ xero }) => {
  const bankAccountId = xero.organisation.accounts.find(({ Code }) => Code === '090')?.AccountID;

  expect((await xero.getConnection()).settings).toMatchObject({
    startDate: '2027-01-12',
    salesAccountCode: '200',
    paymentAccountIds: { card: bankAccountId, cash: bankAccountId, transfer: bankAccountId },
    expenses: { bankAccountId, accountCodes: { materials: '310', fuel: '449', phone: '489', other: '429' } },
  });
});

test('setup offers the earlier start date again after a disconnect', async ({ xero, server }) => {
  await xero.post('disconnect');
  server.time.now = addMinutes(server.time.now, 10 * MINUTES_PER_DAY);

  await xero.connect();

  expect((await xero.getConnection()).settings?.startDate).toBe('2027-01-12');
});

test('setup refuses an organisation in another currency', async ({ xero }) => {
  xero.organisation.baseCurrency = 'NZD';

  await expect(xero.setUp()).rejects.toThrow('xero_not_aud');
});

test('setup refuses an account of the wrong type', async ({ xero }) => {
  await expect(xero.setUp({ salesAccountCode: '429' })).rejects.toThrow('xero_account_unknown');
});

test("setup refuses another business's organisation", async ({ xero, otherOwner }) => {
  const otherXero = new XeroDriver(otherOwner);
  await otherXero.authorize();

  await expect(otherXero.post('accounts', { organisationId: xero.organisation.id })).rejects.toThrow(
    'xero_not_connected',
  );
});

test("an owner can't resolve another business's problem", async ({ xero, owner, otherOwner }) => {
  xero.organisation.lockDate = '2027-12-31';
  await owner.write(insertIssuedInvoice);
  await xero.sync();
  const [problem] = await xero.listProblems();

  const response = await otherOwner.request('POST', '/api/xero/resolve', { problemId: problem?.id, action: 'dismiss' });

  expect(response.status).toBe(404);
  expect(await xero.listProblems()).toMatchObject([{ isDismissed: false }]);
});
