import { noop } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { saveFile } from '../../../apps/mobile/src/sync/files.ts';
import { test } from '../server-test.ts';
import type { TestPhone } from '../test-phone.ts';
import { buildClientInput } from '@trade-service/domain/testing';

/** Longer than a page, so that a row which holds it needs a new one. */
const LONG_NOTES = 'x'.repeat(10_000);

/** SQLite raises the limit to the current page count, so the database cannot grow. */
async function fillDisk({ account }: TestPhone): Promise<void> {
  await account.database.write((transaction) => sql`pragma max_page_count = 1`.execute(transaction));
}

async function freeSpace({ account }: TestPhone): Promise<void> {
  await account.database.write((transaction) => sql`pragma max_page_count = 1000000`.execute(transaction));
}

test('an edit that does not fit fails with storage_full', async ({ phone }) => {
  await fillDisk(phone);

  const edit = phone.mutate('createClient', buildClientInput({ notes: LONG_NOTES }));

  await expect(edit).rejects.toMatchObject({ code: 'storage_full' });
});

test('an edit that does not fit leaves no row, and keeps the earlier edits queued', async ({ phone }) => {
  await phone.mutate('createClient', buildClientInput());
  const [rows, outbox] = [await phone.getAllRows(), await phone.listOutbox()];
  await fillDisk(phone);

  await phone.mutate('createClient', buildClientInput({ notes: LONG_NOTES })).catch(noop);

  expect([await phone.getAllRows(), await phone.listOutbox()]).toEqual([rows, outbox]);
});

test('a pull that does not fit fails with storage_full', async ({ owner, phone }) => {
  await owner.push(owner.buildMutation('createClient', buildClientInput({ notes: LONG_NOTES })));
  await fillDisk(phone);

  await expect(phone.sync()).rejects.toMatchObject({ code: 'storage_full' });
});

test('a pull that did not fit loses nothing once there is space', async ({ owner, phone }) => {
  await owner.push(owner.buildMutation('createClient', buildClientInput({ notes: LONG_NOTES })));
  await phone.mutate('createClient', buildClientInput());
  await fillDisk(phone);
  await phone.sync().catch(noop);
  await freeSpace(phone);

  await phone.sync();

  expect((await phone.getAllRows()).clients).toHaveLength(2);
});

test('a file that does not fit fails with file_not_saved', async ({ phone: { account } }) => {
  vi.spyOn(account.fileStorage, 'write').mockRejectedValue(new Error('No space left on device'));

  await expect(saveFile(account, new Uint8Array(1))).rejects.toMatchObject({ code: 'file_not_saved' });
});
