import { randomUUID } from 'node:crypto';
import { issueInvoice, runMutation, type LineItem } from '@trade-service/domain';
import { buildContent, buildItem, insertIssuedInvoice, insertJob } from '@trade-service/domain/testing';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { XeroDriver } from '../../../../../../dev/testing/xero-driver.ts';
import { test } from '../../../../../../dev/testing/xero-test.ts';

test('an invoice is sent with its number, dates, lines and GST codes', async ({ xero, owner }) => {
  const items = [
    buildItem({ qty: 2 }),
    buildItem({ description: 'Permit', unitPriceCents: 5000, gstCode: 'FREE', unitCostCents: 1 }),
  ];
  await owner.write((context) => insertIssuedInvoice(context, { items, dueDate: '2027-01-26' }));

  await xero.sync();

  const [invoice] = xero.organisation.invoices;
  expect(invoice).toMatchObject({
    InvoiceNumber: 'INV-0001',
    Date: '2027-01-12',
    DueDate: '2027-01-26',
    Total: 270,
    TotalTax: 20,
  });
  expect(invoice?.LineItems).toEqual([
    { Description: 'Labour', Quantity: 2, UnitAmount: 100, AccountCode: '200', TaxType: 'OUTPUT' },
    { Description: 'Permit', Quantity: 1, UnitAmount: 50, AccountCode: '200', TaxType: 'EXEMPTOUTPUT' },
  ]);
});

test('1.5 × $10.03 has GST of $1.50 in Xero, which would round it to $1.51', async ({ xero, owner }) => {
  await owner.write((context) =>
    insertIssuedInvoice(context, { items: [buildItem({ qty: 1.5, unitPriceCents: 1003 })] }),
  );

  await xero.sync();

  expect(xero.organisation.invoices).toMatchObject([{ Total: 16.55, TotalTax: 1.5, LineItems: [{ TaxAmount: 1.5 }] }]);
});

test('an inclusive invoice keeps its round total', async ({ xero, owner }) => {
  const items = [buildItem({ unitPriceCents: 6000 })];
  await owner.write((context) => insertIssuedInvoice(context, { items, taxMode: 'inclusive' }));

  await xero.sync();

  expect(xero.organisation.invoices).toMatchObject([{ LineAmountTypes: 'Inclusive', Total: 60, TotalTax: 5.45 }]);
});

test("an unregistered business's invoice has no tax", async ({ xero, owner }) => {
  await owner.write((context) => runMutation(context, 'updateBusiness', { changes: { gstRegistered: false } }));
  await owner.write(insertIssuedInvoice);

  await xero.sync();

  expect(xero.organisation.invoices).toMatchObject([{ LineAmountTypes: 'NoTax', Total: 100, TotalTax: 0 }]);
});

test('random invoices have the same total and GST in Xero', async ({ xero, owner }) => {
  const itemArbitrary: fc.Arbitrary<LineItem> = fc
    .record({
      qty: fc.integer({ min: 1, max: 20_000 }).map((thousandths) => thousandths / 1000),
      unitPriceCents: fc.integer({ min: -10_000, max: 100_000 }),
      gstCode: fc.constantFrom('GST', 'FREE', 'NONE'),
    })
    .map(buildItem);
  const largeItem = buildItem({ unitPriceCents: 5_000_000 });
  const samples = await fc.sample(fc.array(itemArbitrary, { minLength: 10, maxLength: 20 }), { numRuns: 30, seed: 1 });
  for (const [index, items] of samples.entries()) {
    const taxMode = index % 2 === 0 ? 'exclusive' : 'inclusive';
    await owner.write((context) => insertIssuedInvoice(context, { items: [largeItem, ...items], taxMode }));
  }

  await xero.sync();

  expect(xero.organisation.invoices).toHaveLength(30);
  expect(await xero.listCauses()).toEqual([]);
});

