import { completeVisit, getOccurrenceVisitId, type Job, type MutationContext } from '@trade-service/domain';
import { buildSeriesSchedule, insertClient, insertJob } from '@trade-service/domain/testing';
import { range } from 'es-toolkit/math';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { getNeedsYou, type NeedsYou } from './needs-you-queries.ts';

async function syncAndGetNeedsYou(phone: TestPhone, today = '2027-01-12'): Promise<NeedsYou> {
  await phone.sync();
  return getNeedsYou(phone.account.database.reader, { today, timezone: 'Australia/Sydney' });
}

/** Inserts a weekly job that is billed monthly, with its visits of 12 and 19 January done. */
async function insertMonthlyJob(context: MutationContext, changes: Partial<Job> = {}): Promise<void> {
  const job = await insertJob(context, buildSeriesSchedule('FREQ=WEEKLY;COUNT=3'));
  await context.store.update('jobs', job.id, { billing: 'monthly', ...changes });
  for (const date of ['2027-01-12', '2027-01-19']) {
    await completeVisit(context, { visit: await context.store.get('visits', getOccurrenceVisitId(job.id, date)) });
  }
}

async function insertBouncedClient(context: MutationContext, name: string, isArchived: boolean): Promise<void> {
  const email = `${name}@example.com`;
  await context.store.update('clients', await insertClient(context, name), { email, bouncedEmail: email, isArchived });
}

test("a monthly client's visits are listed from the first day of the next month", async ({ owner, phone }) => {
  await owner.write(insertMonthlyJob);

  expect(await syncAndGetNeedsYou(phone, '2027-01-31')).toMatchObject({ monthlyClientCount: 0 });
  expect(await syncAndGetNeedsYou(phone, '2027-02-01')).toMatchObject({ monthlyClientCount: 1 });
});

test('a monthly job with no items is not listed', async ({ owner, phone }) => {
  await owner.write((context) => insertMonthlyJob(context, { items: [] }));

  expect(await syncAndGetNeedsYou(phone, '2027-02-01')).toMatchObject({ monthlyClientCount: 0 });
});

test('the unfinished visits of every job before today are counted in one row', async ({ owner, phone }) => {
  await owner.write((context) => insertJob(context, buildSeriesSchedule('FREQ=DAILY;COUNT=50')));
  await owner.write(insertMonthlyJob);

  expect(await syncAndGetNeedsYou(phone, '2027-02-21')).toMatchObject({
    unfinishedVisitCount: 41,
    oldestUnfinishedVisit: { visit: { occurrenceDate: '2027-01-12' } },
  });
});

test('bounces of archived clients do not count towards the row limit', async ({ owner, phone }) => {
  await owner.write(async (context) => {
    for (const index of range(10)) await insertBouncedClient(context, `archived${index}`, true);
    await insertBouncedClient(context, 'priya', false);
  });

  expect(await syncAndGetNeedsYou(phone)).toMatchObject({ bouncedClients: [{ name: 'priya' }] });
});
