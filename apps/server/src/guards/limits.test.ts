import { randomUUID } from 'node:crypto';
import { countJsonBytes, type DocumentContent } from '@trade-service/domain';
import { buildClientInput, buildContent, buildItem } from '@trade-service/domain/testing';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { buildImage } from '../../../../dev/testing/build-image.ts';
import { test } from '../../../../dev/testing/limits/capped-server-test.ts';
import { buildPushedMutation, type RawRequestOwner } from '../../../../dev/testing/limits/raw-request-owner.ts';

// The limits that take thousands of requests or a large file to reach are in soak/limits.soak.ts.

const PULL_REQUEST = JSON.stringify({ cursor: null, pendingMutationIds: [] });

async function pushInvoice(owner: RawRequestOwner, content: Partial<DocumentContent>): Promise<string> {
  const client = buildClientInput();
  await owner.push('createClient', client);
  return owner.push('createInvoice', buildInvoiceInput(client.clientId, content));
}

function buildInvoiceInput(clientId: string, content: Partial<DocumentContent>): object {
  return { ...buildContent(clientId, content), invoiceId: randomUUID(), jobId: null, dueDate: null };
}

const buildFreeItem = (unitPriceCents: number, qty = 1) => buildItem({ unitPriceCents, qty, gstCode: 'FREE' });

test.for([
  {
    name: 'an amount of $10,000,000',
    build: (excess: number) => ({ items: [buildFreeItem(1_000_000_000 + excess, 0.5)] }),
    refusal: "An amount can't be more than $10,000,000",
  },
  {
    name: 'a line of $10,000,000',
    build: (excess: number) => ({ items: [buildFreeItem(500_000_000 + excess, 2), buildFreeItem(-100)] }),
    refusal: "A line can't come to more than $10,000,000",
  },
  {
    name: 'a total of $10,000,000',
    build: (excess: number) => ({ items: [buildFreeItem(500_000_000), buildFreeItem(500_000_000 + excess)] }),
    refusal: 'total_too_large',
  },
  {
    name: '500 lines',
    build: (excess: number) => ({ items: range(500 + excess).map(() => buildItem()) }),
    refusal: 'up to 500 items',
  },
  {
    name: '10,000 characters',
    build: (excess: number) => ({ notes: 'a'.repeat(10_000 + excess) }),
    refusal: '10,000 characters',
  },
  {
    name: 'a record of 1 MB',
    build(excess: number) {
      const items = range(98).map(() => buildItem({ description: 'a'.repeat(10_000) }));
      const byteCount = countJsonBytes(buildInvoiceInput(randomUUID(), { items }));
      return { items, notes: 'a'.repeat(1_000_000 + excess - byteCount) };
    },
    refusal: 'at most 1000000',
  },
])('$name is the most that an invoice takes', async ({ build, refusal }, { owner }) => {
  const outcomes = [await pushInvoice(owner, build(0)), await pushInvoice(owner, build(1))];

  expect(outcomes).toEqual(['accepted', expect.stringContaining(refusal)]);
});

test('a push takes 100 mutations and no more', async ({ owner }) => {
  const pushMutations = (count: number): Promise<string> =>
    owner.post('/api/sync/push', { mutations: range(count).map(() => buildPushedMutation('updateBusiness', {})) });

  expect([await pushMutations(100), await pushMutations(101)]).toEqual(['accepted', expect.stringContaining('100')]);
});

test('a JSON request takes 2 MB and no more', async ({ owner }) => {
  const outcomes = [
    await owner.postJsonText('/api/sync/pull', PULL_REQUEST.padEnd(2_000_000)),
    await owner.sendHeadersOnly('POST /api/sync/pull', 'application/json', 2_000_001),
  ];

  expect(outcomes).toEqual(['accepted', 'too_large: The body has more than 2000000 bytes']);
});

test('an upload takes 10 MB and no more', async ({ owner }) => {
  const outcomes = [
    await owner.upload(Buffer.concat([await buildImage().jpeg().toBuffer()], 10_000_000)),
    await owner.sendHeadersOnly(`PUT /api/files/${randomUUID()}`, 'application/octet-stream', 10_000_001),
  ];

  expect(outcomes).toEqual(['accepted', 'too_large: The body has more than 10000000 bytes']);
});

test('JSON nested 500,000 levels deep is refused', async ({ owner }) => {
  const request = JSON.stringify({ mutations: [buildPushedMutation('updateBusiness', 'nested')] });

  const outcome = await owner.postJsonText(
    '/api/sync/push',
    request.replace('"nested"', '['.repeat(500_000) + ']'.repeat(500_000)),
  );

  expect(outcome).toBe('invalid_input: The body is nested more than 32 levels deep');
});

test('2 MB of invalid values are refused without an issue for each', async ({ owner }) => {
  const outcome = await owner.post('/api/sync/pull', {
    cursor: null,
    pendingMutationIds: range(660_000).map(() => ''),
  });

  expect(outcome).toBe('invalid_input: The body has more than 200000 values');
});

test('the refusal of many invalid values is short', async ({ owner }) => {
  const outcome = await owner.post('/api/sync/pull', { cursor: null, pendingMutationIds: range(5000).map(() => '') });

  expect(outcome).toMatch(/^invalid_input: .{1000}$/);
});

test('a NUL character is left out, and the rest of the text is saved', async ({ owner }) => {
  const client = buildClientInput({ name: 'Pri\0ya', notes: 'a\0b' });

  await owner.push('createClient', client);

  await owner.remote.phone.sync();
  expect(await owner.remote.phone.store.get('clients', client.clientId)).toMatchObject({ name: 'Priya', notes: 'ab' });
});

test.for([
  { name: 'HTML', build: () => Promise.resolve(Buffer.from('<html><script></script></html>')) },
  { name: 'a GIF', build: () => buildImage().gif().toBuffer() },
  { name: 'a TIFF', build: () => buildImage().tiff().toBuffer() },
  { name: "text after a JPEG's signature", build: () => Promise.resolve(Buffer.from('\xff\xd8\xff text', 'latin1')) },
])('$name is refused as an image', async ({ build }, { owner }) => {
  expect(await owner.upload(await build())).toMatch(/^invalid_image/);
});

test('an image sent as a CSV gives a problem and no clients', async ({ owner }) => {
  const response = await owner.remote.post('/api/clients/import-preview', await buildImage().png().toBuffer());

  expect(await response.json()).toMatchObject({ newClients: [], problems: [{ rowNumber: null, isSkipped: true }] });
});

test('a small JPEG that declares 3,600 megapixels is refused', async ({ owner }) => {
  const image = await buildImage().jpeg().toBuffer();
  // The frame header has its marker, a length and a precision, and then the height and the width.
  const heightOffset = image.indexOf('ffc0', 0, 'hex') + 5;
  image.writeUInt16BE(60_000, heightOffset);
  image.writeUInt16BE(60_000, heightOffset + 2);

  expect(await owner.upload(image)).toContain('3600000000 pixels; expected at most 50000000');
});
