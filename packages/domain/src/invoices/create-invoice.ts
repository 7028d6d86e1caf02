import { z } from 'zod';
import { baseItemsHashSchema } from '../documents/content-hash.ts';
import { assertValidContent } from '../documents/document-content.ts';
import { copyLinesToExtraItems } from '../extra-items/draft-lines.ts';
import { linkExtraItems } from '../extra-items/link-extra-items.ts';
import { idSchema } from '../fields/id.ts';
import { assertNoCancelledVisit } from '../jobs/cancelled-visits.ts';
import { linkVisits } from '../jobs/visit-billing.ts';
import { limits } from '../limits.ts';
import { copyNewInvoiceCostsToJob } from '../margins/copy-costs-to-job.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { listPendingDeductions } from './deductions.ts';
import { invoiceFieldsSchema, type Invoice } from './invoice.ts';

export const createInvoiceInputSchema = invoiceFieldsSchema.extend({
  invoiceId: idSchema,
  jobId: idSchema.nullable(),
  extraJobId: idSchema.nullable().default(null),
  /** The visits that the invoice bills. */
  visitIds: z.array(idSchema).max(limits.lineCount).default([]),
  /** With `baseItemsHash`, the `ExtraItemLinks`. A null hash also accepts lines for a visit that has been cancelled. */
  extraItemIds: z.array(idSchema).max(limits.lineCount).default([]),
  baseItemsHash: baseItemsHashSchema.default(null),
  shouldAddPaymentLink: invoiceFieldsSchema.shape.shouldAddPaymentLink.default(true),
  /** The `hashItems` of the lines that the editor started with. */
  prefilledItemsHash: z.string().optional(),
});

interface CreateInvoiceInput extends z.infer<typeof createInvoiceInputSchema> {
  /** Not in the schema, so that a phone can set it only through the checks of `createStageInvoice`. */
  stage?: Invoice['stage'];
}

export async function createInvoice(
  context: MutationContext,
  { invoiceId, stage = null, prefilledItemsHash, baseItemsHash, ...fields }: CreateInvoiceInput,
): Promise<void> {
  await assertValidContent(context, fields);
  for (const jobId of [fields.jobId, fields.extraJobId]) {
    if (jobId !== null) await context.store.get('jobs', jobId);
  }
  if (baseItemsHash !== null) await assertNoCancelledVisit(context.store, fields);
  if (prefilledItemsHash !== undefined) await copyNewInvoiceCostsToJob(context.store, fields, prefilledItemsHash);
  await context.store.insert('invoices', {
    ...fields,
    id: invoiceId,
    status: 'draft',
    stage,
    deductions: stage === null ? await listPendingDeductions(context, fields.jobId) : [],
    paidCents: 0,
    adjustedCents: 0,
    paymentLinkUrl: null,
    voidedAt: null,
    createdAt: context.createdAt,
    number: null,
    publicToken: null,
    issueDate: null,
    totalCents: null,
    seller: null,
    buyer: null,
  });
  await linkVisits(context.store, invoiceId, fields.visitIds);
  await linkExtraItems(context.store, invoiceId, { extraItemIds: fields.extraItemIds, baseItemsHash });
  await copyLinesToExtraItems(context, { ...fields, id: invoiceId });
}
