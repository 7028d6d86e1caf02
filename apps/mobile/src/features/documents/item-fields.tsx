import type { LineItem, Pricing } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FormSegmentedField, FormSelectRow, FormTextField } from '../../ui/forms/form-fields.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
import { Card } from '../../ui/lists/card.tsx';
import { gstCodeOptions } from '../business/business-options.ts';
import type { ItemFormValues } from './item-form-schema.ts';

// The fields that a document's line and a saved item share.

const kindOptions: Option<ItemFormValues['kind']>[] = [
  { value: 'service', label: 'Service' },
  { value: 'material', label: 'Material' },
  { value: 'discount', label: 'Discount' },
];

interface ItemFieldProps {
  control: Control<ItemFormValues, unknown, LineItem>;
  pricing: Omit<Pricing, 'items'>;
}

export function PriceField({ control, pricing }: ItemFieldProps): ReactElement {
  const kind = useWatch({ control, name: 'kind' });
  const label = (kind === 'discount' ? 'Amount off' : 'Price') + getTaxSuffix(pricing);
  return <FormTextField control={control} name="unitPriceCents" label={label} kind="money" />;
}

interface ItemDetailFieldsProps extends ItemFieldProps {
  isKindFixed?: boolean;
  /** The expenses that a material can be linked to. */
  receiptOptions?: Option<string | null>[];
}

export function ItemDetailFields({
  control,
  pricing,
  isKindFixed,
  receiptOptions,
}: ItemDetailFieldsProps): ReactElement {
  const kind = useWatch({ control, name: 'kind' });
  return (
    <>
      {!isKindFixed && <FormSegmentedField control={control} name="kind" label="Type" options={kindOptions} />}
      {kind === 'material' && (
        <FormTextField
          control={control}
          name="unitCostCents"
          label={`Your cost each${getTaxSuffix({ ...pricing, taxMode: 'exclusive' })}`}
          kind="money"
          hint="Optional. Clients never see this."
        />
      )}
      {kind === 'material' && receiptOptions && (
        <Card>
          <FormSelectRow control={control} name="expenseId" label="Receipt" options={receiptOptions} />
        </Card>
      )}
      {pricing.gstRegistered && (
        <FormSegmentedField control={control} name="gstCode" label="GST" options={gstCodeOptions} />
      )}
    </>
  );
}

export function getTaxSuffix({ gstRegistered, taxMode }: ItemFieldProps['pricing']): string {
  if (!gstRegistered) return '';
  return taxMode === 'inclusive' ? ' inc GST' : ' ex GST';
}
