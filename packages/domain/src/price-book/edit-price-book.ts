import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { savedItemFieldsSchema } from './saved-item.ts';

export const savedItemIdInputSchema = z.object({ savedItemId: idSchema });
type SavedItemIdInput = z.infer<typeof savedItemIdInputSchema>;

export const savedItemInputSchema = savedItemFieldsSchema.extend(savedItemIdInputSchema.shape);
type SavedItemInput = z.infer<typeof savedItemInputSchema>;

export async function createSavedItem(
  { store, createdAt }: MutationContext,
  { savedItemId, ...fields }: SavedItemInput,
): Promise<void> {
  await store.insert('savedItems', { ...fields, id: savedItemId, useCount: 0, createdAt });
}

export async function updateSavedItem(
  { store }: MutationContext,
  { savedItemId, ...fields }: SavedItemInput,
): Promise<void> {
  await store.update('savedItems', savedItemId, fields);
}

/** Documents hold their own copy of a line, so none of them changes. */
export async function deleteSavedItem({ store }: MutationContext, { savedItemId }: SavedItemIdInput): Promise<void> {
  await store.delete('savedItems', savedItemId);
}

/** Counts a use, which ranks the suggestions. An item that another phone deleted is ignored. */
export async function recordSavedItemUse({ store }: MutationContext, { savedItemId }: SavedItemIdInput): Promise<void> {
  const savedItem = await store.find('savedItems', savedItemId);
  if (savedItem) await store.update('savedItems', savedItemId, { useCount: savedItem.useCount + 1 });
}
