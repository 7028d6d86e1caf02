import { randomUUID } from 'node:crypto';
import { hasInvalidEmail, updateClient, type Invoice } from '@trade-service/domain';
import { insertDraftInvoice } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { reportBounce, reportSmsStatus } from '../../../../../dev/fakes/server/fake-delivery-reports.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import { EMAIL_DESTINATION, SMS_DESTINATION, type TestOwner } from '../../../../../dev/testing/test-owner.ts';

async function sendInvoice(owner: TestOwner, destination = EMAIL_DESTINATION) {
  const invoice = await owner.write(insertDraftInvoice);
  const key = { businessId: owner.businessId, deliveryId: randomUUID() };
  await owner.send('invoices', invoice, { destination, deliveryId: key.deliveryId });
  return { invoice, key };
}

async function isEmailInvalid(owner: TestOwner, { clientId }: Invoice): Promise<boolean> {
  return hasInvalidEmail(await owner.store.get('clients', clientId));
}

function changeEmail(owner: TestOwner, { clientId }: Invoice, email: string): Promise<void> {
  return owner.write((context) => updateClient(context, { clientId, changes: { email } }));
}

test('an email carries the key that its bounce reports', async ({ server, owner }) => {
  const { key } = await sendInvoice(owner);

  expect(server.inbox.messages[0]?.deliveryKey).toEqual(key);
});

test('a refused recipient marks the email invalid and tells the owner', async ({ owner }) => {
  const invoice = await owner.write(insertDraftInvoice);
  await changeEmail(owner, invoice, 'bounce@example.com');

  await owner.send('invoices', invoice, { destination: { channel: 'email', recipient: 'bounce@example.com' } });

  expect(await isEmailInvalid(owner, invoice)).toBe(true);
  expect((await owner.getAllRows()).notifications).toMatchObject([{ title: 'Email to Priya Raman bounced' }]);
});

test('a hard bounce, reported twice, marks the email invalid and tells the owner once', async ({ server, owner }) => {
  const { key } = await sendInvoice(owner);

  await Promise.all([reportBounce(server.url, key), reportBounce(server.url, key)]);

  expect(await owner.getAllRows()).toMatchObject({
    clients: [{ bouncedEmail: 'priya@example.com' }],
    deliveries: [{ status: 'failed', failureCode: 'not_delivered' }],
    notifications: [{ title: 'Email to Priya Raman bounced' }],
  });
});

test.for([
  [{ type: 'SoftBounce' }, 204],
  [{ password: 'wrong' }, 401],
] as const)('a bounce with %j returns %i and changes nothing', async ([options, expectedStatus], { server, owner }) => {
  const { invoice, key } = await sendInvoice(owner);

  const status = await reportBounce(server.url, key, options);

  expect([status, await isEmailInvalid(owner, invoice)]).toEqual([expectedStatus, false]);
});

test('a bounce does not mark an address that the client has changed to since', async ({ server, owner }) => {
  const { invoice, key } = await sendInvoice(owner);
  await changeEmail(owner, invoice, 'priya.raman@example.com');

  await reportBounce(server.url, key);

  expect(await isEmailInvalid(owner, invoice)).toBe(false);
});

test('sending to a bounced address again clears the mark', async ({ server, owner }) => {
  const { invoice, key } = await sendInvoice(owner);
  await reportBounce(server.url, key);

  await owner.send('invoices', invoice);

  expect(await isEmailInvalid(owner, invoice)).toBe(false);
});

test.for([
  [{ status: 'undelivered' }, 'failed'],
  [{ status: 'delivered' }, 'sent'],
  [{ authToken: 'wrong' }, 'sent'],
] as const)('an SMS report with %j leaves the delivery %s', async ([options, expected], { server, owner }) => {
  const { key } = await sendInvoice(owner, SMS_DESTINATION);

  await reportSmsStatus(server.url, key, options);

  expect((await owner.store.get('deliveries', key.deliveryId)).status).toBe(expected);
});
