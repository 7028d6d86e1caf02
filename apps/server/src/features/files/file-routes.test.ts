import { randomUUID } from 'node:crypto';
import { addMinutes, MINUTES_PER_DAY } from '@trade-service/domain';
import sharp from 'sharp';
import { expect } from 'vitest';
import { buildImage } from '../../../../../dev/testing/build-image.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';
import { consumeUploadBytes } from './upload-limits.ts';

const path = `/api/files/${randomUUID()}`;

async function downloadMetadata(owner: TestOwner): Promise<object> {
  const { width, height, exif } = await sharp(await (await owner.request('GET', path)).arrayBuffer()).metadata();
  return { width, height, hasExif: exif !== undefined };
}

test('an upload is stored upright, within 1600 px and without metadata', async ({ owner }) => {
  await owner.request('PUT', path, await buildImage(3200, 1600).withMetadata({ orientation: 6 }).jpeg().toBuffer());

  expect(await downloadMetadata(owner)).toEqual({ width: 800, height: 1600, hasExif: false });
});

test('a thumbnail has a shorter edge of 288 px', async ({ owner }) => {
  await owner.request('PUT', path, await buildImage(1600, 1200).jpeg().toBuffer());

  const response = await owner.request('GET', `${path}?size=thumbnail`);

  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
    format: 'webp',
    width: 384,
    height: 288,
  });
});

test("another business's thumbnail is not found", async ({ owner, otherOwner }) => {
  await owner.request('PUT', path, await buildImage().jpeg().toBuffer());

  expect((await otherOwner.request('GET', `${path}?size=thumbnail`)).status).toBe(404);
});

test('a repeated upload succeeds and keeps the first file', async ({ owner }) => {
  await owner.request('PUT', path, await buildImage(10, 10).webp().toBuffer());

  const response = await owner.request('PUT', path, await buildImage(20, 20).png().toBuffer());

  expect(response.status).toBe(200);
  expect(await downloadMetadata(owner)).toMatchObject({ width: 10 });
});

test("an upload under another business's file id leaves that file alone", async ({ owner, otherOwner }) => {
  await owner.request('PUT', path, await buildImage(10, 10).png().toBuffer());

  await otherOwner.request('PUT', path, await buildImage(20, 20).png().toBuffer());

  expect(await downloadMetadata(owner)).toMatchObject({ width: 10 });
});

test.for([
  {
    name: 'SVG',
    build: () => Promise.resolve(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')),
  },
  { name: 'text', build: () => Promise.resolve(Buffer.from('not an image')) },
  { name: 'a truncated JPEG', build: async () => (await buildImage(800, 800).jpeg().toBuffer()).subarray(0, 1000) },
  { name: 'over 50 megapixels', build: () => buildImage(7100, 7100).png().toBuffer() },
])('an upload that is $name is refused', async ({ build }, { owner }) => {
  const response = await owner.request('PUT', path, await build());

  expect(await response.json()).toMatchObject({ code: 'invalid_image' });
});

test('an upload over 10 MB is refused', async ({ server, owner }) => {
  const headers = { authorization: `Bearer ${owner.session.token}`, 'content-type': 'application/octet-stream' };

  const response = await server.app.inject({ method: 'PUT', url: path, headers, payload: Buffer.alloc(10_000_001) });

  expect(response.statusCode).toBe(413);
});

test("an upload past the day's bytes is refused, and stored a day later", async ({ server, owner }) => {
  const image = await buildImage().png().toBuffer();
  await consumeUploadBytes(server.dependencies, owner.businessId, 1_000_000_000);

  const refusal = await owner.request('PUT', path, image);
  server.time.now = addMinutes(server.time.now, MINUTES_PER_DAY);
  const retry = await owner.request('PUT', path, image);

  expect([refusal.status, retry.status]).toEqual([429, 200]);
});

test("the day's last kilobyte can be used, and another business has its own", async ({ server, owner, otherOwner }) => {
  const image = await buildImage().png().toBuffer();
  await consumeUploadBytes(server.dependencies, owner.businessId, 999_999_000);

  const responses = [await owner.request('PUT', path, image), await otherOwner.request('PUT', path, image)];

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});
