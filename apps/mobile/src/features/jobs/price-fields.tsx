import { gstCodeLabels, type Job, type Pricing, type SavedItem, type TaxMode } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useBusiness } from '../../sync/account-context.ts';
import { FormSegmentedField } from '../../ui/forms/form-fields.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
import { FieldPair } from '../../ui/inputs/field.tsx';
import { TextField } from '../../ui/inputs/text-field.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { getTaxSuffix } from '../documents/item-fields.tsx';
import { ItemRow } from '../documents/item-row.tsx';
import { PriceBookSection } from '../price-book/suggestions.tsx';
import { PickedItemRow } from './picked-item-row.tsx';
import { canChooseTaxMode, getPickedLine, isUnpriced, type PriceFormValues } from './price-form.ts';

const gstOptions: Option<TaxMode>[] = [
  { value: 'exclusive', label: 'On top' },
  { value: 'inclusive', label: 'Included' },
];

interface PriceFieldsProps {
  job: Job;
  form: UseFormReturn<PriceFormValues>;
  pricing: Pricing;
}

export function PriceFields({ job, form, pricing }: PriceFieldsProps): ReactElement {
  const { field } = useController({ control: form.control, name: 'pickedItems' });
  const pickedItems = field.value;

  function changeQuantity(savedItem: SavedItem, difference: number): void {
    const isPicked = pickedItems.some((item) => item.savedItem.id === savedItem.id);
    const changedItems = (isPicked ? pickedItems : [...pickedItems, { savedItem, qty: 0 }]).map((item) =>
      item.savedItem.id === savedItem.id ? { ...item, qty: item.qty + difference } : item,
    );
    field.onChange(changedItems.filter(({ qty }) => qty > 0));
    form.clearErrors();
  }

  return (
    <>
      <AmountFields
        job={job}
        form={form}
        label={isUnpriced(job) && pickedItems.length === 0 ? 'Price' : 'Other charges'}
      />
      {job.items.length + pickedItems.length > 0 && (
        <Card>
          {job.items.map((item, index) => (
            <ItemRow key={index} item={item} gstRegistered={pricing.gstRegistered} />
          ))}
          {pickedItems.map((pickedItem) => (
            <PickedItemRow
              key={pickedItem.savedItem.id}
              item={getPickedLine(pickedItem, pricing)}
              gstRegistered={pricing.gstRegistered}
              onChangeQuantity={(difference) => changeQuantity(pickedItem.savedItem, difference)}
            />
          ))}
        </Card>
      )}
      <PriceBookSection pricing={pricing} onPick={(_item, savedItem) => changeQuantity(savedItem, 1)} />
    </>
  );
}

function AmountFields({ job, form, label }: Omit<PriceFieldsProps, 'pricing'> & { label: string }): ReactElement {
  const business = useBusiness();
  const { gstRegistered, defaultGstCode } = business;
  const { field, fieldState } = useController({ control: form.control, name: 'amount' });
  const { ref, value, onChange } = field;
  const hasGst = gstRegistered && defaultGstCode === 'GST';
  const hasTaxModeField = canChooseTaxMode({ job, business });
  const taxSuffix = hasGst && !hasTaxModeField ? getTaxSuffix({ gstRegistered, taxMode: job.taxMode }) : '';
  const amountField = (
    <TextField
      ref={ref}
      label={label + taxSuffix}
      kind="money"
      autoFocus
      value={value}
      hint={gstRegistered && !hasGst ? gstCodeLabels[defaultGstCode] : undefined}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        onChange(text);
        form.clearErrors();
      }}
    />
  );
  if (!hasTaxModeField) return amountField;
  return (
    <FieldPair
      first={amountField}
      second={<FormSegmentedField control={form.control} name="taxMode" label="GST" options={gstOptions} />}
    />
  );
}
