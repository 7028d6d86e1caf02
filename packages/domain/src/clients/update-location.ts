import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { locationSchema } from './client.ts';

export const updateLocationInputSchema = z.object({
  locationId: idSchema,
  changes: locationSchema.omit({ id: true, clientId: true, createdAt: true }).partial(),
});

export async function updateLocation(
  { store }: MutationContext,
  { locationId, changes }: z.infer<typeof updateLocationInputSchema>,
): Promise<void> {
  await store.update(
    'locations',
    locationId,
    changes.address === undefined ? changes : { coordinates: null, ...changes },
  );
}
