import { z } from 'zod';
import { assertValidContent } from '../documents/document-content.ts';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import { findDraft } from '../invoices/find-draft.ts';
import type { Invoice } from '../invoices/invoice.ts';
import { findReplacementVisit } from '../jobs/remove-visits.ts';
import { visitReferenceSchema, type Visit, type VisitReference } from '../jobs/visit.ts';
import { getOrRecreateVisit } from '../jobs/write-visit.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import type { Store } from '../store/store.ts';
import { removeExtraLine, upsertExtraLine } from './draft-lines.ts';
import { extraItemSchema, type ExtraItem } from './extra-item.ts';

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
  const visit = storedItem ? await store.get('visits', storedItem.visitId) : await resolveVisit(context, reference);
  const draft = (await findLinkedDraft(store, storedItem)) ?? (await findDraft(store, visit.invoiceId));

  const changes = { item, taxMode, invoiceId: draft?.id ?? null };
  const extraItem = { id: item.id, jobId: visit.jobId, visitId: visit.id, createdAt, ...changes };
  if (storedItem) await store.update('extraItems', item.id, changes);
  else await store.insert('extraItems', extraItem);
  if (draft) await updateDraftLines(context, await upsertExtraLine(context, draft, extraItem));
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
  if (draft) await updateDraftLines(context, removeExtraLine(draft, extraItemId));
}

/** Returns the visit. If a schedule edit has removed it, returns its replacement, or else recreates it. */
async function resolveVisit(context: MutationContext, reference: VisitReference): Promise<Visit> {
  // The lookup comes first because `getOrRecreateVisit` refuses a cancelled job, whose done visits are still billed.
  const storedVisit = await context.store.find('visits', reference.id);
  if (storedVisit) return storedVisit;
  const jobVisits = await context.store.list('visits', 'jobId', reference.jobId);
  return (await findReplacementVisit(context, reference, jobVisits)) ?? getOrRecreateVisit(context, reference);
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

async function updateDraftLines(context: MutationContext, draft: Invoice): Promise<void> {
  await assertValidContent(context, draft);
  await context.store.update('invoices', draft.id, { items: draft.items, extraItemIds: draft.extraItemIds });
}
