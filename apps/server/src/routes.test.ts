import { randomUUID } from 'node:crypto';
import {
  acceptBooking,
  buildOneOffSchedule,
  getOneOffVisitId,
  getSavedItemFields,
  phoneMutations,
  type MutationInput,
  type MutationName,
  type PullPage,
} from '@trade-service/domain';
import {
  buildClientInput,
  buildContent,
  buildItem,
  businessSetup,
  insertAdjustmentNote,
  insertClient,
  insertDraftInvoice,
  insertDraftQuote,
  insertIssuedInvoice,
  insertJob,
  insertPaymentFor,
  insertVisit,
  TEST_NOW,
  TEST_TIMES,
} from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { buildForeignLeadInputs } from '../../../dev/testing/foreign-inputs/leads.ts';
import { buildImage } from '../../../dev/testing/build-image.ts';
import { buildForeignProjectInputs } from '../../../dev/testing/foreign-inputs/projects.ts';
import { buildWebsiteInputs } from '../../../dev/testing/foreign-inputs/website.ts';
import { buildForeignExpenseInputs } from '../../../dev/testing/foreign-inputs/expenses.ts';
import { buildForeignJobRecordInputs } from '../../../dev/testing/foreign-inputs/job-records.ts';
import { requestForeignFormReport } from '../../../dev/testing/foreign-inputs/form-reports.ts';
import { buildForeignFormInputs } from '../../../dev/testing/foreign-inputs/forms.ts';
import { test } from '../../../dev/testing/server-test.ts';
import { EMAIL_DESTINATION, sendRequest, signIn, type TestOwner } from '../../../dev/testing/test-owner.ts';

const SIGN_IN_ROUTES = ['POST /api/auth/nonce', 'POST /api/auth/sign-in'];

const listPrivateRoutes = (routes: string[]): string[] =>
  routes.filter((route) => route.includes(' /api/') && !route.startsWith('HEAD') && !SIGN_IN_ROUTES.includes(route));

test.for([undefined, 'unknown-token'])('every private route refuses the token %s', async (token, { server }) => {
  const routes = listPrivateRoutes(server.routes);
  const statuses = new Map<string, number>();

  for (const route of routes) {
    const [method = '', path = ''] = route.split(' ');
    const response = await sendRequest(server.url + path.replace(/:\w+/g, randomUUID()), { method, token });
    statuses.set(route, response.status);
  }

  expect(routes).toContain('POST /api/sync/push');
  expect(statuses).toEqual(new Map(routes.map((route) => [route, 401])));
});

test("every route with an id refuses another business's id", async ({ server, owner, otherOwner }) => {
  const quote = await owner.write(insertDraftQuote);
  const invoice = await owner.write(insertDraftInvoice);
  const note = await owner.write(async (context) =>
    insertAdjustmentNote(context, await insertIssuedInvoice(context), 100),
  );
  const fileId = randomUUID();
  const image = await buildImage().png().toBuffer();
  await owner.request('PUT', `/api/files/${fileId}`, image);

  const visit = await owner.write(insertVisit);
  const message = { ...TEST_TIMES, deliveryId: randomUUID(), destination: EMAIL_DESTINATION, shouldTrack: true };
  await owner.request('POST', `/api/visits/${visit.id}/on-my-way`, message);

  const responses = {
    'POST /api/visits/:visitId/booking': await otherOwner.request('POST', `/api/visits/${visit.id}/booking`, message),
    'POST /api/visits/:visitId/on-my-way': await otherOwner.request(
      'POST',
      `/api/visits/${visit.id}/on-my-way`,
      message,
    ),
    'POST /api/tracking/:sessionId/position': await otherOwner.request(
      'POST',
      `/api/tracking/${message.deliveryId}/position`,
      { lat: 0, lng: 0 },
    ),
    'POST /api/quotes/:documentId/send': await otherOwner.send('quotes', quote),
    'GET /api/quotes/:documentId/pdf': await otherOwner.request('GET', `/api/quotes/${quote.id}/pdf`),
    'POST /api/invoices/:documentId/send': await otherOwner.send('invoices', invoice),
    'GET /api/invoices/:documentId/pdf': await otherOwner.request('GET', `/api/invoices/${invoice.id}/pdf`),
    'GET /api/adjustmentNotes/:noteId/pdf': await otherOwner.request('GET', `/api/adjustmentNotes/${note.id}/pdf`),
    'POST /api/invoices/:documentId/payment-link': await otherOwner.request(
      'POST',
      `/api/invoices/${note.invoiceId}/payment-link`,
    ),
    'POST /api/invoices/:documentId/follow-up': await otherOwner.request(
      'POST',
      `/api/invoices/${note.invoiceId}/follow-up`,
      { deliveryId: randomUUID(), purpose: 'reminder', destination: EMAIL_DESTINATION },
    ),
    ...(await requestForeignFormReport(owner, otherOwner)),
    'GET /api/files/:fileId': await otherOwner.request('GET', `/api/files/${fileId}`),
  };

  // An upload names a new file of the caller's own, and has its own test.
  const routesWithId = listPrivateRoutes(server.routes).filter(
    (route) => route.includes(':') && route !== 'PUT /api/files/:fileId',
  );
  expect(
    Object.entries(responses)
      .map(([route, { status }]) => `${route} ${status}`)
      .sort(),
  ).toEqual(routesWithId.map((route) => `${route} 404`).sort());
});

