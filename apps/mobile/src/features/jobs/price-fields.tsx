import { gstCodeLabels, type Pricing, type SavedItem, type TaxMode } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useBusiness } from '../../sync/account-context.ts';
import { FormSegmentedField } from '../../ui/forms/form-fields.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
import { FieldPair } from '../../ui/inputs/field.tsx';
import { TextField } from '../../ui/inputs/text-field.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { PriceBookSection } from '../price-book/suggestions.tsx';
import { PickedItemRow } from './picked-item-row.tsx';
import { getPickedLine, type PriceFormValues } from './price-form.ts';

const gstOptions: Option<TaxMode>[] = [
  { value: 'exclusive', label: 'On top' },
  { value: 'inclusive', label: 'Included' },
];

interface PriceFieldsProps {
  form: UseFormReturn<PriceFormValues>;
  pricing: Pricing;
}

export function PriceFields({ form, pricing }: PriceFieldsProps): ReactElement {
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
      <AmountFields form={form} label={pickedItems.length > 0 ? 'Other charges' : 'Price'} />
      {pickedItems.length > 0 && (
        <Card>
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

function AmountFields({ form, label }: Pick<PriceFieldsProps, 'form'> & { label: string }): ReactElement {
  const { gstRegistered, defaultGstCode } = useBusiness();
  const { field, fieldState } = useController({ control: form.control, name: 'amount' });
  const { ref, value, onChange } = field;
  const hasGst = gstRegistered && defaultGstCode === 'GST';
  const amountField = (
    <TextField
      ref={ref}
      label={label}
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
  if (!hasGst) return amountField;
  return (
    <FieldPair
      first={amountField}
      second={<FormSegmentedField control={form.control} name="taxMode" label="GST" options={gstOptions} />}
    />
  );
}
