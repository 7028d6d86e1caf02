import { randomUUID } from 'node:crypto';
import { addMinutes, hasUnpublishedChanges } from '@trade-service/domain';
import sharp from 'sharp';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import {
  getWebsite,
  publishSite,
  requestPreviewUrl,
  requestPublish,
  uploadPhoto,
  writeDraft,
} from '../../../../../dev/testing/test-website.ts';

const fetchText = async (url: string) => (await fetch(url)).text();

test('visitors see the published text, not a later draft', async ({ owner }) => {
  const url = await publishSite(owner, { headline: 'Published words' });

  await writeDraft(owner, { headline: 'Draft words' });

  const page = await fetchText(url);
  expect(page).toContain('Published words');
  expect(page).not.toContain('Draft words');
});

test('a website has no unpublished changes once it is published', async ({ owner }) => {
  await publishSite(owner);

  expect(hasUnpublishedChanges(await getWebsite(owner))).toBe(false);
});

test('a new phone number shows without publishing again', async ({ owner }) => {
  const url = await publishSite(owner);

  await owner.push(owner.buildMutation('updateBusiness', { changes: { phone: '0491 570 156' } }));

  expect(await fetchText(url)).toContain('href="tel:+61491570156"');
});

test.for(['', '/sitemap.xml', '/thanks'])(
  'an unpublished website gives a 404 page at "%s"',
  async (path, { owner }) => {
    const url = await publishSite(owner);

    await owner.request('POST', '/api/website/unpublish');

    const response = await fetch(url + path);
    expect([response.status, response.headers.get('content-type')]).toEqual([404, 'text/html; charset=utf-8']);
  },
);

test.for(['nobody', '%00', '%3Cb%3E'])('the unknown slug %s gives a 404 page', async (slug, { server }) => {
  const response = await fetch(`${server.url}/s/${slug}`);

  expect([response.status, await response.text()]).toEqual([404, expect.stringContaining('Page not found')]);
});

test('publishing is refused while a photo has not been uploaded', async ({ owner }) => {
  await writeDraft(owner, { photoFileIds: [randomUUID()] });

  expect(await (await requestPublish(owner)).json()).toMatchObject({ code: 'website_photo_missing' });
});

test.for([
  ['small.webp', { format: 'webp', width: 480, height: 360 }],
  ['large.webp', { format: 'webp', width: 1600, height: 1200 }],
  ['social.jpg', { format: 'jpeg', width: 1200, height: 630 }],
] as const)('a published photo is served as %s', async ([variant, expected], { owner }) => {
  const fileId = await uploadPhoto(owner);
  const url = await publishSite(owner, { photoFileIds: [fileId] });

  const response = await fetch(`${url}/photos/${fileId}/${variant}`);

  expect(await sharp(await response.bytes()).metadata()).toMatchObject(expected);
});

test('a photo that is only in the draft is not served', async ({ owner }) => {
  const url = await publishSite(owner);
  const fileId = await uploadPhoto(owner);
  await writeDraft(owner, { photoFileIds: [fileId] });

  expect((await fetch(`${url}/photos/${fileId}/small.webp`)).status).toBe(404);
});

test('a photo is no longer served after a version without it is published', async ({ owner }) => {
  const fileId = await uploadPhoto(owner);
  await publishSite(owner, { photoFileIds: [fileId] });

  const url = await publishSite(owner, { photoFileIds: [] });

  expect((await fetch(`${url}/photos/${fileId}/small.webp`)).status).toBe(404);
});

test("another business's photo cannot be published", async ({ owner, otherOwner }) => {
  await writeDraft(otherOwner, { photoFileIds: [await uploadPhoto(owner)] });

  expect(await (await requestPublish(otherOwner)).json()).toMatchObject({ code: 'website_photo_missing' });
});

test('a preview shows the draft and its photos', async ({ owner }) => {
  await publishSite(owner);
  const fileId = await uploadPhoto(owner);
  await writeDraft(owner, { headline: 'Draft words', photoFileIds: [fileId] });

  const url = await requestPreviewUrl(owner);

  expect(await fetchText(url)).toContain('Draft words');
  expect((await fetch(`${url}/photos/${fileId}/small.webp`)).status).toBe(200);
});

test('a preview is neither indexed nor stored', async ({ owner }) => {
  await writeDraft(owner);

  const { headers } = await fetch(await requestPreviewUrl(owner));

  expect([headers.get('x-robots-tag'), headers.get('cache-control')]).toEqual(['noindex, nofollow', 'no-store']);
});

test('a preview expires after an hour', async ({ server, owner }) => {
  await writeDraft(owner);
  const url = await requestPreviewUrl(owner);

  server.time.now = addMinutes(server.time.now, 60);

  const response = await fetch(url);
  expect([response.status, await response.text()]).toEqual([404, expect.stringContaining('This preview has expired')]);
});