test("no mutation reads or changes another business's rows", async ({ owner, otherOwner }) => {
  const inputs = await buildInputsForRowsOf(owner);
  const rowsBefore = await owner.getAllRows();
  const names = Object.keys(phoneMutations) as MutationName[];

  const results = await otherOwner.push(...names.map((name) => otherOwner.buildMutation(name, inputs[name])));

  // These take no id, or treat a missing row as already deleted.
  const appliedNames = [
    'updateBusiness',
    'createClient',
    'deleteClient',
    'importClients',
    'createLead',
    'deleteLead',
    'deleteQuote',
    'deleteInvoice',
    'deleteProject',
    'createSavedItem',
    'deleteSavedItem',
    'recordSavedItemUse',
    'createFormTemplate',
    'deleteFormTemplate',
    'removeJobForm',
    'deleteFormEntry',
    'deleteExpense',
    'deleteJobNote',
    'deleteJobPhoto',
    'createWebsite',
    'updateWebsite',
  ];
  expect(results.map(({ rejection }, index) => [names[index], rejection?.code])).toEqual(
    names.map((name) => [name, appliedNames.includes(name) ? undefined : 'not_found']),
  );
  expect(await owner.getAllRows()).toEqual(rowsBefore);
});

test("a pull holds nothing of another business's", async ({ owner, otherOwner }) => {
  const mutation = owner.buildMutation('createClient', buildClientInput());
  await owner.push(mutation);

  const response = await otherOwner.request('POST', '/api/sync/pull', {
    cursor: null,
    pendingMutationIds: [mutation.id],
  });

  const business = await otherOwner.store.get('businesses', otherOwner.businessId);
  const starterForms = await otherOwner.store.list('formTemplates', 'isDefault', false);
  const page = (await response.json()) as PullPage;
  page.rowsByTable.formTemplates?.sort((left, right) => (left.id < right.id ? -1 : 1));
  expect(page).toEqual(
    expect.objectContaining({ rowsByTable: { businesses: [business], formTemplates: starterForms }, results: [] }),
  );
});

test('a user with no business cannot sync', async ({ server }) => {
  const { token } = await signIn(server.url, randomUUID());

  const response = await sendRequest(`${server.url}/api/sync/pull`, {
    token,
    body: { cursor: null, pendingMutationIds: [] },
  });

  expect(response.status).toBe(403);
});

test('the log holds no public token or bearer token', async ({ server, owner }) => {
  const { publicToken } = await owner.write(insertIssuedInvoice);

  await fetch(`${server.url}/i/${publicToken}`);
  await fetch(`${server.url}/i/${publicToken}/unknown`);

  const log = server.logLines.join('');
  expect(log).toContain('/i/:token');
  expect(log).not.toContain(publicToken);
  expect(log).not.toContain(owner.session.token);
});

async function buildInputsForRowsOf(owner: TestOwner): Promise<{ [Name in MutationName]: MutationInput<Name> }> {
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
    acceptRequestedTime: { visitId: visit.visit.id, requestedTime: TEST_NOW },
    endSeries: { jobId },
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
