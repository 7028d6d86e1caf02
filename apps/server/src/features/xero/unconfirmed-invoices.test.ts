import { addMinutes, MINUTES_PER_DAY, updateBusiness, type Invoice } from '@trade-service/domain';
import { insertDraftInvoice } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';
import type { XeroDriver } from '../../../../../dev/testing/xero-driver.ts';
import { test } from '../../../../../dev/testing/xero-test.ts';
import { sendDueReminders } from '../invoices/automatic-reminders.ts';
import { queueRecords } from './pending-records.ts';

const WEEK_MINUTES = 7 * MINUTES_PER_DAY;

async function sendInvoiceDueToday(owner: TestOwner): Promise<Invoice> {
  await owner.write((context) => updateBusiness(context, { changes: { hasAutomaticReminders: true } }));
  const invoice = await owner.write((context) => insertDraftInvoice(context, { dueDate: '2027-01-12' }));
  await owner.send('invoices', invoice);
  return invoice;
}

/** Returns the numbers of the invoices that got a reminder. */
async function runReminders({ owner }: XeroDriver): Promise<(string | undefined)[]> {
  const { inbox, dependencies } = owner.server;
  inbox.messages.length = 0;
  await sendDueReminders(dependencies, owner);
  return inbox.messages.map(({ text }) => /INV-\d+/.exec(text)?.[0]);
}

const overdueTest = test.extend<{ invoice: Invoice }>({
  /** INV-0001, which is in Xero and a week overdue. The last sync was a week ago. */
  invoice: [
    async ({ xero, owner, server }, provide) => {
      const invoice = await sendInvoiceDueToday(owner);
      await xero.sync();
      server.time.now = addMinutes(server.time.now, WEEK_MINUTES);
      await provide(invoice);
    },
    { auto: true },
  ],
});

overdueTest('an invoice that is unpaid in Xero gets a reminder', async ({ xero }) => {
  await xero.sync();

  expect(await runReminders(xero)).toEqual(['INV-0001']);
});

overdueTest('an invoice that was reconciled in Xero gets no reminder', async ({ xero }) => {
  xero.organisation.reconcilePayment('INV-0001', { Amount: 110, Date: '2027-01-12' });
  await xero.sync();

  expect(await runReminders(xero)).toEqual([]);
});

overdueTest('no reminder is sent if the last sync is more than an hour old', async ({ xero, server }) => {
  await xero.sync();
  server.time.now = addMinutes(server.time.now, 61);

  expect(await runReminders(xero)).toEqual([]);
});

overdueTest('no reminder is sent during an outage of Xero', async ({ xero }) => {
  await xero.sync();
  xero.organisation.isDown = true;
  await xero.sync();

  expect(await runReminders(xero)).toEqual([]);
});

overdueTest('no reminder is sent while the connection has expired', async ({ xero, server }) => {
  await xero.sync();
  server.xero.grants.forEach((grant) => (grant.isRevoked = true));
  await xero.sync();

  expect(await runReminders(xero)).toEqual([]);
});

overdueTest('an invoice that waits in the sync queue gets no reminder', async ({ xero, owner, server, invoice }) => {
  await xero.sync();
  const key = { businessId: owner.businessId, organisationId: xero.organisation.id };
  await queueRecords(server.dependencies.database, key, [{ recordKind: 'invoice', recordId: invoice.id }]);

  expect(await runReminders(xero)).toEqual([]);
});

overdueTest('a deferred reminder is sent after the next sync', async ({ xero }) => {
  await runReminders(xero);

  await xero.sync();

  expect(await runReminders(xero)).toEqual(['INV-0001']);
});

overdueTest('disconnecting Xero resumes reminders', async ({ xero }) => {
  await xero.post('disconnect');

  expect(await runReminders(xero)).toEqual(['INV-0001']);
});

test('an invoice that is not in Xero gets a reminder while the sync is stopped', async ({ xero, owner, server }) => {
  await xero.setUp({ startDate: '2027-02-01' });
  await sendInvoiceDueToday(owner);
  await xero.sync();
  server.time.now = addMinutes(server.time.now, WEEK_MINUTES);

  expect(await runReminders(xero)).toEqual(['INV-0001']);
});
