import { errorWording, hashContent } from '@trade-service/domain';
import type { Account } from '../../sync/account.ts';
import { describeFailure } from '../../ui/use-action.ts';
import { sendDocument } from '../documents/document-commands.ts';
import type { PlannedInvoice } from './billing-queries.ts';

export interface BillingResult {
  outcome: 'sent' | 'draft' | 'failed';
  /** The invoice's number, or why it was not sent. */
  detail: string;
  /** Null if no invoice was created. */
  invoiceId: string | null;
}

/** Creates and sends one invoice. It never throws, so that one client's failure stops no other. */
export async function sendPlannedInvoice(
  account: Account,
  { content, jobId, visitIds, destination }: PlannedInvoice,
  gstRegistered: boolean,
): Promise<BillingResult> {
  let invoiceId: string | null = null;
  try {
    const newInvoiceId = account.createId();
    await account.mutate('createInvoice', { ...content, invoiceId: newInvoiceId, jobId, visitIds, dueDate: null });
    invoiceId = newInvoiceId;
    if (!destination) return { outcome: 'draft', detail: 'No email address. Open it to share.', invoiceId };

    const request = { deliveryId: account.createId(), contentHash: hashContent(content, gstRegistered), destination };
    const { number, failureCode } = await sendDocument(account, { table: 'invoices', documentId: invoiceId }, request);
    return failureCode === null
      ? { outcome: 'sent', detail: number, invoiceId }
      : { outcome: 'failed', detail: errorWording[failureCode], invoiceId };
  } catch (error) {
    return { outcome: 'failed', detail: describeFailure(error), invoiceId };
  }
}
