import { getLocalDate, isFromXeroOrganisation, type Payment } from '@trade-service/domain';
import { capitalize, sumBy } from 'es-toolkit';
import type { NewPayment, XeroPayment } from '../../../services/xero-gateway.ts';
import { writeItems, type SyncBatch } from '../sync-batch.ts';
import { getRecordMarker, isCreatedFor } from '../xero-links.ts';
import { isMatched } from './import-payments.ts';
import type { InvoiceState } from './invoice-state.ts';
import { listStandingPayments } from './standing-payments.ts';

export interface PaymentItem {
  state: InvoiceState;
  payment: Payment;
  input: NewPayment;
}

/** Removes reversed payments from Xero, and sends new ones up to each invoice's amount due. */
export async function pushPayments(batch: SyncBatch, states: InvoiceState[]): Promise<void> {
  const items: PaymentItem[] = [];
  for (const state of states) {
    state.dueCents += await deleteCancelledPayments(batch, state, state.remote.payments);
    if (state.invoice.status === 'void') continue;

    for (const payment of listStandingPayments(state)) {
      const isRecordedInXero = isFromXeroOrganisation(payment, batch.key.organisationId) || isMatched(state, payment);
      if (payment.amountCents < 0 || isRecordedInXero || state.heldPaymentIds.has(payment.id)) continue;

      const unsentCents = await getUnsentCents(batch, state, payment, state.remote.payments);
      const amountCents = Math.min(unsentCents, state.dueCents);
      state.dueCents -= amountCents;
      state.excessCents += unsentCents - amountCents;
      const target = { invoiceId: state.remote.id };
      if (amountCents > 0) items.push({ state, payment, input: buildPayment(batch, payment, { target, amountCents }) });
    }
  }
  await sendPayments(batch, items);
}

/** Deletes those of `xeroPayments` that we created for a payment which is now reversed or matched. Returns their total. */
export async function deleteCancelledPayments(
  { ledger, links, report }: SyncBatch,
  state: InvoiceState,
  xeroPayments: XeroPayment[],
): Promise<number> {
  const standingPayments = listStandingPayments(state);
  let deletedCents = 0;
  for (const xeroPayment of xeroPayments) {
    const payment = state.payments.find(({ id }) => isCreatedFor(id, xeroPayment, state.paymentLinks));
    if (!payment || (standingPayments.includes(payment) && !isMatched(state, payment))) continue;

    const rejection = await ledger.deletePayment(xeroPayment.id);
    report.addProblem(state.record, rejection);
    if (rejection) continue;
    await links.delete('payment', payment.id);
    report.addEvent(state.record, 'payment_removed', xeroPayment.amountCents);
    deletedCents += xeroPayment.amountCents;
  }
  return deletedCents;
}

/** Returns how much of a payment or refund is missing from `xeroPayments`: 0 if someone removed it in Xero. */
export async function getUnsentCents(
  { links, report }: SyncBatch,
  { record, paymentLinks, matchLinks }: InvoiceState,
  { id: paymentId, amountCents }: Payment,
  xeroPayments: XeroPayment[],
): Promise<number> {
  const sentPayments = xeroPayments.filter((xeroPayment) => isCreatedFor(paymentId, xeroPayment, paymentLinks));
  if (sentPayments[0] && !paymentLinks.has(paymentId)) {
    await links.save('payment', paymentId, { xeroId: sentPayments[0].id });
  }
  if (sentPayments.length === 0 && (paymentLinks.has(paymentId) || matchLinks.has(paymentId))) {
    report.addProblem(record, { code: 'payment_removed', paymentId, amountCents });
    return 0;
  }
  return Math.max(0, Math.abs(amountCents) - sumBy(sentPayments, (xeroPayment) => xeroPayment.amountCents));
}

export function buildPayment(
  { settings, business }: SyncBatch,
  { id, method, receivedAt }: Payment,
  fields: Pick<NewPayment, 'target' | 'amountCents'>,
): NewPayment {
  return {
    ...fields,
    accountId: settings.paymentAccountIds[method],
    date: getLocalDate(receivedAt, business.timezone),
    reference: `${capitalize(method)} ${getRecordMarker(id)}`,
  };
}

export async function sendPayments({ ledger, links, report }: SyncBatch, items: PaymentItem[]): Promise<void> {
  for (const { state, payment, saved, rejection } of await writeItems(ledger.createPayments, items)) {
    report.addProblem(state.record, rejection);
    if (!saved) continue;
    await links.save('payment', payment.id, { xeroId: saved.id });
    report.addEvent(state.record, payment.amountCents > 0 ? 'payment_sent' : 'refund_sent', saved.amountCents);
  }
}
