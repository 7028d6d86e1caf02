import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { createRowPicker, type PickRow } from './pick-row.ts';
import { buildRandomExpenseInputs } from './random-inputs/expenses.ts';
import { buildRandomFormInputs } from './random-inputs/forms.ts';
import { buildRandomJobRecordInputs } from './random-inputs/job-records.ts';
import { buildRandomLeadInputs } from './random-inputs/leads.ts';
import { buildRandomProjectInputs } from './random-inputs/projects.ts';
import { buildRandomWebsiteInputs } from './random-inputs/website.ts';
import type { TestPhone } from './test-phone.ts';
import {
  addMinutes,
  getOverpaidCents,
  getSavedItemFields,
  hashContent,
  hashItems,
  phoneMutations,
  type MutationInput,
  type MutationName,
  buildOneOffSchedule,
  toVisitReference,
} from '@trade-service/domain';
import {
  buildClientInput,
  buildContent,
  buildItem,
  buildSeriesSchedule,
  TEST_NOW,
} from '@trade-service/domain/testing';

export interface RandomEdit {
  name: MutationName;
  /** Picks the row to edit, and varies the values. */
  choice: number;
}

export const mutationNames = Object.keys(phoneMutations) as MutationName[];
// Creations are weighted, so that the other mutations have rows to work on.
const weightedNames = mutationNames.flatMap((name) => (name.startsWith('create') ? [name, name] : [name]));

export const editArbitrary: fc.Arbitrary<RandomEdit> = fc.record({
  name: fc.noBias(fc.constantFrom(...weightedNames)),
  choice: fc.nat(999),
});

/** Makes an edit to the rows that `phone` has. If it lacks a row that the edit needs, it adds a client instead. */
export async function makeRandomEdit(phone: TestPhone, { name, choice }: RandomEdit): Promise<void> {
  const input = buildInputs(createRowPicker(await phone.getAllRows(), choice), choice)[name];
  if (input) await phone.mutate(name, input);
  else await phone.mutate('createClient', buildClientInput({ name: `Client ${choice}` }));
}

