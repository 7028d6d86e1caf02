import { assertItemsUnchanged, hashItems } from '../documents/content-hash.ts';
import { DomainError } from '../errors/domain-error.ts';
import type { Invoice } from '../invoices/invoice.ts';
import type { Store } from '../store/store.ts';
import type { ExtraItem } from './extra-item.ts';

/** Names the extra items that a new invoice bills. */
export interface ExtraItemLinks {
  extraItemIds: string[];
  /** The `hashItems` of their lines when the invoice's lines were built. Null skips the comparison. */
  baseItemsHash: string | null;
}

export function buildExtraItemLinks(extraItems: ExtraItem[]): ExtraItemLinks {
  return { extraItemIds: extraItems.map(({ id }) => id), baseItemsHash: hashItems(extraItems.map(({ item }) => item)) };
}

/** Puts extra items on an invoice. Refuses if another device has billed, edited or deleted one of them. */
export async function linkExtraItems(
  store: Store,
  invoiceId: string,
  { extraItemIds, baseItemsHash }: ExtraItemLinks,
): Promise<void> {
  const linkedItems: ExtraItem['item'][] = [];
  for (const id of extraItemIds) {
    const extraItem = await store.find('extraItems', id);
    if (!extraItem) continue;
    if (extraItem.invoiceId !== null) {
      throw new DomainError('extra_item_billed', `Extra item ${id} has invoiceId ${extraItem.invoiceId}`);
    }
    await store.update('extraItems', id, { invoiceId });
    linkedItems.push(extraItem.item);
  }
  assertItemsUnchanged(linkedItems, baseItemsHash);
}

/** Returns true if the owner removed the line of `extraItem` from `invoice`, to which it is linked. */
export function isExtraItemWaived(extraItem: ExtraItem, invoice: Invoice): boolean {
  return invoice.items.every(({ id }) => id !== extraItem.id);
}

/** Makes the extra items of a void or deleted invoice billable again. */
export async function unlinkExtraItems(store: Store, invoiceId: string): Promise<void> {
  for (const { id } of await store.list('extraItems', 'invoiceId', invoiceId)) {
    await store.update('extraItems', id, { invoiceId: null });
  }
}
