import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import { unlinkClientLeads } from '../leads/convert-lead.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import type { StoreReader } from '../store/store.ts';

export const deleteClientInputSchema = z.object({ clientId: idSchema });

/** Deletes a client that has no invoices, quotes, jobs or projects, along with its locations. */
export async function deleteClient(
  { store }: MutationContext,
  { clientId }: z.infer<typeof deleteClientInputSchema>,
): Promise<void> {
  await assertClientDeletable(store, clientId);
  for (const location of await store.list('locations', 'clientId', clientId)) {
    await store.delete('locations', location.id);
  }
  await unlinkClientLeads({ store }, clientId);
  await store.delete('clients', clientId);
}

export async function assertClientDeletable(store: StoreReader, clientId: string): Promise<void> {
  const invoices = await store.list('invoices', 'clientId', clientId);
  if (invoices.length > 0) {
    throw new DomainError('client_has_invoices', `Client ${clientId} has ${invoices.length} invoices; expected 0`);
  }
  const quotes = await store.list('quotes', 'clientId', clientId);
  const jobs = await store.list('jobs', 'clientId', clientId);
  const projects = await store.list('projects', 'clientId', clientId);
  if (quotes.length + jobs.length + projects.length > 0) {
    throw new DomainError(
      'client_has_work',
      `Client ${clientId} has ${quotes.length} quotes, ${jobs.length} jobs and ${projects.length} projects`,
    );
  }
}
