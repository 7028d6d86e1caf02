import type { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { locationFieldsSchema } from './client.ts';

export const createLocationInputSchema = locationFieldsSchema.extend({ locationId: idSchema, clientId: idSchema });

export async function createLocation(
  { store, createdAt }: MutationContext,
  { locationId, ...fields }: z.infer<typeof createLocationInputSchema>,
): Promise<void> {
  await store.get('clients', fields.clientId);
  await store.insert('locations', { ...fields, id: locationId, coordinates: null, isArchived: false, createdAt });
}
