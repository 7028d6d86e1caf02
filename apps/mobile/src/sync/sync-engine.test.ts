import { buildClientInput, insertClient } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { buildImage } from '../../../../dev/testing/build-image.ts';
import { test } from '../../../../dev/testing/server-test.ts';
import { loseRequest } from '../../../../dev/testing/test-phone.ts';
import { saveFile } from './files.ts';

const createPng = async (): Promise<Uint8Array<ArrayBuffer>> => new Uint8Array(await buildImage().png().toBuffer());

test('reconnecting syncs the edits made offline', async ({ owner, phone }) => {
  const client = buildClientInput();
  await phone.mutate('createClient', client);

  phone.account.sync.setConditions({ isOnline: true });

  await expect.poll(() => owner.store.find('clients', client.clientId)).not.toBeNull();
});

test('an open app receives a change without being asked to sync', async ({ owner, phone }) => {
  phone.account.sync.setConditions({ isOnline: true });
  await phone.account.sync.flush();

  const clientId = await owner.write(insertClient);

  await expect.poll(() => phone.store.find('clients', clientId)).not.toBeNull();
});

test('flush says that the phone is offline', async ({ phone }) => {
  phone.account.sync.setConditions({ isOnline: false });

  await expect(phone.account.sync.flush()).rejects.toMatchObject({ code: 'offline' });
});

test('an expired sign-in is reported', async ({ owner, phone }) => {
  await owner.request('POST', '/api/auth/sign-out');

  phone.account.sync.setConditions({ isOnline: true });

  await expect.poll(() => phone.hasSessionExpired).toBe(true);
});

test('a file saved offline uploads after a restart and a failed attempt', async ({ owner, phone }) => {
  const fileId = await saveFile(phone.account, await createPng());
  await phone.restart();
  phone.nextFetches = [loseRequest, loseRequest];

  phone.account.sync.setConditions({ isOnline: true });

  await expect.poll(async () => (await owner.request('GET', `/api/files/${fileId}`)).status).toBe(200);
});
