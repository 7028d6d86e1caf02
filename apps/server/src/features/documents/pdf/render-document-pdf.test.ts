import type { Business, LineItem, MutationContext } from '@trade-service/domain';
import {
  buildItem,
  createTestContext,
  insertDraftInvoice,
  insertIssuedInvoice,
  insertPaymentFor,
} from '@trade-service/domain/testing';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { readPdfText } from '../../../../../../dev/testing/read-pdf-text.ts';
import { invoiceKind } from '../../invoices/invoice-kind.ts';
import { renderDocumentPdf } from './render-document-pdf.ts';

async function renderText(context: MutationContext, invoiceId: string): Promise<string> {
  const view = await invoiceKind.getView(
    { ...context, today: '2027-01-12', publicUrl: 'https://app.example.com' },
    invoiceId,
  );
  return readPdfText(await renderDocumentPdf(view, null));
}

async function renderIssuedText(
  fields: Parameters<typeof insertIssuedInvoice>[1],
  business: Partial<Business> = {},
): Promise<string> {
  const context = await createTestContext({ business });
  return renderText(context, (await insertIssuedInvoice(context, fields)).id);
}

test.each([
  'Tax Invoice',
  'Harbour Plumbing',
  'ABN 51 824 753 556 · Lic. 123456C',
  'Issued 12 Jan 2027',
  'Priya Raman 14 Kent St, Newtown NSW 2042',
  'Labour 2 $100.00 10% $200.00',
  'Permit 1 $50.00 Free $50.00',
  'Subtotal $250.00 GST $20.00 Total (AUD) $270.00',
  'BSB 062-000 Account number 12345678 Reference INV-0001',
])('a tax invoice shows "%s"', async (expected) => {
  const items = [buildItem({ qty: 2 }), buildItem({ description: 'Permit', unitPriceCents: 5000, gstCode: 'FREE' })];
  const business = { licence: '123456C', bankAccount: { name: 'Harbour', bsb: '062000', number: '12345678' } };

  expect(await renderIssuedText({ items }, business)).toContain(expected);
});

test("an unregistered business's invoice is not a tax invoice, and says that no GST was charged", async () => {
  const text = await renderIssuedText({}, { gstRegistered: false });

  expect(text).not.toContain('Tax Invoice');
  expect(text).toContain('Total (AUD) $100.00 No GST has been charged.');
});

test.each(['Nguyễn Thị', '王伟'])('the name %s is printed as text', async (clientName) => {
  expect(await renderIssuedText({ clientName })).toContain(clientName);
});

test('300 lines are all printed', async () => {
  const items = Array.from({ length: 300 }, (_, index) => buildItem({ description: `Line${index}` }));

  expect((await renderIssuedText({ items })).match(/Line\d+/g)).toHaveLength(300);
});

test('a 5,000-character description is printed whole', async () => {
  const items = [buildItem({ description: 'pipe '.repeat(1000) })];

  expect((await renderIssuedText({ items })).match(/pipe/g)).toHaveLength(1000);
});

test('a description in several fonts is printed whole across pages', async () => {
  const items = [buildItem({ description: 'Thị 王\n更 Thị '.repeat(200) })];

  expect((await renderIssuedText({ items })).match(/Thị|王|更/g)).toHaveLength(800);
});

test('a 10,000-character word is printed whole', async () => {
  const items = [buildItem({ description: 'Z'.repeat(10_000) })];

  expect((await renderIssuedText({ items })).match(/Z/g)).toHaveLength(10_000);
});

test('the column headings repeat on a second page', async () => {
  const items = Array.from({ length: 30 }, () => buildItem());

  expect(await renderIssuedText({ items })).toContain('Page 1 of 2 Description Qty Price ex GST GST Amount Labour');
});

describe('at any position of the page break', () => {
  /** Each blank line moves the rest of the invoice down by one line. */
  function renderAtEachOffset(fields: { items: LineItem[]; notes: string }): Promise<string[]> {
    return Promise.all(
      range(20, 42).map((lineCount) => {
        const firstItem = buildItem({ description: `Top${'\n'.repeat(lineCount)}Bottom` });
        return renderIssuedText({ ...fields, items: [firstItem, ...fields.items] });
      }),
    );
  }

  test('the Notes label is on the page of the notes', async () => {
    const texts = await renderAtEachOffset({ items: [], notes: 'Thanks' });

    expect(texts.filter((text) => !text.includes('Notes Thanks'))).toEqual([]);
  });

  test('a row of a few lines is on one page', async () => {
    const texts = await renderAtEachOffset({ items: [buildItem({ description: 'One\nTwo\nThree' })], notes: '' });

    expect(texts.filter((text) => !text.includes('One Two Three'))).toEqual([]);
  });
});

test('a PayID of 36 characters is on one line', async () => {
  const payId = 'accounts@harbourplumbingworks.com.au';

  expect(await renderIssuedText({}, { payId })).toContain(`PayID ${payId}`);
});

test('a vertical tab, as pasted from a word processor, is a line break', async () => {
  expect(await renderIssuedText({ notes: 'First\vSecond' })).toContain('First Second');
});

test("a line's cost is not printed", async () => {
  expect(await renderIssuedText({ items: [buildItem({ kind: 'material', unitCostCents: 6789 })] })).not.toContain(
    '67.89',
  );
});

test('a paid invoice asks for no payment', async () => {
  const context = await createTestContext({ business: { payId: 'pay@example.com' } });
  const invoice = await insertDraftInvoice(context);
  await insertPaymentFor(context, invoice, 11_000);

  const text = await renderText(context, invoice.id);

  expect(text).toContain('Paid $110.00 Balance $0.00');
  expect(text).not.toMatch(/Amount due|PayID/);
});
