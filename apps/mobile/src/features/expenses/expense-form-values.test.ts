import { createTestContext, insertExpense } from '@trade-service/domain/testing';
import { expect, test } from 'vitest';
import {
  applyEdit,
  applyReceiptDetails,
  buildNewExpenseValues,
  createExpenseFormSchema,
  getExpenseChanges,
  getExpenseValues,
  removeSeparators,
} from './expense-form-values.ts';

const TODAY = '2027-01-12';
const blankValues = buildNewExpenseValues(TODAY, { jobId: null, projectId: null });
const receipt = { supplier: 'Pipe & Valve Co', date: '2027-01-09', amountCents: 7040, gstCents: 640 };
const scannedValues = applyReceiptDetails(blankValues, receipt, TODAY);
const schema = createExpenseFormSchema(TODAY, true);

test('GST follows the amount as it is typed', () => {
  const values = ['1', '1x', '110'].reduce((current, text) => applyEdit(current, 'amount', text), blankValues);

  expect(values.gst).toBe('$10.00');
});

test("a receipt's amount has thousands separators", () => {
  expect(applyReceiptDetails(blankValues, { amountCents: 125_000 }, TODAY).amount).toBe('$1,250.00');
});

test('an edit of a formatted amount removes its thousands separators', () => {
  expect(removeSeparators('$1,250.0', '$1,250.00')).toBe('$1250.0');
});

test('a typed decimal comma is kept', () => {
  expect(removeSeparators('12,5', '12,')).toBe('12,5');
});

test('typed GST stays when the amount changes', () => {
  expect(applyEdit(applyEdit(scannedValues, 'gst', '$6.40'), 'amount', '110').gst).toBe('$6.40');
});

test('the GST of a partly GST-free receipt stays when its amount is corrected', () => {
  const values = applyReceiptDetails(blankValues, { amountCents: 2700, gstCents: 200 }, TODAY);

  expect(applyEdit(values, 'amount', '28').gst).toBe('$2.00');
});

test('a receipt fills and marks each field', () => {
  expect(scannedValues).toMatchObject({
    amount: '$70.40',
    gst: '$6.40',
    supplier: 'Pipe & Valve Co',
    date: '2027-01-09',
    sources: { amount: 'receipt', gst: 'receipt', supplier: 'receipt', date: 'receipt' },
  });
});

test.for([
  ['amount', '55'],
  ['gst', '0'],
  ['supplier', 'Timber Yard'],
  ['date', TODAY],
] as const)('a receipt does not replace the typed %s', ([field, text]) => {
  const values = applyReceiptDetails(applyEdit(blankValues, field, text), receipt, TODAY);

  expect([values[field], values.sources[field]]).toEqual([text, 'user']);
});

test("a receipt's GST is not applied to a different typed amount", () => {
  expect(applyReceiptDetails(applyEdit(blankValues, 'amount', '55'), receipt, TODAY).gst).toBe('$5.00');
});

test('GST that a receipt does not state is 1/11, and unmarked', () => {
  const { gst, sources } = applyReceiptDetails(blankValues, { amountCents: 1100 }, TODAY);

  expect({ gst, sources }).toEqual({ gst: '$1.00', sources: { amount: 'receipt' } });
});

test("a retaken receipt removes the first one's suggestions", () => {
  expect(applyReceiptDetails(scannedValues, {}, TODAY)).toEqual(blankValues);
});

test('editing the amount removes the marks of the amount and its GST', () => {
  expect(applyEdit(scannedValues, 'amount', '110').sources).toEqual({
    amount: 'user',
    supplier: 'receipt',
    date: 'receipt',
  });
});

test.for([
  { changes: { amount: '' }, path: 'amount' },
  { changes: { amount: '0' }, path: 'amount' },
  { changes: { amount: '-5' }, path: 'amount' },
  { changes: { gst: '7.04' }, path: 'gst' },
  { changes: { gst: 'abc' }, path: 'gst' },
  { changes: { supplier: ' ' }, path: 'supplier' },
  { changes: { date: '2027-01-13' }, path: 'date' },
])('the form shows one error, at $path, for $changes', ({ changes, path }) => {
  const { error } = schema.safeParse({ ...scannedValues, ...changes });

  expect(error?.issues.map((issue) => issue.path.join())).toEqual([path]);
});

test('blank GST is saved as 0', () => {
  expect(schema.parse({ ...scannedValues, gst: '' }).gstCents).toBe(0);
});

test('a form without a GST field saves no GST', () => {
  expect(createExpenseFormSchema(TODAY, false).parse(scannedValues)).toMatchObject({ amountCents: 7040, gstCents: 0 });
});

test('a refund opens without signs, and saves with them', async () => {
  const values = getExpenseValues(await insertExpense(await createTestContext(), { amountCents: -11_000 }));

  expect(values).toMatchObject({ amount: '$110.00', gst: '$10.00', isRefund: true });
  expect(schema.parse(values)).toMatchObject({ amountCents: -11_000, gstCents: -1000 });
});

test('a change of GST is sent with its amount', async () => {
  const expense = await insertExpense(await createTestContext());

  expect(getExpenseChanges(expense, { ...expense, gstCents: 0 })).toEqual({ amountCents: 11_000, gstCents: 0 });
});
