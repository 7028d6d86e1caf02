import type { Job } from '../jobs/job.ts';
import type { TaxMode } from '../money/line-item.ts';
import type { Store } from '../store/store.ts';

/**
 * Gives a job's unbilled extra items its new `taxMode`. Like the job's own items, they keep their unit prices, and those of a
 * series' done visits stay as they were.
 */
export async function setExtraTaxMode(store: Store, job: Job, taxMode: TaxMode): Promise<void> {
  for (const extraItem of await store.list('extraItems', 'jobId', job.id)) {
    if (extraItem.invoiceId !== null || extraItem.taxMode !== job.taxMode) continue;
    const { state } = await store.get('visits', extraItem.visitId);
    if (job.scheduleType === 'recurring' && state === 'done') continue;
    await store.update('extraItems', extraItem.id, { taxMode });
  }
}
