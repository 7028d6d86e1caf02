import {
  calculateTotals,
  errorWording,
  formatMoney,
  hashContent,
  type MessageDestination,
} from '@trade-service/domain';
import { router } from 'expo-router';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useAction, useConcurrentAction } from '../../ui/use-action.ts';
import { describeSend, describeSendFailure } from '../documents/delivery-wording.ts';
import { sendDocument } from '../documents/document-commands.ts';
import type { InvoicePrefill } from '../invoices/invoice-queries.ts';

export interface BillingActions {
  sendInvoice: (prefill: InvoicePrefill, destination: MessageDestination) => void;
  recordCash: (prefill: InvoicePrefill) => void;
  openPayment: (prefill: InvoicePrefill) => void;
}

/** The ways to bill a completed visit without opening the editor. Each creates the invoice from its prefill. */
export function useBillingActions(): BillingActions {
  const { feedback } = useServices();
  const account = useAccount();
  const { gstRegistered } = useBusiness();
  const { mutate, createId, clock } = account;

  async function createInvoice({
    fields,
    deductions,
    ...links
  }: InvoicePrefill): Promise<{ invoiceId: string; contentHash: string }> {
    const invoiceId = createId();
    await mutate('createInvoice', { ...fields, ...links, invoiceId });
    return { invoiceId, contentHash: hashContent({ ...fields, deductions }, gstRegistered) };
  }

  // After a failure the invoice is a draft or undelivered, and Today lists it.
  const sendInvoice = useConcurrentAction(async (prefill: InvoicePrefill, destination: MessageDestination) => {
    feedback.showToast('Sending…', 'progress');
    const { invoiceId, contentHash } = await createInvoice(prefill);
    try {
      const request = { deliveryId: createId(), contentHash, destination };
      const response = await sendDocument(account, { table: 'invoices', documentId: invoiceId }, request);
      if (response.failureCode === null) feedback.showToast(describeSend(response), 'success');
      else feedback.showToast(`Not sent. ${errorWording[response.failureCode]}`, 'error');
    } catch (error) {
      feedback.showToast(describeSendFailure(error), 'error');
    }
    account.sync.requestSync();
  });

  const recordCash = useAction(async (prefill: InvoicePrefill) => {
    const amountCents = calculateTotals({
      ...prefill.fields,
      deductions: prefill.deductions,
      gstRegistered,
    }).totalCents;
    await mutate('recordPayment', {
      ...(await createInvoice(prefill)),
      paymentId: createId(),
      amountCents,
      method: 'cash',
      receivedAt: clock.now(),
    });
    feedback.showToast(`${formatMoney(amountCents)} cash recorded`, 'success');
  });

  const openPayment = useAction(async (prefill: InvoicePrefill) =>
    router.push(`/invoices/${(await createInvoice(prefill)).invoiceId}/payment`),
  );

  return { sendInvoice, recordCash: recordCash.run, openPayment: openPayment.run };
}
