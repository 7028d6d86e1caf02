import type { LineItem, Pricing } from '@trade-service/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormModal } from '../../ui/forms/form-screen.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
import { FieldPair } from '../../ui/inputs/field.tsx';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { useBackedUpForm } from '../edit-backups/use-backed-up-form.ts';
import { findSavedItemId } from '../price-book/price-book-queries.ts';
import { saveToPriceBook } from '../price-book/save-to-price-book.ts';
import { DescriptionSuggestions } from '../price-book/suggestions.tsx';
import { ItemDetailFields, PriceField } from './item-fields.tsx';
import {
  createItemFormSchema,
  getBlankItemFormValues,
  getItemFormValues,
  type ItemFormValues,
} from './item-form-schema.ts';

interface ItemModalProps {
  /** Names the item's document or visit in the edit backup. */
  parentBackupKey: string;
  /** Null adds an item. */
  item: LineItem | null;
  /** The document without this item. */
  otherPricing: Pricing;
  /** Adds a material, without asking for the type. */
  isNewMaterial?: boolean;
  /** The values that a new item starts with. */
  newItemValues?: Partial<ItemFormValues>;
  /** Turns Save to price book on for a new item, unless that would overwrite a saved item. */
  shouldSaveNewItem?: boolean;
  /** The expenses that a material can be linked to. */
  receiptOptions?: Option<string | null>[];
  /** If it throws, the form stays open. */
  onSave: (item: LineItem) => unknown;
  onRemove: () => void;
  onClose: () => void;
}

export function ItemModal({
  parentBackupKey,
  item,
  otherPricing,
  isNewMaterial,
  newItemValues,
  shouldSaveNewItem = false,
  receiptOptions,
  onSave,
  onRemove,
  onClose,
}: ItemModalProps): ReactElement {
  const account = useAccount();
  const { defaultGstCode } = useBusiness();
  const [id] = useState(() => item?.id ?? account.createId());
  const values = item ? getItemFormValues(item) : { ...getBlankItemFormValues(id, defaultGstCode), ...newItemValues };
  // A link to an expense that has been deleted or moved is not among the options.
  const hasStaleLink = receiptOptions?.every(({ value }) => value !== values.expenseId);
  const noun = isNewMaterial ? 'material' : 'item';
  const form = useBackedUpForm({
    backupKey: `${parentBackupKey} ${noun} ${item?.id ?? 'new'}`,
    schema: createItemFormSchema(otherPricing),
    defaultValues: {
      ...values,
      kind: isNewMaterial ? 'material' : values.kind,
      expenseId: hasStaleLink ? null : values.expenseId,
    },
  });
  const { control } = form;
  const [description, kind] = useWatch({ control, name: ['description', 'kind'] });

  const [priceBookChoice, setPriceBookChoice] = useState<boolean | null>(null);
  const isSavedByDefault = item === null && shouldSaveNewItem;
  const savedIdQuery = useLiveQuery(findSavedItemId, description, { isSuspended: !isSavedByDefault });
  const isInPriceBook = savedIdQuery.status === 'success' && savedIdQuery.data !== null;
  const shouldSaveToPriceBook = (isExisting: boolean): boolean => priceBookChoice ?? (isSavedByDefault && !isExisting);

  function fillForm(savedLine: LineItem): void {
    const { qty, expenseId, visitId } = form.getValues();
    form.reset({ ...getItemFormValues(savedLine), id, qty, expenseId, visitId }, { keepDefaultValues: true });
  }

  async function saveItem(editedItem: LineItem): Promise<void> {
    // `savedIdQuery` can still hold the result for an earlier description.
    const savedId = await findSavedItemId(account.database.reader, editedItem.description);
    // After a failure the user can save again, and repeating `onSave` would add a second line with the same id.
    if (shouldSaveToPriceBook(savedId !== null)) await saveToPriceBook(account, editedItem, otherPricing.taxMode);
    await onSave(editedItem);
  }

  return (
    <FormModal
      title={item ? 'Edit item' : `New ${noun}`}
      submitLabel={`Save ${noun}`}
      form={form}
      onSubmit={saveItem}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="description"
        label="Description"
        kind="paragraph"
        autoFocus={values.description === ''}
      />
      {description !== item?.description && (
        <DescriptionSuggestions search={description} pricing={otherPricing} onPick={fillForm} />
      )}
      <FieldPair
        first={<FormTextField control={control} name="qty" label="Quantity" kind="decimal" />}
        second={<PriceField control={control} pricing={otherPricing} />}
      />
      <ItemDetailFields
        control={control}
        pricing={otherPricing}
        isKindFixed={isNewMaterial && kind === 'material'}
        receiptOptions={receiptOptions}
      />
      <Card>
        <SwitchRow
          label="Save to price book"
          value={shouldSaveToPriceBook(isInPriceBook)}
          onChange={setPriceBookChoice}
        />
      </Card>
      {item && <TextButton label="Remove item" color="danger" onPress={onRemove} />}
    </FormModal>
  );
}
