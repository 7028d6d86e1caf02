import { randomUUID } from 'node:crypto';
import { addMinutes, completeVisit, MINUTES_PER_DAY, updateBusiness } from '@trade-service/domain';
import {
  buildClientInput,
  buildContent,
  insertClient,
  insertDraftQuote,
  insertIssuedInvoice,
  insertSentQuote,
  insertVisit,
} from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { openCheckout, sendCardInvoice } from '../../../../dev/testing/card-payments.ts';
import { changeSubscription, subscribeOwner, test, TRIAL_END } from '../../../../dev/testing/subscription-test.ts';
import type { TestOwner } from '../../../../dev/testing/test-owner.ts';
import { publishSite } from '../../../../dev/testing/test-website.ts';
import { sendDueReminders } from '../features/invoices/automatic-reminders.ts';
import { routesBlockedByLapse } from './enforce-subscription.ts';
import { pushMutations } from './push-mutations.ts';

const ROUTES_ALLOWED_DURING_LAPSE = [
  'POST /api/auth/nonce',
  'POST /api/auth/sign-in',
  'POST /api/auth/sign-out',
  'POST /api/account/delete',
  'POST /api/subscription',
  'POST /api/subscription/plan',
  'POST /api/subscription/checkout',
  'POST /api/subscription/portal',
  'POST /api/business',
  'POST /api/sync/push',
  'POST /api/sync/pull',
  'POST /api/sync/current-work',
  'POST /api/sync/poll',
  'GET /api/quotes/:documentId/pdf',
  'GET /api/invoices/:documentId/pdf',
  'GET /api/adjustmentNotes/:noteId/pdf',
  'GET /api/formEntries/:entryId/pdf',
  'POST /api/stripe/connect',
  'POST /api/stripe/refresh',
  'POST /api/stripe/disconnect',
  'POST /api/invoices/:documentId/payment-link',
  'POST /api/xero/connect',
  'POST /api/xero/organisations',
  'POST /api/xero/accounts',
  'POST /api/xero/setup',
  'POST /api/xero/sync',
  'POST /api/xero/resolve',
  'POST /api/xero/disconnect',
  'POST /api/tracking/:sessionId/position',
  'POST /api/website/unpublish',
  'POST /api/website/preview',
  'POST /api/website/slug',
  'POST /api/website/domain',
  'POST /api/website/domain/check',
  'POST /api/website/domain/remove',
  'POST /api/push-token',
  'POST /api/exports/estimate',
  'GET /api/exports/archive',
  'PUT /api/files/:fileId',
  'GET /api/files/:fileId',
];

/** Pushes a new client, and returns the code of its rejection, if any. */
async function pushClient(owner: TestOwner, createdAt: string): Promise<string | undefined> {
  const [result] = await owner.push({ ...owner.buildMutation('createClient', buildClientInput()), createdAt });
  return result?.rejection?.code;
}

async function buildInvoiceForVisit(owner: TestOwner, { isDone }: { isDone: boolean }) {
  const visit = await owner.write(insertVisit);
  if (isDone) await owner.write((context) => completeVisit(context, { visit }));
  const { clientId } = await owner.store.get('jobs', visit.jobId);
  return { ...buildContent(clientId), invoiceId: randomUUID(), jobId: visit.jobId, dueDate: null };
}

test('a creation after the trial is rejected', async ({ server, owner }) => {
  server.time.now = TRIAL_END;

  expect(await pushClient(owner, TRIAL_END)).toBe('subscription_lapsed');
});

test('a creation that was queued during the trial is accepted after it', async ({ server, owner }) => {
  server.time.now = addMinutes(TRIAL_END, 30 * MINUTES_PER_DAY);

  expect(await pushClient(owner, addMinutes(TRIAL_END, -1))).toBeUndefined();
});

test('creations are accepted for 3 days after a subscription ends', async ({ server, owner }) => {
  const subscription = await subscribeOwner(owner);
  const endsAt = '2027-02-01T00:00:00.000Z';
  server.time.now = endsAt;
  await changeSubscription(owner, subscription, { status: 'canceled' });
  server.time.now = addMinutes(endsAt, 10 * MINUTES_PER_DAY);

  expect(await pushClient(owner, addMinutes(endsAt, 3 * MINUTES_PER_DAY - 1))).toBeUndefined();
  expect(await pushClient(owner, addMinutes(endsAt, 3 * MINUTES_PER_DAY))).toBe('subscription_lapsed');
});

test('a rejected creation can be retried after subscribing', async ({ server, owner }) => {
  server.time.now = addMinutes(TRIAL_END, MINUTES_PER_DAY);
  await subscribeOwner(owner);

  expect(await pushClient(owner, TRIAL_END)).toBeUndefined();
});

