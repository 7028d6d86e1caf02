import { randomUUID } from 'node:crypto';
import type { TestOwner } from '../test-owner.ts';
import type { MutationInput } from '@trade-service/domain';
import { buildExpenseInput, insertExpense } from '@trade-service/domain/testing';

export type ExpenseMutationName = 'createExpense' | 'updateExpense' | 'deleteExpense';

/** Returns inputs that name rows of `owner`, whose job is `jobId`. */
export async function buildForeignExpenseInputs(
  owner: TestOwner,
  jobId: string,
): Promise<{ [Name in ExpenseMutationName]: MutationInput<Name> }> {
  const { id: expenseId } = await owner.write(insertExpense);
  return {
    createExpense: buildExpenseInput({ jobId, receiptFileId: randomUUID() }),
    updateExpense: { expenseId, changes: { supplier: 'Changed' } },
    deleteExpense: { expenseId },
  };
}
