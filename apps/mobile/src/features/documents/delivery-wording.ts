import { getErrorCode, type Delivery, type SendResponse } from '@trade-service/domain';
import { describeFailure } from '../../ui/use-action.ts';

const statusLabels: Record<Delivery['status'], string> = { sending: 'Sending', sent: 'Sent', failed: 'Not sent' };

const purposeNouns: Partial<Record<Delivery['purpose'], string>> = { reminder: 'Reminder', receipt: 'Receipt' };

/** Returns "Sent", "Not delivered" or "Reminder not sent", for example. */
export function getDeliveryLabel({ purpose, status, failureCode }: Delivery): string {
  const label = failureCode === 'not_delivered' ? 'Not delivered' : statusLabels[status];
  const noun = purposeNouns[purpose];
  return noun ? `${noun} ${label.toLowerCase()}` : label;
}

/** Describes a send that threw. It says "Not sent" only if that is certain. */
export function describeSendFailure(error: unknown): string {
  const reason = describeFailure(error);
  return getErrorCode(error) === 'delivery_unconfirmed' ? reason : `Not sent. ${reason}`;
}

/** Describes a send that did not fail. */
export function describeSend({ number, status, isPaymentLinkMissing }: SendResponse): string {
  if (status !== 'sent') return `Sending ${number}`;
  return isPaymentLinkMissing ? `${number} sent without a payment link. Stripe wasn't available.` : `${number} sent`;
}
