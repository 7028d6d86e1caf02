import { randomUUID } from 'node:crypto';
import { memoize } from 'es-toolkit';
import { renderReceipt, type PrintedLine } from '../testing/render-receipt.ts';
import { DEMO_TIMEZONE, type DemoWriter } from './demo-writer.ts';
import { calculateIncludedGst, formatPlainAmount, getLocalDate, type ExpenseCategory } from '@trade-service/domain';

type DemoExpense = [day: number, supplier: string, amountCents: number, category: ExpenseCategory, hasReceipt?: true];

const expenses: DemoExpense[] = [
  [-1, 'Harbour Fuel', 9155, 'fuel', true],
  [-4, 'Pipe & Valve Co', 21_835, 'materials', true],
  [-6, 'Southern Mobile', 6500, 'phone'],
  [-9, 'Tradies Tool Shed', 32_900, 'tools', true],
  [-18, 'Harbour Fuel', 8820, 'fuel', true],
  [-27, 'Pipe & Valve Co', 46_420, 'materials', true],
  [-48, 'Newtown Auto', 38_500, 'vehicle'],
  [-75, 'Kit Nolan Excavations', 66_000, 'subcontractor'],
  [-104, 'Pipe & Valve Co', 51_260, 'materials'],
  [-140, 'Local Paper', 22_000, 'advertising'],
];

// Every end-to-end test seeds the same receipts.
const renderReceiptOnce = memoize(renderReceipt, { getCacheKey: (lines) => JSON.stringify(lines) });

/** Adds expenses that belong to no job. `saveReceipt` stores an image under a file id. */
export async function seedExpenses(
  demo: DemoWriter,
  saveReceipt: (fileId: string, image: Buffer) => Promise<void>,
): Promise<void> {
  for (const [day, supplier, amountCents, category, hasReceipt] of expenses) {
    const createdAt = demo.getInstant(day, '15:00');
    const date = getLocalDate(createdAt, DEMO_TIMEZONE);
    const gstCents = calculateIncludedGst(amountCents);
    const receiptFileId = hasReceipt ? randomUUID() : null;
    const lines: PrintedLine[] = [
      supplier.toUpperCase(),
      `TAX INVOICE ${date.split('-').reverse().join('/')}`,
      '',
      ['TOTAL', `$${formatPlainAmount(amountCents)}`],
      ['GST INCL', formatPlainAmount(gstCents)],
    ];
    if (receiptFileId !== null) await saveReceipt(receiptFileId, await renderReceiptOnce(lines));

    await demo.mutate(createdAt, 'createExpense', {
      expenseId: randomUUID(),
      supplier,
      date,
      amountCents,
      gstCents,
      category,
      notes: '',
      jobId: null,
      projectId: null,
      receiptFileId,
    });
  }
}
