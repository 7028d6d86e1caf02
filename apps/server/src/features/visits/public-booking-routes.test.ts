import { randomUUID } from 'node:crypto';
import {
  acceptRequestedTime,
  getOccurrenceVisitId,
  moveVisits,
  skipVisit,
  updateJob,
  type TimeRange,
  type Visit,
} from '@trade-service/domain';
import { buildSeriesSchedule, insertClient, insertJob, insertVisit, TEST_TIMES } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';

const destination = { channel: 'sms', recipient: '+61491570156' };
const thursday: TimeRange = { startAt: '2027-01-13T22:00:00.000Z', endAt: '2027-01-13T23:00:00.000Z' };

function postBooking(owner: TestOwner, visit: Visit, times = TEST_TIMES): Promise<Response> {
  return owner.request('POST', `/api/visits/${visit.id}/booking`, {
    ...times,
    deliveryId: randomUUID(),
    destination,
  });
}

async function sendBooking(owner: TestOwner): Promise<{ visit: Visit; link: string }> {
  const { id } = await owner.write(insertVisit);
  await postBooking(owner, await owner.store.get('visits', id));
  const visit = await owner.store.get('visits', id);
  return { visit, link: `${owner.server.url}/b/${visit.publicToken}` };
}

async function submitAnswer(link: string, fields: Record<string, string>): Promise<string> {
  return (await fetch(link, { method: 'POST', body: new URLSearchParams({ ...TEST_TIMES, ...fields }) })).text();
}

test('a booking SMS gives the time and the link', async ({ server, owner }) => {
  const { visit, link } = await sendBooking(owner);

  expect(visit.bookingStatus).toBe('sent');
  expect(server.inbox.messages[0]?.text).toBe(
    `Harbour Plumbing has booked you in for Tue 12 Jan, 10:00 am: Hot water replacement.\nConfirm or reschedule: ${link}\nQuestions? Call 0491 570 006`,
  );
});

test('the booking SMS of a moved visit of a series names its usual date', async ({ server, owner }) => {
  const job = await owner.write((context) => insertJob(context, buildSeriesSchedule('FREQ=WEEKLY;COUNT=2')));
  const visit = await owner.store.get('visits', getOccurrenceVisitId(job.id, '2027-01-12'));
  await owner.write((context) => moveVisits(context, { moves: [{ visit, ...thursday }] }));

  await postBooking(owner, visit, thursday);

  expect(server.inbox.messages[0]?.text).toContain('has moved your Tue 12 Jan visit to Thu 14 Jan, 9:00 am');
});

test('a booking that fails to send stays unconfirmed', async ({ server, owner }) => {
  server.inbox.isDown = true;

  expect((await sendBooking(owner)).visit.bookingStatus).toBe('unconfirmed');
});

test('a booking is not sent for a time that the owner did not see', async ({ owner }) => {
  const visit = await owner.write((context) => insertVisit(context, thursday));

  expect(await (await postBooking(owner, visit)).json()).toMatchObject({ code: 'booking_changed' });
});

test('accepting twice confirms the visit and notifies once', async ({ owner }) => {
  const { visit, link } = await sendBooking(owner);

  await submitAnswer(link, { answer: 'accept' });
  await submitAnswer(link, { answer: 'accept' });

  expect(await owner.store.get('visits', visit.id)).toMatchObject({ bookingStatus: 'accepted' });
  expect((await owner.getAllRows()).notifications).toMatchObject([{ kind: 'booking_accepted', targetId: visit.jobId }]);
});

test('an old page cannot accept a time that has changed', async ({ owner }) => {
  const { visit, link } = await sendBooking(owner);
  await owner.write((context) => moveVisits(context, { moves: [{ visit, ...thursday }] }));

  const page = await submitAnswer(link, { answer: 'accept' });

  expect(page).toMatch(/Thursday 14 January.*The time has changed/s);
  expect(await owner.store.get('visits', visit.id)).toMatchObject({ bookingStatus: 'unconfirmed' });
});

test('a reschedule request leaves the time as it is', async ({ owner }) => {
  const { visit, link } = await sendBooking(owner);

  await submitAnswer(link, { answer: 'reschedule', date: '2027-01-14', time: '09:00' });

  expect(await owner.store.get('visits', visit.id)).toMatchObject({
    ...TEST_TIMES,
    bookingStatus: 'reschedule_requested',
    requestedTime: thursday.startAt,
  });
});

test('taking the requested time moves and confirms the visit', async ({ owner }) => {
  const { visit, link } = await sendBooking(owner);
  await submitAnswer(link, { answer: 'reschedule', date: '2027-01-14', time: '09:00' });

  await owner.write((context) => acceptRequestedTime(context, { visitId: visit.id, requestedTime: thursday.startAt }));

  expect(await owner.store.get('visits', visit.id)).toMatchObject({
    ...thursday,
    bookingStatus: 'accepted',
    requestedTime: null,
  });
});

test.for([
  ['2027-01-12', '08:00', 'Choose a time in the future.'],
  ['2027-02-30', '08:00', 'Choose a day and a time.'],
] as const)('a request for %s %s is refused, and keeps what was typed', async ([date, time, message], { owner }) => {
  const { link } = await sendBooking(owner);

  const page = await submitAnswer(link, { answer: 'reschedule', date, time });

  expect(page).toMatch(new RegExp(`value="${date}".*value="${time}".*${message}`, 's'));
});

test('a skipped visit cannot be accepted', async ({ owner }) => {
  const { visit, link } = await sendBooking(owner);
  await owner.write((context) => skipVisit(context, { visit }));

  expect(await submitAnswer(link, { answer: 'accept' })).toContain('This visit was cancelled');
});

test("the page shows none of the job's notes", async ({ owner }) => {
  const { visit, link } = await sendBooking(owner);
  await owner.write((context) =>
    updateJob(context, { jobId: visit.jobId, changes: { notes: 'Slow to pay' }, baseItemsHash: null }),
  );

  expect(await (await fetch(link)).text()).not.toContain('Slow to pay');
});

test('a link stops working when its job moves to another client', async ({ owner }) => {
  const { visit, link } = await sendBooking(owner);
  const changes = { clientId: await owner.write(insertClient), locationId: null };

  await owner.write((context) => updateJob(context, { jobId: visit.jobId, changes, baseItemsHash: null }));

  expect((await fetch(link)).status).toBe(404);
});

test("the calendar file has the visit's times", async ({ owner }) => {
  const { link } = await sendBooking(owner);

  expect(await (await fetch(`${link}/booking.ics`)).text()).toContain(
    'DTSTART:20270111T230000Z\r\nDTEND:20270112T000000Z',
  );
});

test('the calendar file of a skipped visit cancels the event', async ({ owner }) => {
  const { visit, link } = await sendBooking(owner);
  await owner.write((context) => skipVisit(context, { visit }));

  expect(await (await fetch(`${link}/booking.ics`)).text()).toContain('STATUS:CANCELLED');
});
