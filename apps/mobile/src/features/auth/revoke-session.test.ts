import { expect, vi } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { loseRequest, loseResponse } from '../../../../../dev/testing/test-phone.ts';
import type { SecureStorage } from '../../services/services.ts';
import { queueRevocation, sendQueuedRevocation } from './revoke-session.ts';

function createMemorySecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    get: (key) => Promise.resolve(values.get(key) ?? null),
    set: (key, value) => Promise.resolve(void values.set(key, value)),
    delete: (key) => Promise.resolve(void values.delete(key)),
  };
}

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
