import type { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { locationFieldsSchema, type Location } from './client.ts';

export const createLocationInputSchema = locationFieldsSchema.extend({ locationId: idSchema, clientId: idSchema });
type CreateLocationInput = z.infer<typeof createLocationInputSchema>;

export async function createLocation({ store, createdAt }: MutationContext, input: CreateLocationInput): Promise<void> {
  await store.get('clients', input.clientId);
  await store.insert('locations', buildLocation(input, createdAt));
}

export function buildLocation({ locationId, ...fields }: CreateLocationInput, createdAt: string): Location {
  return { ...fields, id: locationId, coordinates: null, isArchived: false, createdAt };
}
