import { randomUUID } from 'node:crypto';
import { startVisit } from '@trade-service/domain';
import { insertVisit } from '@trade-service/domain/testing';
import { expect, vi } from 'vitest';
import { createMemorySecureStorage } from '../../../../../dev/fakes/node/memory-secure-storage.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import { EMAIL_DESTINATION, type TestOwner } from '../../../../../dev/testing/test-owner.ts';
import { loseRequest } from '../../../../../dev/testing/test-phone.ts';
import type { Fetch, LocationService } from '../../services/services.ts';
import { storeSession } from '../auth/stored-session.ts';
import { cancelPendingTracking, prepareTracking, reportPosition, startTrackingSession } from './tracking.ts';

const position = { lat: -33.87, lng: 151.2 };

/** A phone whose location updates have started, and whose On My Way message the server has sent. */
async function setUpPendingTracking(owner: TestOwner) {
  const visit = await owner.write(insertVisit);
  const deliveryId = randomUUID();
  await owner.request('POST', `/api/visits/${visit.id}/on-my-way`, {
    deliveryId,
    destination: EMAIL_DESTINATION,
    shouldTrack: true,
  });

  const stopUpdates = vi.fn();
  const services = {
    serverUrl: owner.server.url,
    fetch: fetch as Fetch,
    clock: owner.server.dependencies.clock,
    location: { startUpdates: vi.fn(), stopUpdates } as unknown as LocationService,
    secureStorage: createMemorySecureStorage(),
  };
  await storeSession(services.secureStorage, owner.session);
  await prepareTracking(services);
  return { visit, deliveryId, services, stopUpdates };
}

async function setUpTracking(owner: TestOwner) {
  const setup = await setUpPendingTracking(owner);
  await startTrackingSession(setup.services, setup.deliveryId);
  return setup;
}

test('a position that arrives before the response is sent once the session starts', async ({ server, owner }) => {
  const { deliveryId, services } = await setUpPendingTracking(owner);
  await reportPosition(services, position);

  await startTrackingSession(services, deliveryId);

  const query = server.dependencies.database.selectFrom('trackingSessions').select('position');
  expect(await query.where('id', '=', deliveryId).execute()).toMatchObject([{ position }]);
});

test('updates continue while the message is being sent', async ({ owner }) => {
  const { services, stopUpdates } = await setUpPendingTracking(owner);

  await reportPosition(services, position);

  expect(stopUpdates).not.toHaveBeenCalled();
});

test('updates stop when the message is not sent', async ({ owner }) => {
  const { services, stopUpdates } = await setUpPendingTracking(owner);

  await cancelPendingTracking(services);

  expect(stopUpdates).toHaveBeenCalledOnce();
});

test('an earlier session continues when a second message is not sent', async ({ owner }) => {
  const { services, stopUpdates } = await setUpTracking(owner);
  await prepareTracking(services);

  await cancelPendingTracking(services);

  expect(stopUpdates).not.toHaveBeenCalled();
});

test('updates continue after a request fails', async ({ owner }) => {
  const { services, stopUpdates } = await setUpTracking(owner);

  await reportPosition({ ...services, fetch: loseRequest }, position);

  expect(stopUpdates).not.toHaveBeenCalled();
});

test('updates stop when another phone has started the visit', async ({ owner }) => {
  const { visit, services, stopUpdates } = await setUpTracking(owner);
  await owner.write((context) => startVisit(context, { visit }));

  await reportPosition(services, position);

  expect(stopUpdates).toHaveBeenCalledOnce();
});

test('updates stop after 2 hours, even if the request fails', async ({ server, owner }) => {
  const { services, stopUpdates } = await setUpTracking(owner);
  server.time.now = '2027-01-12T00:00:00.000Z';

  await reportPosition({ ...services, fetch: loseRequest }, position);

  expect(stopUpdates).toHaveBeenCalledOnce();
});
