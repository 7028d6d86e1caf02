import { range, uniq } from 'es-toolkit';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { createSqliteReader } from '../../../apps/mobile/src/database/sqlite-store.ts';
import type { TestPhone } from '../test-phone.ts';
import type { FaultySystem } from './faulty-system.ts';
import { INVOICE_TOTAL_CENTS, type Workload } from './workload.ts';
import type { Invoice, Payment } from '@trade-service/domain';

/** Defines the checks that follow the rounds. They read the server's rows through a new phone's first sync. */
export function defineFaultTests({ owner, phone, inbox }: FaultySystem, workload: Workload): void {
  let newPhone: TestPhone;
  let invoices: Invoice[];
  let payments: Payment[];

  beforeAll(async () => {
    newPhone = await owner.createPhone();
    const rows = await newPhone.getAllRows();
    invoices = rows.invoices as Invoice[];
    payments = rows.payments as Payment[];
  });

  const listEmailedDeliveryIds = (): unknown[] => inbox.messages.map(({ deliveryKey }) => deliveryKey?.deliveryId);

  test("the server has each client's last acknowledged edit", async () => {
    for (const [clientId, notes] of workload.notesByClientId) {
      expect(await newPhone.store.get('clients', clientId)).toMatchObject({ notes });
    }
  });

  test('the server has the whole of each saved photo', async () => {
    for (const [fileId, width] of workload.widthsByFileId) {
      const image = sharp(await newPhone.account.api.download(`/api/files/${fileId}`));
      expect((await image.raw().toBuffer({ resolveWithObject: true })).info.width).toBe(width);
    }
  });

  test('no edit or upload was rejected, as a repeated one would be', async () => {
    expect(await phone.account.database.reader.selectFrom('syncIssues').selectAll().execute()).toEqual([]);
  });

  test("the phone has the server's invoices", async () => {
    await phone.account.sync.flush();
    const store = createSqliteReader(phone.account.database.reader);

    for (const invoice of invoices) expect(await store.get('invoices', invoice.id)).toEqual(invoice);
  });

  test('invoice numbers have no gap or repeat', () => {
    const numbers = invoices.flatMap(({ number }) => number ?? []).sort();

    expect(numbers).toEqual(range(numbers.length).map((index) => `INV-${String(index + 1).padStart(4, '0')}`));
  });

  test('each sent invoice has the number that its send returned', () => {
    const numbersByInvoiceId = Object.fromEntries(invoices.map(({ id, number }) => [id, number]));

    expect(numbersByInvoiceId).toMatchObject(Object.fromEntries(workload.numbersByInvoiceId));
  });

  test('each acknowledged cash or card payment is recorded once', () => {
    for (const invoiceId of workload.paidInvoiceIds) {
      const invoicePayments = payments.filter((payment) => payment.invoiceId === invoiceId);
      expect(invoicePayments).toMatchObject([{ amountCents: INVOICE_TOTAL_CENTS }]);
    }
  });

  test('each send that was reported as sent reached the mail server', () => {
    expect(listEmailedDeliveryIds()).toEqual(expect.arrayContaining(workload.sentDeliveryIds));
  });

  test('no message was emailed twice', () => {
    expect(listEmailedDeliveryIds()).toEqual(uniq(listEmailedDeliveryIds()));
  });
}
