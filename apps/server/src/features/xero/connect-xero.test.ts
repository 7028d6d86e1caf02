import { addMinutes } from '@trade-service/domain';
import { insertIssuedInvoice, insertPaymentFor } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { XeroDriver } from '../../../../../dev/testing/xero-driver.ts';
import { test } from '../../../../../dev/testing/xero-test.ts';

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

test('reconnecting after access was revoked in Xero sends what waited', async ({ xero, owner, server }) => {
  server.xero.grants.forEach((grant) => (grant.isRevoked = true));
  await owner.write(insertIssuedInvoice);
  await xero.sync();

  await xero.authorize();
  await xero.sync();

  expect(await xero.getConnection()).toMatchObject({ status: 'active', waitingCounts: {} });
  expect(xero.organisation.invoices).toHaveLength(1);
});

test('disconnecting revokes the token and deletes the connection', async ({ xero, owner, server }) => {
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

test('reconnecting to a different organisation sends it everything, and the first nothing', async ({ xero, owner }) => {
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

test("an owner can't resolve another business's problem", async ({ xero, owner, otherOwner }) => {
  xero.organisation.lockDate = '2027-12-31';
  await owner.write(insertIssuedInvoice);
  await xero.sync();
  const [problem] = await xero.listProblems();

  const response = await otherOwner.request('POST', '/api/xero/resolve', { problemId: problem?.id, action: 'dismiss' });

  expect(response.status).toBe(404);
  expect(await xero.listProblems()).toMatchObject([{ isDismissed: false }]);
});
