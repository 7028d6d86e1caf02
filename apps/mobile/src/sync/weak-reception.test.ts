import { phoneMutations } from '@trade-service/domain';
import { buildClientInput } from '@trade-service/domain/testing';
import { delay } from 'es-toolkit/promise';
import { expect } from 'vitest';
import { insertStartingRows } from '../../../../dev/testing/convergence/starting-rows.ts';
import { queueEveryMutation } from '../../../../dev/testing/queue-every-mutation.ts';
import { test } from '../../../../dev/testing/server-test.ts';
import { hangRequest } from '../../../../dev/testing/test-phone.ts';
import type { Fetch } from '../services/services.ts';

const fetchWithLatency: Fetch = (url, options) => delay(5000).then(() => fetch(url, options));

test('every mutation saves while a request hangs', async ({ owner, phone }) => {
  await owner.write(insertStartingRows);
  await phone.sync();
  phone.nextFetches = [hangRequest];
  phone.account.sync.setConditions({ isOnline: true });
  await expect.poll(() => phone.nextFetches).toEqual([]);

  await queueEveryMutation(phone);

  const queuedNames = (await phone.listOutbox()).map(({ name }) => name);
  expect(new Set(queuedNames)).toEqual(new Set(Object.keys(phoneMutations)));
});

test('an edit syncs with 5 s of latency on each request', async ({ owner, phone }) => {
  await phone.mutate('createClient', buildClientInput());
  phone.nextFetches = [fetchWithLatency, fetchWithLatency];

  await phone.sync();

  expect(await phone.listOutbox()).toEqual([]);
  expect((await owner.getAllRows()).clients).toHaveLength(1);
});
