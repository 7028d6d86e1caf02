import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { EMAIL_DESTINATION, type TestOwner } from '../../../dev/testing/test-owner.ts';
import { buildLongNameClient, LONG_TITLE, type PageStates } from './page-state.ts';
import {
  buildOneOffSchedule,
  getFirstLocationId,
  getOneOffVisitId,
  runMutation,
  type Visit,
} from '@trade-service/domain';
import { buildContent } from '@trade-service/domain/testing';

/** Wednesday 29 September 2027, from 10:30 am to 12:30 pm in Sydney, which has the longest names of a day and a month. */
const VISIT_TIMES = { startAt: '2027-09-29T00:30:00.000Z', endAt: '2027-09-29T02:30:00.000Z' };

export const bookingStates: PageStates = {
  open: { expectedText: 'Accept this time', openPage: (page, owner) => openBooking(page, owner) },
  accepted: {
    expectedText: "You're booked in",
    openPage: (page, owner) => openBooking(page, owner, { bookingStatus: 'accepted' }),
  },
  requested: {
    expectedText: 'Request sent',
    openPage: (page, owner) =>
      openBooking(page, owner, { bookingStatus: 'reschedule_requested', requestedTime: '2027-09-30T00:30:00.000Z' }),
  },
  invalid: {
    expectedText: 'Send request',
    async openPage(page, owner) {
      await openBooking(page, owner);
      await page.getByText('Request reschedule').click();
      await page.getByLabel('Preferred day').fill('2027-01-12');
      await page.getByLabel('Preferred time').fill('06:00');
      await page.getByRole('button', { name: 'Send request' }).click();
      await page.getByRole('alert').waitFor();
    },
  },
  changed: {
    expectedText: 'The time has changed',
    async openPage(page, owner) {
      const visitId = await openBooking(page, owner);
      await owner.write(({ store }) => store.update('visits', visitId, { startAt: '2027-09-29T01:00:00.000Z' }));
      await page.getByRole('button', { name: 'Accept this time' }).click();
    },
  },
  cancelled: {
    expectedText: 'This visit was cancelled',
    openPage: (page, owner) => openBooking(page, owner, { state: 'skipped' }),
  },
  skipped: {
    expectedText: 'Your next visit is',
    async openPage(page, owner) {
      const { jobId } = await owner.store.get('visits', await openBooking(page, owner, { state: 'skipped' }));
      const times = { startAt: '2027-10-05T23:30:00.000Z', endAt: '2027-10-06T01:30:00.000Z' };
      await owner.write((context) => runMutation(context, 'addVisit', { ...times, jobId, visitId: randomUUID() }));
      await page.reload();
    },
  },
  'job-cancelled': {
    expectedText: 'This booking was cancelled',
    async openPage(page, owner) {
      const { jobId } = await owner.store.get('visits', await openBooking(page, owner));
      await owner.write((context) => runMutation(context, 'cancelJob', { jobId }));
      await page.reload();
    },
  },
  done: {
    expectedText: 'This visit is complete',
    openPage: (page, owner) => openBooking(page, owner, { state: 'done' }),
  },
};

export const trackingStates: PageStates = {
  waiting: { expectedText: 'Waiting for the first location', openPage: openTracking },
  live: {
    expectedText: 'Updated',
    async openPage(page, owner) {
      const { sessionId } = await openTracking(page, owner);
      await owner.request('POST', `/api/tracking/${sessionId}/position`, { lat: -33.87, lng: 151.2 });
      await page.reload();
      await page.locator('.marker.worker').waitFor();
    },
  },
  ended: {
    expectedText: 'Tracking ended',
    async openPage(page, owner) {
      const visit = await owner.store.get('visits', (await openTracking(page, owner)).visitId);
      await owner.write((context) => runMutation(context, 'startVisit', { visit }));
      await page.reload();
    },
  },
};

/** Returns the visit's id. */
async function openBooking(page: Page, owner: TestOwner, changes: Partial<Visit> = {}): Promise<string> {
  const visitId = await insertLongNameVisit(owner);
  const message = { ...VISIT_TIMES, deliveryId: randomUUID(), destination: EMAIL_DESTINATION };
  await owner.request('POST', `/api/visits/${visitId}/booking`, message);
  await owner.write(({ store }) => store.update('visits', visitId, changes));
  await page.goto(getLatestLink(owner));
  return visitId;
}

async function openTracking(page: Page, owner: TestOwner): Promise<{ visitId: string; sessionId: string }> {
  const [visitId, sessionId] = [await insertLongNameVisit(owner), randomUUID()];
  const message = { deliveryId: sessionId, destination: EMAIL_DESTINATION, shouldTrack: true };
  await owner.request('POST', `/api/visits/${visitId}/on-my-way`, message);
  await page.goto(getLatestLink(owner));
  return { visitId, sessionId };
}

function insertLongNameVisit(owner: TestOwner): Promise<string> {
  const [client, jobId] = [buildLongNameClient(), randomUUID()];
  const content = buildContent(client.clientId, { locationId: getFirstLocationId(client.clientId), title: LONG_TITLE });
  return owner.write(async (context) => {
    await runMutation(context, 'createClient', client);
    await runMutation(context, 'createJob', { ...content, jobId, schedule: buildOneOffSchedule(VISIT_TIMES) });
    return getOneOffVisitId(jobId);
  });
}

function getLatestLink({ server }: TestOwner): string {
  const message = server.inbox.messages.findLast(({ to }) => to === 'priya@example.com');
  const link = /http\S+/.exec(message?.text ?? '')?.[0];
  if (!link) throw new Error('The latest message to the client has no link');
  return link;
}
