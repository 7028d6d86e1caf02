import { addMinutes, MINUTES_PER_DAY } from '@trade-service/domain';
import { TEST_NOW } from '@trade-service/domain/testing';
import { expect, test } from 'vitest';
import { createSqliteOpener } from '../../../../dev/fakes/node/node-sqlite.ts';
import { findEditBackup, writeEditBackup } from './edit-backups.ts';
import { eraseLocalDatabase } from './erase-local-database.ts';
import { openLocalDatabase, type LocalDatabase } from './local-database.ts';

const key = 'client new';
const edits = [{ field: 'name', value: 'Sam', baseValue: '' }];
const EXPIRES_AT = addMinutes(TEST_NOW, 7 * MINUTES_PER_DAY);

async function openWithBackup(): Promise<LocalDatabase> {
  const database = await openLocalDatabase(await createSqliteOpener()('test.db'));
  await database.write((transaction) => writeEditBackup(transaction, { key, edits, now: TEST_NOW }));
  return database;
}

test('a backup is found for 7 days', async () => {
  const { reader } = await openWithBackup();

  expect(await findEditBackup(reader, key, addMinutes(EXPIRES_AT, -1))).toEqual(edits);
  expect(await findEditBackup(reader, key, EXPIRES_AT)).toBeNull();
});

test('a second backup of a form replaces the first', async () => {
  const { reader, write } = await openWithBackup();
  const laterEdits = [{ field: 'notes', value: 'Dog', baseValue: '' }];

  await write((transaction) => writeEditBackup(transaction, { key, edits: laterEdits, now: TEST_NOW }));

  expect(await findEditBackup(reader, key, TEST_NOW)).toEqual(laterEdits);
});

test('writing a backup deletes the expired ones', async () => {
  const { reader, write } = await openWithBackup();

  await write((transaction) => writeEditBackup(transaction, { key: 'lead new', edits, now: EXPIRES_AT }));

  expect(await reader.selectFrom('editBackups').select('key').execute()).toEqual([{ key: 'lead new' }]);
});

test('eraseLocalDatabase deletes the backups', async () => {
  const { reader, write } = await openWithBackup();

  await write(eraseLocalDatabase);

  expect(await findEditBackup(reader, key, TEST_NOW)).toBeNull();
});
