import type { Business } from '../business/business.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import type { StoreReader } from '../store/store.ts';

export type DocumentTable = 'quotes' | 'invoices';

const counterFields = { quotes: 'nextQuoteNo', invoices: 'nextInvoiceNo' } as const;

/** Takes the next unused number and a public token. Both are null on the phone, and arrive with the next pull. */
export async function allocateNumberAndToken(
  { store, business, server }: MutationContext,
  table: DocumentTable,
): Promise<{ number: string | null; publicToken: string | null }> {
  if (!server) return { number: null, publicToken: null };

  const counterField = counterFields[table];
  const counters = await store.get('businesses', business.id);
  // The owner can move a counter back to just before numbers that are in use.
  while (await isNumberUsed(store, table, formatNextNumber(counters, table))) counters[counterField] += 1;

  await store.update('businesses', business.id, { [counterField]: counters[counterField] + 1 });
  return { number: formatNextNumber(counters, table), publicToken: server.createPublicToken() };
}

export function formatNextNumber(business: Business, table: DocumentTable): string {
  const prefix = table === 'invoices' ? business.invoicePrefix : 'Q-';
  return formatSequenceNumber(prefix, business[counterFields[table]]);
}

export function formatSequenceNumber(prefix: string, counter: number): string {
  return prefix + String(counter).padStart(4, '0');
}

export async function isNumberUsed(store: StoreReader, table: DocumentTable, number: string): Promise<boolean> {
  const documents = await store.list(table, 'number', number);
  return documents.length > 0;
}
