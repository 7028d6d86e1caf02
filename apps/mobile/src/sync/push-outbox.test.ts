import { DomainError } from '@trade-service/domain';
import { buildClientInput } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../dev/testing/server-test.ts';
import { TestPhone } from '../../../../dev/testing/test-phone.ts';
import type { Fetch } from '../services/services.ts';
import { MAX_FAILURE_COUNT } from './sync-once.ts';

const PROXY_LIMIT_BYTES = 5000;

const fetchThroughProxy: Fetch = (url, options) =>
  (options.body?.length ?? 0) > PROXY_LIMIT_BYTES
    ? Promise.resolve(new Response('<h1>Request Entity Too Large</h1>', { status: 413 }))
    : fetch(url, options);

test('a batch that a proxy refuses is pushed one mutation at a time', async ({ server, owner }) => {
  const { clock } = server.dependencies;
  const phone = await TestPhone.connect(owner.session, { serverUrl: server.url, fetch: fetchThroughProxy, clock });
  await phone.mutate('createClient', buildClientInput({ notes: 'a'.repeat(3000) }));
  await phone.mutate('createClient', buildClientInput({ notes: 'b'.repeat(3000) }));

  await phone.sync();

  expect((await owner.getAllRows()).clients).toHaveLength(2);
});

test('a mutation that a proxy always refuses moves to Sync issues and unblocks the rest', async ({ server, owner }) => {
  const { clock } = server.dependencies;
  const phone = await TestPhone.connect(owner.session, { serverUrl: server.url, fetch: fetchThroughProxy, clock });
  await phone.mutate('createClient', buildClientInput({ notes: 'a'.repeat(PROXY_LIMIT_BYTES) }));
  await phone.mutate('createClient', buildClientInput({ name: 'Queued behind it' }));
  for (let count = 0; count < MAX_FAILURE_COUNT; count += 1) await expect(phone.sync()).rejects.toThrow(DomainError);

  await phone.sync();

  expect(await phone.listIssues()).toMatchObject([{ name: 'createClient' }]);
  expect((await owner.getAllRows()).clients).toMatchObject([{ name: 'Queued behind it' }]);
});
