import { addMinutes, onboardingResponseSchema } from '@trade-service/domain';
import { insertDraftInvoice, insertIssuedInvoice } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { connectFakeAccount } from '../../../../../dev/fakes/stripe/connect-fake-account.ts';
import { sendCardInvoice } from '../../../../../dev/testing/card-payments.ts';
import { readPageText } from '../../../../../dev/testing/read-page-text.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';

async function startConnection(owner: TestOwner): Promise<string> {
  return onboardingResponseSchema.parse(await (await owner.request('POST', '/api/stripe/connect')).json()).url;
}

async function getStatus({ store, businessId }: TestOwner): Promise<string> {
  return (await store.get('businesses', businessId)).cardPaymentStatus;
}

test('connecting twice at once creates one account, which waits on the owner', async ({ server, owner }) => {
  const accountCount = server.stripe.accounts.size;

  await Promise.all([startConnection(owner), startConnection(owner)]);

  expect([server.stripe.accounts.size, await getStatus(owner)]).toEqual([accountCount + 1, 'onboarding']);
});

test.for(['active', 'pending'] as const)('onboarding can end as %s', async (status, { server, owner }) => {
  await connectFakeAccount(server.dependencies, owner.businessId, status);

  expect(await getStatus(owner)).toBe(status);
});

test('a used onboarding link leads to a new one', async ({ owner }) => {
  const url = await startConnection(owner);
  await fetch(url);

  const response = await fetch(url);

  expect(response.url).not.toBe(url);
  expect(await response.text()).toContain('Finish setup');
});

test('a used onboarding link stops working after 2 hours', async ({ server, owner }) => {
  const url = await startConnection(owner);
  await fetch(url);

  server.time.now = addMinutes(server.time.now, 121);

  expect((await fetch(url)).status).toBe(404);
});

test('connecting while Stripe is down leaves the business disconnected', async ({ server, owner }) => {
  server.stripe.isDown = true;

  const response = await owner.request('POST', '/api/stripe/connect');

  expect([response.status, await getStatus(owner)]).toEqual([503, 'disconnected']);
});

test('disconnecting removes Pay by card from a sent invoice', async ({ server, owner }) => {
  const invoice = await sendCardInvoice(owner);

  await owner.request('POST', '/api/stripe/disconnect');

  expect(await readPageText(server.url, invoice)).not.toContain('Pay by card');
});

test('connecting again resumes a kept account without onboarding', async ({ server, owner }) => {
  await connectFakeAccount(server.dependencies, owner.businessId);
  const accountCount = server.stripe.accounts.size;
  await owner.request('POST', '/api/stripe/disconnect', { shouldKeepAccount: true });

  await startConnection(owner);

  expect([server.stripe.accounts.size, await getStatus(owner)]).toEqual([accountCount, 'active']);
});

test('connecting again replaces an account that was not kept', async ({ server, owner }) => {
  await connectFakeAccount(server.dependencies, owner.businessId);
  const accountCount = server.stripe.accounts.size;
  await owner.request('POST', '/api/stripe/disconnect', { shouldKeepAccount: false });

  await startConnection(owner);

  expect([server.stripe.accounts.size, await getStatus(owner)]).toEqual([accountCount + 1, 'onboarding']);
});

test('a refresh leaves a kept account disconnected', async ({ server, owner }) => {
  await connectFakeAccount(server.dependencies, owner.businessId);
  await owner.request('POST', '/api/stripe/disconnect', { shouldKeepAccount: true });

  await owner.request('POST', '/api/stripe/refresh');

  expect(await getStatus(owner)).toBe('disconnected');
});

test("the payment link is the invoice's own page", async ({ server, owner }) => {
  const invoice = await sendCardInvoice(owner);

  expect(invoice.paymentLinkUrl).toBe(`${server.url}/i/${invoice.publicToken}`);
});

test('while Stripe is down, an invoice goes without the link and the owner is told', async ({ server, owner }) => {
  await connectFakeAccount(server.dependencies, owner.businessId);
  const draft = await owner.write(insertDraftInvoice);
  server.stripe.isDown = true;

  const response = await owner.send('invoices', draft);

  expect(await response.json()).toMatchObject({ status: 'sent', isPaymentLinkMissing: true });
  expect(await owner.getAllRows()).toMatchObject({
    invoices: [{ paymentLinkUrl: null }],
    notifications: [{ title: 'INV-0001 has no payment link' }],
  });
});

test('a link can be added to an invoice that was issued without one', async ({ server, owner }) => {
  const invoice = await owner.write(insertIssuedInvoice);
  await connectFakeAccount(server.dependencies, owner.businessId);

  await owner.request('POST', `/api/invoices/${invoice.id}/payment-link`);

  expect(await readPageText(server.url, invoice)).toContain('Pay by card');
});
