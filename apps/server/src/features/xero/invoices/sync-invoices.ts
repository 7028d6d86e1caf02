import { calculateTotals, getInvoicePricing, sumPortions, type XeroProblemCause } from '@trade-service/domain';
import { sumBy } from 'es-toolkit';
import { compareTotals, type SyncBatch } from '../sync-batch.ts';
import { findOrCreateInvoices, type InvoicePair } from './create-invoices.ts';
import { importPayments } from './import-payments.ts';
import type { InvoiceState } from './invoice-state.ts';
import { pushCreditNotes } from './push-credit-notes.ts';
import { pushPayments } from './push-payments.ts';
import { listStandingPayments } from './standing-payments.ts';

/**
 * Reads each invoice from Xero and writes only what differs, in the order of the dependencies.
 * That makes it safe to repeat after a failure at any step.
 */
export async function syncInvoices(batch: SyncBatch, invoiceIds: string[]): Promise<void> {
  const { store, business, report } = batch;
  const invoices = [];
  for (const invoiceId of invoiceIds) invoices.push(await store.get('invoices', invoiceId));

  const states: InvoiceState[] = [];
  for (const pair of await findOrCreateInvoices(batch, invoices)) {
    const state = await loadState(batch, pair);
    await importPayments(batch, state);
    if (!pair.remote.isVoid) states.push(state);
    else
      report.addProblem(
        pair.record,
        pair.invoice.status === 'void' ? compareBalances(state) : { code: 'voided_in_xero' },
      );
  }

  await pushPayments(batch, states);
  await pushCreditNotes(batch, states);
  for (const state of states) {
    if (state.invoice.status === 'void') await voidInvoice(batch, state);
    const totals = calculateTotals(getInvoicePricing(state.invoice, business));
    report.addProblem(state.record, compareTotals(totals, state.remote) ?? compareBalances(state));
  }
}

async function loadState({ store, links }: SyncBatch, pair: InvoicePair): Promise<InvoiceState> {
  const payments = await store.list('payments', 'invoiceId', pair.invoice.id);
  const paymentIds = payments.map(({ id }) => id);
  return {
    ...pair,
    payments,
    notes: await store.list('adjustmentNotes', 'invoiceId', pair.invoice.id),
    paymentLinks: await links.load('payment', paymentIds),
    matchLinks: await links.load('matchedPayment', paymentIds),
    heldPaymentIds: new Set(),
    dueCents: pair.remote.isVoid ? 0 : pair.remote.dueCents,
    excessCents: 0,
    creditCents: 0,
  };
}

async function voidInvoice({ ledger, report }: SyncBatch, state: InvoiceState): Promise<void> {
  const rejection = await ledger.voidInvoice(state.remote.id);
  report.addProblem(state.record, rejection);
  if (rejection) return;
  state.dueCents = 0;
  report.addEvent(state.record, 'voided');
}

function compareBalances(state: InvoiceState): XeroProblemCause | null {
  const { invoice, payments, notes, dueCents, creditCents } = state;
  const billedCents = invoice.status === 'void' ? 0 : (invoice.totalCents ?? 0);
  const adjustedCents = sumPortions(notes.flatMap(({ portions }) => portions)).totalCents;
  const localCents = billedCents - adjustedCents - sumBy(payments, ({ amountCents }) => amountCents);
  const xeroCents = dueCents - creditCents;
  if (localCents === xeroCents) return null;

  if (localCents < 0 && localCents < xeroCents && xeroCents <= 0) {
    return { code: 'overpaid', amountCents: xeroCents - localCents };
  }
  const hasRefund = listStandingPayments(state).some(({ amountCents }) => amountCents < 0);
  if (hasRefund && localCents > xeroCents) return { code: 'refund_needs_note', amountCents: localCents - xeroCents };
  return { code: 'balance_differs', localCents, xeroCents };
}
