import type { Expense } from '@trade-service/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { RecordView } from '../../ui/states/query-view.tsx';
import { ExpenseFields } from './expense-fields.tsx';
import { getExpenseChanges, getExpenseValues, type ExpenseFormOutput } from './expense-form-values.ts';
import { findExpense } from './expense-queries.ts';
import { ReceiptField } from './receipt-field.tsx';
import { useExpenseForm } from './use-expense-form.ts';

export function EditExpenseScreen(): ReactElement {
  const { expenseId } = useLocalSearchParams<{ expenseId: string }>();
  const query = useLiveQuery(findExpense, { expenseId });
  return (
    <RecordView query={query} noun="expense">
      {(expense) => <EditExpenseForm expense={expense} />}
    </RecordView>
  );
}

/** A receipt that is added here is not read, because every field already has the user's value. */
function EditExpenseForm({ expense }: { expense: Expense }): ReactElement {
  const { mutate } = useAccount();
  const { gstRegistered } = useBusiness();
  // Changes are measured from the expense as it was opened, so another phone's edit of other fields is kept.
  const [original] = useState(expense);
  const expenseForm = useExpenseForm(original.id, getExpenseValues(original), gstRegistered || original.gstCents !== 0);
  const { form, values, updateValues } = expenseForm;

  async function saveExpense({ category, ...fields }: ExpenseFormOutput): Promise<void> {
    const changes = getExpenseChanges(original, { ...fields, category: category ?? original.category });
    if (Object.keys(changes).length > 0) await mutate('updateExpense', { expenseId: original.id, changes });
  }

  return (
    <FormScreen title="Edit expense" submitLabel="Save expense" form={form} onSubmit={saveExpense}>
      <ReceiptField
        fileId={values.receiptFileId}
        destination={{ kind: 'expense', expenseId: original.id }}
        onChange={(receiptFileId) => updateValues({ receiptFileId })}
      />
      <ExpenseFields expenseForm={expenseForm} defaultCategory={original.category} />
    </FormScreen>
  );
}
