import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { setReceiptLink } from './keep-receipt-links.ts';

export const linkMaterialInputSchema = z.object({
  table: z.enum(['jobs', 'invoices']),
  documentId: idSchema,
  lineId: idSchema,
  /** Null removes the link. */
  expenseId: idSchema.nullable(),
});

/** Records which expense paid for a material. No client sees the link, so an issued invoice's line can have one. */
export async function linkMaterial(
  { store }: MutationContext,
  { table, documentId, lineId, expenseId }: z.infer<typeof linkMaterialInputSchema>,
): Promise<void> {
  const { items } = await store.get(table, documentId);
  if (expenseId !== null) await store.get('expenses', expenseId);

  const line = items.find(({ id }) => id === lineId);
  if (line?.kind !== 'material') {
    throw new DomainError('material_removed', `Row ${documentId} of ${table} has no material with id ${lineId}`);
  }
  await store.update(table, documentId, {
    items: items.map((item) => (item === line ? setReceiptLink(item, expenseId) : item)),
  });
}
