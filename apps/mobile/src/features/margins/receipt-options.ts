import { formatDate, formatMoney, joinDetails, type Expense } from '@trade-service/domain';
import type { Option } from '../../ui/inputs/choice.ts';

/** Returns the choices of a material's receipt: none, or one of its job's expenses. */
export function getReceiptOptions(expenses: Expense[]): Option<string | null>[] {
  return [
    { value: null, label: 'Not linked' },
    ...expenses.map(({ id, supplier, amountCents, date }) => ({
      value: id,
      label: joinDetails(supplier, formatMoney(amountCents), formatDate(date, 'short')),
    })),
  ];
}
