import { getSavedItemFields, type LineItem, type TaxMode } from '@trade-service/domain';
import type { Account } from '../../sync/account.ts';
import { findSavedItemId } from './price-book-queries.ts';

/** Adds a document's line to the price book, or updates the saved item that has its description. */
export async function saveToPriceBook(account: Account, item: LineItem, taxMode: TaxMode): Promise<void> {
  const existingId = await findSavedItemId(account.database.reader, item.description);
  await account.mutate(existingId === null ? 'createSavedItem' : 'updateSavedItem', {
    ...getSavedItemFields(item, taxMode),
    savedItemId: existingId ?? account.createId(),
  });
}
