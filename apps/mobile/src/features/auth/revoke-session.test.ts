import { expect, vi } from 'vitest';
import { createMemorySecureStorage } from '../../../../../dev/fakes/node/memory-secure-storage.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import { loseRequest, loseResponse } from '../../../../../dev/testing/test-phone.ts';
import { queueRevocation, sendQueuedRevocation } from './revoke-session.ts';

test('a sign-out whose request was lost ends the session at the next attempt', async ({ server, owner }) => {
  const services = { serverUrl: server.url, fetch, secureStorage: createMemorySecureStorage() };
  await queueRevocation(services, owner.session.token);
  await sendQueuedRevocation({ ...services, fetch: loseRequest });

  await sendQueuedRevocation(services);

  expect((await owner.request('POST', '/api/subscription', {})).status).toBe(401);
});

test('a session that has already ended is removed from the queue', async ({ server, owner }) => {
  const services = { serverUrl: server.url, fetch, secureStorage: createMemorySecureStorage() };
  await queueRevocation(services, owner.session.token);
  await sendQueuedRevocation({ ...services, fetch: loseResponse });
  await sendQueuedRevocation(services);
  const fetchSpy = vi.fn(fetch);

  await sendQueuedRevocation({ ...services, fetch: fetchSpy });

  expect(fetchSpy).not.toHaveBeenCalled();
});
