import { buildExpenseInput } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { createFetchFileDownloader } from '../../../../../dev/fakes/device/fetch-file-downloader.ts';
import { buildImage } from '../../../../../dev/testing/build-image.ts';
import { readArchive } from '../../../../../dev/testing/read-archive.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import type { FileDownloader } from '../../services/file-transfer.ts';
import { saveFile } from '../../sync/files.ts';
import { downloadArchive, type ArchiveDownload } from './download-archive.ts';

/** Returns the archive's path in the phone's storage. */
async function downloadJanuary(
  { account }: TestPhone,
  overrides: Partial<ArchiveDownload> = {},
  fileDownloader = createFetchFileDownloader(account.fileStorage),
): Promise<string> {
  account.sync.setConditions({ isOnline: true, isInForeground: false });
  const uri = await downloadArchive(account, fileDownloader, {
    request: { scope: 'accountant', firstDate: '2027-01-01', lastDate: '2027-01-31' },
    fileName: 'January',
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...overrides,
  });
  return uri.replace('memory://', '');
}

test('an expense and a receipt that were waiting to sync are in the archive', async ({ phone }) => {
  const receiptFileId = await saveFile(phone.account, new Uint8Array(await buildImage().jpeg().toBuffer()));
  await phone.mutate('createExpense', buildExpenseInput({ supplier: 'Reece', receiptFileId }));

  const content = await phone.account.fileStorage.read(await downloadJanuary(phone));

  expect(readArchive(content ?? new Uint8Array()).paths.at(-1)).toMatch(/^Receipts\/2027-01-12-Reece-\w+\.jpg$/);
});

test('progress ends at the size of the archive', async ({ phone }) => {
  const byteCounts: number[] = [];

  const path = await downloadJanuary(phone, { onProgress: ({ byteCount }) => byteCounts.push(byteCount) });

  expect(byteCounts.at(-1)).toBe((await phone.account.fileStorage.read(path))?.length);
});

test('a new archive replaces the previous one', async ({ phone }) => {
  const previousPath = await downloadJanuary(phone);

  await downloadJanuary(phone);

  expect(await phone.account.fileStorage.read(previousPath)).toBeNull();
});

test('a failed download leaves no partial file', async ({ phone }) => {
  const { fileStorage } = phone.account;
  let partialPath = '';
  const failingDownloader: FileDownloader = {
    async download({ path }) {
      partialPath = path;
      await fileStorage.write(path, new Uint8Array(10));
      throw new Error('Connection reset');
    },
  };

  await expect(downloadJanuary(phone, {}, failingDownloader)).rejects.toMatchObject({ code: 'download_failed' });

  expect([partialPath.endsWith('.zip'), await fileStorage.read(partialPath)]).toEqual([true, null]);
});

test('an export that is cancelled before it downloads keeps the previous archive', async ({ phone }) => {
  const previousPath = await downloadJanuary(phone);

  await expect(downloadJanuary(phone, { signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: 'download_failed',
  });

  expect(await phone.account.fileStorage.read(previousPath)).not.toBeNull();
});
