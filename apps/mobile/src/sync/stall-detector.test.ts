import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { hangRequest } from '../../../../dev/testing/test-phone.ts';
import type { Fetch } from '../services/services.ts';
import { createStallDetector, type StallDetector } from './stall-detector.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function respondAfter(delayMs: number): Fetch {
  return () => delay(delayMs).then(() => Response.json({}));
}

async function postBytes({ fetch }: StallDetector, path: string, byteCount = 0): Promise<void> {
  const { signal } = new AbortController();
  await fetch(path, { method: 'POST', headers: {}, body: new Uint8Array(byteCount), signal });
}

/** Returns how and when `rejectOnStall(work)` settles. */
async function getOutcome(detector: StallDetector, work: Promise<void>): Promise<[state: string, elapsedMs: number]> {
  const startMs = Date.now();
  const outcome = detector.rejectOnStall(work).then<[string, number], [string, number]>(
    () => ['completed', Date.now() - startMs],
    () => ['rejected', Date.now() - startMs],
  );
  await vi.runAllTimersAsync();
  return outcome;
}

test('a pull with no response stalls after 10 s', async () => {
  const detector = createStallDetector(hangRequest);

  expect(await getOutcome(detector, postBytes(detector, '/api/sync/pull'))).toEqual(['rejected', 10_000]);
});

test('a push of 100 kB that takes 25 s completes', async () => {
  const detector = createStallDetector(respondAfter(25_000));

  expect(await getOutcome(detector, postBytes(detector, '/api/sync/push', 100_000))).toEqual(['completed', 25_000]);
});

test('a sync of any length completes while each request gets a response', async () => {
  const detector = createStallDetector(respondAfter(9000));
  async function pullPages(): Promise<void> {
    for (let pageIndex = 0; pageIndex < 10; pageIndex++) await postBytes(detector, '/api/sync/pull');
  }

  expect(await getOutcome(detector, pullPages())).toEqual(['completed', 90_000]);
});

test('a pull that a file upload delays by 30 s completes', async () => {
  const detector = createStallDetector(respondAfter(30_000));
  void postBytes(detector, '/api/files/1', 500_000);

  expect(await getOutcome(detector, postBytes(detector, '/api/sync/pull'))).toEqual(['completed', 30_000]);
});

test('a pull beside a file upload stalls before its request timeout', async () => {
  const detector = createStallDetector(hangRequest);
  void postBytes(detector, '/api/files/1', 500_000);

  expect(await getOutcome(detector, postBytes(detector, '/api/sync/pull'))).toEqual(['rejected', 39_000]);
});

test('the long poll never stalls', async () => {
  const detector = createStallDetector(respondAfter(25_000));

  expect(await getOutcome(detector, postBytes(detector, '/api/sync/poll'))).toEqual(['completed', 25_000]);
});

test.each([
  [9999, false],
  [10_000, true],
])('abortStalledRequest after %i ms leaves signal.aborted %s', async (elapsedMs, expectedIsAborted) => {
  const fetch = vi.fn(hangRequest);
  const detector = createStallDetector(fetch);
  postBytes(detector, '/api/sync/pull').catch(noop);
  await vi.advanceTimersByTimeAsync(elapsedMs);

  detector.abortStalledRequest();

  expect(fetch.mock.lastCall?.[1].signal.aborted).toBe(expectedIsAborted);
});
