import { PROTOCOL_VERSION, PROTOCOL_VERSION_HEADER } from '@trade-service/domain';
import { delay } from 'es-toolkit/promise';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { hangRequest, loseRequest } from '../../../../dev/testing/test-phone.ts';
import type { Fetch } from '../services/services.ts';
import { createApiClient, isTimeoutError, type ApiClient } from './api-client.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const responseSchema = z.object({ state: z.enum(['trial']) });
const createApi = (fetch: Fetch): ApiClient => createApiClient({ serverUrl: '', fetch, token: null });

const requests: { name: string; send: (api: ApiClient) => Promise<unknown>; timeoutMs: number }[] = [
  { name: 'post', send: (api) => api.post('/', {}, responseSchema), timeoutMs: 40_000 },
  { name: 'postFile', send: (api) => api.postFile('/', new Uint8Array(), responseSchema), timeoutMs: 120_000 },
  { name: 'upload', send: (api) => api.upload('/', new Uint8Array()), timeoutMs: 120_000 },
  { name: 'download', send: (api) => api.download('/'), timeoutMs: 120_000 },
];

const hangBody: Fetch = (_url, { signal }) => {
  const body = new ReadableStream({ start: (stream) => signal.addEventListener('abort', () => stream.error()) });
  return Promise.resolve(new Response(body));
};

test.for(requests)('$name fails after $timeoutMs ms without a response', async ({ send, timeoutMs }) => {
  const result = send(createApi(hangRequest)).catch((error: unknown) => error);

  await vi.advanceTimersByTimeAsync(timeoutMs);

  expect(await result).toMatchObject({ code: 'server_unavailable' });
});

test.for(requests)('$name fails after $timeoutMs ms if the body stalls', async ({ send, timeoutMs }) => {
  const result = send(createApi(hangBody)).catch((error: unknown) => error);

  await vi.advanceTimersByTimeAsync(timeoutMs);

  expect(await result).toMatchObject({ code: 'server_unavailable' });
});

test.for([
  { name: 'hangs', fetch: hangRequest, expectedIsTimeout: true },
  { name: 'is lost', fetch: loseRequest, expectedIsTimeout: false },
])('isTimeoutError is $expectedIsTimeout for a request that $name', async ({ fetch, expectedIsTimeout }) => {
  const result = createApi(fetch).post('/', {}, responseSchema).catch(isTimeoutError);

  await vi.runAllTimersAsync();

  expect(await result).toBe(expectedIsTimeout);
});

test('a 25 s long poll completes with 5 s of latency each way', async () => {
  const api = createApi((_url, { signal }) => delay(35_000, { signal }).then(() => Response.json({ state: 'trial' })));
  const result = api.post('/', {}, responseSchema);

  await vi.advanceTimersByTimeAsync(35_000);

  expect(await result).toEqual({ state: 'trial' });
});

test.for(requests)('$name sends the protocol version', async ({ send }) => {
  const fetch = vi.fn<Fetch>(() => Promise.resolve(Response.json({ state: 'trial' })));

  await send(createApi(fetch));

  expect(fetch.mock.lastCall?.[1].headers[PROTOCOL_VERSION_HEADER]).toBe(String(PROTOCOL_VERSION));
});

test('a request for a downloader has the protocol version', () => {
  expect(createApi(hangRequest).buildRequest('/').headers[PROTOCOL_VERSION_HEADER]).toBe(String(PROTOCOL_VERSION));
});

test.for([
  { name: 'an unknown enum value', body: { state: 'paused' }, code: 'update_required' },
  { name: 'a missing enum field', body: {}, code: 'server_unavailable' },
])('a response with $name fails with $code', async ({ body, code }) => {
  const api = createApi(() => Promise.resolve(Response.json(body)));

  await expect(api.post('/', {}, responseSchema)).rejects.toMatchObject({ code });
});
