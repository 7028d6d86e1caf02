import { z } from 'zod';
import { assertItemsUnchanged, baseItemsHashSchema, hashItems } from '../documents/content-hash.ts';
import { assertValidContent } from '../documents/document-content.ts';
import { DomainError } from '../errors/domain-error.ts';
import { setExtraTaxMode } from '../extra-items/set-extra-tax-mode.ts';
import { idSchema } from '../fields/id.ts';
import { keepReceiptLinks } from '../margins/keep-receipt-links.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { resolveJobProjectId } from '../projects/job-project.ts';
import { jobFieldsSchema, type Job } from './job.ts';
import { freezeVisitPricing } from './visit-billing.ts';
import { updateVisit } from './write-visit.ts';

export const updateJobInputSchema = z.object({
  jobId: idSchema,
  changes: jobFieldsSchema.partial(),
  baseItemsHash: baseItemsHashSchema,
});

export async function updateJob(
  context: MutationContext,
  { jobId, changes, baseItemsHash }: z.infer<typeof updateJobInputSchema>,
): Promise<void> {
  const job = await context.store.get('jobs', jobId);
  if (changes.items) assertItemsUnchanged(job.items, baseItemsHash);
  await assertValidContent(context, { ...job, ...changes });
  const { clientId = job.clientId } = changes;
  if (clientId !== job.clientId) {
    await assertClientCanChange(context, job);
    await revokeClientLinks(context, jobId);
  }
  const hasNewItems = changes.items && hashItems(changes.items) !== hashItems(job.items);
  if (hasNewItems || changes.taxMode) await freezeVisitPricing(context.store, job);
  if (changes.taxMode) await setExtraTaxMode(context.store, job, changes.taxMode);

  // A job that moves to another client leaves the previous client's project.
  const { projectId = clientId === job.clientId ? job.projectId : null } = changes;
  await context.store.update('jobs', jobId, {
    ...changes,
    ...(changes.items && { items: keepReceiptLinks(job.items, changes.items) }),
    projectId: await resolveJobProjectId(context.store, { clientId, projectId }),
  });
}

/** The new client would be billed for the previous client's visits, or credited with their deposit. */
async function assertClientCanChange({ store }: MutationContext, { id, scheduleType }: Job): Promise<void> {
  const hasInvoice = (await store.list('invoices', 'jobId', id)).some(({ status }) => status !== 'void');
  const hasDoneVisit = (await store.list('visits', 'jobId', id)).some(({ state }) => state === 'done');
  if (hasInvoice || (scheduleType === 'recurring' && hasDoneVisit)) {
    throw new DomainError('job_has_billing', `Job ${id} has an invoice or a done visit, so clientId cannot change`);
  }
}

/** The previous client's booking and tracking links would show the new client's name and address. */
async function revokeClientLinks(context: MutationContext, jobId: string): Promise<void> {
  for (const visit of await context.store.list('visits', 'jobId', jobId)) {
    await updateVisit(context, visit, {
      publicToken: null,
      bookingStatus: 'unconfirmed',
      requestedTime: null,
      ...(visit.state === 'on_way' && { state: 'planned' }),
    });
  }
}
