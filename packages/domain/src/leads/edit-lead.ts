import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { leadFieldsSchema, leadStatusSchema } from './lead.ts';

export const leadIdInputSchema = z.object({ leadId: idSchema });
type LeadIdInput = z.infer<typeof leadIdInputSchema>;

export const createLeadInputSchema = leadFieldsSchema.extend({ leadId: idSchema });

export const updateLeadInputSchema = leadIdInputSchema.extend({
  changes: leadFieldsSchema.extend({ status: leadStatusSchema }).partial(),
});

export async function createLead(
  { store, createdAt }: MutationContext,
  { leadId, ...fields }: z.infer<typeof createLeadInputSchema>,
): Promise<void> {
  await store.insert('leads', { ...fields, id: leadId, source: 'manual', status: 'new', clientId: null, createdAt });
}

export async function updateLead(
  { store }: MutationContext,
  { leadId, changes }: z.infer<typeof updateLeadInputSchema>,
): Promise<void> {
  await store.update('leads', leadId, changes);
}

/** Moves a new lead to `contacted`. Any other status stays, because another device may have advanced it. */
export async function markLeadContacted({ store }: MutationContext, { leadId }: LeadIdInput): Promise<void> {
  const lead = await store.get('leads', leadId);
  if (lead.status === 'new') await store.update('leads', leadId, { status: 'contacted' });
}

/** Deletes a lead, and keeps its client, quotes and jobs. */
export async function deleteLead({ store }: MutationContext, { leadId }: LeadIdInput): Promise<void> {
  for (const quote of await store.list('quotes', 'leadId', leadId)) {
    await store.update('quotes', quote.id, { leadId: null });
  }
  for (const job of await store.list('jobs', 'leadId', leadId)) await store.update('jobs', job.id, { leadId: null });
  await store.delete('leads', leadId);
}
