import { union } from 'es-toolkit/array';
import { z } from 'zod';
import { assertValidContent } from '../documents/document-content.ts';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import type { Invoice } from '../invoices/invoice.ts';
import { addVisitDate, getVisitDatePrefix } from '../jobs/visit-invoice.ts';
import { visitReferenceSchema, type Visit } from '../jobs/visit.ts';
import { getOrRecreateVisit } from '../jobs/write-visit.ts';
import { limits } from '../limits.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import type { Store } from '../store/store.ts';
import { extraItemSchema, getExtraLine, type ExtraItem } from './extra-item.ts';

export const saveExtraItemInputSchema = extraItemSchema
  .pick({ item: true, taxMode: true })
  .extend({ visit: visitReferenceSchema });

/** Adds `item` to a visit, or replaces the extra item with its id. A draft invoice that bills either gets the line. */
export async function saveExtraItem(
  context: MutationContext,
  { visit: reference, item, taxMode }: z.infer<typeof saveExtraItemInputSchema>,
): Promise<void> {
  const { store, createdAt } = context;
  const storedItem = await store.find('extraItems', item.id);
  // The lookup comes first because `getOrRecreateVisit` refuses a cancelled job, whose done visits are still billed.
  const visit =
    (await store.find('visits', storedItem?.visitId ?? reference.id)) ?? (await getOrRecreateVisit(context, reference));
  const draft = (await findLinkedDraft(store, storedItem)) ?? (await findVisitDraft(store, visit));

  const changes = { item, taxMode, invoiceId: draft?.id ?? null };
  const extraItem = { id: item.id, jobId: visit.jobId, visitId: visit.id, createdAt, ...changes };
  if (storedItem) await store.update('extraItems', item.id, changes);
  else await store.insert('extraItems', extraItem);
  if (draft) await writeDraftLine(context, draft, { visit, extraItem });
}

export const deleteExtraItemInputSchema = z.object({ extraItemId: idSchema });

/** Deletes an extra item, and its line on a draft invoice. */
export async function deleteExtraItem(
  context: MutationContext,
  { extraItemId }: z.infer<typeof deleteExtraItemInputSchema>,
): Promise<void> {
  const { store } = context;
  const extraItem = await store.find('extraItems', extraItemId);
  if (!extraItem) return;
  const draft = await findLinkedDraft(store, extraItem);
  await store.delete('extraItems', extraItemId);
  if (!draft) return;
  await updateDraft(context, draft, {
    items: draft.items.filter(({ id }) => id !== extraItemId),
    extraItemIds: draft.extraItemIds.filter((id) => id !== extraItemId),
  });
}

/** Returns the invoice that bills `extraItem`, and refuses one that has been issued. */
async function findLinkedDraft(store: Store, extraItem: ExtraItem | null): Promise<Invoice | null> {
  if (!extraItem?.invoiceId) return null;
  const invoice = await store.get('invoices', extraItem.invoiceId);
  if (invoice.status !== 'draft') {
    throw new DomainError('extra_item_billed', `Extra item ${extraItem.id} is on issued invoice ${invoice.id}`);
  }
  return invoice;
}

async function findVisitDraft(store: Store, { invoiceId }: Visit): Promise<Invoice | null> {
  const invoice = invoiceId === null ? null : await store.get('invoices', invoiceId);
  return invoice?.status === 'draft' ? invoice : null;
}

/** Replaces the extra item's line on `draft`, or inserts it after the visit's last line. */
async function writeDraftLine(
  context: MutationContext,
  draft: Invoice,
  { visit, extraItem }: { visit: Visit; extraItem: ExtraItem },
): Promise<void> {
  const { timezone, gstRegistered } = context.business;
  const line = addVisitDate(getExtraLine(extraItem, { taxMode: draft.taxMode, gstRegistered }), visit, timezone);
  const datePrefix = getVisitDatePrefix(visit, timezone);
  const lastVisitIndex = draft.items.findLastIndex(({ description }) => description.startsWith(datePrefix));
  const insertionIndex = lastVisitIndex === -1 ? draft.items.length : lastVisitIndex + 1;
  const storedIndex = draft.items.findIndex(({ id }) => id === line.id);
  await updateDraft(context, draft, {
    items:
      storedIndex === -1 ? draft.items.toSpliced(insertionIndex, 0, line) : draft.items.toSpliced(storedIndex, 1, line),
    extraItemIds: union(draft.extraItemIds, [extraItem.id]),
  });
}

async function updateDraft(
  context: MutationContext,
  draft: Invoice,
  changes: Pick<Invoice, 'items' | 'extraItemIds'>,
): Promise<void> {
  if (changes.items.length > limits.lineCount) {
    throw new DomainError('too_many_items', `Invoice ${draft.id} has ${draft.items.length} items; expected fewer`);
  }
  await assertValidContent(context, { ...draft, ...changes });
  await context.store.update('invoices', draft.id, changes);
}
