import {
  errorWording,
  findTotalsError,
  formatPlainAmount,
  gstCodeSchema,
  lineItemSchema,
  parseMoney,
  parseQuantity,
  type GstCode,
  type LineItem,
  type Pricing,
} from '@trade-service/domain';
import { z } from 'zod';
import { createParsedTextSchema, moneyTextSchema } from '../../ui/forms/text-schemas.ts';

// The fields have the names of a line item's, so that the domain's errors appear beside them.
const itemFormSchema = z.object({
  id: lineItemSchema.shape.id,
  description: lineItemSchema.shape.description,
  // A phone's decimal keypad has no minus key, so a discount is chosen as a kind and typed as a positive amount.
  kind: z.enum(['service', 'material', 'discount']),
  qty: createParsedTextSchema(parseQuantity, 'Enter a number above 0, with up to 3 decimals.'),
  unitPriceCents: moneyTextSchema,
  gstCode: gstCodeSchema,
  unitCostCents: z.string(),
  expenseId: z.string().nullable(),
  visitId: lineItemSchema.shape.visitId,
});

export type ItemFormValues = z.input<typeof itemFormSchema>;

/** Turns the form into a line item. */
export const lineItemFormSchema: z.ZodType<LineItem, ItemFormValues> = itemFormSchema
  .refine(
    ({ kind, unitCostCents }) => kind !== 'material' || !unitCostCents.trim() || parseMoney(unitCostCents) !== null,
    {
      path: ['unitCostCents'],
      message: 'Enter an amount like 80.00, or leave it blank.',
      // Shows this error together with those of the other fields.
      when: () => true,
    },
  )
  .transform(toLineItem)
  .pipe(lineItemSchema);

/** Returns the schema that also keeps the document's total within its limits. */
export function createItemFormSchema(otherPricing: Pricing): z.ZodType<LineItem, ItemFormValues> {
  return lineItemFormSchema.superRefine((item, context) => {
    const error = findTotalsError({ ...otherPricing, items: [...otherPricing.items, item] });
    if (error) context.addIssue({ code: 'custom', path: ['unitPriceCents'], message: errorWording[error.code] });
  });
}

export function getBlankItemFormValues(id: string, gstCode: GstCode): ItemFormValues {
  return {
    id,
    description: '',
    kind: 'service',
    qty: '1',
    unitPriceCents: '',
    gstCode,
    unitCostCents: '',
    expenseId: null,
  };
}

export function getItemFormValues(item: LineItem): ItemFormValues {
  return {
    id: item.id,
    description: item.description,
    kind: item.unitPriceCents < 0 ? 'discount' : item.kind,
    qty: String(item.qty),
    unitPriceCents: formatPlainAmount(Math.abs(item.unitPriceCents)),
    gstCode: item.gstCode,
    unitCostCents: item.unitCostCents === undefined ? '' : formatPlainAmount(item.unitCostCents),
    expenseId: item.expenseId ?? null,
    ...(item.visitId !== undefined && { visitId: item.visitId }),
  };
}

function toLineItem({
  kind,
  unitCostCents: costText,
  expenseId,
  ...fields
}: z.output<typeof itemFormSchema>): LineItem {
  if (kind === 'discount') return { ...fields, kind: 'service', unitPriceCents: 0 - Math.abs(fields.unitPriceCents) };
  if (kind === 'service') return { ...fields, kind };
  const unitCostCents = parseMoney(costText);
  return {
    ...fields,
    kind,
    ...(unitCostCents !== null && { unitCostCents }),
    ...(expenseId !== null && { expenseId }),
  };
}
