import { DomainError, getBalanceCents, notifyOwner } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import { loadViewContext, type DocumentKey } from '../documents/load-document.ts';
import { getInvoiceLink } from '../invoices/invoice-link.ts';
import { refreshAccountStatus } from './stripe-connection.ts';

/** Turns on Pay by card for an unpaid invoice, once Stripe has confirmed that the account can be charged to. */
export async function addPaymentLink(
  dependencies: Dependencies,
  { businessId, documentId }: DocumentKey,
): Promise<void> {
  const { store } = await loadViewContext(dependencies, businessId);
  const invoice = await store.get('invoices', documentId);
  if (getBalanceCents(invoice) <= 0) throw new DomainError('invoice_settled', `Invoice ${documentId} has no balance`);

  const status = await refreshAccountStatus(dependencies, businessId);
  if (status !== 'active')
    throw new DomainError('card_payments_inactive', `Business ${businessId} has account status ${status}`);

  const paymentLinkUrl = getInvoiceLink(dependencies.publicUrl, invoice);
  await writeBusiness(dependencies, businessId, (context) =>
    context.store.update('invoices', documentId, { paymentLinkUrl }),
  );
}

/** Adds the link to an invoice that is about to be sent, if it asks for one. If that fails, tells the owner and returns false. */
export async function tryAddRequestedPaymentLink(dependencies: Dependencies, key: DocumentKey): Promise<boolean> {
  const { store, business } = await loadViewContext(dependencies, key.businessId);
  const invoice = await store.get('invoices', key.documentId);
  const isRequested = invoice.shouldAddPaymentLink && business.cardPaymentStatus === 'active';
  if (!isRequested || invoice.paymentLinkUrl !== null || getBalanceCents(invoice) <= 0) return true;

  try {
    await addPaymentLink(dependencies, key);
    return true;
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    dependencies.logger.warn({ err: error, invoiceId: invoice.id }, 'Payment link not added');
    await writeBusiness(dependencies, key.businessId, (context) =>
      notifyOwner(context, {
        kind: 'payment_link_missing',
        title: `${invoice.number} has no payment link`,
        body: "Stripe wasn't available. Open the invoice and choose Add payment link.",
        targetTable: 'invoices',
        targetId: invoice.id,
      }),
    );
    return false;
  }
}
