import { expect, test } from 'vitest';
import { createMemorySecureStorage } from '../../../../../dev/fakes/node/memory-secure-storage.ts';
import { readStoredSession } from './stored-session.ts';

test('a stored session that does not match the schema reads as null', async () => {
  const secureStorage = createMemorySecureStorage();
  await secureStorage.set('session', JSON.stringify({ token: 'abc' }));

  expect(await readStoredSession(secureStorage)).toBeNull();
});
