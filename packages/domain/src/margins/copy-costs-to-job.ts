import { hashItems } from '../documents/content-hash.ts';
import type { Invoice } from '../invoices/invoice.ts';
import type { LineItem } from '../money/line-item.ts';
import type { Store } from '../store/store.ts';

type InvoiceLines = Pick<Invoice, 'jobId' | 'items'>;

/**
 * Writes each `unitCostCents` that `editedItems` changes on `invoice` to the same material on its job, whose line is the
 * one that the margin counts. A series' line prices every visit, so `listVisitMaterials` reads the invoice's instead.
 */
export async function copyCostsToJob(store: Store, invoice: InvoiceLines, editedItems: LineItem[]): Promise<void> {
  const changedLines = editedItems.filter(
    (item) =>
      item.unitCostCents !== undefined &&
      item.unitCostCents !== invoice.items.find(({ id }) => id === item.id)?.unitCostCents,
  );
  if (invoice.jobId === null || changedLines.length === 0) return;
  const job = await store.find('jobs', invoice.jobId);
  if (!job || job.scheduleType === 'recurring') return;

  const items = job.items.map((item) => {
    const changedLine = item.kind === 'material' && changedLines.find(({ id }) => id === item.id);
    return changedLine ? { ...item, unitCostCents: changedLine.unitCostCents } : item;
  });
  if (items.some((item, index) => item !== job.items[index])) await store.update('jobs', job.id, { items });
}

/**
 * Copies the costs that were edited before a new invoice's first save. If the job's items no longer have
 * `prefilledItemsHash`, a differing cost may be an outdated one, so none is copied.
 */
export async function copyNewInvoiceCostsToJob(
  store: Store,
  { jobId, items }: InvoiceLines,
  prefilledItemsHash: string,
): Promise<void> {
  const job = jobId === null ? null : await store.find('jobs', jobId);
  if (job && hashItems(job.items) === prefilledItemsHash)
    await copyCostsToJob(store, { jobId, items: job.items }, items);
}
