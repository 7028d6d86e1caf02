import { expenseCategoryLabels, type Expense, type GstCode } from '@trade-service/domain';
import type { XeroLine } from '../../../services/xero-gateway.ts';

/** A receipt rounds each item's GST, so a GST-free part below this is taken to be rounding. */
const MIN_GST_FREE_CENTS = 20;

/** Returns GST-inclusive, positive lines. An expense whose GST is less than 1/11 has a taxable and a GST-free one. */
export function buildExpenseLines(expense: Expense): XeroLine[] {
  const totalCents = Math.abs(expense.amountCents);
  const gstCents = Math.abs(expense.gstCents);
  const description = expense.notes || expenseCategoryLabels[expense.category];
  const buildLine = (gstCode: GstCode, unitPriceCents: number): XeroLine => ({
    description,
    qty: 1,
    unitPriceCents,
    gstCode,
    gstCents: gstCode === 'GST' ? gstCents : 0,
  });

  if (gstCents === 0) return [buildLine('FREE', totalCents)];
  const gstFreeCents = totalCents - gstCents * 11;
  if (gstFreeCents < MIN_GST_FREE_CENTS) return [buildLine('GST', totalCents)];
  return [buildLine('GST', gstCents * 11), buildLine('FREE', gstFreeCents)];
}
