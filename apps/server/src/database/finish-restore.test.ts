import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Invoice } from '@trade-service/domain';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { rootDirectory } from '../../../../dev/scripts/expo-cli.ts';
import { createDatabaseIfMissing, dropDatabase } from '../../../../dev/server/databases.ts';
import { createDeployment } from '../../../../dev/testing/production/deployment.ts';
import { RemoteOwner } from '../../../../dev/testing/production/remote-owner.ts';
import { getAttachedPdf, readPdfText } from '../../../../dev/testing/read-pdf-text.ts';

// Follows the backup and restore steps of docs/deployment.md once. Each test then checks one result.
const deployment = await createDeployment();
const { DATABASE_URL, STORAGE_DIRECTORY } = deployment.environment;
const backupDirectory = await mkdtemp(join(tmpdir(), 'trade-service-backup-'));
const dumpPath = join(backupDirectory, 'database.dump');

let owner: RemoteOwner;
let backedUpInvoice: Invoice;
let invoiceSentAfterBackup: Invoice;
let lostClientId: string;
let unsentClientId: string;

beforeAll(async () => {
  const server = await deployment.startProcess();
  owner = await RemoteOwner.create(deployment.issuer, [server.url]);
  backedUpInvoice = await owner.createDraftInvoice();
  await owner.sendInvoice(backedUpInvoice);
  invoiceSentAfterBackup = await owner.createDraftInvoice();

  await execa('pg_dump', ['--format=custom', '--file', dumpPath, DATABASE_URL]);
  await owner.sendInvoice(invoiceSentAfterBackup);
  await cp(STORAGE_DIRECTORY, join(backupDirectory, 'files'), { recursive: true });

  lostClientId = await owner.createClient();
  await owner.phone.sync();
  unsentClientId = await owner.createClient();

  await server.stop();
  await dropDatabase(DATABASE_URL);
  await rm(STORAGE_DIRECTORY, { recursive: true });

  await createDatabaseIfMissing(DATABASE_URL);
  await execa('pg_restore', ['--no-owner', '--exit-on-error', '--dbname', DATABASE_URL, dumpPath]);
  await cp(join(backupDirectory, 'files'), STORAGE_DIRECTORY, { recursive: true });
  await execa('npm', ['run', 'finish-restore', '--', '--backup-age-days', '1'], {
    cwd: rootDirectory,
    env: deployment.environment,
  });
  await deployment.startProcess({ port: Number(new URL(server.url).port) });

  await owner.phone.sync();
  await owner.sendInvoice(invoiceSentAfterBackup);
}, 180_000);

afterAll(async () => {
  await deployment.close();
  await rm(backupDirectory, { recursive: true });
});

test('an invoice from before the backup keeps its number', async () => {
  expect(await owner.getInvoiceNumber(backedUpInvoice)).toBe('INV-0001');
});

test('a phone that was ahead drops the rows that the server lost', async () => {
  expect(await owner.phone.store.find('clients', lostClientId)).toBeNull();
});

test("the phone's unsent edit reaches the server", async () => {
  const newPhone = await owner.createPhone();

  expect(await newPhone.store.find('clients', unsentClientId)).toMatchObject({ id: unsentClientId });
});

test('no number from after the backup is issued again', async () => {
  expect(await owner.getInvoiceNumber(invoiceSentAfterBackup)).toBe('INV-2002');
});

test('a PDF that was stored after the database backup is not sent under the new number', async () => {
  const pdf = getAttachedPdf(deployment.inbox.messages.at(-1));

  expect(await readPdfText(pdf)).toContain('INV-2002');
});
