import { randomUUID } from 'node:crypto';
import { updateBusiness, voidInvoice } from '@trade-service/domain';
import { buildMaterial, insertIssuedInvoice, insertPaymentFor } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { readPageText } from '../../../../../dev/testing/read-page-text.ts';
import { test } from '../../../../../dev/testing/server-test.ts';

test('the page shows the licence', async ({ server, owner }) => {
  await owner.write((context) => updateBusiness(context, { changes: { licence: 'QBCC 123456' } }));

  expect(await readPageText(server.url, await owner.write(insertIssuedInvoice))).toContain(
    'ABN 51 824 753 556 · QBCC 123456',
  );
});

test('the page shows the issue date', async ({ server, owner }) => {
  expect(await readPageText(server.url, await owner.write(insertIssuedInvoice))).toContain('Issued 12 Jan 2027');
});

test('the page shows a material without the id of its receipt', async ({ server, owner }) => {
  const expenseId = randomUUID();
  const items = [buildMaterial({ expenseId })];
  const { publicToken } = await owner.write((context) => insertIssuedInvoice(context, { items }));

  const html = await (await fetch(`${server.url}/i/${publicToken}`)).text();

  expect(html).toContain('Pump');
  expect(html).not.toContain(expenseId);
});

test('the page shows the current bank account', async ({ server, owner }) => {
  const invoice = await owner.write(insertIssuedInvoice);

  await owner.write((context) =>
    updateBusiness(context, { changes: { bankAccount: { name: 'Harbour', bsb: '062000', number: '12345678' } } }),
  );

  expect(await readPageText(server.url, invoice)).toContain('BSB 062-000 Account number 12345678 Reference INV-0001');
});

test('a part-paid invoice leads with its balance', async ({ server, owner }) => {
  const invoice = await owner.write(insertIssuedInvoice);

  await owner.write((context) => insertPaymentFor(context, invoice, 4000));

  expect(await readPageText(server.url, invoice)).toContain('for Priya Raman $70.00 Balance due Tue 19 Jan');
});

test('a void invoice does not say how to pay', async ({ server, owner }) => {
  const invoice = await owner.write(insertIssuedInvoice);

  await owner.write((context) => voidInvoice(context, { invoiceId: invoice.id }));

  const text = await readPageText(server.url, invoice);
  expect(text).toContain('There is nothing to pay.');
  expect(text).not.toContain('How to pay');
});
