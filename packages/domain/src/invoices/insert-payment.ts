import { sumBy } from 'es-toolkit/math';
import { DomainError } from '../errors/domain-error.ts';
import type { Store } from '../store/store.ts';
import { getIssuedStatus, type Payment } from './invoice.ts';

/** Inserts `payment`, and derives its invoice's `paidCents` and `status` from all of the invoice's payments. */
export async function insertPayment(store: Store, payment: Payment): Promise<void> {
  const { id, totalCents } = await store.get('invoices', payment.invoiceId);
  if (totalCents === null) throw new DomainError('invoice_not_issued', `Invoice ${id} has status draft`);

  await store.insert('payments', payment);
  const paidCents = sumBy(await store.list('payments', 'invoiceId', id), ({ amountCents }) => amountCents);
  await store.update('invoices', id, { paidCents, status: getIssuedStatus(totalCents, paidCents) });
}
