import { zodResolver } from '@hookform/resolvers/zod';
import type { LineItem, Pricing } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useBusiness } from '../../sync/account-context.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { FormSegmentedField, FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormModal } from '../../ui/forms/form-screen.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
import { FieldPair } from '../../ui/inputs/field.tsx';
import { gstCodeOptions } from '../business/business-options.ts';
import { createItemFormSchema, getItemFormValues, type ItemFormValues } from './item-form-schema.ts';

const kindOptions: Option<ItemFormValues['kind']>[] = [
  { value: 'service', label: 'Service' },
  { value: 'material', label: 'Material' },
  { value: 'discount', label: 'Discount' },
];

interface ItemModalProps {
  /** Null adds an item. */
  item: LineItem | null;
  /** The document without this item. */
  otherPricing: Pricing;
  onSave: (item: LineItem) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function ItemModal({ item, otherPricing, onSave, onRemove, onClose }: ItemModalProps): ReactElement {
  const { defaultGstCode } = useBusiness();
  const form = useForm({
    resolver: zodResolver(createItemFormSchema(otherPricing)),
    defaultValues: getItemFormValues(item, defaultGstCode),
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const priceLabel = (kind === 'discount' ? 'Amount off' : 'Price') + getTaxSuffix(otherPricing);

  return (
    <FormModal
      title={item ? 'Edit item' : 'New item'}
      submitLabel="Save item"
      form={form}
      onSubmit={onSave}
      onClose={onClose}
    >
      <FormTextField control={control} name="description" label="Description" kind="paragraph" autoFocus={!item} />
      <FieldPair
        first={<FormTextField control={control} name="qty" label="Quantity" kind="decimal" />}
        second={<FormTextField control={control} name="unitPriceCents" label={priceLabel} kind="money" />}
      />
      <FormSegmentedField control={control} name="kind" label="Type" options={kindOptions} />
      {otherPricing.gstRegistered && (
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
      {item && <TextButton label="Remove item" color="danger" onPress={onRemove} />}
    </FormModal>
  );
}

function getTaxSuffix({ gstRegistered, taxMode }: Pricing): string {
  if (!gstRegistered) return '';
  return taxMode === 'inclusive' ? ' inc GST' : ' ex GST';
}
