import { union } from 'es-toolkit/array';
import { hashItems } from '../documents/content-hash.ts';
import { DomainError } from '../errors/domain-error.ts';
import type { Invoice } from '../invoices/invoice.ts';
import { addVisitDate, getVisitDatePrefix, removeVisitDate } from '../jobs/visit-invoice.ts';
import { isVisitUpcoming } from '../jobs/visit.ts';
import { limits } from '../limits.ts';
import { setReceiptLink } from '../margins/keep-receipt-links.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import type { Store } from '../store/store.ts';
import { getExtraLine, sortExtraItems, type ExtraItem } from './extra-item.ts';

// An extra item and its line on a draft share an id. These functions keep the two equal.

/** Returns `invoice` with the line of `extraItem` replaced, or inserted after the last line of its visit. */
export async function upsertExtraLine(
  { store, business: { timezone, gstRegistered } }: MutationContext,
  invoice: Invoice,
  extraItem: ExtraItem,
): Promise<Invoice> {
  const { items, taxMode } = invoice;
  const visit = await store.get('visits', extraItem.visitId);
  const line = addVisitDate(getExtraLine(extraItem, { taxMode, gstRegistered }), visit, timezone);
  const extraItemIds = union(invoice.extraItemIds, [extraItem.id]);
  const storedIndex = items.findIndex(({ id }) => id === line.id);
  if (storedIndex !== -1) return { ...invoice, items: items.toSpliced(storedIndex, 1, line), extraItemIds };

  if (items.length >= limits.lineCount) {
    throw new DomainError('too_many_items', `Invoice ${invoice.id} has ${items.length} items; expected fewer`);
  }
  const datePrefix = getVisitDatePrefix(visit, timezone);
  const lastVisitIndex = items.findLastIndex(({ description }) => description.startsWith(datePrefix));
  const insertionIndex = lastVisitIndex === -1 ? items.length : lastVisitIndex + 1;
  return { ...invoice, items: items.toSpliced(insertionIndex, 0, line), extraItemIds };
}

export function removeExtraLine(invoice: Invoice, extraItemId: string): Invoice {
  return {
    ...invoice,
    items: invoice.items.filter(({ id }) => id !== extraItemId),
    extraItemIds: invoice.extraItemIds.filter((id) => id !== extraItemId),
  };
}

/** Returns `voidInvoice` with its extra items as they are now. Any may have been added, edited, moved, deleted or billed. */
export async function refreshExtraLines(context: MutationContext, voidInvoice: Invoice): Promise<Invoice> {
  const { store } = context;
  let invoice = voidInvoice;
  for (const id of voidInvoice.extraItemIds) {
    const extraItem = await store.find('extraItems', id);
    if (!extraItem || !(await canBillAgain(store, extraItem, voidInvoice))) invoice = removeExtraLine(invoice, id);
    else if (isLineOutdated(invoice, extraItem)) invoice = await upsertExtraLine(context, invoice, extraItem);
  }
  for (const visitId of voidInvoice.visitIds) {
    const extraItems = sortExtraItems(await store.list('extraItems', 'visitId', visitId));
    for (const extraItem of extraItems.filter(({ id }) => !voidInvoice.extraItemIds.includes(id))) {
      if (await canBillAgain(store, extraItem, voidInvoice))
        invoice = await upsertExtraLine(context, invoice, extraItem);
    }
  }
  return invoice;
}

/** An extra item that has moved to an upcoming visit waits for that visit's invoice. */
async function canBillAgain(store: Store, { invoiceId, visitId }: ExtraItem, voidInvoice: Invoice): Promise<boolean> {
  const visit = await store.get('visits', visitId);
  if (invoiceId !== null || visit.state === 'skipped') return false;
  return voidInvoice.visitIds.includes(visitId) || !isVisitUpcoming(visit);
}

/** False if the line of `extraItem` was removed to waive it, or if only the item's `taxMode` has changed. */
function isLineOutdated({ items }: Invoice, { id, item }: ExtraItem): boolean {
  const line = items.find((candidate) => candidate.id === id);
  return line !== undefined && hashItems([removeVisitDate(line)]) !== hashItems([item]);
}

/** Writes each line that the owner has edited on `draft` to its extra item. The receipt link stays as it is. */
export async function copyLinesToExtraItems(
  { store, business: { gstRegistered } }: MutationContext,
  draft: Pick<Invoice, 'id' | 'items' | 'taxMode'>,
): Promise<void> {
  const { taxMode } = draft;
  for (const extraItem of await store.list('extraItems', 'invoiceId', draft.id)) {
    const line = draft.items.find(({ id }) => id === extraItem.id);
    if (!line) continue;
    const item = setReceiptLink(removeVisitDate(line), extraItem.item.expenseId ?? null);
    const isEdited = hashItems([item]) !== hashItems([getExtraLine(extraItem, { taxMode, gstRegistered })]);
    if (isEdited) await store.update('extraItems', extraItem.id, { item, taxMode });
  }
}
