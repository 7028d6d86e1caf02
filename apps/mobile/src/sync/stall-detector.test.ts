import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { hangRequest, loseRequest } from '../../../../dev/testing/test-phone.ts';
import type { Fetch } from '../services/services.ts';
import { isTimeoutError } from './api-client.ts';
import { createStallDetector, type StallDetector } from './stall-detector.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const SEND_PATH = '/api/invoices/1/send';

/** `probeFetch` answers the requests for `/health`. */
function createDetector(fetch: Fetch, probeFetch = fetch): StallDetector {
  return createStallDetector({
    serverUrl: '',
    fetch: (url, options) => (url === '/health' ? probeFetch : fetch)(url, options),
  });
}

function respondAfter(delayMs: number): Fetch {
  return (_url, { signal }) => delay(delayMs, { signal }).then(() => Response.json({}));
}

async function postBytes({ fetch }: Pick<StallDetector, 'fetch'>, path: string, byteCount = 0): Promise<void> {
  const { signal } = new AbortController();
  await fetch(path, { method: 'POST', headers: {}, body: new Uint8Array(byteCount), signal });
}

function uploadInBackground({ backgroundFetch }: StallDetector): Promise<void> {
  return postBytes({ fetch: backgroundFetch }, '/api/files/1', 500_000);
}

/** Returns how and when `rejectOnStall(work)` settles. */
function getOutcome(detector: StallDetector, work: Promise<void>): Promise<[state: string, elapsedMs: number]> {
  return measureOutcome(detector.rejectOnStall(work));
}

/** Returns how and when `work` settles. */
async function measureOutcome(work: Promise<unknown>): Promise<[state: string, elapsedMs: number]> {
  const startMs = Date.now();
  const outcome = work.then<[string, number], [string, number]>(
    () => ['completed', Date.now() - startMs],
    () => ['rejected', Date.now() - startMs],
  );
  await vi.runAllTimersAsync();
  return outcome;
}

test('a pull with no response stalls after 10 s', async () => {
  const detector = createDetector(hangRequest);

  expect(await getOutcome(detector, postBytes(detector, '/api/sync/pull'))).toEqual(['rejected', 10_000]);
});

test('a push of 100 kB that takes 25 s completes', async () => {
  const detector = createDetector(respondAfter(25_000));

  expect(await getOutcome(detector, postBytes(detector, '/api/sync/push', 100_000))).toEqual(['completed', 25_000]);
});

test('a sync of any length completes while each request gets a response', async () => {
  const detector = createDetector(respondAfter(9000));
  async function pullPages(): Promise<void> {
    for (let pageIndex = 0; pageIndex < 10; pageIndex++) await postBytes(detector, '/api/sync/pull');
  }

  expect(await getOutcome(detector, pullPages())).toEqual(['completed', 90_000]);
});

test('a pull that a file upload delays by 30 s completes', async () => {
  const detector = createDetector(respondAfter(30_000));
  void postBytes(detector, '/api/files/1', 500_000);

  expect(await getOutcome(detector, postBytes(detector, '/api/sync/pull'))).toEqual(['completed', 30_000]);
});

test('a pull during a file upload stalls before its request timeout', async () => {
  const detector = createDetector(hangRequest);
  postBytes(detector, '/api/files/1', 500_000).catch(noop);

  expect(await getOutcome(detector, postBytes(detector, '/api/sync/pull'))).toEqual(['rejected', 39_000]);
});

test('the long poll never stalls', async () => {
  const detector = createDetector(respondAfter(25_000));

  expect(await getOutcome(detector, postBytes(detector, '/api/sync/poll'))).toEqual(['completed', 25_000]);
});

test.each([
  [9999, false],
  [10_000, true],
])('abortStalledRequest after %i ms leaves signal.aborted %s', async (elapsedMs, expectedIsAborted) => {
  const fetch = vi.fn(hangRequest);
  const detector = createDetector(fetch);
  postBytes(detector, '/api/sync/pull').catch(noop);
  await vi.advanceTimersByTimeAsync(elapsedMs);

  detector.abortStalledRequest();

  expect(fetch.mock.lastCall?.[1].signal.aborted).toBe(expectedIsAborted);
});

test('a command on a hung connection is aborted after 12 s', async () => {
  const detector = createDetector(hangRequest);

  expect(await measureOutcome(postBytes(detector, SEND_PATH))).toEqual(['rejected', 12_000]);
});

