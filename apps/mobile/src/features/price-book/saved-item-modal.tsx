import { getSavedItemFields, getSavedLine, type LineItem, type SavedItem } from '@trade-service/domain';
import { useState, type ReactElement } from 'react';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormModal } from '../../ui/forms/form-screen.tsx';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { useAction } from '../../ui/use-action.ts';
import { ItemDetailFields, PriceField } from '../documents/item-fields.tsx';
import { getBlankItemFormValues, getItemFormValues, lineItemFormSchema } from '../documents/item-form-schema.ts';
import { useBackedUpForm } from '../edit-backups/use-backed-up-form.ts';

interface SavedItemModalProps {
  /** Null adds an item. */
  savedItem: SavedItem | null;
  onClose: () => void;
}

export function SavedItemModal({ savedItem, onClose }: SavedItemModalProps): ReactElement {
  const { mutate, createId } = useAccount();
  const { defaultGstCode, defaultTaxMode, gstRegistered } = useBusiness();
  const offerUndo = useOfferUndo();
  const [savedItemId] = useState(() => savedItem?.id ?? createId());
  const pricing = { taxMode: savedItem?.taxMode ?? defaultTaxMode, gstRegistered };
  const form = useBackedUpForm({
    backupKey: `saved item ${savedItem?.id ?? 'new'}`,
    schema: lineItemFormSchema,
    defaultValues: savedItem
      ? getItemFormValues(getSavedLine(savedItem, pricing))
      : getBlankItemFormValues(savedItemId, defaultGstCode),
  });
  const { control } = form;

  const saveItem = (item: LineItem): Promise<void> =>
    mutate(savedItem ? 'updateSavedItem' : 'createSavedItem', {
      ...getSavedItemFields(item, pricing.taxMode),
      savedItemId,
    });
  const deleteItem = useAction(async (removedItem: SavedItem) => {
    await mutate('deleteSavedItem', { savedItemId });
    onClose();
    offerUndo({
      message: 'Removed from your price book',
      undo: () => mutate('createSavedItem', { ...removedItem, savedItemId: createId() }),
    });
  });

  return (
    <FormModal
      title={savedItem ? 'Edit saved item' : 'New saved item'}
      submitLabel="Save item"
      form={form}
      onSubmit={saveItem}
      onClose={onClose}
    >
      <FormTextField control={control} name="description" label="Description" kind="paragraph" autoFocus={!savedItem} />
      <PriceField control={control} pricing={pricing} />
      <ItemDetailFields control={control} pricing={pricing} />
      {savedItem && (
        <TextButton label="Remove from price book" color="danger" onPress={() => deleteItem.run(savedItem)} />
      )}
    </FormModal>
  );
}
