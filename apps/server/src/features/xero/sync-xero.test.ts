import { addMinutes, MINUTES_PER_DAY } from '@trade-service/domain';
import {
  insertAdjustmentNote,
  insertDraftInvoice,
  insertExpense,
  insertIssuedInvoice,
  insertPaymentFor,
} from '@trade-service/domain/testing';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/xero-test.ts';
import { enqueueXeroSyncs, listDueBusinessIds, syncXeroIfDue } from './schedule-syncs.ts';

test('a record is sent by the scheduled task, with no request from the owner', async ({ xero, owner, server }) => {
  await xero.sync();
  await owner.write(insertIssuedInvoice);
  server.time.now = addMinutes(server.time.now, 1);

  await enqueueXeroSyncs(server.dependencies);

  await expect.poll(async () => (await xero.getConnection()).lastSyncedAt).toBe(server.time.now);
  expect(xero.organisation.invoices).toHaveLength(1);
});

test('a business with no changes is next due at its poll', async ({ xero, owner, server }) => {
  await owner.write(insertIssuedInvoice);
  await xero.sync();
  const listDueAfter = (minuteCount: number) =>
    listDueBusinessIds(
      { ...server.dependencies, clock: { now: () => addMinutes(server.time.now, minuteCount) } },
      owner.businessId,
    );

  expect([await listDueAfter(14), await listDueAfter(15)]).toEqual([[], [owner.businessId]]);
});

test('a draft is not sent', async ({ xero, owner }) => {
  await owner.write(insertDraftInvoice);

  await xero.sync();

  expect(xero.listWrites()).toEqual([]);
});

test('records before the start date wait until it is moved back', async ({ xero, owner }) => {
  await owner.write((context) => insertExpense(context, { date: '2026-12-01' }));
  await xero.sync();
  const countBefore = xero.organisation.bankTransactions.length;

  await xero.setUp({ startDate: '2026-12-01' });
  await xero.sync();

  expect([countBefore, xero.organisation.bankTransactions.length]).toEqual([0, 1]);
});

test('syncs that start together send each record once', async ({ xero, owner }) => {
  await owner.write(insertIssuedInvoice);

  await Promise.all([xero.sync(), xero.sync(), xero.sync()]);

  expect(xero.listWrites()).toEqual(['PUT /Contacts', 'PUT /Invoices']);
});

test('40 paid invoices are sent in three writes', async ({ xero, owner }) => {
  await owner.write(async (context) => {
    for (const index of range(40)) {
      await insertPaymentFor(context, await insertIssuedInvoice(context, { clientName: `Client ${index}` }), 11_000);
    }
  });

  await xero.sync();

  expect(xero.listWrites()).toEqual(['PUT /Contacts', 'PUT /Invoices', 'PUT /Payments']);
  expect(xero.organisation.invoices.filter(({ Status }) => Status === 'PAID')).toHaveLength(40);
});

test.for([
  'PUT /Contacts',
  'PUT /Invoices',
  'PUT /Payments',
  'PUT /CreditNotes',
  'PUT /CreditNotes/:id/Allocations',
  'PUT /BankTransactions',
])(
  'a lost response to %s, retried after its Idempotency-Key expired, makes no duplicate',
  async (route, { xero, owner, server }) => {
    const { organisation } = xero;
    await owner.write(async (context) => {
      const invoice = await insertIssuedInvoice(context);
      await insertPaymentFor(context, invoice, 2000);
      await insertAdjustmentNote(context, invoice, 1100);
      await insertExpense(context);
    });
    organisation.routeToLoseResponse = route;
    await xero.sync();
    const { delay } = await xero.getConnection();
    server.time.now = addMinutes(server.time.now, 7);

    await xero.sync();

    expect(delay?.reason).toBe('outage');
    expect(organisation).toMatchObject({
      contacts: [{ Name: 'Priya Raman' }, { Name: 'Pipe & Valve Co' }],
      invoices: [{ Total: 110, AmountDue: 79 }],
      payments: [{ Amount: 20 }],
      creditNotes: [{ Total: 11, RemainingCredit: 0 }],
      bankTransactions: [{ Total: 110 }],
    });
    expect(await xero.listCauses()).toEqual([]);
  },
);

