import { randomUUID } from 'node:crypto';
import { businessSetup } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { buildFakeIdToken } from '../../../../../dev/fakes/fake-id-token.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import { sendRequest, signIn } from '../../../../../dev/testing/test-owner.ts';
import { createNonce } from './sign-in.ts';

const pullBody = { cursor: null, pendingMutationIds: [] };

function submitNonce(serverUrl: string, nonce: string): Promise<Response> {
  return sendRequest(`${serverUrl}/api/auth/sign-in`, {
    body: { provider: 'google', nonce, idToken: buildFakeIdToken('sam', nonce) },
  });
}

test('a later sign-in returns the same user, with their business', async ({ server }) => {
  const accountName = randomUUID();
  const { token, userId } = await signIn(server.url, accountName);
  await sendRequest(`${server.url}/api/business`, { token, body: businessSetup });

  expect(await signIn(server.url, accountName)).toMatchObject({ userId, hasBusiness: true });
});

test('a nonce works once', async ({ server }) => {
  const nonce = await createNonce(server.dependencies);

  const statuses = [(await submitNonce(server.url, nonce)).status, (await submitNonce(server.url, nonce)).status];

  expect(statuses).toEqual([200, 400]);
});

test('a nonce expires', async ({ server }) => {
  const nonce = await createNonce(server.dependencies);
  server.time.now = '2027-01-11T22:15:00.000Z';

  expect(await (await submitNonce(server.url, nonce)).json()).toMatchObject({ code: 'invalid_identity' });
});

test('the token is stored only as a hash', async ({ server, owner }) => {
  const sessions = await server.dependencies.database.selectFrom('sessions').selectAll().execute();

  expect(sessions).toContainEqual(expect.objectContaining({ userId: owner.session.userId }));
  expect(JSON.stringify(sessions)).not.toContain(owner.session.token);
});

test('signing out revokes the token', async ({ owner }) => {
  await owner.request('POST', '/api/auth/sign-out');

  expect((await owner.request('POST', '/api/sync/pull', pullBody)).status).toBe(401);
});

test('a session expires after 90 days without use', async ({ server, owner }) => {
  server.time.now = '2027-04-11T22:00:00.000Z';

  expect((await owner.request('POST', '/api/sync/pull', pullBody)).status).toBe(401);
});

test('use extends a session', async ({ server, owner }) => {
  server.time.now = '2027-04-01T00:00:00.000Z';
  await owner.request('POST', '/api/sync/pull', pullBody);
  server.time.now = '2027-06-01T00:00:00.000Z';

  expect((await owner.request('POST', '/api/sync/pull', pullBody)).status).toBe(200);
});
