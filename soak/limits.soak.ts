import { randomUUID } from 'node:crypto';
import { chunk, countBy, range } from 'es-toolkit';
import { expect } from 'vitest';
import { findBusiness } from '../apps/mobile/src/database/find-business.ts';
import { buildImage } from '../dev/testing/build-image.ts';
import { test } from '../dev/testing/limits/capped-server-test.ts';
import type { RawRequestOwner } from '../dev/testing/limits/raw-request-owner.ts';
import {
  buildOneOffSchedule,
  csvPreviewSchema,
  getOneOffVisitId,
  getStarterContent,
  getWebsiteId,
  hashContent,
  hashDraftContent,
  type CsvPreview,
} from '@trade-service/domain';
import { buildClientInput, buildContent, buildItem } from '@trade-service/domain/testing';

test('an image takes 50 megapixels and no more', async ({ owner }) => {
  const uploadImage = async (width: number): Promise<string> =>
    owner.upload(await buildImage(width, 5000).jpeg().toBuffer());

  expect([await uploadImage(10_000), await uploadImage(10_001)]).toEqual([
    'accepted',
    expect.stringContaining('50000000'),
  ]);
});

test.for([
  { format: 'PNG', build: () => buildImage(10_000, 5000).ensureAlpha().png({ progressive: true }) },
  { format: 'JPEG', build: () => buildImage(10_000, 5000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }) },
])('eight interlaced $format images of 50 megapixels at once are all stored', async ({ build }, { owner }) => {
  const image = await build().toBuffer();

  const outcomes = await Promise.all(range(8).map(() => owner.upload(image)));

  expect(outcomes).toEqual(range(8).map(() => 'accepted'));
});

test('an interlaced image that would decode to 300 MB is refused', async ({ owner }) => {
  const image = await buildImage(10_000, 5000).toColourspace('rgb16').png({ progressive: true }).toBuffer();

  expect(await owner.upload(image)).toContain('300000000 bytes once decoded');
});

test('a business uploads 2,000 images a day and no more', async ({ owner }) => {
  const image = await buildImage(8, 8).png().toBuffer();

  const outcomes = await repeatRequest(2001, () => owner.upload(image));

  expect(outcomes).toEqual({ accepted: 2000, upload_limit_reached: 1 });
});

test('a CSV takes 20,000 rows and no more', async ({ owner }) => {
  const [atLimit, overLimit] = [await previewCsv(owner, buildCsv(20_000)), await previewCsv(owner, buildCsv(20_001))];

  expect(atLimit.newClients).toHaveLength(20_000);
  expect(overLimit.problems[0]?.message).toContain('more than 20,000 rows');
});

test('a CSV takes 10 MB and no more', async ({ owner }) => {
  const csv = buildCsv(20_000, 'n'.repeat(470)).padEnd(10_000_000, '\n');

  const preview = await previewCsv(owner, csv);
  const refusal = await owner.sendHeadersOnly(
    'POST /api/clients/import-preview',
    'application/octet-stream',
    10_000_001,
  );

  expect([csv.length, preview.newClients.length]).toEqual([10_000_000, 20_000]);
  expect(refusal).toBe('too_large: The body has more than 10000000 bytes');
});

test.for([
  { name: 'one row of commas', text: `Name,Phone\n${','.repeat(9_999_000)}a` },
  { name: 'a header of commas', text: `Name${',a'.repeat(4_999_000)}\nJo` },
  { name: '20,000 rows of commas', text: `Name\n${`Jo${','.repeat(495)}\n`.repeat(20_000)}` },
  { name: 'one cell', text: `Name,Notes\nJo,${'a'.repeat(9_999_000)}` },
])('10 MB of CSV that is $name gets an answer', async ({ text }, { owner }) => {
  const { newClients, problems } = await previewCsv(owner, text);

  expect(newClients.length + problems.length).toBeGreaterThan(0);
});

