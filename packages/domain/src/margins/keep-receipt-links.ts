import { omit } from 'es-toolkit/object';
import type { LineItem } from '../money/line-item.ts';

/**
 * Returns `editedItems`, with the stored `expenseId` of each material that is in `storedItems`. The items hash leaves
 * links out, so an edit can predate a link that another phone added or removed. Only `linkMaterial` changes one.
 */
export function keepReceiptLinks(storedItems: LineItem[], editedItems: LineItem[]): LineItem[] {
  return editedItems.map((item) => {
    const storedItem = item.kind === 'material' ? storedItems.find(({ id }) => id === item.id) : undefined;
    return storedItem ? setReceiptLink(item, storedItem.expenseId ?? null) : item;
  });
}

export function setReceiptLink(item: LineItem, expenseId: string | null): LineItem {
  return expenseId === null ? omit(item, ['expenseId']) : { ...item, expenseId };
}
