import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { runMutation } from '../mutations/phone-mutations.ts';
import { createTestContext, insertExpense } from '../testing/index.ts';
import { calculateIncludedGst } from './expense-gst.ts';

test.for([
  [7040, 640],
  [1000, 91],
  [5, 0],
  [6, 1],
  [-1000, -91],
  [1_000_000_000, 90_909_091],
] as const)('%i cents include %i cents of GST', ([amountCents, gstCents]) => {
  expect(calculateIncludedGst(amountCents)).toBe(gstCents);
});

test.for([
  { name: 'no GST', amountCents: 11_000, gstCents: 0 },
  { name: 'GST that was rounded up on each line', amountCents: 11_000, gstCents: 1005 },
  { name: 'a refund', amountCents: -11_000, gstCents: -1000 },
])('createExpense accepts $name', async ({ amountCents, gstCents }) => {
  const expense = await insertExpense(await createTestContext(), { amountCents, gstCents });

  expect(expense).toMatchObject({ amountCents, gstCents });
});

test.for([
  { name: 'an amount of 0', amountCents: 0, gstCents: 0 },
  { name: 'GST over 1/11 of the amount', amountCents: 11_000, gstCents: 1006 },
  { name: 'GST over the amount', amountCents: 2, gstCents: 3 },
  { name: 'negative GST on a purchase', amountCents: 11_000, gstCents: -1 },
  { name: 'positive GST on a refund', amountCents: -11_000, gstCents: 1000 },
  { name: 'an amount over the limit', amountCents: 1_000_000_001, gstCents: 0 },
])('createExpense refuses $name', async ({ amountCents, gstCents }) => {
  const result = insertExpense(await createTestContext(), { amountCents, gstCents });

  await expect(result).rejects.toMatchObject({ code: 'invalid_input' });
});

test('createExpense refuses a missing job', async () => {
  const result = insertExpense(await createTestContext(), { jobId: createId() });

  await expect(result).rejects.toMatchObject({ code: 'not_found' });
});

test('createExpense keeps an expense whose project was deleted', async () => {
  const expense = await insertExpense(await createTestContext(), { projectId: createId() });

  expect(expense).toMatchObject({ amountCents: 11_000, projectId: null });
});

test('updateExpense changes only the given fields', async () => {
  const context = await createTestContext();
  const expense = await insertExpense(context);

  await runMutation(context, 'updateExpense', { expenseId: expense.id, changes: { category: 'tools' } });

  expect(await context.store.get('expenses', expense.id)).toEqual({ ...expense, category: 'tools' });
});

test('updateExpense refuses an amount too small for the stored GST', async () => {
  const context = await createTestContext();
  const expense = await insertExpense(context);

  const result = runMutation(context, 'updateExpense', { expenseId: expense.id, changes: { amountCents: 1100 } });

  await expect(result).rejects.toMatchObject({ code: 'invalid_input' });
});
