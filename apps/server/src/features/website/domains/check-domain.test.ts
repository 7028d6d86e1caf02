import { expect } from 'vitest';
import { test, type TestServer } from '../../../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../../../dev/testing/test-owner.ts';
import {
  addDnsRecords,
  connectDomain,
  createDomainName,
  getWebsite,
  writeDraft,
} from '../../../../../../dev/testing/test-website.ts';
import { enqueueDomainChecks } from './check-domain.ts';

async function claimDomain(owner: TestOwner, domain = createDomainName()) {
  await writeDraft(owner);
  await owner.request('POST', '/api/website/domain', { domain });
  return getWebsite(owner);
}

async function checkDomain(owner: TestOwner) {
  await owner.request('POST', '/api/website/domain/check');
  const { domainVerified, dnsRecords } = await getWebsite(owner);
  return { domainVerified, routing: dnsRecords[0]?.status, ownership: dnsRecords[1]?.status };
}

async function verifyDomain(owner: TestOwner) {
  await writeDraft(owner);
  return connectDomain(owner);
}

function deleteRecords({ dns }: TestServer, domain: string, types = ['A', 'TXT']) {
  dns.records = dns.records.filter(({ hostname, type }) => !(hostname.endsWith(domain) && types.includes(type)));
}

test('a domain with both records is verified', async ({ server, owner }) => {
  addDnsRecords(server.dns, await claimDomain(owner));

  expect(await checkDomain(owner)).toEqual({ domainVerified: true, routing: 'found', ownership: 'found' });
});

test.for([
  ['TXT', { routing: 'found', ownership: 'missing' }],
  ['A', { routing: 'missing', ownership: 'found' }],
] as const)('a domain without its %s record is not verified', async ([type, expected], { server, owner }) => {
  const website = await claimDomain(owner);
  addDnsRecords(server.dns, website);
  deleteRecords(server, String(website.customDomain), [type]);

  expect(await checkDomain(owner)).toEqual({ domainVerified: false, ...expected });
});

test("one business's records do not verify another's claim", async ({ server, owner, otherOwner }) => {
  const website = await claimDomain(owner);
  addDnsRecords(server.dns, website);
  await claimDomain(otherOwner, String(website.customDomain));

  expect(await checkDomain(otherOwner)).toEqual({ domainVerified: false, routing: 'found', ownership: 'mismatch' });
});

test('an unverified claim does not block the real owner', async ({ owner, otherOwner }) => {
  const domain = createDomainName();
  await claimDomain(otherOwner, domain);
  await writeDraft(owner);

  await connectDomain(owner, domain);

  expect(await getWebsite(owner)).toMatchObject({ domainVerified: true });
});

test("a second business cannot claim a verified domain while the first's token is in DNS", async ({
  server,
  owner,
  otherOwner,
}) => {
  addDnsRecords(server.dns, await claimDomain(otherOwner, await verifyDomain(owner)));

  expect(await checkDomain(otherOwner)).toMatchObject({ domainVerified: false, ownership: 'conflict' });
  expect(await getWebsite(owner)).toMatchObject({ domainVerified: true });
});

test('a second business without a token cannot claim a domain whose first token was deleted', async ({
  server,
  owner,
  otherOwner,
}) => {
  const domain = await verifyDomain(owner);
  deleteRecords(server, domain, ['TXT']);
  await claimDomain(otherOwner, domain);

  expect(await checkDomain(otherOwner)).toMatchObject({ domainVerified: false, ownership: 'missing' });
  expect(await getWebsite(owner)).toMatchObject({ domainVerified: true });
});

test('a new owner takes a domain over by replacing its token', async ({ server, owner, otherOwner }) => {
  const domain = await verifyDomain(owner);
  deleteRecords(server, domain);
  addDnsRecords(server.dns, await claimDomain(otherOwner, domain));

  expect(await checkDomain(otherOwner)).toMatchObject({ domainVerified: true });
  expect(await getWebsite(owner)).toMatchObject({ domainVerified: false });
});

test('a token that is older than the last verification takes nothing over', async ({ server, owner, otherOwner }) => {
  const domain = createDomainName();
  const staleClaim = await claimDomain(otherOwner, domain);
  await writeDraft(owner);
  await connectDomain(owner, domain);
  deleteRecords(server, domain);
  addDnsRecords(server.dns, staleClaim);

  expect(await checkDomain(otherOwner)).toMatchObject({ domainVerified: false, ownership: 'mismatch' });
});

test.for(['A', 'TXT'])(
  'a domain stays verified when only its %s record is deleted',
  async (type, { server, owner }) => {
    deleteRecords(server, await verifyDomain(owner), [type]);

    expect(await checkDomain(owner)).toMatchObject({ domainVerified: true });
  },
);

test('a domain loses its verification when both records are deleted', async ({ server, owner }) => {
  deleteRecords(server, await verifyDomain(owner));

  expect(await checkDomain(owner)).toEqual({ domainVerified: false, routing: 'missing', ownership: 'missing' });
});

test('a failed lookup is reported and changes nothing', async ({ server, owner }) => {
  await verifyDomain(owner);
  const website = await getWebsite(owner);
  server.dns.isDown = true;

  const response = await owner.request('POST', '/api/website/domain/check');

  expect(await response.json()).toMatchObject({ code: 'dns_unavailable' });
  expect(await getWebsite(owner)).toEqual(website);
});

test('claiming the same domain again keeps its token', async ({ owner }) => {
  const website = await claimDomain(owner);

  expect(await claimDomain(owner, `https://${website.customDomain}/`)).toEqual(website);
});

test('claiming a different domain ends the verification', async ({ owner }) => {
  await verifyDomain(owner);

  expect(await claimDomain(owner)).toMatchObject({ domainVerified: false });
});

test('the scheduled check verifies a domain without the owner', async ({ server, owner }) => {
  await server.dependencies.database.deleteFrom('websites').execute();
  addDnsRecords(server.dns, await claimDomain(owner));

  await enqueueDomainChecks(server.dependencies);

  await expect.poll(() => getWebsite(owner)).toMatchObject({ domainVerified: true });
});
