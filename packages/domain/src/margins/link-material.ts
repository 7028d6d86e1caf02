import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { setReceiptLink } from './keep-receipt-links.ts';

export const linkMaterialInputSchema = z.object({
  table: z.enum(['jobs', 'invoices', 'extraItems']),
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
  const row = await store.get(table, documentId);
  const items = 'items' in row ? row.items : [row.item];
  if (expenseId !== null) await store.get('expenses', expenseId);

  const line = items.find(({ id }) => id === lineId);
  if (line?.kind !== 'material') {
    throw new DomainError('material_removed', `Row ${documentId} of ${table} has no material with id ${lineId}`);
  }
  const linkedLine = setReceiptLink(line, expenseId);
  if (table === 'extraItems') await store.update(table, documentId, { item: linkedLine });
  else await store.update(table, documentId, { items: items.map((item) => (item === line ? linkedLine : item)) });
}
