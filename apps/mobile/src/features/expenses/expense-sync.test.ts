import { buildExpenseInput } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { buildImage } from '../../../../../dev/testing/build-image.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import { loseRequest } from '../../../../../dev/testing/test-phone.ts';
import { saveFile, uploadFiles } from '../../sync/files.ts';

test('a receipt whose upload failed is uploaded after a restart', async ({ owner, phone }) => {
  const receiptFileId = await saveFile(phone.account, new Uint8Array(await buildImage().jpeg().toBuffer()));
  await phone.mutate('createExpense', buildExpenseInput({ receiptFileId }));
  phone.nextFetches = [loseRequest];
  await expect(uploadFiles(phone.account)).rejects.toMatchObject({ code: 'server_unavailable' });
  await phone.restart();

  phone.account.sync.setConditions({ isOnline: true });

  await expect.poll(async () => (await owner.request('GET', `/api/files/${receiptFileId}`)).status).toBe(200);
});

test('an expense that is deleted and restored stays on a phone that saw neither change', async ({
  phone,
  otherPhone,
}) => {
  const input = buildExpenseInput();
  await phone.mutate('createExpense', input);
  await phone.sync();
  await otherPhone.sync();
  await phone.mutate('deleteExpense', input);
  await phone.sync();
  await phone.mutate('createExpense', input);
  await phone.sync();

  await otherPhone.sync();

  expect(await otherPhone.store.find('expenses', input.expenseId)).toMatchObject({ amountCents: 11_000 });
});

test('an expense that is deleted and restored in one push stays', async ({ phone }) => {
  const input = buildExpenseInput();
  await phone.mutate('createExpense', input);
  await phone.sync();
  await phone.mutate('deleteExpense', input);
  await phone.mutate('createExpense', input);

  await phone.sync();

  expect(await phone.store.find('expenses', input.expenseId)).toMatchObject({ amountCents: 11_000 });
});