test('a command on a hung connection fails with a timeout error', async () => {
  const result = postBytes(createDetector(hangRequest), SEND_PATH).catch(isTimeoutError);

  await vi.runAllTimersAsync();

  expect(await result).toBe(true);
});

test('a command that takes 35 s completes while each probe gets a response in 9 s', async () => {
  const detector = createDetector(respondAfter(35_000), respondAfter(9000));

  expect(await measureOutcome(postBytes(detector, SEND_PATH))).toEqual(['completed', 35_000]);
});

test('a command is aborted 12 s after the last response to a probe', async () => {
  const detector = createDetector(hangRequest, vi.fn(hangRequest).mockImplementationOnce(respondAfter(1000)));

  expect(await measureOutcome(postBytes(detector, SEND_PATH))).toEqual(['rejected', 15_000]);
});

test('a failed probe does not abort a command before the stall timeout', async () => {
  const detector = createDetector(respondAfter(11_000), loseRequest);

  expect(await measureOutcome(postBytes(detector, SEND_PATH))).toEqual(['completed', 11_000]);
});

test('a command that takes 35 s completes after one probe fails', async () => {
  const detector = createDetector(respondAfter(35_000), vi.fn(respondAfter(100)).mockImplementationOnce(loseRequest));

  expect(await measureOutcome(postBytes(detector, SEND_PATH))).toEqual(['completed', 35_000]);
});

test('a command is aborted after 12 s if every probe fails', async () => {
  const detector = createDetector(hangRequest, loseRequest);

  expect(await measureOutcome(postBytes(detector, SEND_PATH))).toEqual(['rejected', 12_000]);
});

test('a command that gets a response within 2 s sends no probe', async () => {
  const probeFetch = vi.fn(hangRequest);

  await measureOutcome(postBytes(createDetector(respondAfter(1999), probeFetch), SEND_PATH));

  expect(probeFetch).not.toHaveBeenCalled();
});

test("a command's upload of 500 kB that takes 100 s and delays each probe by 30 s completes", async () => {
  const detector = createDetector(respondAfter(100_000), respondAfter(30_000));

  expect(await measureOutcome(postBytes(detector, '/api/files/1', 500_000))).toEqual(['completed', 100_000]);
});

test("a command's upload of 50 kB on a hung connection is aborted after 22 s", async () => {
  const detector = createDetector(hangRequest);

  expect(await measureOutcome(postBytes(detector, '/api/files/1', 50_000))).toEqual(['rejected', 22_000]);
});

test('a pull beside a hung background upload stalls after 10 s', async () => {
  const detector = createDetector(hangRequest);
  uploadInBackground(detector).catch(noop);
  await vi.advanceTimersByTimeAsync(1000);

  expect(await getOutcome(detector, postBytes(detector, '/api/sync/pull'))).toEqual(['rejected', 10_000]);
});

test('a flush does not count the time that a pull has already spent behind a background upload', async () => {
  const detector = createDetector(respondAfter(15_000));
  uploadInBackground(detector).catch(noop);
  const pull = postBytes(detector, '/api/sync/pull');
  await vi.advanceTimersByTimeAsync(9000);

  expect(await getOutcome(detector, pull)).toEqual(['completed', 6000]);
});

test('a background upload is aborted once a command has waited 3 s', async () => {
  const detector = createDetector(hangRequest);
  const upload = uploadInBackground(detector);
  postBytes(detector, SEND_PATH).catch(noop);

  expect(await measureOutcome(upload)).toEqual(['rejected', 3000]);
});

test('a slow background upload completes beside a command that takes under 3 s', async () => {
  const detector = createDetector(vi.fn(respondAfter(2999)).mockImplementationOnce(respondAfter(100_000)));
  const upload = uploadInBackground(detector);
  await vi.advanceTimersByTimeAsync(0);
  void postBytes(detector, SEND_PATH);

  expect(await measureOutcome(upload)).toEqual(['completed', 100_000]);
});

test('a background upload starts after the command in flight', async () => {
  const detector = createDetector(respondAfter(5000));
  void postBytes(detector, SEND_PATH);

  expect(await measureOutcome(uploadInBackground(detector))).toEqual(['completed', 10_000]);
});

test('a waiting background upload also waits for a command that starts later', async () => {
  const detector = createDetector(respondAfter(5000));
  void postBytes(detector, SEND_PATH);
  const upload = uploadInBackground(detector);
  await vi.advanceTimersByTimeAsync(4000);
  void postBytes(detector, SEND_PATH);

  expect(await measureOutcome(upload)).toEqual(['completed', 10_000]);
});
