import type { Business } from '../business/business.ts';
import { DomainError } from '../errors/domain-error.ts';
import type { Job } from '../jobs/job.ts';
import type { Pricing } from '../money/calculate-totals.ts';
import { splitByGstCode, subtractPortions, sumPortions } from '../money/gst-portions.ts';
import type { GstPortion } from '../money/line-item.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import type { StoreReader } from '../store/store.ts';
import { listPendingDeductions } from './deductions.ts';
import { isInForce } from './invoice.ts';

/** Returns what is left of a job's total after its deposit and progress invoices, per GST code. */
export async function getUnbilledPortions(
  context: { store: StoreReader; business: Business },
  { id, items, taxMode }: Job,
): Promise<GstPortion[]> {
  const deductions = await listPendingDeductions(context, id);
  return splitByGstCode({ items, taxMode, gstRegistered: context.business.gstRegistered, deductions });
}

/** Throws unless a deposit or progress invoice with `pricing` leaves a valid final invoice to be issued. */
export async function assertStageFitsJob(context: MutationContext, jobId: string, pricing: Pricing): Promise<void> {
  const { store } = context;
  const invoices = await store.list('invoices', 'jobId', jobId);
  if (invoices.some((invoice) => invoice.stage === null && isInForce(invoice))) {
    throw new DomainError('job_has_final_invoice', `Job ${jobId} has an issued invoice with stage null`);
  }

  const unbilledPortions = await getUnbilledPortions(context, await store.get('jobs', jobId));
  const { totalCents, gstCents } = sumPortions(subtractPortions(unbilledPortions, splitByGstCode(pricing)));
  if (totalCents <= 0 || gstCents < 0) {
    throw new DomainError(
      'stage_too_large',
      `Job ${jobId} would have totalCents ${totalCents} and gstCents ${gstCents} left`,
    );
  }
}