/** Returns an input for each mutation, or undefined where `pickRow` lacks a row that it needs. */
export function buildInputs(
  pickRow: PickRow,
  choice: number,
): { [Name in MutationName]: MutationInput<Name> | undefined } {
  const [client, location, quote, job, visit] = [
    pickRow('clients'),
    pickRow('locations'),
    pickRow('quotes'),
    pickRow('jobs'),
    pickRow('visits'),
  ];
  const [invoice, payment] = [pickRow('invoices'), pickRow('payments')];
  const skippedVisit = pickRow('visits', ({ state }) => state === 'skipped');
  const requestedVisit = pickRow('visits', ({ requestedTime }) => requestedTime !== null);
  const [voidInvoice, overpaidInvoice] = [
    pickRow('invoices', ({ status }) => status === 'void'),
    pickRow('invoices', (row) => getOverpaidCents(row) > 0),
  ];
  const notification = pickRow('notifications');
  const extraItem = pickRow('extraItems');
  const text = `Text ${choice}`;
  const savedItem = pickRow('savedItems');
  const savedItemFields = getSavedItemFields(buildItem({ description: text }), 'exclusive');
  const changes = choice % 2 === 0 ? { title: text } : { items: [buildItem({ qty: choice / 8 })] };
  const times = { startAt: addMinutes(TEST_NOW, choice * 15), endAt: addMinutes(TEST_NOW, choice * 15 + 60) };
  const schedule =
    choice % 3 === 0
      ? buildOneOffSchedule(times)
      : buildSeriesSchedule(`FREQ=${choice % 3 === 1 ? 'DAILY' : 'WEEKLY'};COUNT=3`, times);
  const content = client && buildContent(client.id, { title: text });
  const visitInput = visit && { visit: toVisitReference(visit) };

  return {
    updateBusiness: { changes: choice % 2 === 0 ? { licence: text } : { nextInvoiceNo: (choice % 5) + 1 } },
    createClient: buildClientInput({ name: text }),
    updateClient: client && { clientId: client.id, changes: choice % 2 === 0 ? { name: text } : { notes: text } },
    deleteClient: client && { clientId: client.id },
    createLocation: client && {
      locationId: randomUUID(),
      clientId: client.id,
      label: '',
      address: text,
      accessNotes: '',
    },
    updateLocation: location && { locationId: location.id, changes: { accessNotes: text } },
    createQuote: content && {
      ...content,
      quoteId: randomUUID(),
      leadId: pickRow('leads')?.id,
      expiresOn: '2027-02-11',
    },
    updateQuote: quote && { quoteId: quote.id, changes, baseItemsHash: hashItems(quote.items) },
    deleteQuote: quote && { quoteId: quote.id },
    acceptQuote: quote && { quoteId: quote.id },
    createJob: content && { ...content, jobId: randomUUID(), leadId: pickRow('leads')?.id, schedule },
    updateJob: job && { jobId: job.id, changes, baseItemsHash: hashItems(job.items) },
    scheduleJob: job && { jobId: job.id, schedule },
    cancelJob: job && { jobId: job.id },
    startVisit: visitInput,
    completeVisit: visitInput,
    reopenVisit: visitInput,
    skipVisit: visitInput,
    addVisit: job && { ...times, visitId: randomUUID(), jobId: job.id },
    moveVisits: visitInput && { moves: [{ ...visitInput, ...times }] },
    undoVisitMoves: visit && { priorVisits: [{ ...visit, ...times }] },
    setBookingStatuses: visit && {
      bookings: [{ visitId: visit.id, startAt: visit.startAt, bookingStatus: 'accepted' }],
    },
    skipVisits: visitInput && { visits: [visitInput.visit] },
    setSkipReminders: skippedVisit && { visitIds: [skippedVisit.id], hasSkipReminder: !skippedVisit.hasSkipReminder },
    acceptRequestedTime: requestedVisit && {
      visitId: requestedVisit.id,
      requestedTime: requestedVisit.requestedTime ?? times.startAt,
    },
    endSeries: job && { jobId: job.id },
    saveExtraItem: visitInput && {
      ...visitInput,
      item: buildItem({ id: extraItem && choice % 2 === 0 ? extraItem.id : randomUUID(), description: text }),
      taxMode: 'exclusive',
    },
    deleteExtraItem: extraItem && { extraItemId: extraItem.id },
    markNotificationsRead: notification && { notificationIds: [notification.id] },
    createInvoice: content && {
      ...content,
      invoiceId: randomUUID(),
      jobId: job?.id ?? null,
      visitIds: visit && choice % 2 === 0 ? [visit.id] : [],
      extraItemIds: extraItem && choice % 3 === 0 ? [extraItem.id] : [],
      dueDate: null,
    },
    updateInvoice: invoice && { invoiceId: invoice.id, changes, baseItemsHash: hashItems(invoice.items) },
    deleteInvoice: invoice && { invoiceId: invoice.id },
    voidInvoice: invoice && { invoiceId: invoice.id },
    reissueInvoice: voidInvoice && { invoiceId: voidInvoice.id },
    recordPayment: invoice && {
      paymentId: randomUUID(),
      invoiceId: invoice.id,
      amountCents: (choice + 1) * 20,
      method: 'cash',
      receivedAt: TEST_NOW,
      contentHash: hashContent(invoice, true),
    },
    reversePayment: payment && { paymentId: payment.id },
    recordRefund: overpaidInvoice && {
      paymentId: randomUUID(),
      invoiceId: overpaidInvoice.id,
      amountCents: choice + 1,
      method: 'cash',
    },
    createStageInvoice: job && { invoiceId: randomUUID(), jobId: job.id, stage: 'deposit', amountCents: choice + 1 },
    createAdjustmentNote: invoice && {
      adjustmentNoteId: randomUUID(),
      invoiceId: invoice.id,
      reason: text,
      amountCents: (choice + 1) * 10,
      gstCode: null,
    },
    createSavedItem: { ...savedItemFields, savedItemId: randomUUID() },
    updateSavedItem: savedItem && { ...savedItemFields, savedItemId: savedItem.id },
    deleteSavedItem: savedItem && { savedItemId: savedItem.id },
    recordSavedItemUse: savedItem && { savedItemId: savedItem.id },
    ...buildRandomFormInputs(pickRow, choice),
    ...buildRandomLeadInputs(pickRow, choice),
    ...buildRandomProjectInputs(pickRow, choice),
    ...buildRandomExpenseInputs(pickRow, choice),
    ...buildRandomJobRecordInputs(pickRow, choice),
    ...buildRandomWebsiteInputs(pickRow, choice),
  };
}
