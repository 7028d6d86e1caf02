import { deriveId, errorWording, hashContent } from '@trade-service/domain';
import { findRow, listRows } from '../../database/synced-rows.ts';
import type { Account } from '../../sync/account.ts';
import { describeFailure } from '../../ui/use-action.ts';
import { sendDocument } from '../documents/document-commands.ts';
import type { PlannedInvoice } from './billing-queries.ts';
import { createPlannedInvoice } from './create-planned-invoice.ts';

export interface BillingResult {
  outcome: 'sent' | 'draft' | 'failed';
  /** The invoice's number, or why it was not sent. */
  detail: string;
  /** Null if no invoice was created. */
  invoiceId: string | null;
}

/** A planned invoice, with the `invoiceId` that an earlier attempt created for it. */
export interface BillingAttempt extends PlannedInvoice {
  invoiceId?: string | null;
}

/**
 * Creates one invoice, unless an earlier attempt did, and sends it. Sync before a repeat, so that it sees every delivery.
 * It never throws, so that one client's failure stops no other.
 */
export async function sendPlannedInvoice(
  account: Account,
  attempt: BillingAttempt,
  gstRegistered: boolean,
): Promise<BillingResult> {
  const { content, destination } = attempt;
  const { reader } = account.database;
  let invoiceId = attempt.invoiceId ?? null;
  try {
    invoiceId ??= await createPlannedInvoice(account, attempt);
    if (!destination) return { outcome: 'draft', detail: 'Open it to share the PDF', invoiceId };

    const deliveries = await listRows(reader, 'deliveries', 'documentId', invoiceId);
    if (deliveries.some(({ status }) => status !== 'failed')) {
      return { outcome: 'sent', detail: (await findRow(reader, 'invoices', invoiceId))?.number ?? '', invoiceId };
    }
    // The id repeats until the server has recorded a delivery, so an attempt that got no response is not sent twice.
    const deliveryId = deriveId(invoiceId, `billing delivery ${deliveries.length}`);
    const request = { deliveryId, contentHash: hashContent(content, gstRegistered), destination };
    const { number, failureCode } = await sendDocument(account, { table: 'invoices', documentId: invoiceId }, request);
    return failureCode === null
      ? { outcome: 'sent', detail: number, invoiceId }
      : { outcome: 'failed', detail: errorWording[failureCode], invoiceId };
  } catch (error) {
    return { outcome: 'failed', detail: describeFailure(error), invoiceId };
  }
}
