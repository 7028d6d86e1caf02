import { pick } from 'es-toolkit/object';
import type { Account } from '../../sync/account.ts';
import type { PlannedInvoice } from './billing-queries.ts';

/** Creates the draft of a planned invoice, and returns its id. */
export async function createPlannedInvoice(account: Account, invoice: PlannedInvoice): Promise<string> {
  const invoiceId = account.createId();
  const links = pick(invoice, ['jobId', 'visitIds', 'extraItemIds', 'baseItemsHash']);
  await account.mutate('createInvoice', { ...invoice.content, ...links, invoiceId, dueDate: null });
  return invoiceId;
}
