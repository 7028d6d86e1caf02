import type { z } from 'zod';
import { deriveId, idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { clientFieldsSchema, locationFieldsSchema } from './client.ts';
import { createLocation } from './create-location.ts';

export const createClientInputSchema = clientFieldsSchema.extend({
  clientId: idSchema,
  location: locationFieldsSchema.nullable(),
});

export async function createClient(
  context: MutationContext,
  { clientId, location, ...fields }: z.infer<typeof createClientInputSchema>,
): Promise<void> {
  await context.store.insert('clients', {
    ...fields,
    id: clientId,
    bouncedEmail: null,
    isArchived: false,
    createdAt: context.createdAt,
  });
  if (location) await createLocation(context, { ...location, clientId, locationId: getFirstLocationId(clientId) });
}

export function getFirstLocationId(clientId: string): string {
  return deriveId(clientId, 'location');
}