test('a deposit and its final invoice add up to the job in Xero', async ({ xero, owner }) => {
  await owner.write(async (context) => {
    const job = await insertJob(context, null);
    const [depositId, finalId] = [randomUUID(), randomUUID()];
    await runMutation(context, 'createStageInvoice', {
      invoiceId: depositId,
      jobId: job.id,
      stage: 'deposit',
      amountCents: 3333,
    });
    await issueInvoice(context, { invoiceId: depositId, contentHash: null });
    await runMutation(context, 'createInvoice', {
      ...buildContent(job.clientId),
      invoiceId: finalId,
      jobId: job.id,
      dueDate: null,
    });
    await issueInvoice(context, { invoiceId: finalId, contentHash: null });
  });

  await xero.sync();

  expect(xero.organisation.invoices).toMatchObject([
    { Total: 33.33, TotalTax: 3.03 },
    { Total: 76.67, TotalTax: 6.97 },
  ]);
});

test('a description is cut to the length that Xero takes', async ({ xero, owner }) => {
  await owner.write((context) =>
    insertIssuedInvoice(context, { items: [buildItem({ description: 'x'.repeat(5000) })] }),
  );

  await xero.sync();

  expect(xero.organisation.invoices[0]?.LineItems[0]?.Description).toBe(`${'x'.repeat(3999)}…`);
});

test('a batch that is too large for one request is split', async ({ xero, owner }) => {
  const items = Array.from({ length: 200 }, () => buildItem({ description: 'x'.repeat(4000) }));
  for (let count = 0; count < 5; count += 1) await owner.write((context) => insertIssuedInvoice(context, { items }));

  await xero.sync();

  expect(xero.organisation.invoices).toHaveLength(5);
});

test('a total that differs in Xero is reported with both amounts', async ({ xero, owner }) => {
  xero.organisation.paysTax = false;
  await owner.write(insertIssuedInvoice);

  await xero.sync();

  expect(await xero.listCauses()).toEqual([{ code: 'total_differs', localCents: 11_000, xeroCents: 10_000 }]);
});

test('an invoice number that Xero has from elsewhere is never overwritten', async ({ xero, owner }) => {
  const { organisation } = xero;
  const foreignInvoice = organisation.createInvoice(
    {
      Type: 'ACCREC',
      InvoiceNumber: 'INV-0001',
      Contact: organisation.saveContact({ Name: 'Someone Else' }),
      Date: '2026-08-01',
      LineAmountTypes: 'NoTax',
      LineItems: [{ Description: 'Typed in Xero', Quantity: 1, UnitAmount: 999, AccountCode: '200' }],
    },
    false,
  );
  const original = structuredClone(foreignInvoice);
  await owner.write(insertIssuedInvoice);

  await xero.sync();

  expect(organisation.invoices).toEqual([original]);
  expect(await xero.listCauses()).toMatchObject([{ code: 'number_taken' }]);
});

test("another business's invoice with the same number is not taken for ours", async ({ xero, owner, otherOwner }) => {
  await owner.write(insertIssuedInvoice);
  await xero.sync();
  const otherXero = new XeroDriver(otherOwner, xero.organisation);
  await otherXero.connect();
  await otherOwner.write(insertIssuedInvoice);

  await otherXero.sync();

  expect(await otherXero.listCauses()).toMatchObject([{ code: 'number_taken' }]);
});

test('a void invoice is voided in Xero', async ({ xero, owner }) => {
  const { id: invoiceId } = await owner.write(insertIssuedInvoice);
  await xero.sync();
  await owner.write((context) => runMutation(context, 'voidInvoice', { invoiceId }));

  await xero.sync();
  await xero.sync();

  expect(xero.organisation.invoices).toMatchObject([{ Status: 'VOIDED' }]);
  expect(await xero.listCauses()).toEqual([]);
});

test('an invoice voided in Xero is reported, and not sent again', async ({ xero, owner }) => {
  const { organisation } = xero;
  await owner.write(insertIssuedInvoice);
  await xero.sync();
  organisation.voidInvoice(organisation.invoices[0]?.InvoiceID ?? '');

  await xero.sync();

  expect(await xero.listCauses()).toEqual([{ code: 'voided_in_xero' }]);
  expect(organisation.invoices).toHaveLength(1);
});
