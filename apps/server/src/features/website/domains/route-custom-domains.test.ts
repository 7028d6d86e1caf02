import { insertIssuedInvoice } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test, type TestServer } from '../../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../../dev/testing/test-owner.ts';
import {
  connectDomain,
  createDomainName,
  publishSite,
  uploadPhoto,
} from '../../../../../../dev/testing/test-website.ts';

// `fetch` cannot set Host, so these requests are injected.
const requestPage = ({ app }: TestServer, host: string, url = '/') => app.inject({ url, headers: { host } });

async function publishOnDomain(owner: TestOwner) {
  await publishSite(owner, { headline: 'On my own domain' });
  return connectDomain(owner);
}

const requestCertificate = async ({ url }: TestServer, domain: string) =>
  (await fetch(`${url}/tls/permission?domain=${domain}`)).status;

test('a verified domain serves its website, whatever the case, port or trailing dot', async ({ server, owner }) => {
  const domain = await publishOnDomain(owner);

  const response = await requestPage(server, `${domain.toUpperCase()}.:443`);

  expect([response.statusCode, response.body]).toEqual([200, expect.stringContaining('On my own domain')]);
});

test('a verified domain serves the photos and the font of its page', async ({ server, owner }) => {
  const fileId = await uploadPhoto(owner);
  await publishSite(owner, { photoFileIds: [fileId] });
  const domain = await connectDomain(owner);

  const paths = [`/photos/${fileId}/medium.webp`, '/fonts/inter-latin.woff2'];
  const responses = await Promise.all(paths.map((path) => requestPage(server, domain, path)));

  expect(responses.map(({ headers }) => headers['content-type'])).toEqual(['image/webp', 'font/woff2']);
});

test("a verified domain's robots.txt and sitemap name only itself", async ({ server, owner }) => {
  const domain = await publishOnDomain(owner);

  expect((await requestPage(server, domain, '/robots.txt')).body).toContain(`Sitemap: https://${domain}/sitemap.xml`);
  expect((await requestPage(server, domain, '/sitemap.xml')).body.match(/<loc>.*?<\/loc>/g)).toEqual([
    `<loc>https://${domain}/</loc>`,
  ]);
});

test('the default address names the custom domain as canonical', async ({ owner }) => {
  const url = await publishSite(owner);
  const domain = await connectDomain(owner);

  expect(await (await fetch(url)).text()).toContain(`<link rel="canonical" href="https://${domain}/" />`);
});

test('a verified domain takes enquiries', async ({ server, owner }) => {
  const headers = { host: await publishOnDomain(owner), 'content-type': 'application/x-www-form-urlencoded' };

  const response = await server.app.inject({
    method: 'POST',
    url: '/',
    headers,
    payload: 'name=Tess&email=tess@example.com',
  });

  expect(response.headers.location).toBe('/thanks');
  expect((await owner.getAllRows()).leads).toMatchObject([{ name: 'Tess', source: 'website' }]);
});

test('a verified domain serves nothing else', async ({ server, owner, otherOwner }) => {
  const domain = await publishOnDomain(owner);
  const { publicToken } = await owner.write(insertIssuedInvoice);
  const paths = [
    new URL(await publishSite(otherOwner)).pathname,
    `/i/${publicToken}`,
    `/api/files/${await uploadPhoto(owner)}`,
    `/tls/permission?domain=${domain}`,
    '/openapi.json',
    '/health',
  ];

  const getStatuses = (host: string) =>
    Promise.all(
      paths.map(async (url) => {
        const headers = { host, authorization: `Bearer ${owner.session.token}` };
        return (await server.app.inject({ url, headers })).statusCode;
      }),
    );

  expect(await getStatuses(new URL(server.url).host)).toEqual(paths.map(() => 200));
  expect(await getStatuses(domain)).toEqual(paths.map(() => 404));
});

test('a verified domain gives a 404 page while its website is unpublished', async ({ server, owner }) => {
  const domain = await publishOnDomain(owner);
  await owner.request('POST', '/api/website/unpublish');

  const response = await requestPage(server, domain);

  expect([response.statusCode, response.body]).toEqual([404, expect.stringContaining('Page not found')]);
});

test('an unverified domain does not serve the website', async ({ server, owner }) => {
  const domain = createDomainName();
  await publishSite(owner);
  await owner.request('POST', '/api/website/domain', { domain });

  expect((await requestPage(server, domain)).statusCode).toBe(404);
});

test.for(['10.0.0.5:3000', '[::1]:3000', 'localhost', 'app.svc.cluster.local', 'unknown.example.com'])(
  'the health check answers under the host %s',
  async (host, { server }) => {
    expect((await requestPage(server, host, '/health')).statusCode).toBe(200);
  },
);

test('a certificate is permitted for a verified domain', async ({ server, owner }) => {
  expect(await requestCertificate(server, await publishOnDomain(owner))).toBe(200);
});

test('a certificate is refused for a claimed domain that is not verified', async ({ server, owner }) => {
  const domain = createDomainName();
  await publishSite(owner);
  await owner.request('POST', '/api/website/domain', { domain });

  expect(await requestCertificate(server, domain)).toBe(404);
});

test('a certificate is refused after the domain is removed', async ({ server, owner }) => {
  const domain = await publishOnDomain(owner);

  await owner.request('POST', '/api/website/domain/remove');

  expect(await requestCertificate(server, domain)).toBe(404);
});
