import type { Store } from '../store/store.ts';
import type { Invoice } from './invoice.ts';

/** Returns null if `invoiceId` is null or its invoice has been issued. */
export async function findDraft(store: Store, invoiceId: string | null): Promise<Invoice | null> {
  const invoice = invoiceId === null ? null : await store.get('invoices', invoiceId);
  return invoice?.status === 'draft' ? invoice : null;
}
