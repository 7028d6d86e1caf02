import { expenseCategoryLabels, expenseCategorySchema, type ExpenseCategory } from '@trade-service/domain';
import type { Option } from '../../ui/inputs/choice.ts';

export const categoryOptions: Option<ExpenseCategory>[] = expenseCategorySchema.options.map((value) => ({
  value,
  label: expenseCategoryLabels[value],
}));
