import type { Invoice } from '../invoices/invoice.ts';
import type { Store } from '../store/store.ts';

/** Returns `invoice` without the series' visits that have been skipped or removed, and without their usual lines. */
export async function omitCancelledVisits(store: Store, invoice: Invoice): Promise<Invoice> {
  const cancelledIds = new Set<string>();
  for (const visitId of invoice.visitIds) {
    if (await isVisitCancelled(store, visitId)) cancelledIds.add(visitId);
  }
  return {
    ...invoice,
    items: invoice.items.filter(({ visitId }) => visitId === undefined || !cancelledIds.has(visitId)),
    visitIds: invoice.visitIds.filter((visitId) => !cancelledIds.has(visitId)),
  };
}

/** Any other job is invoiced as a whole, so its skipped visit stays on the invoice. */
async function isVisitCancelled(store: Store, visitId: string): Promise<boolean> {
  const visit = await store.find('visits', visitId);
  if (!visit) return true;
  return visit.state === 'skipped' && (await store.get('jobs', visit.jobId)).scheduleType === 'recurring';
}
