import { sumPortions, type AdjustmentNote } from '@trade-service/domain';
import { sumBy } from 'es-toolkit';
import type { NewCreditNote, XeroCreditNote } from '../../../services/xero-gateway.ts';
import { compareTotals, writeItems, type SyncBatch } from '../sync-batch.ts';
import { getRecordMarker, isCreatedFor } from '../xero-links.ts';
import type { InvoiceState } from './invoice-state.ts';
import {
  buildPayment,
  deleteCancelledPayments,
  getUnsentCents,
  sendPayments,
  type PaymentItem,
} from './push-payments.ts';
import { listStandingPayments } from './standing-payments.ts';

interface Credit {
  state: InvoiceState;
  note: AdjustmentNote;
  /** Its `remainingCents` is updated as the credit is used. */
  creditNote: XeroCreditNote;
}

/** Sends adjustment notes as credit notes. Their credit covers refunds first, and the rest comes off the invoice. */
export async function pushCreditNotes(batch: SyncBatch, states: InvoiceState[]): Promise<void> {
  const allCredits = await findOrCreateCreditNotes(batch, states);
  for (const state of states) {
    const credits = allCredits.filter((credit) => credit.state === state);
    if (credits.length === 0) continue;
    await pushRefunds(batch, state, credits);
    for (const credit of credits) await allocateCredit(batch, credit);
    state.creditCents = sumBy(credits, ({ creditNote }) => creditNote.remainingCents);
  }
}

async function findOrCreateCreditNotes(batch: SyncBatch, states: InvoiceState[]): Promise<Credit[]> {
  const { ledger, links, report } = batch;
  const entries = states.flatMap((state) => state.notes.map((note) => ({ state, note })));
  const noteLinks = await links.load(
    'adjustmentNote',
    entries.map(({ note }) => note.id),
  );
  const creditNotes = await ledger.listCreditNotesByNumber(entries.flatMap(({ note }) => note.number ?? []));

  const credits: Credit[] = [];
  const newItems: (Omit<Credit, 'creditNote'> & { input: NewCreditNote })[] = [];
  for (const { state, note } of entries) {
    const creditNote = creditNotes.find((candidate) => isCreatedFor(note.id, candidate, noteLinks));
    if (creditNote) credits.push({ state, note, creditNote });
    // One that was renumbered in Xero is not found, and is not sent again.
    else if (!noteLinks.has(note.id)) newItems.push({ state, note, input: buildCreditNote(batch, state, note) });
  }
  for (const { state, note, saved, rejection } of await writeItems(ledger.createCreditNotes, newItems)) {
    report.addProblem(state.record, rejection);
    if (!saved) continue;
    credits.push({ state, note, creditNote: saved });
    report.addEvent(state.record, 'credit_note_sent', saved.totalCents);
  }

  for (const { state, note, creditNote } of credits) {
    if (!noteLinks.has(note.id)) await links.save('adjustmentNote', note.id, { xeroId: creditNote.id });
    report.addProblem(state.record, compareTotals(sumPortions(note.portions), creditNote));
  }
  return credits;
}

function buildCreditNote(
  { settings }: SyncBatch,
  { invoice, remote }: InvoiceState,
  note: AdjustmentNote,
): NewCreditNote {
  return {
    contactId: remote.contactId,
    number: note.number ?? '',
    reference: `${invoice.number} ${getRecordMarker(note.id)}`,
    date: note.issueDate,
    accountCode: settings.salesAccountCode,
    taxMode: invoice.seller?.gstRegistered ? 'inclusive' : null,
    lines: note.portions.map(({ gstCode, subtotalCents, gstCents }) => ({
      description: note.reason,
      qty: 1,
      unitPriceCents: subtotalCents + gstCents,
      gstCode,
      gstCents,
    })),
  };
}

async function pushRefunds(batch: SyncBatch, state: InvoiceState, credits: Credit[]): Promise<void> {
  for (const { creditNote } of credits) {
    creditNote.remainingCents += await deleteCancelledPayments(batch, state, creditNote.refunds);
  }

  const sentRefunds = credits.flatMap(({ creditNote }) => creditNote.refunds);
  const items: PaymentItem[] = [];
  // The refund of an excess that Xero never received is not sent either.
  let { excessCents } = state;
  for (const payment of listStandingPayments(state).filter(({ amountCents }) => amountCents < 0)) {
    let unsentCents = await getUnsentCents(batch, state, payment, sentRefunds);
    const offsetCents = Math.min(unsentCents, excessCents);
    excessCents -= offsetCents;
    unsentCents -= offsetCents;

    for (const { creditNote } of credits) {
      const amountCents = Math.min(unsentCents, creditNote.remainingCents);
      if (amountCents === 0) continue;
      unsentCents -= amountCents;
      creditNote.remainingCents -= amountCents;
      const target = { creditNoteId: creditNote.id };
      items.push({ state, payment, input: buildPayment(batch, payment, { target, amountCents }) });
    }
  }
  await sendPayments(batch, items);
}

async function allocateCredit({ ledger, report }: SyncBatch, { state, note, creditNote }: Credit): Promise<void> {
  const amountCents = Math.min(creditNote.remainingCents, state.dueCents);
  if (amountCents === 0) return;
  const allocation = { creditNoteId: creditNote.id, invoiceId: state.remote.id, date: note.issueDate, amountCents };
  const rejection = await ledger.allocateCredit(allocation);
  report.addProblem(state.record, rejection);
  if (rejection) return;
  creditNote.remainingCents -= amountCents;
  state.dueCents -= amountCents;
}
