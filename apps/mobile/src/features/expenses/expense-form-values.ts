import {
  calculateIncludedGst,
  expenseFieldsSchema,
  formatMoney,
  getChangedFields,
  isGstWithinAmount,
  parseMoney,
  positiveAmountCentsSchema,
  type Expense,
  type ExpenseCategory,
  type ExpenseFields,
  type ReceiptDetails,
} from '@trade-service/domain';
import { omitBy } from 'es-toolkit/object';
import { z } from 'zod';
import { moneyTextSchema } from '../../ui/forms/text-schemas.ts';
import type { ExpenseLink } from './expense-queries.ts';

/** The fields that a receipt can fill in. */
export type ReceiptField = 'amount' | 'gst' | 'supplier' | 'date';

export interface ExpenseFormValues extends Record<ReceiptField, string>, ExpenseLink {
  /** Null until the user chooses one. */
  category: ExpenseCategory | null;
  notes: string;
  receiptFileId: string | null;
  /** The amounts are typed without a sign, which iOS's decimal keypad lacks. */
  isRefund: boolean;
  /** Who set each field. A field that is absent has its default. */
  sources: Partial<Record<ReceiptField, 'user' | 'receipt'>>;
}

export type ExpenseFormOutput = Omit<ExpenseFields, 'category'> & Pick<ExpenseFormValues, 'category'>;

export function createExpenseFormSchema(
  today: string,
  hasGstField: boolean,
): z.ZodType<ExpenseFormOutput, ExpenseFormValues> {
  const gstTextSchema = z.string().transform((text) => (hasGstField && text.trim() !== '' ? text : '0'));
  return expenseFieldsSchema
    .omit({ amountCents: true, gstCents: true })
    .extend({
      amount: moneyTextSchema.pipe(positiveAmountCentsSchema),
      gst: gstTextSchema.pipe(moneyTextSchema),
      date: expenseFieldsSchema.shape.date.refine((date) => date <= today, "The date can't be in the future."),
      category: expenseFieldsSchema.shape.category.nullable(),
      isRefund: z.boolean(),
      sources: z.custom<ExpenseFormValues['sources']>(),
    })
    .refine(({ amount, gst }) => amount <= 0 || isGstWithinAmount({ amountCents: amount, gstCents: gst }), {
      path: ['gst'],
      message: 'GST must be between $0 and 1/11 of the amount.',
    })
    .transform(({ amount, gst, isRefund, sources: _sources, ...fields }) => ({
      ...fields,
      amountCents: isRefund ? -amount : amount,
      // Subtracting avoids a negative zero.
      gstCents: isRefund ? 0 - gst : gst,
    }));
}

export function buildNewExpenseValues(today: string, link: ExpenseLink): ExpenseFormValues {
  return {
    ...link,
    amount: '',
    gst: '',
    supplier: '',
    date: today,
    category: null,
    notes: '',
    receiptFileId: null,
    isRefund: false,
    sources: {},
  };
}

export function getExpenseValues(expense: Expense): ExpenseFormValues {
  const { amountCents, gstCents, ...fields } = expenseFieldsSchema.parse(expense);
  return {
    ...fields,
    amount: formatMoney(Math.abs(amountCents)),
    gst: formatMoney(Math.abs(gstCents)),
    isRefund: amountCents < 0,
    sources: {},
  };
}

/** Returns the values after the user sets `field`. GST that they have not typed follows the amount while it is 1/11. */
export function applyEdit(values: ExpenseFormValues, field: ReceiptField, text: string): ExpenseFormValues {
  const editedValues: ExpenseFormValues = { ...values, [field]: text, sources: { ...values.sources, [field]: 'user' } };
  const shouldUpdateGst =
    field === 'amount' && values.sources.gst !== 'user' && values.gst === getDefaultGstText(values.amount);
  if (!shouldUpdateGst) return editedValues;
  const { gst: _gstSource, ...sources } = editedValues.sources;
  return { ...editedValues, gst: getDefaultGstText(text), sources };
}

/** Returns the values with `details` in each field that the user has not filled in. An earlier receipt's are removed. */
export function applyReceiptDetails(
  values: ExpenseFormValues,
  details: ReceiptDetails,
  today: string,
): ExpenseFormValues {
  const isTyped = (field: ReceiptField): boolean => values.sources[field] === 'user' && values[field].trim() !== '';
  const result = { ...values, sources: omitBy(values.sources, (source) => source === 'receipt') };
  const setField = (field: ReceiptField, suggestion: string | undefined, defaultText: string): void => {
    if (isTyped(field)) return;
    result[field] = suggestion ?? defaultText;
    if (suggestion === undefined) delete result.sources[field];
    else result.sources[field] = 'receipt';
  };
  const toText = (cents?: number): string | undefined => (cents === undefined ? undefined : formatMoney(cents));

  setField('supplier', details.supplier, '');
  setField('date', details.date, today);
  setField('amount', toText(details.amountCents), '');
  // The receipt's GST belongs to its own total, and not to a different amount that the user typed.
  const isReceiptTotal = parseMoney(result.amount) === details.amountCents;
  setField('gst', isReceiptTotal ? toText(details.gstCents) : undefined, getDefaultGstText(result.amount));
  return result;
}

/** Returns the fields to update. Fields that are valid only together are sent together, whatever another phone changed. */
export function getExpenseChanges(expense: Expense, fields: ExpenseFields): Partial<ExpenseFields> {
  const { amountCents, gstCents, jobId, projectId } = fields;
  const changes = getChangedFields(expense, fields);
  return {
    ...changes,
    ...(('amountCents' in changes || 'gstCents' in changes) && { amountCents, gstCents }),
    ...(('jobId' in changes || 'projectId' in changes) && { jobId, projectId }),
  };
}

/**
 * Returns `editedText` without the thousands separators that formatting added to `previousText`.
 * One would read as a decimal comma once the digits after it were partly deleted.
 */
export function removeSeparators(editedText: string, previousText: string): string {
  const hadSeparators = /,\d{3}\.\d\d$/.test(previousText);
  return hadSeparators ? editedText.replaceAll(',', '') : editedText;
}

function getDefaultGstText(amountText: string): string {
  const amountCents = parseMoney(amountText);
  return amountCents === null || amountCents < 0 ? '' : formatMoney(calculateIncludedGst(amountCents));
}
