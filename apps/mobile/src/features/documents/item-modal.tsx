import { zodResolver } from '@hookform/resolvers/zod';
import { getSavedItemFields, type LineItem, type Pricing } from '@trade-service/domain';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormModal } from '../../ui/forms/form-screen.tsx';
import { FieldPair } from '../../ui/inputs/field.tsx';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { DescriptionSuggestions } from '../price-book/suggestions.tsx';
import { ItemDetailFields, PriceField } from './item-fields.tsx';
import { createItemFormSchema, getItemFormValues } from './item-form-schema.ts';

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
  const { mutate, createId } = useAccount();
  const { defaultGstCode } = useBusiness();
  const [shouldSaveToPriceBook, setShouldSaveToPriceBook] = useState(false);
  const form = useForm({
    resolver: zodResolver(createItemFormSchema(otherPricing)),
    defaultValues: getItemFormValues(item, defaultGstCode),
  });
  const { control } = form;
  const description = useWatch({ control, name: 'description' });

  function fillForm(savedLine: LineItem): void {
    const values = { ...getItemFormValues(savedLine, defaultGstCode), qty: form.getValues('qty') };
    form.reset(values, { keepDefaultValues: true });
  }

  async function saveItem(editedItem: LineItem): Promise<void> {
    if (shouldSaveToPriceBook) {
      await mutate('createSavedItem', {
        ...getSavedItemFields(editedItem, otherPricing.taxMode),
        savedItemId: createId(),
      });
    }
    onSave(editedItem);
  }

  return (
    <FormModal
      title={item ? 'Edit item' : 'New item'}
      submitLabel="Save item"
      form={form}
      onSubmit={saveItem}
      onClose={onClose}
    >
      <FormTextField control={control} name="description" label="Description" kind="paragraph" autoFocus={!item} />
      {description !== item?.description && (
        <DescriptionSuggestions search={description} pricing={otherPricing} onPick={fillForm} />
      )}
      <FieldPair
        first={<FormTextField control={control} name="qty" label="Quantity" kind="decimal" />}
        second={<PriceField control={control} pricing={otherPricing} />}
      />
      <ItemDetailFields control={control} pricing={otherPricing} />
      <Card>
        <SwitchRow label="Save to price book" value={shouldSaveToPriceBook} onChange={setShouldSaveToPriceBook} />
      </Card>
      {item && <TextButton label="Remove item" color="danger" onPress={onRemove} />}
    </FormModal>
  );
}
