import { randomUUID } from 'node:crypto';
import {
  getErrorCode,
  idSchema,
  phoneMutations,
  runMutation,
  type MutationName,
  type PullPage,
} from '@trade-service/domain';
import {
  buildClientInput,
  insertAdjustmentNote,
  insertDraftInvoice,
  insertDraftQuote,
  insertIssuedInvoice,
  insertVisit,
  TEST_TIMES,
} from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { buildImage } from '../../../../dev/testing/build-image.ts';
import { buildMutationInputs } from '../../../../dev/testing/foreign-inputs/build-mutation-inputs.ts';
import { requestForeignFormReport } from '../../../../dev/testing/foreign-inputs/form-reports.ts';
import { listLeaves, replaceAtPath } from '../../../../dev/testing/json-paths.ts';
import { listOwnerRoutes } from '../../../../dev/testing/list-routes.ts';
import { test } from '../../../../dev/testing/server-test.ts';
import { EMAIL_DESTINATION, sendRequest, signIn, type TestOwner } from '../../../../dev/testing/test-owner.ts';

test.for([undefined, 'unknown-token'])('every private route refuses the token %s', async (token, { server }) => {
  const routes = listOwnerRoutes(server);
  const statuses = new Map<string, number>();

  for (const route of routes) {
    const [method = '', path = ''] = route.split(' ');
    const response = await sendRequest(server.url + path.replace(/:\w+/g, randomUUID()), { method, token });
    statuses.set(route, response.status);
  }

  expect(routes).toContain('POST /api/sync/push');
  expect(statuses).toEqual(new Map(routes.map((route) => [route, 401])));
});

test("every route with an id in its path refuses another business's id", async ({ server, owner, otherOwner }) => {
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
    'POST /api/visits/:visitId/cancellation': await otherOwner.request(
      'POST',
      `/api/visits/${visit.id}/cancellation`,
      message,
    ),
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
  const routesWithId = listOwnerRoutes(server).filter(
    (route) => route.includes(':') && route !== 'PUT /api/files/:fileId',
  );
  expect(
    Object.entries(responses)
      .map(([route, { status }]) => `${route} ${status}`)
      .sort(),
  ).toEqual(routesWithId.map((route) => `${route} 404`).sort());
});

test("no mutation reads or changes another business's rows", async ({ owner, otherOwner }) => {
  const inputs = await buildMutationInputs(owner);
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
    'deleteExtraItem',
    'deleteJobNote',
    'deleteJobPhoto',
    'setBookingStatuses',
    'setSkipReminders',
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

test("another business's id among a mutation's own ids is treated as an unknown id", async ({ owner, otherOwner }) => {
  const foreignInputs = await buildMutationInputs(owner);
  const ownInputs = await buildMutationInputs(otherOwner);
  const foreignOutcomes: Record<string, string> = {};
  const unknownOutcomes: Record<string, string> = {};

  for (const name of Object.keys(phoneMutations) as MutationName[]) {
    for (const { path, value } of listLeaves(foreignInputs[name])) {
      if (!idSchema.safeParse(value).success) continue;
      const field = [name, ...path].join('.');
      foreignOutcomes[field] = await tryMutation(otherOwner, name, replaceAtPath(ownInputs[name], path, value));
      unknownOutcomes[field] = await tryMutation(otherOwner, name, replaceAtPath(ownInputs[name], path, randomUUID()));
    }
  }

  expect(foreignOutcomes).toMatchObject({ 'createInvoice.jobId': 'not_found', 'createInvoice.invoiceId': 'applied' });
  expect(foreignOutcomes).toEqual(unknownOutcomes);
  expect(Object.values(foreignOutcomes)).not.toContain('internal_error');
});

/** Runs a mutation and rolls it back. Returns `applied`, or the code of its error. */
function tryMutation(owner: TestOwner, name: MutationName, input: unknown): Promise<string> {
  const rollback = new Error('Rolled back');
  return owner
    .write(async (context) => {
      await runMutation(context, name, input);
      throw rollback;
    })
    .catch((error: unknown) => (error === rollback ? 'applied' : getErrorCode(error)));
}
