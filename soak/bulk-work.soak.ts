import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { systemClock } from '../apps/server/src/adapters/system-clock.ts';
import { FAKE_XERO_CREDENTIALS } from '../dev/fakes/xero/fake-xero.ts';
import { startFakeXero } from '../dev/fakes/xero/start-fake-xero.ts';
import { findFreePort } from '../dev/server/find-free-port.ts';
import { listWarningsAndErrors, MONITORED_ENVIRONMENT } from '../dev/testing/load/server-log.ts';
import { summarizeDurations } from '../dev/testing/load/summarize-durations.ts';
import { createDeployment } from '../dev/testing/production/deployment.ts';
import { RemoteOwner } from '../dev/testing/production/remote-owner.ts';
import { sendRequest } from '../dev/testing/test-owner.ts';
import {
  MAX_IMPORT_BATCH_SIZE,
  onboardingResponseSchema,
  xeroAccountsResponseSchema,
  type Invoice,
} from '@trade-service/domain';
import { buildClientInput, buildContent, buildItem } from '@trade-service/domain/testing';

const INVOICE_COUNT = 100;
const LINE_COUNT = 100;
const IMPORT_BATCH_COUNT = 20;
/** A business that had to wait for the bulk work would finish one edit, after it. */
const MIN_EDIT_COUNT = 5;

const deployment = await createDeployment();
const port = await findFreePort();
const publicUrl = `http://127.0.0.1:${port}`;
const { xero, close: closeXero } = await startFakeXero(publicUrl, systemClock);
const server = await deployment.startProcess({
  port,
  environment: {
    ...MONITORED_ENVIRONMENT,
    PUBLIC_URL: publicUrl,
    XERO_CLIENT_ID: FAKE_XERO_CREDENTIALS.clientId,
    XERO_CLIENT_SECRET: FAKE_XERO_CREDENTIALS.clientSecret,
    XERO_LOGIN_URL: xero.url,
    XERO_IDENTITY_URL: xero.url,
    XERO_API_URL: xero.url,
  },
});
const busyOwner = await RemoteOwner.create(deployment.issuer, [server.url]);
const otherOwner = await RemoteOwner.create(deployment.issuer, [server.url]);
const editDurationsByWork: Record<string, object> = {};

afterAll(async () => {
  console.table(editDurationsByWork);
  await deployment.close();
  await closeXero();
});

/** Has the other business push and pull edits until `work` settles, and returns how many it finished. */
async function countEditsDuring(workName: string, work: Promise<unknown>): Promise<number> {
  const durationsMs: number[] = [];
  const workStartMs = performance.now();
  let isFinished = false;
  async function editRepeatedly(): Promise<void> {
    while (!isFinished) {
      const startMs = performance.now();
      await otherOwner.createClient();
      await otherOwner.phone.sync();
      durationsMs.push(performance.now() - startMs);
    }
  }
  await Promise.all([editRepeatedly(), work.finally(() => (isFinished = true))]);
  editDurationsByWork[workName] = {
    ...summarizeDurations(durationsMs),
    workMs: Math.round(performance.now() - workStartMs),
  };
  return durationsMs.length;
}

async function readSuccess(request: Promise<Response>): Promise<ArrayBuffer> {
  const response = await request;
  if (!response.ok) throw new Error(`${response.url} returned ${response.status}: ${await response.text()}`);
  return response.arrayBuffer();
}

async function createLongInvoices({ phone }: RemoteOwner): Promise<Invoice[]> {
  const client = buildClientInput();
  await phone.mutate('createClient', client);
  const items = range(LINE_COUNT).map((index) => buildItem({ description: `Visit ${index + 1}` }));
  const invoiceIds = range(INVOICE_COUNT).map(() => randomUUID());
  for (const invoiceId of invoiceIds) {
    const content = buildContent(client.clientId, { items });
    await phone.mutate('createInvoice', { ...content, invoiceId, jobId: null, dueDate: null });
  }
  await phone.sync();
  return Promise.all(invoiceIds.map((invoiceId) => phone.store.get('invoices', invoiceId)));
}

async function connectXero(owner: RemoteOwner, organisationId: string): Promise<void> {
  const { url } = onboardingResponseSchema.parse(await (await owner.post('/api/xero/connect')).json());
  await readSuccess(fetch(url, { method: 'POST', body: new URLSearchParams({ choice: organisationId }) }));
  const accountsResponse = await owner.post('/api/xero/accounts', { organisationId });
  const { suggestedSettings } = xeroAccountsResponseSchema.parse(await accountsResponse.json());
  await readSuccess(owner.post('/api/xero/setup', { organisationId, settings: suggestedSettings }));
}

function buildImportBatch(): object {
  const clients = range(MAX_IMPORT_BATCH_SIZE).map((index) => ({
    ...buildClientInput({ name: `Client ${index}` }),
    addresses: [`${index} Kent St, Newtown NSW 2042`],
  }));
  return { clients };
}

// Each test adds to the busy business, so the later ones have more to do.

test('a business syncs while the server is idle', async () => {
  expect(await countEditsDuring('None', setTimeout(5000))).toBeGreaterThan(MIN_EDIT_COUNT);
});

test('a business syncs while another sends 100 long invoices at once', async () => {
  const invoices = await createLongInvoices(busyOwner);

  const sends = Promise.all(invoices.map((invoice) => readSuccess(busyOwner.sendInvoice(invoice))));

  expect(await countEditsDuring('Billing', sends)).toBeGreaterThan(MIN_EDIT_COUNT);
  expect(deployment.inbox.messages).toHaveLength(INVOICE_COUNT);
});

test('a business syncs while another makes its first sync with Xero', async () => {
  const organisation = xero.addOrganisation('Harbour Plumbing Pty Ltd');

  const sync = connectXero(busyOwner, organisation.id).then(() => readSuccess(busyOwner.post('/api/xero/sync')));

  expect(await countEditsDuring('Xero', sync)).toBeGreaterThan(MIN_EDIT_COUNT);
  expect(organisation.invoices).toHaveLength(INVOICE_COUNT);
});

test('a business syncs while another imports 20,000 clients at once', async () => {
  const batches = range(IMPORT_BATCH_COUNT).map(buildImportBatch);

  const imports = Promise.all(batches.map((batch) => readSuccess(busyOwner.post('/api/clients/import', batch))));

  expect(await countEditsDuring('Import', imports)).toBeGreaterThan(MIN_EDIT_COUNT);
});

test('a business syncs while another runs 5 exports that render every PDF', async () => {
  await rm(deployment.environment.STORAGE_DIRECTORY, { recursive: true });
  await mkdir(deployment.environment.STORAGE_DIRECTORY);
  const url = `${server.url}/api/exports/archive?scope=everything`;

  const downloads = range(5).map(() =>
    readSuccess(sendRequest(url, { method: 'GET', token: busyOwner.session.token })),
  );

  expect(await countEditsDuring('Export', Promise.all(downloads))).toBeGreaterThan(MIN_EDIT_COUNT);
});

test('the server logs no warning or error', () => {
  expect(listWarningsAndErrors(server)).toEqual([]);
});
