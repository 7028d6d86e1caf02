import type { MutationContext } from '../mutations/mutation-context.ts';
import { assertInvoiceIsIssued, type Payment } from './invoice.ts';
import { refreshBalance } from './refresh-balance.ts';

export async function insertPayment(context: MutationContext, payment: Payment): Promise<void> {
  assertInvoiceIsIssued(await context.store.get('invoices', payment.invoiceId));
  await context.store.insert('payments', payment);
  await refreshBalance(context, payment.invoiceId);
}
