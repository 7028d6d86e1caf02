import { expenseCategoryLabels, type Expense } from '../expenses/expense.ts';
import { buildFileName } from './file-name.ts';
import { defineAmountColumn, defineGstColumn, type CsvColumn } from './format-csv.ts';

export interface ExpenseCsvRow {
  expense: Expense;
  jobTitle: string | null;
  /** The expense's project, or else its job's. */
  projectName: string | null;
}

export const expenseCsvColumns: CsvColumn<ExpenseCsvRow>[] = [
  { heading: 'Date', getCell: ({ expense }) => expense.date },
  { heading: 'Supplier', getCell: ({ expense }) => expense.supplier },
  { heading: 'Category', getCell: ({ expense }) => expenseCategoryLabels[expense.category] },
  defineGstColumn('Amount ex GST', ({ expense }) => expense.amountCents - expense.gstCents),
  defineGstColumn('GST', ({ expense }) => expense.gstCents),
  defineAmountColumn('Total', ({ expense }) => expense.amountCents),
  { heading: 'Job', getCell: ({ jobTitle }) => jobTitle },
  { heading: 'Project', getCell: ({ projectName }) => projectName },
  { heading: 'Notes', getCell: ({ expense }) => expense.notes },
  { heading: 'Receipt', getCell: ({ expense }) => (expense.receiptFileId === null ? null : getReceiptName(expense)) },
];

/** Returns the name of an expense's receipt in the accountant's archive, without its extension. */
export function getReceiptName({ id, date, supplier }: Pick<Expense, 'id' | 'date' | 'supplier'>): string {
  return buildFileName(date, supplier, id.slice(-8));
}
