import type { LineItem, Pricing } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FormSegmentedField, FormTextField } from '../../ui/forms/form-fields.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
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

export function ItemDetailFields({ control, pricing }: ItemFieldProps): ReactElement {
  const kind = useWatch({ control, name: 'kind' });
  return (
    <>
      <FormSegmentedField control={control} name="kind" label="Type" options={kindOptions} />
      {pricing.gstRegistered && (
        <FormSegmentedField control={control} name="gstCode" label="GST" options={gstCodeOptions} />
      )}
      {kind === 'material' && (
        <FormTextField
          control={control}
          name="unitCostCents"
          label="Your cost each"
          kind="money"
          hint="Optional. Clients never see this."
        />
      )}
    </>
  );
}

export function getTaxSuffix({ gstRegistered, taxMode }: ItemFieldProps['pricing']): string {
  if (!gstRegistered) return '';
  return taxMode === 'inclusive' ? ' inc GST' : ' ex GST';
}
