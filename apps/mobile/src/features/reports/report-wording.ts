import type { DebtAge, FigureName, GstBasis } from '@trade-service/domain';
import type { ColorName } from '@trade-service/theme';

export const figureLabels: Record<FigureName, string> = {
  income: 'Income',
  expenses: 'Expenses',
  profit: 'Profit',
  sales: 'Total sales',
  gstOnSales: 'GST on sales',
  gstOnPurchases: 'GST on purchases',
  netGst: 'Net GST',
};

export const basLabels: Partial<Record<FigureName, string>> = { sales: 'G1', gstOnSales: '1A', gstOnPurchases: '1B' };

export const basisLabels: Record<GstBasis, string> = { cash: 'Cash basis', accrual: 'Accrual basis' };

export const debtAgeStyles: Record<DebtAge, { label: string; color: ColorName; opacity: number }> = {
  current: { label: 'Not due yet', color: 'primary', opacity: 1 },
  upTo30: { label: '1–30 days late', color: 'accent', opacity: 1 },
  upTo60: { label: '31–60 days late', color: 'danger', opacity: 0.45 },
  upTo90: { label: '61–90 days late', color: 'danger', opacity: 0.7 },
  over90: { label: 'Over 90 days late', color: 'danger', opacity: 1 },
};

export const UNNUMBERED_INVOICE = 'Not numbered yet';
