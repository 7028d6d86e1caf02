import type { ExpenseMutationName } from '../foreign-inputs/expenses.ts';
import type { PickRow } from '../pick-row.ts';
import type { MutationInput } from '@trade-service/domain';
import { buildExpenseInput } from '@trade-service/domain/testing';

export function buildRandomExpenseInputs(
  pickRow: PickRow,
  choice: number,
): { [Name in ExpenseMutationName]: MutationInput<Name> | undefined } {
  const expense = pickRow('expenses');
  const links = { jobId: pickRow('jobs')?.id ?? null, projectId: pickRow('projects')?.id ?? null };
  const changes = choice % 2 === 0 ? links : { amountCents: (choice + 1) * 11, gstCents: choice + 1 };
  return {
    createExpense: buildExpenseInput({ ...links, supplier: `Supplier ${choice}` }),
    updateExpense: expense && { expenseId: expense.id, changes },
    deleteExpense: expense && { expenseId: expense.id },
  };
}
