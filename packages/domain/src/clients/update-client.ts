import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { clientFieldsSchema } from './client.ts';

export const updateClientInputSchema = z.object({
  clientId: idSchema,
  changes: clientFieldsSchema.extend({ isArchived: z.boolean() }).partial(),
});

export async function updateClient(
  { store }: MutationContext,
  { clientId, changes }: z.infer<typeof updateClientInputSchema>,
): Promise<void> {
  await store.update('clients', clientId, changes);
}
