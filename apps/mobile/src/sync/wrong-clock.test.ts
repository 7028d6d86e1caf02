import { addMinutes, hashContent, MINUTES_PER_DAY } from '@trade-service/domain';
import { buildSeriesSchedule, insertDraftInvoice, insertJob, TEST_NOW } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../dev/testing/server-test.ts';

const YEAR_MINUTES = 365 * MINUTES_PER_DAY;

test.for([-57, -2, 2, 80])(
  "an invoice issued by a phone whose clock is out by %i years has today's date",
  async (yearCount, { owner, phone }) => {
    const invoice = await owner.write(insertDraftInvoice);
    phone.clockOffsetMinutes = yearCount * YEAR_MINUTES;
    await phone.sync();
    await phone.mutate('recordPayment', {
      paymentId: phone.account.createId(),
      invoiceId: invoice.id,
      amountCents: 11_000,
      method: 'cash',
      receivedAt: TEST_NOW,
      contentHash: hashContent(invoice, true),
    });

    await phone.sync();

    expect(await owner.store.get('invoices', invoice.id)).toMatchObject({ issueDate: '2027-01-12' });
  },
);

test('a phone whose clock was reset to 1970 ends a series today', async ({ owner, phone }) => {
  const job = await owner.write((context) => insertJob(context, buildSeriesSchedule('FREQ=WEEKLY;COUNT=3')));
  await phone.sync();
  phone.clockOffsetMinutes = -57 * YEAR_MINUTES;

  await phone.mutate('endSeries', { jobId: job.id });

  expect(await phone.store.get('jobs', job.id)).toMatchObject({ rrule: 'FREQ=WEEKLY;UNTIL=20270112' });
});

test('an edit that waits a week offline keeps the time at which it was made', async ({ server, owner, phone }) => {
  const job = await owner.write((context) => insertJob(context, null));
  await phone.sync();
  const editTime = addMinutes(TEST_NOW, MINUTES_PER_DAY);
  const jobNoteId = phone.account.createId();
  server.time.now = editTime;
  await phone.mutate('createJobNote', { jobNoteId, jobId: job.id, text: 'Valve replaced' });
  server.time.now = addMinutes(editTime, 7 * MINUTES_PER_DAY);

  await phone.sync();

  expect(await owner.store.get('jobNotes', jobNoteId)).toMatchObject({ createdAt: editTime });
});
