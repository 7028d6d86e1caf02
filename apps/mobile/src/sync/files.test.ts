import { randomUUID } from 'node:crypto';
import { addMinutes, MINUTES_PER_DAY } from '@trade-service/domain';
import { buildExpenseInput } from '@trade-service/domain/testing';
import sharp from 'sharp';
import { expect } from 'vitest';
import { buildImage } from '../../../../dev/testing/build-image.ts';
import { test } from '../../../../dev/testing/server-test.ts';
import { loseRequest, type TestPhone } from '../../../../dev/testing/test-phone.ts';
import { getFileUri, getThumbnailUri, isUploadQueued, saveFile, uploadFiles } from './files.ts';

async function savePhoto({ account }: TestPhone): Promise<string> {
  return saveFile(account, new Uint8Array(await buildImage(1600, 1200).jpeg().toBuffer()));
}

async function uploadPhoto(phone: TestPhone): Promise<string> {
  const fileId = await savePhoto(phone);
  await uploadFiles(phone.account);
  return fileId;
}

async function readWidth({ account }: TestPhone, uri: string): Promise<number> {
  const content = await account.fileStorage.read(uri.replace('memory://', ''));
  return (await sharp(content ?? undefined).metadata()).width;
}

test.for([getFileUri, getThumbnailUri])(
  '$name downloads once on another phone',
  async (getUri, { phone, otherPhone }) => {
    const fileId = await uploadPhoto(phone);
    const uri = await getUri(otherPhone.account, fileId);
    otherPhone.nextFetches = [loseRequest];

    expect(await getUri(otherPhone.account, fileId)).toBe(uri);
  },
);

test('another phone gets a small thumbnail, and then the whole image', async ({ phone, otherPhone }) => {
  const fileId = await uploadPhoto(phone);

  const thumbnailUri = await getThumbnailUri(otherPhone.account, fileId);
  const imageUri = await getFileUri(otherPhone.account, fileId);

  expect([await readWidth(otherPhone, thumbnailUri), await readWidth(otherPhone, imageUri)]).toEqual([384, 1600]);
});

test('a photo taken on this phone is its own thumbnail, without a connection', async ({ phone }) => {
  const fileId = await savePhoto(phone);
  phone.nextFetches = [loseRequest];

  expect(await getThumbnailUri(phone.account, fileId)).toBe(await getFileUri(phone.account, fileId));
});

test('a refused file moves to Sync issues', async ({ phone }) => {
  const fileId = await saveFile(phone.account, new TextEncoder().encode('not an image'));

  await uploadFiles(phone.account);

  expect(await phone.listIssues()).toMatchObject([{ id: fileId, errorCode: 'invalid_image' }]);
});

test('an edit that waited for months restores the file that the server deleted', async ({ server, owner, phone }) => {
  const receiptFileId = await uploadPhoto(phone);
  await phone.mutate('createExpense', buildExpenseInput({ receiptFileId }));
  await server.dependencies.fileStorage.delete(owner.businessId, `images/${receiptFileId}`);
  server.time.now = addMinutes(server.time.now, 60 * MINUTES_PER_DAY);

  phone.account.sync.setConditions({ isOnline: true });

  await expect.poll(async () => (await owner.request('GET', `/api/files/${receiptFileId}`)).status).toBe(200);
});

test('a recent edit does not upload its file again', async ({ phone }) => {
  const fileId = await uploadPhoto(phone);
  await phone.mutate('createExpense', buildExpenseInput({ receiptFileId: fileId }));

  await phone.sync();

  expect(await isUploadQueued(phone.account.database.reader, { fileId })).toBe(false);
});

test('an old edit does not upload a file that the phone lacks', async ({ server, phone }) => {
  const fileId = randomUUID();
  await phone.mutate('createExpense', buildExpenseInput({ receiptFileId: fileId }));
  server.time.now = addMinutes(server.time.now, 60 * MINUTES_PER_DAY);

  await phone.sync();

  expect(await isUploadQueued(phone.account.database.reader, { fileId })).toBe(false);
});
