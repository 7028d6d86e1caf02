import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { formatNextNumber, isNumberUsed, type DocumentTable } from '../documents/document-number.ts';
import { DomainError } from '../errors/domain-error.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import type { Store } from '../store/store.ts';
import { businessFieldsSchema, type Business } from './business.ts';

export const updateBusinessInputSchema = z.object({ changes: businessFieldsSchema.partial() });

export async function updateBusiness(
  { store, business, server }: MutationContext,
  { changes }: z.infer<typeof updateBusinessInputSchema>,
): Promise<void> {
  const updated = { ...business, ...changes };
  if (changes.nextInvoiceNo !== undefined) await assertNextNumberUnused(store, updated, 'invoices');
  if (changes.nextQuoteNo !== undefined) await assertNextNumberUnused(store, updated, 'quotes');

  // A new default is a later choice than that of the last call-out.
  const callOutChanges = changes.defaultTaxMode && { callOutTaxMode: changes.defaultTaxMode };
  await store.update('businesses', business.id, { ...callOutChanges, ...changes });

  if (!isEqual(updated.bankAccount, business.bankAccount) || updated.payId !== business.payId) {
    await server?.enqueueTask({ name: 'emailBankDetailsChange', previousEmail: business.email });
  }
}

async function assertNextNumberUnused(store: Store, business: Business, table: DocumentTable): Promise<void> {
  const number = formatNextNumber(business, table);
  if (await isNumberUsed(store, table, number)) {
    throw new DomainError('number_already_used', `Table ${table} already has number ${number}`);
  }
}
