import {
  deriveId,
  DomainError,
  getBalanceCents,
  getErrorCode,
  hasInvalidEmail,
  type DeliveryOutcome,
  type FollowUpRequest,
  type Invoice,
} from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { QueuedTask } from '../../tasks/task-queue.ts';
import { deliverDocument } from '../documents/deliver-document.ts';
import { loadViewContext, type DocumentKey } from '../documents/load-document.ts';
import { sendMessage } from '../documents/send-message.ts';
import { invoiceKind } from './invoice-kind.ts';

/** Sends a reminder or a receipt. The balance is checked under the lock, so no reminder follows a payment. */
export function sendFollowUp(
  dependencies: Dependencies,
  command: DocumentKey & FollowUpRequest,
): Promise<DeliveryOutcome> {
  return sendMessage(dependencies, {
    ...command,
    documentTable: 'invoices',
    prepare: async ({ store }) =>
      assertFollowUpApplies(await store.get('invoices', command.documentId), command.purpose),
    deliver: () => deliverDocument(dependencies, invoiceKind, command),
  });
}

/** Emails the receipt of a card payment, once, if the client has a working address. */
export async function emailReceipt(
  dependencies: Dependencies,
  { businessId, paymentId }: QueuedTask<'emailReceipt'>,
): Promise<void> {
  const { store } = await loadViewContext(dependencies, businessId);
  const { invoiceId } = await store.get('payments', paymentId);
  const client = await store.get('clients', (await store.get('invoices', invoiceId)).clientId);
  if (client.email === null || hasInvalidEmail(client)) return;

  try {
    await sendFollowUp(dependencies, {
      businessId,
      documentId: invoiceId,
      deliveryId: deriveId(paymentId, 'receipt'),
      purpose: 'receipt',
      destination: { channel: 'email', recipient: client.email },
    });
  } catch (error) {
    // The payment has been refunded already.
    if (getErrorCode(error) !== 'invoice_unpaid') throw error;
  }
}

function assertFollowUpApplies(invoice: Invoice, purpose: FollowUpRequest['purpose']): void {
  if (purpose === 'reminder' && getBalanceCents(invoice) <= 0) {
    throw new DomainError('invoice_settled', `Invoice ${invoice.id} has no balance`);
  }
  if (purpose === 'receipt' && invoice.paidCents <= 0) {
    throw new DomainError('invoice_unpaid', `Invoice ${invoice.id} has paidCents ${invoice.paidCents}`);
  }
}
