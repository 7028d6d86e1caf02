import {
  buildXeroPaymentRef,
  countDaysBetween,
  deriveId,
  getLocalDate,
  getPaymentOrigin,
  insertPayment,
  isFromXeroOrganisation,
  refreshBalance,
  toInstant,
  type Payment,
} from '@trade-service/domain';
import type { XeroPayment } from '../../../services/xero-gateway.ts';
import { writeBusiness } from '../../../sync/write-business.ts';
import type { SyncBatch } from '../sync-batch.ts';
import { isCreatedFor } from '../xero-links.ts';
import type { InvoiceState } from './invoice-state.ts';
import { listStandingPayments } from './standing-payments.ts';

/** Payments of one amount on one invoice that are this close may be the same money. */
const DUPLICATE_WINDOW_DAYS = 7;

export function getPaymentPairId(paymentId: string, xeroPaymentId: string): string {
  return deriveId(paymentId, `xero-pair:${xeroPaymentId}`);
}

/** Makes the invoice's imported payments mirror those recorded in Xero, less any that is, or may be, one of ours. */
export async function importPayments(batch: SyncBatch, state: InvoiceState): Promise<void> {
  const { dependencies, key, store, report } = batch;
  const { record, invoice, remote, payments } = state;
  const getRef = ({ id }: XeroPayment): string => buildXeroPaymentRef(key.organisationId, id);
  const countedPayments = await listCountedPayments(batch, state);

  const additions = countedPayments
    .filter((xeroPayment) => !payments.some(({ externalRef }) => externalRef === getRef(xeroPayment)))
    .map((xeroPayment) => buildImportedPayment(batch, invoice.id, xeroPayment));
  const withdrawals = listStandingPayments(state).filter(
    (payment) =>
      isFromXeroOrganisation(payment, key.organisationId) &&
      !countedPayments.map(getRef).includes(payment.externalRef ?? ''),
  );
  if (additions.length === 0 && withdrawals.length === 0) return;

  await writeBusiness(dependencies, key.businessId, async (context) => {
    for (const payment of additions) await insertPayment(context, payment);
    for (const payment of withdrawals) {
      if (remote.payments.map(getRef).includes(payment.externalRef ?? '')) {
        // The owner has since recorded what looks like the same money, so this copy waits for their answer.
        await context.store.delete('payments', payment.id);
        await refreshBalance(context, invoice.id);
      } else {
        await insertPayment(context, {
          ...payment,
          id: deriveId(payment.id, 'reversal'),
          amountCents: -payment.amountCents,
          receivedAt: context.createdAt,
          reversedPaymentId: payment.id,
        });
      }
    }
  });
  for (const { amountCents } of additions) report.addEvent(record, 'payment_imported', amountCents);
  for (const { amountCents } of withdrawals) report.addEvent(record, 'payment_withdrawn', amountCents);

  // A payment that the owner recorded meanwhile has not been checked for a duplicate, so it waits for the next sync.
  const knownIds = new Set(payments.map(({ id }) => id));
  state.payments = (await store.list('payments', 'invoiceId', invoice.id)).filter(
    (payment) => knownIds.has(payment.id) || getPaymentOrigin(payment) === 'xero',
  );
}

/** Returns the payments recorded in Xero that count here, and asks the owner about each that may be one of ours. */
async function listCountedPayments(batch: SyncBatch, state: InvoiceState): Promise<XeroPayment[]> {
  const { key, business, links, report } = batch;
  const { record, remote, payments, paymentLinks, matchLinks, heldPaymentIds } = state;
  const standingPayments = listStandingPayments(state);
  // The owner's reversal gives up a match. A Stripe refund does not, since that money was received.
  const matchedIds = payments
    .filter((payment) => standingPayments.includes(payment) || getPaymentOrigin(payment) === 'stripe')
    .map(({ id }) => matchLinks.get(id)?.xeroId);
  const foreignPayments = remote.payments.filter(
    (xeroPayment) =>
      !matchedIds.includes(xeroPayment.id) && !payments.some(({ id }) => isCreatedFor(id, xeroPayment, paymentLinks)),
  );
  const candidates = standingPayments.filter(
    (payment) => !isFromXeroOrganisation(payment, key.organisationId) && !isMatched(state, payment),
  );

  const countedPayments: XeroPayment[] = [];
  for (const xeroPayment of foreignPayments) {
    const getDate = ({ receivedAt }: Payment): string => getLocalDate(receivedAt, business.timezone);
    const getPairId = ({ id }: Payment): string => getPaymentPairId(id, xeroPayment.id);
    const similarPayments = candidates.filter(
      (payment) =>
        !heldPaymentIds.has(payment.id) &&
        payment.amountCents === xeroPayment.amountCents &&
        Math.abs(countDaysBetween(getDate(payment), xeroPayment.date)) <= DUPLICATE_WINDOW_DAYS,
    );
    const separatePairs = await links.load('separatePayments', similarPayments.map(getPairId));
    const duplicate = similarPayments.find((payment) => !separatePairs.has(getPairId(payment)));
    if (!duplicate) {
      countedPayments.push(xeroPayment);
      continue;
    }
    heldPaymentIds.add(duplicate.id);
    report.addProblem(record, {
      code: 'possible_duplicate',
      paymentId: duplicate.id,
      xeroPaymentId: xeroPayment.id,
      amountCents: duplicate.amountCents,
      localDate: getDate(duplicate),
      xeroDate: xeroPayment.date,
    });
  }
  return countedPayments;
}

/** Returns true if Xero has the payment that the owner matched with ours. */
export function isMatched({ remote, matchLinks }: InvoiceState, payment: Payment): boolean {
  return remote.payments.some(({ id }) => id === matchLinks.get(payment.id)?.xeroId);
}

function buildImportedPayment({ key, business }: SyncBatch, invoiceId: string, xeroPayment: XeroPayment): Payment {
  const externalRef = buildXeroPaymentRef(key.organisationId, xeroPayment.id);
  return {
    id: deriveId(invoiceId, externalRef),
    invoiceId,
    amountCents: xeroPayment.amountCents,
    method: 'transfer',
    receivedAt: toInstant(xeroPayment.date, '12:00', business.timezone),
    reversedPaymentId: null,
    externalRef,
  };
}
