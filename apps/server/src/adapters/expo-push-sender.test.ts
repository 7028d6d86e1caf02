import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startJsonServer } from '../../../../dev/testing/start-json-server.ts';
import { createExpoPushSender } from './expo-push-sender.ts';

const message = {
  title: 'Title',
  body: 'Body',
  data: { id: randomUUID(), targetTable: 'jobs', targetId: randomUUID() },
} as const;
const unregisteredOutcome = { status: 'error', message: 'Not registered', details: { error: 'DeviceNotRegistered' } };

test('send posts one message per token', async () => {
  const { baseUrl, requests } = await startJsonServer({ data: [{ status: 'ok', id: 'ticket' }] });

  await createExpoPushSender({ baseUrl, accessToken: 'secret' }).send(['a'], message);

  expect(requests).toMatchObject([
    { url: '/--/api/v2/push/send', authorization: 'Bearer secret', body: [{ ...message, to: 'a' }] },
  ]);
});

test('send pairs each ticket with its token', async () => {
  const { baseUrl } = await startJsonServer({ data: [unregisteredOutcome, { status: 'ok', id: 'ticket' }] });

  expect(await createExpoPushSender({ baseUrl }).send(['a', 'b'], message)).toEqual({
    deadTokens: ['a'],
    tokensByTicketId: { ticket: 'b' },
  });
});

test('send throws on a 429, so that the task is retried', async () => {
  const { baseUrl } = await startJsonServer({ errors: [{ code: 'TOO_MANY_REQUESTS' }] }, 429);

  await expect(createExpoPushSender({ baseUrl }).send(['a'], message)).rejects.toThrow(/HTTP 429/);
});

test('listDeadTickets ignores receipts that are successful or pending', async () => {
  const { baseUrl } = await startJsonServer({
    data: { delivered: { status: 'ok' }, unregistered: unregisteredOutcome },
  });

  expect(await createExpoPushSender({ baseUrl }).listDeadTickets(['delivered', 'unregistered', 'pending'])).toEqual([
    'unregistered',
  ]);
});

test.for([
  { name: 'an error', data: [{ status: 'error', details: { error: 'MessageRateExceeded' } }] },
  { name: 'missing', data: [] },
])('send throws if the only ticket is $name, so that the task is retried', async ({ data }) => {
  const { baseUrl } = await startJsonServer({ data });

  await expect(createExpoPushSender({ baseUrl }).send(['a'], message)).rejects.toThrow(/accepted none of 1/);
});
