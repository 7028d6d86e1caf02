import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { mapValues, median, range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Fetch } from '../apps/mobile/src/services/services.ts';
import { saveFile } from '../apps/mobile/src/sync/files.ts';
import { systemClock } from '../apps/server/src/adapters/system-clock.ts';
import { buildImage } from '../dev/testing/build-image.ts';
import {
  listMemorySamples,
  listWarningsAndErrors,
  MONITORED_ENVIRONMENT,
  type MemorySample,
} from '../dev/testing/load/server-log.ts';
import { summarizeDurations } from '../dev/testing/load/summarize-durations.ts';
import { createDeployment } from '../dev/testing/production/deployment.ts';
import { RemoteOwner } from '../dev/testing/production/remote-owner.ts';
import { EMAIL_DESTINATION } from '../dev/testing/test-owner.ts';
import { TestPhone } from '../dev/testing/test-phone.ts';
import { hashContent, sendResponseSchema } from '@trade-service/domain';
import { buildClientInput, buildContent } from '@trade-service/domain/testing';

const BUSINESS_COUNT = 100;
const MINUTE_COUNT = 5;
const MINUTE_MS = 60_000;
/** Below each of the phone's request timeouts, so an earlier abort comes from a restart of the app. */
const MIN_TIMEOUT_MS = 30_000;
const MEGABYTE = 2 ** 20;

/** A business has a phone for each of these, which does it once a minute. */
const phoneActivities = [sendInvoice, addClient, uploadPhoto, addClient, restartApp];
const CLIENT_COUNT_PER_MINUTE = 3;

const deployment = await createDeployment();
afterAll(() => deployment.close());
const server = await deployment.startProcess({
  environment: { ...MONITORED_ENVIRONMENT, SIGN_IN_REQUESTS_PER_MINUTE: '1000' },
});

const photo = new Uint8Array(await buildImage(1600, 1200).jpeg().toBuffer());
const requestFailures: string[] = [];
const durationsByRoute: Record<string, number[]> = {};

const recordRequest: Fetch = async (url, options) => {
  const route = url.replace(server.url, '').replace(/[\da-f-]{36}/, ':id');
  const startMs = performance.now();
  try {
    const response = await fetch(url, options);
    (durationsByRoute[route] ??= []).push(performance.now() - startMs);
    if (!response.ok) requestFailures.push(`${route}: status ${response.status}`);
    return response;
  } catch (error) {
    const isAbortedByRestart = options.signal?.aborted && performance.now() - startMs < MIN_TIMEOUT_MS;
    if (!isAbortedByRestart) requestFailures.push(`${route}: ${String(error)}`);
    throw error;
  }
};

async function connectPhone({ session }: RemoteOwner): Promise<TestPhone> {
  const phone = await TestPhone.connect(session, { serverUrl: server.url, fetch: recordRequest, clock: systemClock });
  phone.account.sync.setConditions({ isOnline: true });
  return phone;
}

async function addClient(phone: TestPhone): Promise<string> {
  const input = buildClientInput();
  await phone.mutate('createClient', input);
  return input.clientId;
}

async function sendInvoice(phone: TestPhone): Promise<void> {
  const clientId = await addClient(phone);
  const invoiceId = randomUUID();
  await phone.mutate('createInvoice', { ...buildContent(clientId), invoiceId, jobId: null, dueDate: null });
  await phone.account.sync.flush();
  const contentHash = hashContent(await phone.store.get('invoices', invoiceId), true);
  const request = { deliveryId: randomUUID(), destination: EMAIL_DESTINATION, contentHash };
  await phone.account.api.post(`/api/invoices/${invoiceId}/send`, request, sendResponseSchema);
}

async function uploadPhoto({ account }: TestPhone): Promise<void> {
  await saveFile(account, photo);
  account.sync.requestSync();
}

/** Leaves the server with the long poll of a phone that has disconnected. */
async function restartApp(phone: TestPhone): Promise<void> {
  await phone.account.sync.flush();
  await phone.restart();
  phone.account.sync.setConditions({ isOnline: true });
}

async function repeatPhoneActivity(phone: TestPhone, phoneIndex: number): Promise<void> {
  const runActivity = phoneActivities[phoneIndex % phoneActivities.length];
  const firstRunMs = performance.now() + (phoneIndex / phones.length) * MINUTE_MS;
  for (const minute of range(MINUTE_COUNT)) {
    await setTimeout(Math.max(0, firstRunMs + minute * MINUTE_MS - performance.now()));
    await runActivity?.(phone);
  }
}

const phones: TestPhone[] = [];
let memorySamples: MemorySample[] = [];

beforeAll(
  async () => {
    for (let index = 0; index < BUSINESS_COUNT; index++) {
      const owner = await RemoteOwner.create(deployment.issuer, [server.url]);
      phones.push(...(await Promise.all(phoneActivities.map(() => connectPhone(owner)))));
    }
    const setupSampleCount = listMemorySamples(server).length;
    await Promise.all(phones.map(repeatPhoneActivity));
    memorySamples = listMemorySamples(server).slice(setupSampleCount);
  },
  3 * MINUTE_COUNT * MINUTE_MS,
);

afterAll(() => phones.forEach((phone) => phone.stop()));

test("every phone receives all of its business's edits without being told to sync", async () => {
  for (const phone of phones) {
    const countClients = async () => (await phone.getAllRows()).clients?.length;
    await expect.poll(countClients).toBe(CLIENT_COUNT_PER_MINUTE * MINUTE_COUNT);
  }
});

test('every invoice is emailed', () => {
  expect(deployment.inbox.messages).toHaveLength(BUSINESS_COUNT * MINUTE_COUNT);
});

test('no request fails', () => {
  console.table(mapValues(durationsByRoute, summarizeDurations));

  expect(requestFailures).toEqual([]);
});

test('the server logs no warning or error', () => {
  expect(listWarningsAndErrors(server)).toEqual([]);
});

test('live memory in the last minute is within 10% of the second', () => {
  const liveMegabytes = memorySamples.map(({ liveBytes }) => Math.round(liveBytes / MEGABYTE));
  console.log('Live MB, every 10 seconds:', liveMegabytes.join(' '));

  expect(median(liveMegabytes.slice(-6))).toBeLessThan(1.1 * median(liveMegabytes.slice(6, 12)));
});

test('resident memory stays under 512 MB', () => {
  const residentMegabytes = memorySamples.map(({ residentBytes }) => Math.round(residentBytes / MEGABYTE));
  console.log('Resident MB, every 10 seconds:', residentMegabytes.join(' '));

  expect(Math.max(...residentMegabytes)).toBeLessThan(512);
});
