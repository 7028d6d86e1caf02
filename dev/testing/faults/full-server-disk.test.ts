import { noop } from 'es-toolkit';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { isUploadQueued, saveFile, uploadFiles } from '../../../apps/mobile/src/sync/files.ts';
import { MAX_FAILURE_COUNT } from '../../../apps/mobile/src/sync/sync-once.ts';
import { buildImage } from '../build-image.ts';
import { test, type TestServer } from '../server-test.ts';
import { buildClientInput, insertDraftInvoice } from '@trade-service/domain/testing';

const photo = new Uint8Array(await buildImage().jpeg().toBuffer());

/** Makes every file write fail with ENOSPC. Returns the function that frees the space. */
function fillFileVolume({ dependencies }: TestServer): () => void {
  const error = Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
  const write = vi.spyOn(dependencies.fileStorage, 'write').mockRejectedValue(error);
  onTestFinished(() => write.mockRestore());
  return () => write.mockRestore();
}

/** Makes every insert of a client fail with PostgreSQL's `disk_full`. Returns the function that frees the space. */
async function fillDatabaseVolume({ dependencies: { database } }: TestServer): Promise<() => Promise<void>> {
  await sql`
    create function raise_disk_full() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger disk_full before insert on clients execute function raise_disk_full()
  `.execute(database);
  const freeSpace = async () => void (await sql`drop function if exists raise_disk_full cascade`.execute(database));
  onTestFinished(freeSpace);
  return freeSpace;
}

describe('with a full file volume', () => {
  test('an upload fails and stays queued', async ({ server, phone }) => {
    const fileId = await saveFile(phone.account, photo);
    fillFileVolume(server);

    await expect(uploadFiles(phone.account)).rejects.toMatchObject({ code: 'internal_error' });

    expect(await isUploadQueued(phone.account.database.reader, { fileId })).toBe(true);
  });

  test('an upload succeeds once there is space', async ({ server, owner, phone }) => {
    const fileId = await saveFile(phone.account, photo);
    const freeSpace = fillFileVolume(server);
    await uploadFiles(phone.account).catch(noop);
    freeSpace();

    await uploadFiles(phone.account);

    expect((await owner.request('GET', `/api/files/${fileId}`)).status).toBe(200);
  });

  test('a send reports its failure and keeps the number', async ({ server, owner }) => {
    const invoice = await owner.write(insertDraftInvoice);
    fillFileVolume(server);

    const response = await owner.send('invoices', invoice);

    expect(await response.json()).toEqual({ status: 'failed', failureCode: 'delivery_failed', number: 'INV-0001' });
  });
});

describe('with a full database volume', () => {
  test('a sync fails', async ({ server, phone }) => {
    await phone.mutate('createClient', buildClientInput());
    await fillDatabaseVolume(server);

    await expect(phone.sync()).rejects.toMatchObject({ code: 'internal_error' });
  });

  test('an edit outlasts any number of failed syncs', async ({ server, owner, phone }) => {
    const input = buildClientInput();
    await phone.mutate('createClient', input);
    const freeSpace = await fillDatabaseVolume(server);
    for (let index = 0; index <= MAX_FAILURE_COUNT; index++) await phone.sync().catch(noop);
    await freeSpace();

    await phone.sync();

    expect(await owner.store.find('clients', input.clientId)).toMatchObject({ name: input.name });
  });
});
