import type { z } from 'zod';
import { deriveId, idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { clientFieldsSchema, locationFieldsSchema, type Client } from './client.ts';
import { createLocation } from './create-location.ts';

export const createClientInputSchema = clientFieldsSchema.extend({
  clientId: idSchema,
  location: locationFieldsSchema.nullable(),
});

export async function createClient(
  context: MutationContext,
  { clientId, location, ...fields }: z.infer<typeof createClientInputSchema>,
): Promise<void> {
  await context.store.insert('clients', buildClient(clientId, fields, context.createdAt));
  if (location) await createLocation(context, { ...location, clientId, locationId: getFirstLocationId(clientId) });
}

export function buildClient(id: string, fields: z.infer<typeof clientFieldsSchema>, createdAt: string): Client {
  return { ...fields, id, bouncedEmail: null, isArchived: false, createdAt };
}

export function getFirstLocationId(clientId: string): string {
  return deriveId(clientId, 'location');
}