test('a 429 stops every request until its Retry-After', async ({ xero, owner, server }) => {
  const { organisation } = xero;
  await owner.write(insertIssuedInvoice);
  organisation.maxRequestsPerDay = organisation.requests.length;
  await xero.sync();
  organisation.maxRequestsPerDay = 1000;
  const retryAt = addMinutes(server.time.now, MINUTES_PER_DAY);

  server.time.now = addMinutes(retryAt, -1);
  await xero.sync();
  const waitingConnection = await xero.getConnection();
  server.time.now = retryAt;
  await xero.sync();

  expect(waitingConnection).toMatchObject({ delay: { reason: 'rate_limit', retryAt }, waitingCounts: { invoice: 1 } });
  expect(organisation.invoices).toHaveLength(1);
});

test('an outage doubles the wait before each retry', async ({ xero, owner, server }) => {
  await owner.write(insertIssuedInvoice);
  xero.organisation.isDown = true;
  const waitMinutes: number[] = [];

  while (waitMinutes.length < 4) {
    await syncXeroIfDue(server.dependencies, owner);
    const retryAt = (await xero.getConnection()).delay?.retryAt ?? '';
    waitMinutes.push((Date.parse(retryAt) - Date.parse(server.time.now)) / 60_000);
    server.time.now = retryAt;
  }

  expect(waitMinutes).toEqual([1, 2, 4, 8]);
});

test('a locked period rejects its own record and no other', async ({ xero, owner }) => {
  await xero.setUp({ startDate: '2026-07-01' });
  xero.organisation.lockDate = '2026-12-31';
  const lockedExpense = await owner.write((context) => insertExpense(context, { date: '2026-12-31' }));
  await owner.write((context) => insertExpense(context, { date: '2027-01-01' }));

  await xero.sync();

  expect(await xero.listProblems()).toMatchObject([{ recordId: lockedExpense.id, cause: { code: 'period_locked' } }]);
  expect(xero.organisation.bankTransactions).toMatchObject([{ Date: '2027-01-01' }]);
});

test('Retry sends a rejected record once its cause is fixed', async ({ xero, owner }) => {
  xero.organisation.lockDate = '2027-01-31';
  await owner.write(insertIssuedInvoice);
  await xero.sync();
  xero.organisation.lockDate = '';

  await xero.resolve('retry');

  expect(xero.organisation.invoices).toHaveLength(1);
  expect(await xero.listProblems()).toEqual([]);
});

test('a dismissed problem stays dismissed when its record is synced again', async ({ xero, owner }) => {
  xero.organisation.lockDate = '2027-01-31';
  const invoice = await owner.write(insertIssuedInvoice);
  await xero.sync();
  await xero.resolve('dismiss');

  await owner.write((context) => insertPaymentFor(context, invoice, 100));
  await xero.sync();

  expect(await xero.listProblems()).toMatchObject([{ isDismissed: true }]);
});

test('choosing another account sends what an archived one rejected', async ({ xero, owner }) => {
  Object.assign(xero.organisation.accounts.find(({ Code }) => Code === '200') ?? {}, { Status: 'ARCHIVED' });
  await owner.write(insertIssuedInvoice);
  await xero.sync();
  const causes = await xero.listCauses();

  await xero.setUp({ salesAccountCode: '260' });
  await xero.sync();

  expect(causes).toMatchObject([{ code: 'account_invalid' }]);
  expect(xero.organisation.invoices).toMatchObject([{ LineItems: [{ AccountCode: '260' }] }]);
});

test('the log lists what was sent, newest first', async ({ xero, owner }) => {
  await owner.write(async (context) => insertPaymentFor(context, await insertIssuedInvoice(context), 5000));

  await xero.sync();

  expect((await xero.getConnection()).log).toMatchObject([
    { event: 'payment_sent', recordName: 'INV-0001', amountCents: 5000 },
    { event: 'created', recordName: 'INV-0001', amountCents: 11_000 },
    { event: 'created', recordName: 'Priya Raman' },
  ]);
});
