import { randomUUID } from 'node:crypto';
import {
  cancelJob,
  getFirstLocationId,
  skipVisit,
  startVisit,
  updateLocation,
  type Visit,
} from '@trade-service/domain';
import { insertVisit } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';
import { recordPosition } from './record-position.ts';
import { endTracking } from './tracking-sessions.ts';

const address = { lat: -33.9, lng: 151.18 };
/** 5 km north of the address. */
const position = { lat: -33.855, lng: 151.18 };

interface Trip {
  visit: Visit;
  sessionId: string;
  link: string | undefined;
}

async function startTrip(owner: TestOwner, shouldTrack = true): Promise<Trip> {
  const visit = await owner.write(insertVisit);
  const { clientId } = await owner.store.get('jobs', visit.jobId);
  await owner.write((context) =>
    updateLocation(context, { locationId: getFirstLocationId(clientId), changes: { coordinates: address } }),
  );
  const sessionId = randomUUID();
  const destination = { channel: 'sms', recipient: '+61491570156' };
  await owner.request('POST', `/api/visits/${visit.id}/on-my-way`, { deliveryId: sessionId, destination, shouldTrack });
  await owner.request('POST', `/api/tracking/${sessionId}/position`, position);
  return { visit, sessionId, link: /http\S+/.exec(owner.server.inbox.messages.at(-1)?.text ?? '')?.[0] };
}

async function getStatus({ link }: Trip): Promise<unknown> {
  return (await fetch(`${link}/status`)).json();
}

async function getStoredPosition({ server }: TestOwner, { sessionId }: Trip): Promise<unknown> {
  const session = await server.dependencies.database
    .selectFrom('trackingSessions')
    .select('position')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  return session.position;
}

test('the status has the position, its age and a labelled estimate', async ({ server, owner }) => {
  const trip = await startTrip(owner);
  server.time.now = '2027-01-11T22:00:12.000Z';

  expect(await getStatus(trip)).toEqual({
    isLive: true,
    heading: 'About 12 minutes',
    detail: 'Arriving around 9:12 am, estimated from distance',
    age: 'Updated 12 s ago',
    position,
    destination: address,
  });
});

test('an old position gives no arrival time', async ({ server, owner }) => {
  const trip = await startTrip(owner);
  server.time.now = '2027-01-11T22:10:00.000Z';

  expect(await getStatus(trip)).toMatchObject({ heading: 'Heading to you', age: 'Updated 10 min ago' });
});

test.for([
  ['answers', () => Promise.resolve(1200), 'Arriving around 9:20 am'],
  ['fails', () => Promise.reject(new Error('down')), 'Arriving around 9:12 am, estimated from distance'],
] as const)('when the routing service %s', async ([, getDrivingSeconds, detail], { server, owner }) => {
  const trip = await startTrip(owner);

  await recordPosition(
    { ...server.dependencies, routePlanner: { getDrivingSeconds } },
    { businessId: owner.businessId, sessionId: trip.sessionId },
    position,
  );

  expect(await getStatus(trip)).toMatchObject({ detail });
});

test.for<[string, (owner: TestOwner, visit: Visit) => Promise<unknown>]>([
  ['Start', (owner, visit) => owner.write((context) => startVisit(context, { visit }))],
  ['a skip', (owner, visit) => owner.write((context) => skipVisit(context, { visit }))],
  ['a cancellation', (owner, { jobId }) => owner.write((context) => cancelJob(context, { jobId }))],
  ['the next On My Way', (owner) => startTrip(owner)],
])('%s ends tracking and erases the position', async ([, endTrip], { owner }) => {
  const trip = await startTrip(owner);

  await endTrip(owner, trip.visit);

  expect(await getStatus(trip)).toMatchObject({ heading: 'Tracking ended', position: null, destination: null });
  await expect.poll(() => getStoredPosition(owner, trip)).toBeNull();
});

test('tracking ends after 2 hours', async ({ server, owner }) => {
  const trip = await startTrip(owner);
  server.time.now = '2027-01-12T00:00:00.000Z';

  const page = await (await fetch(String(trip.link))).text();
  await endTracking(server.dependencies, owner);

  expect(page).toContain('Tracking ended');
  expect(await getStoredPosition(owner, trip)).toBeNull();
});

test('a position that arrives after the end is not stored', async ({ server, owner }) => {
  const trip = await startTrip(owner);
  await owner.write((context) => startVisit(context, { visit: trip.visit }));
  await endTracking(server.dependencies, owner);

  const response = await owner.request('POST', `/api/tracking/${trip.sessionId}/position`, position);

  expect(await response.json()).toEqual({ isLive: false });
  expect(await getStoredPosition(owner, trip)).toBeNull();
});

test('without permission, the notice has no link', async ({ server, owner }) => {
  await startTrip(owner, false);

  expect(server.inbox.messages[0]?.text).toBe(
    'Harbour Plumbing is on the way to you for: Hot water replacement.\nQuestions? Call 0491 570 006',
  );
});

test('a notice that fails to send leaves the visit planned', async ({ server, owner }) => {
  server.inbox.isDown = true;

  const { visit } = await startTrip(owner);

  expect(await owner.store.get('visits', visit.id)).toMatchObject({ state: 'planned' });
});
