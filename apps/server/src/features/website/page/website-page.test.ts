import { randomBytes } from 'node:crypto';
import { websiteContentSchema, websiteLimits, getStarterContent } from '@trade-service/domain';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../../../../dev/testing/server-test.ts';
import { publishSite, uploadPhoto } from '../../../../../../dev/testing/test-website.ts';

const MARKUP = '"></script><img src=x><!--';

const fetchText = async (url: string) => (await fetch(url)).text();

function parseStructuredData(page: string): unknown[] {
  const scripts = page.matchAll(/<script type="application\/ld\+json">(.*?)<\/script>/g);
  return Array.from(scripts, ([, json = '']): unknown => JSON.parse(json));
}

const markupContent = {
  headline: MARKUP,
  tagline: MARKUP,
  about: MARKUP,
  services: [MARKUP],
  areas: [MARKUP],
  faqs: [{ question: MARKUP, answer: MARKUP }],
  isAddressShown: true,
};

test('the page shows the phone link, the ABN and the licence', async ({ owner }) => {
  await owner.push(owner.buildMutation('updateBusiness', { changes: { licence: '123456C' } }));

  const page = await fetchText(await publishSite(owner));

  expect(page).toContain('href="tel:+61491570006"');
  expect(page).toContain('ABN 51 824 753 556 · Lic. 123456C');
});

test('the page can be indexed', async ({ owner }) => {
  const response = await fetch(await publishSite(owner));

  expect(response.headers.get('x-robots-tag')).toBeNull();
  expect(await response.text()).not.toContain('noindex');
});

test('the page has a title, a description, a canonical address and a social image', async ({ owner }) => {
  const fileId = await uploadPhoto(owner);
  const url = await publishSite(owner, {
    tagline: 'Good plumbing.',
    areas: ['Newtown', 'Glebe'],
    photoFileIds: [fileId],
  });

  const page = await fetchText(url);

  expect(page).toContain('<title>Harbour Plumbing · Plumbing in Newtown</title>');
  expect(page).toContain('<meta name="description" content="Good plumbing. Servicing Newtown and Glebe." />');
  expect(page).toContain(`<link rel="canonical" href="${url}" />`);
  expect(page).toContain(`<meta property="og:image" content="${url}/photos/${fileId}/social.jpg" />`);
});

test('the structured data describes the business and its questions', async ({ owner }) => {
  const url = await publishSite(owner, { areas: ['Glebe'], faqs: [{ question: 'Why?', answer: 'Because.' }] });

  expect(parseStructuredData(await fetchText(url))).toMatchObject([
    { '@type': 'LocalBusiness', name: 'Harbour Plumbing', telephone: '+61491570006', url, areaServed: ['Glebe'] },
    { '@type': 'FAQPage', mainEntity: [{ '@type': 'Question', name: 'Why?', acceptedAnswer: { text: 'Because.' } }] },
  ]);
});

test.for(['', '/thanks'])('markup in any field stays text on the page at "%s"', async (path, { owner }) => {
  await owner.push(
    owner.buildMutation('updateBusiness', { changes: { name: MARKUP, licence: MARKUP, address: MARKUP } }),
  );
  const url = await publishSite(owner, {
    ...markupContent,
    photoFileIds: [await uploadPhoto(owner), await uploadPhoto(owner)],
  });

  const page = await fetchText(url + path);

  expect(page).toContain('&#34;&#62;&#60;/script&#62;');
  expect(page).not.toContain('<img src=x');
});

test('markup in any field stays text in the structured data', async ({ owner }) => {
  await owner.push(owner.buildMutation('updateBusiness', { changes: { name: MARKUP } }));

  expect(parseStructuredData(await fetchText(await publishSite(owner, markupContent)))).toMatchObject([
    { name: MARKUP, slogan: MARKUP, areaServed: [MARKUP] },
    { mainEntity: [{ name: MARKUP, acceptedAnswer: { text: MARKUP } }] },
  ]);
});

test.for([true, false])(
  'the address is on the page only if isAddressShown is true: %s',
  async (isAddressShown, { owner }) => {
    await owner.push(owner.buildMutation('updateBusiness', { changes: { address: '1 Home St' } }));

    const page = await fetchText(await publishSite(owner, { isAddressShown }));

    expect(page.includes('1 Home St')).toBe(isAddressShown);
  },
);

test('the page has no form when the contact form is off', async ({ owner }) => {
  const page = await fetchText(await publishSite(owner, { hasContactForm: false }));

  expect(page).not.toMatch(/<form|Request a quote/);
});

test('an empty section is left out, with its link', async ({ owner }) => {
  const page = await fetchText(await publishSite(owner, { about: '', services: [], faqs: [] }));

  expect(Array.from(page.matchAll(/<section id="(\w+)"/g), ([, id]) => id)).toEqual(['contact']);
  expect(page).not.toContain('href="#services"');
});

test('robots.txt leads to a sitemap of the published websites', async ({ server, owner, otherOwner }) => {
  const url = await publishSite(owner);
  const unpublishedUrl = await publishSite(otherOwner);
  await otherOwner.request('POST', '/api/website/unpublish');

  const sitemapUrl = /^Sitemap: (.+)$/m.exec(await fetchText(`${server.url}/robots.txt`))?.[1];

  const sitemap = await fetchText(String(sitemapUrl));
  expect(sitemap).toContain(`<loc>${url}</loc>`);
  expect(sitemap).not.toContain(`<loc>${unpublishedUrl}</loc>`);
});

test('a page with every field full of random text is at most 30 KB as sent', async ({ server, owner }) => {
  const createText = (length: number) => randomBytes(length).toString('base64url').toLowerCase().slice(0, length);
  const content = websiteContentSchema.parse({
    ...getStarterContent('plumbing'),
    headline: createText(90),
    tagline: createText(200),
    about: createText(3000),
    services: range(websiteLimits.serviceCount).map(() => createText(60)),
    areas: range(websiteLimits.areaCount).map(() => createText(40)),
    faqs: range(websiteLimits.faqCount).map(() => ({ question: createText(150), answer: createText(1000) })),
    photoFileIds: await Promise.all(range(websiteLimits.photoCount).map(() => uploadPhoto(owner))),
  });
  const { pathname } = new URL(await publishSite(owner, content));

  const response = await server.app.inject({ url: pathname, headers: { 'accept-encoding': 'gzip' } });

  expect(response.headers['content-encoding']).toBe('gzip');
  expect(response.rawPayload.length).toBeLessThanOrEqual(30_000);
});
