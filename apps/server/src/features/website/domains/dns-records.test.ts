import { expect, test } from 'vitest';
import { createFakeDnsResolver, type FakeDnsRecord } from '../../../../../../dev/fakes/server/fake-dns.ts';
import { buildDnsRecords, checkRouting } from './dns-records.ts';
import { parseDomainName } from './domain-name.ts';

const HOSTNAME = 'www.example.com.au';
const SERVER_ADDRESS = '203.0.113.7';

function createDependencies(records: Omit<FakeDnsRecord, 'hostname'>[] = []) {
  const serverRecord = { type: 'A' as const, hostname: 'app.example.com', value: SERVER_ADDRESS };
  const dns = {
    records: [serverRecord, ...records.map((record) => ({ ...record, hostname: HOSTNAME }))],
    isDown: false,
  };
  return { publicUrl: 'https://app.example.com', dnsResolver: createFakeDnsResolver(dns) };
}

test("a subdomain needs a CNAME to the server's host and a TXT record", async () => {
  expect(await buildDnsRecords(createDependencies(), parseDomainName(HOSTNAME))).toMatchObject([
    { type: 'CNAME', name: 'www', value: 'app.example.com' },
    { type: 'TXT', name: '_trade-service.www', value: expect.stringMatching(/^[\da-f]{32}$/) as unknown },
  ]);
});

test("a registered domain needs an A record with the server's address", async () => {
  expect(await buildDnsRecords(createDependencies(), parseDomainName('example.com.au'))).toMatchObject([
    { type: 'A', name: '@', value: SERVER_ADDRESS },
    { type: 'TXT', name: '_trade-service' },
  ]);
});

test.for([
  ['a CNAME to the server', [{ type: 'CNAME', value: 'APP.example.com' }], 'found', null],
  ["the server's address", [{ type: 'A', value: SERVER_ADDRESS }], 'found', null],
  ['no record', [], 'missing', null],
  ['a CNAME to another host', [{ type: 'CNAME', value: 'old.example.net' }], 'mismatch', 'old.example.net'],
  [
    'a second address',
    [
      { type: 'A', value: SERVER_ADDRESS },
      { type: 'A', value: '198.51.100.1' },
    ],
    'mismatch',
    '198.51.100.1',
  ],
] as const)('checkRouting of a name with %s', async ([, records, status, foundValue]) => {
  expect(await checkRouting(createDependencies([...records]), HOSTNAME)).toEqual({ status, foundValue });
});
