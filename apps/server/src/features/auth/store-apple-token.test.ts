import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test, type TestServer } from '../../../../../dev/testing/server-test.ts';
import { signInWithApple } from '../../../../../dev/testing/sign-in-with-apple.ts';

async function findCiphertext({ dependencies }: TestServer, userId: string): Promise<string | null> {
  const query = dependencies.database.selectFrom('users').select('appleTokenCiphertext').where('id', '=', userId);
  return (await query.executeTakeFirstOrThrow()).appleTokenCiphertext;
}

test("signing in stores Apple's refresh token, encrypted", async ({ server }) => {
  const subject = randomUUID();

  const { userId } = await signInWithApple(server, subject);

  const ciphertext = String(await findCiphertext(server, userId));
  const refreshToken = await server.dependencies.tokenCipher.decrypt(ciphertext);
  expect(server.apple.subjectsByRefreshToken.get(refreshToken)).toBe(subject);
  expect(ciphertext).not.toContain(refreshToken);
});

test("signing in during Apple's outage works, and keeps the earlier token", async ({ server }) => {
  const subject = randomUUID();
  const { userId } = await signInWithApple(server, subject);
  const ciphertext = await findCiphertext(server, userId);
  server.apple.isDown = true;

  const session = await signInWithApple(server, subject);

  expect(ciphertext).not.toBeNull();
  expect(await findCiphertext(server, session.userId)).toBe(ciphertext);
});

test("another user's authorization code is not stored", async ({ server }) => {
  const { userId } = await signInWithApple(server, randomUUID(), server.apple.issueCode('another-user'));

  expect(await findCiphertext(server, userId)).toBeNull();
});
