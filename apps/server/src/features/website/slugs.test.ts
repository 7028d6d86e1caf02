import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../dev/testing/test-owner.ts';
import { getWebsite, publishSite } from '../../../../../dev/testing/test-website.ts';

const renameBusiness = (owner: TestOwner, name: string) =>
  owner.push(owner.buildMutation('updateBusiness', { changes: { name } }));

const requestSlug = (owner: TestOwner, requestedSlug: string) =>
  owner.request('POST', '/api/website/slug', { requestedSlug });

const getSlug = async (owner: TestOwner) => String((await getWebsite(owner)).slug);

test('an address typed with capitals and a trailing slash reaches the website', async ({ server, owner }) => {
  await renameBusiness(owner, 'Typed Address');
  const url = await publishSite(owner);

  const response = await fetch(`${server.url}/s/Typed-Address/`);

  expect([response.status, response.url]).toEqual([200, url]);
});

test('the address stays the same after renaming the business and unpublishing', async ({ owner }) => {
  const url = await publishSite(owner);
  await renameBusiness(owner, 'Another Name');
  await owner.request('POST', '/api/website/unpublish');

  expect(await publishSite(owner)).toBe(url);
});

test('two businesses with one name that publish at once get different slugs', async ({ server, owner, otherOwner }) => {
  await Promise.all([renameBusiness(owner, 'Twin Taps'), renameBusiness(otherOwner, 'Twin Taps')]);

  const urls = await Promise.all([publishSite(owner), publishSite(otherOwner)]);

  expect(urls.sort()).toEqual([`${server.url}/s/twin-taps`, `${server.url}/s/twin-taps-2`]);
});

test('a changed slug serves the website without publishing again', async ({ server, owner }) => {
  await publishSite(owner);

  await requestSlug(owner, 'Bay Drains');

  const url = `${server.url}/s/bay-drains`;
  expect(await (await fetch(url)).text()).toContain(`<link rel="canonical" href="${url}" />`);
});

test('an earlier slug redirects to the current one, with its query', async ({ owner }) => {
  const earlierUrl = await publishSite(owner);
  await requestSlug(owner, 'redirect-target');

  const { status, headers } = await fetch(`${earlierUrl}?utm_source=van`, { redirect: 'manual' });

  expect([status, headers.get('location')]).toEqual([301, '/s/redirect-target?utm_source=van']);
});

test('a redirect is not stored, since the owner can return to the earlier slug', async ({ owner }) => {
  const earlierUrl = await publishSite(owner);
  await requestSlug(owner, 'temporary-name');

  const { headers } = await fetch(earlierUrl, { redirect: 'manual' });

  expect(headers.get('cache-control')).toBe('no-store');
});

test('an enquiry that is posted to an earlier slug creates a lead', async ({ owner }) => {
  const earlierUrl = await publishSite(owner);
  await requestSlug(owner, 'moved-form');

  await fetch(earlierUrl, { method: 'POST', body: new URLSearchParams({ name: 'Tess', email: 'tess@example.com' }) });

  expect((await owner.getAllRows()).leads).toMatchObject([{ name: 'Tess' }]);
});

test('a business can return to its earlier slug', async ({ owner }) => {
  await publishSite(owner);
  const firstSlug = await getSlug(owner);
  await requestSlug(owner, 'second-choice');

  await requestSlug(owner, firstSlug);

  expect(await getSlug(owner)).toBe(firstSlug);
});

test("another business's current slug is refused", async ({ owner, otherOwner }) => {
  await Promise.all([publishSite(owner), publishSite(otherOwner)]);

  const response = await requestSlug(otherOwner, await getSlug(owner));

  expect(await response.json()).toMatchObject({ code: 'slug_taken' });
});

test("another business's earlier slug is refused", async ({ owner, otherOwner }) => {
  await Promise.all([publishSite(owner), publishSite(otherOwner)]);
  const earlierSlug = await getSlug(owner);
  await requestSlug(owner, 'moved-away');

  const response = await requestSlug(otherOwner, earlierSlug);

  expect(await response.json()).toMatchObject({ code: 'slug_taken' });
});

test('an eleventh slug is refused', async ({ owner }) => {
  await publishSite(owner);
  for (const index of range(2, 11)) await requestSlug(owner, `choice-${index}`);

  const response = await requestSlug(owner, 'choice-11');

  expect(await response.json()).toMatchObject({ code: 'slug_limit_reached' });
  expect(await getSlug(owner)).toBe('choice-10');
});
