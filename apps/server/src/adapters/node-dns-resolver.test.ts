import { expect, test } from 'vitest';
import { encodeStrings, startDnsServer, type DnsServerBehavior } from '../../../../dev/testing/start-dns-server.ts';
import { createNodeDnsResolver } from './node-dns-resolver.ts';

const HOSTNAME = 'www.example.com.au';

async function createResolver(behavior: DnsServerBehavior, timeoutMs?: number) {
  return createNodeDnsResolver({ servers: [await startDnsServer(behavior)], timeoutMs });
}

test('resolveTxt joins the chunks of each record', async () => {
  const resolver = await createResolver({
    answers: [
      { type: 'TXT', data: encodeStrings(['verify-', 'abc']) },
      { type: 'TXT', data: encodeStrings(['other']) },
    ],
  });

  expect(await resolver.resolveTxt(`_trade-service.${HOSTNAME}`)).toEqual(['verify-abc', 'other']);
});

test('resolveCname returns the target without a trailing dot', async () => {
  const resolver = await createResolver({
    answers: [{ type: 'CNAME', data: encodeStrings(['app', 'example', 'com', '']) }],
  });

  expect(await resolver.resolveCname(HOSTNAME)).toEqual(['app.example.com']);
});

test('resolveAddresses returns both address families', async () => {
  const resolver = await createResolver({
    answers: [
      { type: 'A', data: Buffer.from([203, 0, 113, 7]) },
      { type: 'AAAA', data: Buffer.from('20010db8000000000000000000000001', 'hex') },
    ],
  });

  expect(await resolver.resolveAddresses(HOSTNAME)).toEqual(['203.0.113.7', '2001:db8::1']);
});

test.for(['NOERROR', 'NXDOMAIN'] as const)('a %s response with no answer gives an empty list', async (responseCode) => {
  const resolver = await createResolver({ responseCode });

  expect(await resolver.resolveTxt(HOSTNAME)).toEqual([]);
});

test('a lookup sees a record that was added after the previous one', async () => {
  const answers = [{ type: 'TXT' as const, data: encodeStrings(['old']) }];
  const resolver = await createResolver({ answers });
  await resolver.resolveTxt(HOSTNAME);

  answers.push({ type: 'TXT', data: encodeStrings(['new']) });

  expect(await resolver.resolveTxt(HOSTNAME)).toEqual(['old', 'new']);
});

test('a server failure throws dns_unavailable', async () => {
  const resolver = await createResolver({ responseCode: 'SERVFAIL' });

  await expect(resolver.resolveCname(HOSTNAME)).rejects.toMatchObject({ code: 'dns_unavailable' });
});

test('a server that never responds throws dns_unavailable at the timeout', async () => {
  const resolver = await createResolver({ responseCode: null }, 50);

  await expect(resolver.resolveTxt(HOSTNAME)).rejects.toMatchObject({ code: 'dns_unavailable' });
});
