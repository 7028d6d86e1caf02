import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import { shortTextSchema, textSchema } from '../fields/text.ts';
import { countJsonBytes, limits } from '../limits.ts';
import { assertValidTotals } from '../money/calculate-totals.ts';
import { lineItemsSchema, taxModeSchema } from '../money/line-item.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';

/** The editable fields that quotes, jobs and invoices have in common. */
export const documentContentSchema = z.object({
  clientId: idSchema,
  locationId: idSchema.nullable(),
  title: shortTextSchema,
  items: lineItemsSchema,
  taxMode: taxModeSchema,
  notes: textSchema,
});
export type DocumentContent = z.infer<typeof documentContentSchema>;

export async function assertValidContent(
  { store, business }: MutationContext,
  { clientId, locationId, title, items, taxMode, notes }: DocumentContent,
): Promise<void> {
  // Each edit is within the limit, but several can add up to more.
  const byteCount = countJsonBytes({ title, items, notes });
  if (byteCount > limits.mutationBytes) {
    throw new DomainError('too_large', `Content has ${byteCount} bytes; expected at most ${limits.mutationBytes}`);
  }
  assertValidTotals({ items, taxMode, gstRegistered: business.gstRegistered });
  await store.get('clients', clientId);
  if (locationId === null) return;
  const location = await store.get('locations', locationId);
  if (location.clientId !== clientId) {
    throw new DomainError(
      'location_of_other_client',
      `Location ${locationId} has clientId ${location.clientId}; expected ${clientId}`,
    );
  }
}

export function assertHasItems({ items }: DocumentContent): void {
  if (items.length === 0) throw new DomainError('no_items', 'items is empty; expected at least 1 line');
}

/** Returns the title, or the first line of the first item when there is no title. */
export function getDisplayTitle({ title, items }: Pick<DocumentContent, 'title' | 'items'>): string {
  return title || (items[0]?.description.split('\n')[0]?.slice(0, 80) ?? 'Untitled');
}
