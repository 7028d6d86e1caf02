import {
  formatMoney,
  getPaymentOrigin,
  formatPhone,
  sumPortions,
  type AdjustmentNote,
  type Delivery,
  type Invoice,
  type Payment,
  type Quote,
} from '@trade-service/domain';
import type { Tone } from '@trade-service/theme';
import { getDeliveryLabel } from './delivery-wording.ts';

export interface TimelineEvent {
  occurredAt: string;
  title: string;
  detail?: string;
  tone: Tone;
}

/** Returns what has happened to a quote, newest first. */
export function listQuoteEvents({ createdAt, acceptedAt, declinedAt }: Quote, deliveries: Delivery[]): TimelineEvent[] {
  return sortEvents([
    { occurredAt: createdAt, title: 'Created', tone: 'neutral' },
    ...deliveries.map(describeDelivery),
    declinedAt !== null && { occurredAt: declinedAt, title: 'Declined', tone: 'danger' },
    acceptedAt !== null && { occurredAt: acceptedAt, title: 'Accepted', tone: 'success' },
  ]);
}

/** Returns what has happened to an invoice, newest first. */
export function listInvoiceEvents(
  { createdAt, voidedAt }: Invoice,
  related: { deliveries: Delivery[]; payments: Payment[]; adjustmentNotes: AdjustmentNote[] },
): TimelineEvent[] {
  return sortEvents([
    { occurredAt: createdAt, title: 'Created', tone: 'neutral' },
    ...related.payments.map(describePayment),
    ...related.deliveries.map(describeDelivery),
    ...related.adjustmentNotes.map(describeAdjustmentNote),
    voidedAt !== null && { occurredAt: voidedAt, title: 'Voided', tone: 'neutral' },
  ]);
}

function sortEvents(events: (TimelineEvent | false)[]): TimelineEvent[] {
  return events
    .filter((event) => event !== false)
    .sort((left, right) => left.occurredAt.localeCompare(right.occurredAt))
    .reverse();
}

function describeDelivery(delivery: Delivery): TimelineEvent {
  const { createdAt: occurredAt, channel, recipient, status } = delivery;
  if (channel === 'share') return { occurredAt, title: 'Shared as a PDF', tone: 'info' };
  return {
    occurredAt,
    title: getDeliveryLabel(delivery),
    detail: channel === 'sms' ? formatPhone(recipient) : recipient,
    tone: status === 'failed' ? 'danger' : 'info',
  };
}

function describePayment({
  receivedAt: occurredAt,
  amountCents,
  method,
  reversedPaymentId,
  externalRef,
}: Payment): TimelineEvent {
  const amount = formatMoney(Math.abs(amountCents));
  const isReversal = reversedPaymentId !== null && getPaymentOrigin({ externalRef }) !== 'stripe';
  if (amountCents > 0 && reversedPaymentId !== null)
    return { occurredAt, title: `Refund of ${amount} undone`, tone: 'warning' };
  if (amountCents > 0) return { occurredAt, title: `Paid ${amount} by ${method}`, tone: 'success' };
  return { occurredAt, title: `${isReversal ? 'Reversed' : 'Refunded'} ${amount}`, tone: 'warning' };
}

function describeAdjustmentNote({ createdAt, number, portions }: AdjustmentNote): TimelineEvent {
  const title = `Reduced by ${formatMoney(sumPortions(portions).totalCents)}`;
  return { occurredAt: createdAt, title, detail: number ?? undefined, tone: 'warning' };
}
