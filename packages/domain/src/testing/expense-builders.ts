import { v4 as createId } from 'uuid';
import { calculateIncludedGst } from '../expenses/expense-gst.ts';
import type { Expense } from '../expenses/expense.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { runMutation, type MutationInput } from '../mutations/phone-mutations.ts';

type ExpenseInput = MutationInput<'createExpense'>;

/** By default, $110.00 of materials on the day of `TEST_NOW`. The GST defaults to 1/11 of the amount. */
export function buildExpenseInput({ amountCents = 11_000, ...overrides }: Partial<ExpenseInput> = {}): ExpenseInput {
  return {
    expenseId: createId(),
    supplier: 'Pipe & Valve Co',
    date: '2027-01-12',
    amountCents,
    gstCents: calculateIncludedGst(amountCents),
    category: 'materials',
    notes: '',
    jobId: null,
    projectId: null,
    receiptFileId: null,
    ...overrides,
  };
}

export async function insertExpense(context: MutationContext, overrides: Partial<ExpenseInput> = {}): Promise<Expense> {
  const input = buildExpenseInput(overrides);
  await runMutation(context, 'createExpense', input);
  return context.store.get('expenses', input.expenseId);
}
