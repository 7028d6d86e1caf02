import { randomUUID } from 'node:crypto';
import type { TestOwner } from '../test-owner.ts';
import { buildForeignExpenseInputs } from './expenses.ts';
import { buildForeignFormInputs } from './forms.ts';
import { buildForeignJobRecordInputs } from './job-records.ts';
import { buildForeignLeadInputs } from './leads.ts';
import { buildForeignProjectInputs } from './projects.ts';
import { buildWebsiteInputs } from './website.ts';
import {
  acceptBooking,
  buildOneOffSchedule,
  getOneOffVisitId,
  getSavedItemFields,
  type MutationInput,
  type MutationName,
} from '@trade-service/domain';
import {
  buildClientInput,
  buildContent,
  buildItem,
  businessSetup,
  insertClient,
  insertDraftInvoice,
  insertDraftQuote,
  insertIssuedInvoice,
  insertJob,
  insertPaymentFor,
  TEST_NOW,
  TEST_TIMES,
} from '@trade-service/domain/testing';

export type MutationInputs = { [Name in MutationName]: MutationInput<Name> };

/** Inserts rows for `owner`, and returns an input for every mutation that names them. */
export async function buildMutationInputs(owner: TestOwner): Promise<MutationInputs> {
  const schedule = buildOneOffSchedule(TEST_TIMES);
  const { id: quoteId, clientId, locationId } = await owner.write(insertDraftQuote);
  const { id: jobId } = await owner.write((context) => insertJob(context, schedule));
  const { id: draftId } = await owner.write(insertDraftInvoice);
  const invoice = await owner.write(insertIssuedInvoice);
  const paymentId = await owner.write((context) => insertPaymentFor(context, invoice, 100));
  const savedItem = { ...getSavedItemFields(buildItem(), 'exclusive'), savedItemId: randomUUID() };
  await owner.push(owner.buildMutation('createSavedItem', savedItem));
  const content = buildContent(clientId);
  const update = { changes: { title: 'Changed' }, baseItemsHash: null };
  const visit = { visit: await owner.store.get('visits', getOneOffVisitId(jobId)) };
  await owner.write((context) => acceptBooking(context, { ...TEST_TIMES, visitId: visit.visit.id }));
  const extraItem = { ...visit, item: buildItem(), taxMode: 'exclusive' } as const;
  await owner.push(owner.buildMutation('saveExtraItem', extraItem));
  const notificationIds = ((await owner.getAllRows()).notifications ?? []).map(({ id }) => id);

  return {
    updateBusiness: { changes: { name: `Not ${businessSetup.name}` } },
    createClient: buildClientInput(),
    updateClient: { clientId, changes: { name: 'Changed' } },
    deleteClient: { clientId: await owner.write(insertClient) },
    createLocation: { locationId: randomUUID(), clientId, label: '', address: '1 Other St', accessNotes: '' },
    updateLocation: { locationId: String(locationId), changes: { address: '1 Other St' } },
    createQuote: { ...content, quoteId: randomUUID(), expiresOn: '2027-02-11' },
    updateQuote: { ...update, quoteId },
    deleteQuote: { quoteId },
    acceptQuote: { quoteId },
    createJob: { ...content, jobId: randomUUID(), schedule },
    updateJob: { ...update, jobId },
    scheduleJob: { jobId, schedule },
    cancelJob: { jobId },
    startVisit: visit,
    completeVisit: visit,
    reopenVisit: visit,
    skipVisit: visit,
    addVisit: { ...TEST_TIMES, visitId: randomUUID(), jobId },
    moveVisits: { moves: [{ ...visit, ...TEST_TIMES }] },
    undoVisitMoves: { priorVisits: [visit.visit] },
    setBookingStatuses: {
      bookings: [{ visitId: visit.visit.id, startAt: visit.visit.startAt, bookingStatus: 'sent' }],
    },
    skipVisits: { visits: [visit.visit] },
    setSkipReminders: { visitIds: [visit.visit.id], hasSkipReminder: true },
    acceptRequestedTime: { visitId: visit.visit.id, requestedTime: TEST_NOW },
    endSeries: { jobId },
    saveExtraItem: extraItem,
    deleteExtraItem: { extraItemId: extraItem.item.id },
    markNotificationsRead: { notificationIds },
    createInvoice: { ...content, invoiceId: randomUUID(), jobId, dueDate: null },
    updateInvoice: { ...update, invoiceId: draftId },
    deleteInvoice: { invoiceId: draftId },
    voidInvoice: { invoiceId: invoice.id },
    reissueInvoice: { invoiceId: invoice.id },
    recordPayment: {
      paymentId: randomUUID(),
      invoiceId: invoice.id,
      amountCents: 100,
      method: 'cash',
      receivedAt: TEST_NOW,
      contentHash: '',
    },
    reversePayment: { paymentId },
    recordRefund: { paymentId: randomUUID(), invoiceId: invoice.id, amountCents: 100, method: 'cash' },
    createStageInvoice: { invoiceId: randomUUID(), jobId, stage: 'deposit', amountCents: 100 },
    createAdjustmentNote: {
      adjustmentNoteId: randomUUID(),
      invoiceId: invoice.id,
      reason: 'Goodwill',
      amountCents: 100,
      gstCode: null,
    },
    createSavedItem: { ...savedItem, savedItemId: randomUUID() },
    updateSavedItem: { ...savedItem, description: 'Changed' },
    deleteSavedItem: savedItem,
    recordSavedItemUse: savedItem,
    ...(await buildForeignFormInputs(owner)),
    ...(await buildForeignLeadInputs(owner)),
    ...(await buildForeignProjectInputs(owner)),
    ...(await buildForeignExpenseInputs(owner, jobId)),
    ...(await buildForeignJobRecordInputs(owner, jobId)),
    ...(await buildWebsiteInputs(owner)),
  };
}