test('an invoice of 500 lines and almost 1 MB is sent', async ({ cappedServer, owner }) => {
  const client = buildClientInput();
  const items = range(500).map(() => buildItem({ description: 'Lorem ipsum dolor. '.repeat(97).trim() }));
  const content = buildContent(client.clientId, { items });
  const invoiceId = randomUUID();
  await owner.push('createClient', client);
  await owner.push('createInvoice', { ...content, invoiceId, jobId: null, dueDate: null });
  const destination = { channel: 'email', recipient: 'large@example.com' };

  await owner.post(`/api/invoices/${invoiceId}/send`, {
    deliveryId: randomUUID(),
    destination,
    contentHash: hashContent(content, true),
  });

  expect(cappedServer.deployment.inbox.messages.at(-1)).toMatchObject({ to: destination.recipient, attachments: [{}] });
});

test.for([
  { channel: 'sms', recipient: '+61491570156', limit: 200 },
  { channel: 'email', recipient: 'priya@example.com', limit: 1000 },
])('a business sends $limit messages a day by $channel and no more', async ({ limit, ...destination }, { owner }) => {
  const times = { startAt: '2099-01-01T00:00:00.000Z', endAt: '2099-01-01T01:00:00.000Z' };
  const [client, jobId] = [buildClientInput(), randomUUID()];
  await owner.push('createClient', client);
  await owner.push('createJob', { ...buildContent(client.clientId), jobId, schedule: buildOneOffSchedule(times) });
  const path = `/api/visits/${getOneOffVisitId(jobId)}/booking`;

  const outcomes = await repeatRequest(limit + 1, () =>
    owner.post(path, { ...times, destination, deliveryId: randomUUID() }),
  );

  expect(outcomes).toEqual({ accepted: limit, [`${destination.channel}_limit_reached`]: 1 });
});

test('an address sends 5 enquiries a minute and no more', async ({ cappedServer, owner }) => {
  const siteUrl = cappedServer.url + (await publishWebsite(owner));

  const outcomes = await repeatRequest(6, () => postEnquiry(siteUrl, '198.51.100.1'));

  expect(outcomes).toEqual({ 303: 5, 429: 1 });
});

test('a website takes 200 enquiries a day and no more', async ({ cappedServer, owner }) => {
  const siteUrl = cappedServer.url + (await publishWebsite(owner));

  const outcomes = await repeatRequest(201, (index) => postEnquiry(siteUrl, `203.0.113.${index}`));

  expect(outcomes).toEqual({ 303: 200, 429: 1 });
});

/** Sends `requestCount` requests, 8 at a time, and counts the outcomes by their code. */
async function repeatRequest(
  requestCount: number,
  sendRequest: (index: number) => Promise<string>,
): Promise<Record<string, number>> {
  const outcomes: string[] = [];
  for (const indexes of chunk(range(requestCount), 8)) outcomes.push(...(await Promise.all(indexes.map(sendRequest))));
  return countBy(outcomes, (outcome) => outcome.split(':')[0] ?? '');
}

function buildCsv(rowCount: number, notes = ''): string {
  return ['Name,Notes', ...range(rowCount).map((index) => `Client ${index},${notes}`)].join('\n');
}

async function previewCsv(owner: RawRequestOwner, text: string): Promise<CsvPreview> {
  return csvPreviewSchema.parse(
    await (await owner.remote.post('/api/clients/import-preview', Buffer.from(text))).json(),
  );
}

/** Returns the path of the published website. */
async function publishWebsite({ remote }: RawRequestOwner): Promise<string> {
  const { phone } = remote;
  await phone.mutate('createWebsite', { content: getStarterContent('plumbing') });
  await phone.sync();
  const websiteId = getWebsiteId(String((await findBusiness(phone.account.database.reader))?.id));
  await remote.post('/api/website/publish', {
    contentHash: hashDraftContent(await phone.store.get('websites', websiteId)),
  });
  await phone.sync();
  return `/s/${(await phone.store.get('websites', websiteId)).slug}`;
}

/** `clientAddress` goes in the header that a proxy would set. The request itself goes to loopback. */
async function postEnquiry(siteUrl: string, clientAddress: string): Promise<string> {
  const response = await fetch(siteUrl, {
    method: 'POST',
    headers: { 'x-forwarded-for': clientAddress },
    body: new URLSearchParams({ name: 'Tess Wong', phone: '0491570156', message: randomUUID() }),
    redirect: 'manual',
  });
  await response.arrayBuffer();
  return String(response.status);
}