test('a server without a gateway accepts a creation after the trial', async ({ server, owner }) => {
  server.time.now = TRIAL_END;
  const mutation = owner.buildMutation('createClient', buildClientInput());

  const dependencies = { ...server.dependencies, subscriptionGateway: null };
  const { results } = await pushMutations(dependencies, owner.businessId, [mutation]);

  expect(results).toEqual([{ id: mutation.id, rejection: null }]);
});

test('a lapsed owner can edit what exists', async ({ server, owner }) => {
  const clientId = await owner.write(insertClient);
  server.time.now = TRIAL_END;

  await owner.push(owner.buildMutation('updateClient', { clientId, changes: { name: 'Changed' } }));

  expect(await owner.store.get('clients', clientId)).toMatchObject({ name: 'Changed' });
});

test('a lapsed owner can record a payment on the spot for a completed visit', async ({ server, owner }) => {
  const invoice = await buildInvoiceForVisit(owner, { isDone: true });
  const { invoiceId } = invoice;
  server.time.now = TRIAL_END;

  await owner.push(
    owner.buildMutation('createInvoice', invoice),
    owner.buildMutation('recordPayment', {
      paymentId: randomUUID(),
      invoiceId,
      amountCents: 100,
      method: 'cash',
      receivedAt: TRIAL_END,
      contentHash: null,
    }),
  );

  expect(await owner.store.get('invoices', invoiceId)).toMatchObject({ number: 'INV-0001', paidCents: 100 });
});

test('a lapsed owner cannot invoice a job with no completed visit', async ({ server, owner }) => {
  const invoice = await buildInvoiceForVisit(owner, { isDone: false });
  server.time.now = TRIAL_END;

  const [result] = await owner.push(owner.buildMutation('createInvoice', invoice));

  expect(result?.rejection?.code).toBe('subscription_lapsed');
});

test('every API route is classified as blocked or allowed during a lapse', ({ server }) => {
  const apiRoutes = server.routes.filter((route) => route.includes(' /api/') && !route.startsWith('HEAD'));

  expect(apiRoutes.toSorted()).toEqual([...routesBlockedByLapse, ...ROUTES_ALLOWED_DURING_LAPSE].toSorted());
});

test('a lapsed owner can export everything', async ({ server, owner }) => {
  server.time.now = TRIAL_END;

  const response = await owner.request('GET', '/api/exports/archive?scope=everything');

  expect(response.headers.get('content-type')).toBe('application/zip');
  expect((await response.arrayBuffer()).byteLength).toBeGreaterThan(0);
});

test("a client can enquire on a lapsed owner's website", async ({ server, owner }) => {
  const url = await publishSite(owner);
  server.time.now = TRIAL_END;

  await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ name: 'Tess Wong', phone: '0491 570 156', message: 'Leak' }),
  });

  expect((await owner.getAllRows()).leads).toMatchObject([{ name: 'Tess Wong' }]);
});

test('each blocked route answers a lapsed owner with a 402', async ({ server, owner }) => {
  server.time.now = TRIAL_END;
  const statuses = new Map<string, number>();

  for (const route of routesBlockedByLapse) {
    const [method = '', path = ''] = route.split(' ');
    statuses.set(route, (await owner.request(method, path.replace(/:\w+/g, randomUUID()), {})).status);
  }

  expect(statuses).toEqual(new Map([...routesBlockedByLapse].map((route) => [route, 402])));
});

test('subscribing lets a lapsed owner send again', async ({ server, owner }) => {
  const quote = await owner.write(insertDraftQuote);
  server.time.now = TRIAL_END;
  await subscribeOwner(owner);

  expect(await (await owner.send('quotes', quote)).json()).toMatchObject({ status: 'sent' });
});

test('automatic reminders stop during a lapse, and resume after it', async ({ server, owner }) => {
  await owner.write((context) => updateBusiness(context, { changes: { hasAutomaticReminders: true } }));
  await owner.send('invoices', await owner.write(insertIssuedInvoice));
  server.time.now = '2027-01-28T00:00:00.000Z';

  await sendDueReminders(server.dependencies, owner);
  expect(server.inbox.messages).toHaveLength(1);

  await subscribeOwner(owner);
  await sendDueReminders(server.dependencies, owner);
  expect(server.inbox.messages).toHaveLength(2);
});

test("a client can accept a lapsed owner's quote", async ({ server, owner }) => {
  const quote = await owner.write(insertSentQuote);
  server.time.now = TRIAL_END;

  const body = new URLSearchParams({ answer: 'accept', revision: String(quote.revision) });
  await fetch(`${server.url}/q/${quote.publicToken}`, { method: 'POST', body });

  expect(await owner.store.get('quotes', quote.id)).toMatchObject({ status: 'accepted' });
});

test("a client can pay a lapsed owner's invoice by card", async ({ server, owner }) => {
  const invoice = await sendCardInvoice(owner);
  server.time.now = TRIAL_END;

  await server.stripe.deliverEvent(server.stripe.paySession(await openCheckout(owner, invoice)));

  expect(await owner.store.get('invoices', invoice.id)).toMatchObject({ status: 'paid' });
});
