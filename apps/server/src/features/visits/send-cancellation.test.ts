import { randomUUID } from 'node:crypto';
import { getOccurrenceVisitId, runMutation, skipVisit, type Visit } from '@trade-service/domain';
import { buildSeriesSchedule, insertJob, insertVisit, TEST_TIMES } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { SMS_DESTINATION, type TestOwner } from '../../../../../dev/testing/test-owner.ts';

function postMessage(owner: TestOwner, { id }: Visit, kind: 'booking' | 'cancellation'): Promise<Response> {
  return owner.request('POST', `/api/visits/${id}/${kind}`, {
    ...TEST_TIMES,
    deliveryId: randomUUID(),
    destination: SMS_DESTINATION,
  });
}

/** Inserts a weekly job, and returns its visit of 12 January. */
async function insertSeriesVisit(owner: TestOwner): Promise<Visit> {
  const job = await owner.write((context) => insertJob(context, buildSeriesSchedule('FREQ=WEEKLY;COUNT=3')));
  return owner.store.get('visits', getOccurrenceVisitId(job.id, '2027-01-12'));
}

/** Ends a weekly job on 12 January, and returns its visit of 19 January. */
async function insertEndedSeriesVisit(owner: TestOwner): Promise<Visit> {
  const { jobId } = await insertSeriesVisit(owner);
  await owner.write((context) => runMutation(context, 'endSeries', { jobId }));
  return owner.store.get('visits', getOccurrenceVisitId(jobId, '2027-01-19'));
}

async function readBookingPage(owner: TestOwner, { id }: Visit): Promise<string> {
  const { publicToken } = await owner.store.get('visits', id);
  return (await fetch(`${owner.server.url}/b/${publicToken}`)).text();
}

test('the SMS about a skipped visit of a series gives the next visit', async ({ server, owner }) => {
  const visit = await insertSeriesVisit(owner);
  await owner.write((context) => skipVisit(context, { visit }));

  await postMessage(owner, visit, 'cancellation');

  expect(server.inbox.messages[0]?.text).toBe(
    'Harbour Plumbing has cancelled your visit on Tue 12 Jan, 10:00 am: Hot water replacement. Your next visit is Tue 19 Jan, 10:00 am.\nQuestions? Call 0491 570 006',
  );
});

test('the SMS about a cancelled series says that the later visits are cancelled', async ({ server, owner }) => {
  const visit = await insertSeriesVisit(owner);
  await owner.write((context) => runMutation(context, 'cancelJob', { jobId: visit.jobId }));

  await postMessage(owner, visit, 'cancellation');

  expect(server.inbox.messages[0]?.text).toContain('Hot water replacement. The later visits are cancelled too.\n');
});

test('the SMS about a cancelled one-off job mentions no other visit', async ({ server, owner }) => {
  const visit = await owner.write(insertVisit);
  await owner.write((context) => runMutation(context, 'cancelJob', { jobId: visit.jobId }));

  await postMessage(owner, visit, 'cancellation');

  expect(server.inbox.messages[0]?.text).toContain('your booking on Tue 12 Jan, 10:00 am: Hot water replacement.\n');
});

test('the SMS about an ended series gives the first cancelled visit and the last one', async ({ server, owner }) => {
  const visit = await insertEndedSeriesVisit(owner);

  await postMessage(owner, visit, 'cancellation');

  expect(server.inbox.messages[0]?.text).toBe(
    'Harbour Plumbing has cancelled your visit on Tue 19 Jan, 10:00 am: Hot water replacement. Your regular visits are ending, so no later ones are booked. Your last visit is Tue 12 Jan, 10:00 am.\nQuestions? Call 0491 570 006',
  );
});

test("the SMS about an ended series gives no last visit once today's is done", async ({ server, owner }) => {
  const visit = await insertEndedSeriesVisit(owner);
  const lastVisit = await owner.store.get('visits', getOccurrenceVisitId(visit.jobId, '2027-01-12'));
  await owner.write((context) => runMutation(context, 'completeVisit', { visit: lastVisit }));

  await postMessage(owner, visit, 'cancellation');

  expect(server.inbox.messages[0]?.text).toContain('so no later ones are booked.\n');
});

test('the SMS about an ended series gives a later visit that was added since', async ({ server, owner }) => {
  const visit = await insertEndedSeriesVisit(owner);
  const times = { startAt: '2027-02-01T23:00:00.000Z', endAt: '2027-02-02T00:00:00.000Z' };
  await owner.write((context) =>
    runMutation(context, 'addVisit', { ...times, jobId: visit.jobId, visitId: randomUUID() }),
  );

  await postMessage(owner, visit, 'cancellation');

  expect(server.inbox.messages[0]?.text).not.toContain('no later ones are booked');
});

test('a cancellation is refused for a visit that is not skipped', async ({ owner }) => {
  const visit = await owner.write(insertVisit);

  const response = await postMessage(owner, visit, 'cancellation');

  expect(await response.json()).toMatchObject({ code: 'visit_not_skipped' });
});

test('the page of a skipped visit of a series gives the next visit', async ({ owner }) => {
  const visit = await insertSeriesVisit(owner);
  await postMessage(owner, visit, 'booking');

  await owner.write((context) => skipVisit(context, { visit }));

  expect(await readBookingPage(owner, visit)).toContain('Your next visit is Tue 19 Jan, 10:00 am.');
});

test("the page of a cancelled job's visit says that the booking was cancelled", async ({ owner }) => {
  const visit = await insertSeriesVisit(owner);
  await postMessage(owner, visit, 'booking');

  await owner.write((context) => runMutation(context, 'cancelJob', { jobId: visit.jobId }));

  expect(await readBookingPage(owner, visit)).toContain('This booking was cancelled');
});
