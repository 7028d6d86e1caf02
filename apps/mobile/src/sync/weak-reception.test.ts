import { phoneMutations } from '@trade-service/domain';
import { buildClientInput } from '@trade-service/domain/testing';
import { delay } from 'es-toolkit/promise';
import { expect } from 'vitest';
import { buildImage } from '../../../../dev/testing/build-image.ts';
import { insertStartingRows } from '../../../../dev/testing/convergence/starting-rows.ts';
import { queueEveryMutation } from '../../../../dev/testing/queue-every-mutation.ts';
import { test } from '../../../../dev/testing/server-test.ts';
import { hangRequest } from '../../../../dev/testing/test-phone.ts';
import type { Fetch } from '../services/services.ts';
import { saveFile } from './files.ts';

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

test('a hung background upload is repeated after a flush that takes over 3 s', async ({ owner, phone }) => {
  const { account } = phone;
  const fileId = await saveFile(account, new Uint8Array(await buildImage().png().toBuffer()));
  const hangUpload: Fetch = (url, options) => (options.method === 'PUT' ? hangRequest : fetchWithLatency)(url, options);
  phone.nextFetches = [hangUpload, hangUpload];
  account.sync.setConditions({ isOnline: true });
  await expect.poll(() => phone.nextFetches).toEqual([]);

  await account.sync.flush();

  await expect.poll(async () => (await owner.request('GET', `/api/files/${fileId}`)).status).toBe(200);
});

test('an edit syncs with 5 s of latency on each request', async ({ owner, phone }) => {
  await phone.mutate('createClient', buildClientInput());
  phone.nextFetches = [fetchWithLatency, fetchWithLatency];

  await phone.sync();

  expect(await phone.listOutbox()).toEqual([]);
  expect((await owner.getAllRows()).clients).toHaveLength(1);
});
