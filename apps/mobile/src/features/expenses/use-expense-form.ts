import { useWatch } from 'react-hook-form';
import { useToday } from '../../sync/account-context.ts';
import { useBackedUpForm, type BackedUpForm } from '../edit-backups/use-backed-up-form.ts';
import { createExpenseFormSchema, type ExpenseFormOutput, type ExpenseFormValues } from './expense-form-values.ts';

export interface ExpenseForm {
  form: BackedUpForm<ExpenseFormValues, ExpenseFormOutput>;
  values: ExpenseFormValues;
  hasGstField: boolean;
  updateValues: (changes: Partial<ExpenseFormValues>) => void;
}

/** `expenseId` is null for a new expense. Without `hasGstField`, the expense is saved with no GST. */
export function useExpenseForm(
  expenseId: string | null,
  defaultValues: ExpenseFormValues,
  hasGstField: boolean,
): ExpenseForm {
  const { jobId, projectId } = defaultValues;
  const form = useBackedUpForm({
    backupKey: expenseId === null ? `job ${jobId} project ${projectId} expense new` : `expense ${expenseId}`,
    // A restored expense keeps its date, whenever the form is next opened.
    contextFields: expenseId === null ? ['date'] : [],
    schema: createExpenseFormSchema(useToday(), hasGstField),
    defaultValues,
  });
  const values = useWatch({ control: form.control, compute: (formValues: ExpenseFormValues) => formValues });
  const { isSubmitted } = form.formState;

  return {
    form,
    values,
    hasGstField,
    updateValues: (changes) => form.setValues(changes, { shouldDirty: true, shouldValidate: isSubmitted }),
  };
}
