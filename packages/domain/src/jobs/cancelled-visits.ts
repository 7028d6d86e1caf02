import { DomainError } from '../errors/domain-error.ts';
import { removeExtraLine } from '../extra-items/draft-lines.ts';
import { findDraft } from '../invoices/find-draft.ts';
import type { Invoice } from '../invoices/invoice.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import type { Store } from '../store/store.ts';
import type { Visit } from './visit.ts';
import { updateVisit } from './write-visit.ts';

// A series' visit is cancelled if it has been skipped, or removed by a schedule edit. Any other job is invoiced as a whole,
// so its invoice has no line with a `visitId`.

type VisitLines = Pick<Invoice, 'items' | 'visitIds'>;

/** Returns `invoice` without its cancelled visits and their usual lines. */
export async function omitCancelledVisits(store: Store, invoice: Invoice): Promise<Invoice> {
  return { ...invoice, ...omitVisits(invoice, await listCancelledVisitIds(store, invoice.visitIds)) };
}

/** Refuses lines that charge for a visit which another device has cancelled. */
export async function assertNoCancelledVisit(store: Store, { items, visitIds }: VisitLines): Promise<void> {
  const chargedIds = visitIds.filter((id) => items.some(({ visitId }) => visitId === id));
  const [cancelledId] = await listCancelledVisitIds(store, chargedIds);
  if (cancelledId) throw new DomainError('stale_items', `items charge for skipped or removed visit ${cancelledId}`);
}

/** Skips a visit, and takes it and its extra items off the drafts that bill them. */
export async function cancelVisit(context: MutationContext, visit: Visit): Promise<void> {
  const { store } = context;
  await updateVisit(context, visit, { state: 'skipped' });
  for (const extraItem of await store.list('extraItems', 'visitId', visit.id)) {
    const draft = await findDraft(store, extraItem.invoiceId);
    if (!draft) continue;
    const { items, extraItemIds } = removeExtraLine(draft, extraItem.id);
    await store.update('invoices', draft.id, { items, extraItemIds });
    await store.update('extraItems', extraItem.id, { invoiceId: null });
  }
  const visitDraft = await findDraft(store, visit.invoiceId);
  if (visitDraft && (await isVisitCancelled(store, visit.id))) {
    await store.update('invoices', visitDraft.id, omitVisits(visitDraft, [visit.id]));
    await store.update('visits', visit.id, { invoiceId: null });
  }
}

function omitVisits({ items, visitIds }: VisitLines, omittedIds: string[]): VisitLines {
  return {
    items: items.filter(({ visitId }) => visitId === undefined || !omittedIds.includes(visitId)),
    visitIds: visitIds.filter((visitId) => !omittedIds.includes(visitId)),
  };
}

async function listCancelledVisitIds(store: Store, visitIds: string[]): Promise<string[]> {
  const cancelledIds: string[] = [];
  for (const visitId of visitIds) {
    if (await isVisitCancelled(store, visitId)) cancelledIds.push(visitId);
  }
  return cancelledIds;
}

async function isVisitCancelled(store: Store, visitId: string): Promise<boolean> {
  const visit = await store.find('visits', visitId);
  if (!visit) return true;
  return visit.state === 'skipped' && (await store.get('jobs', visit.jobId)).scheduleType === 'recurring';
}
