import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { shortTextSchema, textSchema } from '../fields/text.ts';
import { amountCentsSchema } from '../money/line-item.ts';
import { dateSchema, instantSchema } from '../time/time-schemas.ts';

export const expenseCategorySchema = z.enum([
  'materials',
  'fuel',
  'tools',
  'subcontractor',
  'vehicle',
  'insurance',
  'phone',
  'advertising',
  'office',
  'other',
]);
export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;

export const expenseCategoryLabels: Record<ExpenseCategory, string> = {
  materials: 'Materials',
  fuel: 'Fuel',
  tools: 'Tools',
  subcontractor: 'Subcontractor',
  vehicle: 'Vehicle',
  insurance: 'Insurance',
  phone: 'Phone and internet',
  advertising: 'Advertising',
  office: 'Office and fees',
  other: 'Other',
};

export const expenseFieldsSchema = z.object({
  supplier: shortTextSchema.min(1, 'Enter the supplier.'),
  date: dateSchema,
  /** Includes GST. Negative on a refund from the supplier. */
  amountCents: amountCentsSchema,
  /** The GST that the business can claim, which is 0 if it was not registered at the time. */
  gstCents: amountCentsSchema,
  category: expenseCategorySchema,
  notes: textSchema,
  jobId: idSchema.nullable(),
  projectId: idSchema.nullable(),
  receiptFileId: idSchema.nullable(),
});
export type ExpenseFields = z.infer<typeof expenseFieldsSchema>;

export const expenseSchema = expenseFieldsSchema.extend({ id: idSchema, createdAt: instantSchema });
export type Expense = z.infer<typeof expenseSchema>;

export function getExpenseCostCents({ amountCents, gstCents }: Pick<Expense, 'amountCents' | 'gstCents'>): number {
  return amountCents - gstCents;
}
