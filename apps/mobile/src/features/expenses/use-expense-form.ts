import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useToday } from '../../sync/account-context.ts';
import { createExpenseFormSchema, type ExpenseFormOutput, type ExpenseFormValues } from './expense-form-values.ts';

export interface ExpenseForm {
  form: UseFormReturn<ExpenseFormValues, unknown, ExpenseFormOutput>;
  values: ExpenseFormValues;
  hasGstField: boolean;
  updateValues: (changes: Partial<ExpenseFormValues>) => void;
}

/** Without `hasGstField`, the expense is saved with no GST. */
export function useExpenseForm(defaultValues: ExpenseFormValues, hasGstField: boolean): ExpenseForm {
  const form = useForm({ resolver: zodResolver(createExpenseFormSchema(useToday(), hasGstField)), defaultValues });
  const values = useWatch({ control: form.control, compute: (formValues: ExpenseFormValues) => formValues });
  const { isSubmitted } = form.formState;

  return {
    form,
    values,
    hasGstField,
    updateValues: (changes) => form.setValues(changes, { shouldDirty: true, shouldValidate: isSubmitted }),
  };
}
