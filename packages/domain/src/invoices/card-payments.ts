import type { Business } from '../business/business.ts';
import { deriveId } from '../fields/id.ts';
import { formatMoney } from '../money/format-money.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { notifyOwner } from '../notifications/notify-owner.ts';
import { insertPayment } from './insert-payment.ts';
import { getBalanceCents, type Invoice, type Payment } from './invoice.ts';

/** Stripe's range for one charge in AUD. */
const MIN_CHARGE_CENTS = 50;
const MAX_CHARGE_CENTS = 99_999_999;

/** Returns true if the invoice's page offers Pay by card. */
export function acceptsCardPayment(invoice: Invoice, { cardPaymentStatus }: Business): boolean {
  const balanceCents = getBalanceCents(invoice);
  const isChargeable = balanceCents >= MIN_CHARGE_CENTS && balanceCents <= MAX_CHARGE_CENTS;
  return invoice.paymentLinkUrl !== null && cardPaymentStatus === 'active' && isChargeable;
}

/** A paid charge and all of its refunds, as Stripe holds them now. */
export interface CardCharge {
  reference: string;
  amountCents: number;
  paidAt: string;
  refunds: { reference: string; amountCents: number; createdAt: string; hasFailed: boolean }[];
}

/**
 * Records whatever part of `charge` is not on record yet, even on a paid or void invoice, since the money has moved.
 * Ids are derived from Stripe's, so repeated and reordered calls give the same rows.
 */
export async function recordCardCharge(context: MutationContext, invoiceId: string, charge: CardCharge): Promise<void> {
  const { store, server } = context;

  /** Returns the payment, or null if it was already on record. */
  async function insertOnce(
    externalRef: string,
    fields: Pick<Payment, 'amountCents' | 'receivedAt' | 'reversedPaymentId'>,
  ): Promise<Payment | null> {
    const id = deriveId(invoiceId, externalRef);
    if (await store.find('payments', id)) return null;
    const payment: Payment = { ...fields, id, invoiceId, method: 'card', externalRef };
    await insertPayment(context, payment);
    return payment;
  }

  const payment = await insertOnce(charge.reference, {
    amountCents: charge.amountCents,
    receivedAt: charge.paidAt,
    reversedPaymentId: null,
  });

  for (const { reference, amountCents, createdAt, hasFailed } of charge.refunds) {
    const refundId = deriveId(invoiceId, reference);
    if (!hasFailed) {
      const reversedPaymentId = deriveId(invoiceId, charge.reference);
      await insertOnce(reference, { amountCents: -amountCents, receivedAt: createdAt, reversedPaymentId });
    } else if (await store.find('payments', refundId)) {
      // A refund can fail days after it was recorded, which returns the money to the business.
      await insertOnce(`${reference}:failed`, {
        amountCents,
        receivedAt: context.createdAt,
        reversedPaymentId: refundId,
      });
    }
  }

  if (!payment) return;
  await notifyOfPayment(context, payment);
  await server?.enqueueTask({ name: 'emailReceipt', paymentId: payment.id });
}

async function notifyOfPayment(context: MutationContext, { invoiceId, amountCents }: Payment): Promise<void> {
  const invoice = await context.store.get('invoices', invoiceId);
  const client = await context.store.get('clients', invoice.clientId);
  await notifyOwner(context, {
    kind: 'card_payment',
    title: `${client.name} paid ${formatMoney(amountCents)}`,
    body: describeBalance(invoice),
    targetTable: 'invoices',
    targetId: invoiceId,
  });
}

function describeBalance(invoice: Invoice): string {
  const balanceCents = getBalanceCents(invoice);
  if (invoice.status === 'void') return `${invoice.number} is void. Refund it in Stripe.`;
  if (balanceCents < 0) return `${invoice.number} is overpaid by ${formatMoney(-balanceCents)}. Refund it in Stripe.`;
  return balanceCents === 0
    ? `${invoice.number} is paid in full, by card.`
    : `${invoice.number} has ${formatMoney(balanceCents)} left.`;
}
