import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import { lineItemSchema, type LineItem } from '../money/line-item.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';

export const linkMaterialInputSchema = z.object({
  table: z.enum(['jobs', 'invoices']),
  documentId: idSchema,
  index: z.int().nonnegative(),
  /** Finds the line if another phone has moved it. */
  description: lineItemSchema.shape.description,
  /** Null removes the link. */
  expenseId: idSchema.nullable(),
});

/** Records which expense paid for a material. No client sees the link, so an issued invoice's line can have one. */
export async function linkMaterial(
  { store }: MutationContext,
  { table, documentId, index, description, expenseId }: z.infer<typeof linkMaterialInputSchema>,
): Promise<void> {
  const { items } = await store.get(table, documentId);
  if (expenseId !== null) await store.get('expenses', expenseId);

  const isMatch = (item: LineItem): boolean => item.kind === 'material' && item.description === description;
  const line = [...items.slice(index, index + 1), ...items].find(isMatch);
  if (!line) {
    throw new DomainError('material_removed', `Row ${documentId} of ${table} has no material matching index ${index}`);
  }
  const linkedLine = expenseId === null ? omit(line, ['expenseId']) : { ...line, expenseId };
  await store.update(table, documentId, { items: items.map((item) => (item === line ? linkedLine : item)) });
}
