import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import type { StoreReader } from '../store/store.ts';
import { isGstWithinAmount } from './expense-gst.ts';
import { expenseFieldsSchema, type ExpenseFields } from './expense.ts';

export const deleteExpenseInputSchema = z.object({ expenseId: idSchema });
export const createExpenseInputSchema = expenseFieldsSchema.extend({
  expenseId: idSchema,
  /** True if this undoes the deletion of `expenseId`, which keeps its GST whatever the registration is now. */
  isRestored: z.boolean().optional(),
});
export const updateExpenseInputSchema = z.object({ expenseId: idSchema, changes: expenseFieldsSchema.partial() });

export async function createExpense(
  { store, business, createdAt }: MutationContext,
  { expenseId, isRestored, ...fields }: z.infer<typeof createExpenseInputSchema>,
): Promise<void> {
  assertValidAmounts(fields);
  const gstCents = business.gstRegistered || isRestored ? fields.gstCents : 0;
  await store.insert('expenses', {
    ...fields,
    ...(await resolveLinks(store, fields)),
    gstCents,
    id: expenseId,
    createdAt,
  });
}

export async function updateExpense(
  { store }: MutationContext,
  { expenseId, changes }: z.infer<typeof updateExpenseInputSchema>,
): Promise<void> {
  const editedExpense = { ...(await store.get('expenses', expenseId)), ...changes };
  assertValidAmounts(editedExpense);
  await store.update('expenses', expenseId, { ...changes, ...(await resolveLinks(store, editedExpense)) });
}

export async function deleteExpense(
  { store }: MutationContext,
  { expenseId }: z.infer<typeof deleteExpenseInputSchema>,
): Promise<void> {
  await store.delete('expenses', expenseId);
}

function assertValidAmounts({ amountCents, gstCents }: ExpenseFields): void {
  if (amountCents === 0) throw new DomainError('invalid_input', 'amountCents is 0; expected a non-zero amount');
  if (!isGstWithinAmount({ amountCents, gstCents })) {
    throw new DomainError('invalid_input', `gstCents is ${gstCents}; expected 0 to 1/11 of amountCents ${amountCents}`);
  }
}

/** Drops the link to a project that another phone deleted, because rejecting the mutation would lose the expense. */
async function resolveLinks(
  store: StoreReader,
  { jobId, projectId }: ExpenseFields,
): Promise<Pick<ExpenseFields, 'jobId' | 'projectId'>> {
  const job = jobId === null ? null : await store.get('jobs', jobId);
  const project = projectId === null ? null : await store.find('projects', projectId);
  return { jobId: job?.id ?? null, projectId: project?.id ?? null };
}
