import { z } from 'zod';
import { gstCodeLabels } from '../documents/document-wording.ts';
import { DomainError } from '../errors/domain-error.ts';
import { deriveId, idSchema } from '../fields/id.ts';
import { limits } from '../limits.ts';
import { calculateTotals } from '../money/calculate-totals.ts';
import { formatMoney } from '../money/format-money.ts';
import { allocateAmount, sumPortions } from '../money/gst-portions.ts';
import { positiveAmountCentsSchema, type LineItem } from '../money/line-item.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { createInvoice, createInvoiceInputSchema } from './create-invoice.ts';
import { stageLabels } from './deductions.ts';
import { stageSchema } from './invoice.ts';
import { assertStageFitsJob, getUnbilledPortions } from './stage-limits.ts';

export const createStageInvoiceInputSchema = z.object({
  invoiceId: idSchema,
  jobId: idSchema,
  stage: stageSchema,
  /** Includes GST. */
  amountCents: positiveAmountCentsSchema,
});

/** Creates a draft deposit or progress invoice, with one line for each GST code of the job. */
export async function createStageInvoice(
  context: MutationContext,
  { invoiceId, jobId, stage, amountCents }: z.infer<typeof createStageInvoiceInputSchema>,
): Promise<void> {
  const { store, business } = context;
  const { gstRegistered } = business;
  const job = await store.get('jobs', jobId);
  const unbilledPortions = await getUnbilledPortions(context, job);
  const unbilledCents = sumPortions(unbilledPortions).totalCents;
  if (amountCents >= unbilledCents) {
    throw new DomainError('stage_too_large', `amountCents is ${amountCents}; expected less than ${unbilledCents}`);
  }

  const jobTotal = formatMoney(calculateTotals({ ...job, gstRegistered }).totalCents);
  const portions = allocateAmount(amountCents, unbilledPortions);
  const items = portions.map((portion): LineItem => {
    const suffix = portions.length > 1 ? ` (${gstCodeLabels[portion.gstCode]} items)` : '';
    return {
      id: deriveId(invoiceId, `line ${portion.gstCode}`),
      description: `${stageLabels[stage]} towards the job total of ${jobTotal}${suffix}`,
      kind: 'service',
      qty: 1,
      unitPriceCents: sumPortions([portion]).totalCents,
      gstCode: portion.gstCode,
    };
  });
  // Prices that include GST can total any amount; prices that exclude it skip one cent in 11.
  const taxMode = 'inclusive';
  await assertStageFitsJob(context, jobId, { items, taxMode, gstRegistered });

  const title = `${stageLabels[stage]}: ${job.title}`.slice(0, limits.nameLength);
  const { clientId, locationId } = job;
  const fields = { invoiceId, jobId, clientId, locationId, title, items, taxMode, notes: '', dueDate: null };
  await createInvoice(context, { ...createInvoiceInputSchema.parse(fields), stage });
}
