import { randomUUID } from 'node:crypto';
import { changePollResponseSchema, pullPageSchema, xeroAccountsResponseSchema } from '@trade-service/domain';
import { businessSetup, insertClient, insertDraftInvoice, insertIssuedInvoice } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { listFieldPaths, listRouteSchemas } from '../../../../dev/testing/route-schemas.ts';
import { test } from '../../../../dev/testing/server-test.ts';
import { publishSite, uploadPhoto } from '../../../../dev/testing/test-website.ts';
import { XeroDriver } from '../../../../dev/testing/xero-driver.ts';
import { getLatestCursor } from '../sync/pull-changes.ts';

// Every message goes through `sendMessage`, so one test of `deliveryId` covers these.
const MESSAGE_ROUTES = [
  '/api/quotes/:documentId/send',
  '/api/invoices/:documentId/send',
  '/api/invoices/:documentId/follow-up',
  '/api/formEntries/:entryId/email',
  '/api/visits/:visitId/booking',
  '/api/visits/:visitId/cancellation',
  '/api/visits/:visitId/on-my-way',
];

test("each id in a route's body or query has a case in this file", ({ server }) => {
  const idFields = listRouteSchemas(server.app)
    .filter(({ path }) => path.startsWith('/api/'))
    .flatMap(({ path, body, query }) => listFieldPaths({ allOf: [body, query] }).map((field) => `${path} ${field}`))
    .filter((field) => /(\bid|Ids?|epoch)$/.test(field));

  expect(idFields.sort()).toEqual(
    [
      ...MESSAGE_ROUTES.map((path) => `${path} deliveryId`),
      '/api/business logoFileId',
      '/api/clients/import clients.clientId',
      '/api/sync/poll cursor.epoch',
      '/api/sync/pull cursor.epoch',
      '/api/sync/pull pendingMutationIds',
      '/api/sync/push mutations.id',
      '/api/xero/accounts organisationId',
      '/api/xero/resolve problemId',
      '/api/xero/setup organisationId',
      '/api/xero/setup settings.expenses.bankAccountId',
      '/api/xero/setup settings.paymentAccountIds',
    ].sort(),
  );
});

test("another business's deliveryId starts a new delivery", async ({ server, owner, otherOwner }) => {
  const deliveryId = randomUUID();
  await owner.send('invoices', await owner.write(insertDraftInvoice), { deliveryId });
  const rowsBefore = await owner.getAllRows();

  await otherOwner.send('invoices', await otherOwner.write(insertDraftInvoice), { deliveryId });

  expect(server.inbox.messages).toHaveLength(2);
  expect(await owner.getAllRows()).toEqual(rowsBefore);
});

test("another business's logoFileId shows no logo", async ({ owner, otherOwner }) => {
  await otherOwner.request('POST', '/api/business', { ...businessSetup, logoFileId: await uploadPhoto(owner) });

  const response = await fetch(`${await publishSite(otherOwner)}/logo`);

  expect(response.status).toBe(404);
});

test("importing another business's clientId leaves that client unchanged", async ({ owner, otherOwner }) => {
  const clientId = await owner.write(insertClient);
  const client = { clientId, name: 'Jack Wu', phone: null, email: null, addresses: [], notes: '' };

  await otherOwner.request('POST', '/api/clients/import', { clients: [client] });

  expect(await owner.store.get('clients', clientId)).toMatchObject({ name: 'Priya Raman' });
  expect(await otherOwner.store.get('clients', clientId)).toMatchObject({ name: 'Jack Wu' });
});

test("another business's mutation id gives neither its result nor its rejection", async ({ owner, otherOwner }) => {
  const rejectedMutation = owner.buildMutation('voidInvoice', { invoiceId: randomUUID() });
  await owner.push(rejectedMutation);
  const pullRequest = { cursor: null, pendingMutationIds: [rejectedMutation.id] };

  const page = pullPageSchema.parse(await (await otherOwner.request('POST', '/api/sync/pull', pullRequest)).json());
  const results = await otherOwner.push({
    ...otherOwner.buildMutation('updateBusiness', { changes: {} }),
    id: rejectedMutation.id,
  });

  expect([page.results, results]).toEqual([[], [{ id: rejectedMutation.id, rejection: null }]]);
});

test("a pull with another business's cursor resets to the caller's own rows", async ({ owner, otherOwner }) => {
  const cursor = await getLatestCursor(owner.server.dependencies.database, owner.businessId);

  const response = await otherOwner.request('POST', '/api/sync/pull', { cursor, pendingMutationIds: [] });

  expect(await response.json()).toMatchObject({
    isReset: true,
    rowsByTable: { businesses: [{ id: otherOwner.businessId }] },
  });
});

test("a poll with another business's cursor does not wait for that business", async ({ owner, otherOwner }) => {
  const cursor = await getLatestCursor(owner.server.dependencies.database, owner.businessId);

  const response = await otherOwner.request('POST', '/api/sync/poll', { cursor });

  expect(changePollResponseSchema.parse(await response.json())).toEqual({ hasChanges: true });
});

test.for(['accounts', 'setup'])(
  "Xero's %s refuses another business's organisation",
  async (command, { owner, otherOwner }) => {
    const xero = new XeroDriver(owner);
    await xero.connect();
    await new XeroDriver(otherOwner).connect();
    const { settings } = await xero.getConnection();

    const request = new XeroDriver(otherOwner).post(command, { organisationId: xero.organisation.id, settings });

    await expect(request).rejects.toThrow('xero_not_connected');
  },
);

test.for(['paymentAccountIds', 'expenses'] as const)(
  "Xero's setup refuses another business's accounts in %s",
  async (field, { owner, otherOwner }) => {
    const [xero, otherXero] = [new XeroDriver(owner), new XeroDriver(otherOwner)];
    await xero.authorize();
    await otherXero.authorize();
    const accounts = await xero.post('accounts', { organisationId: xero.organisation.id });

    const request = otherXero.setUp({ [field]: xeroAccountsResponseSchema.parse(accounts).suggestedSettings[field] });

    await expect(request).rejects.toThrow('xero_account_unknown');
  },
);

test("another business's Xero problem cannot be resolved", async ({ owner, otherOwner }) => {
  const xero = new XeroDriver(owner);
  await xero.connect();
  await new XeroDriver(otherOwner).connect();
  const { clientId } = await owner.write(insertIssuedInvoice);
  await xero.sync();
  xero.organisation.saveContact({ ...xero.organisation.contacts[0], ContactStatus: 'ARCHIVED' });
  await owner.write((context) => insertIssuedInvoice(context, { clientId }));
  await xero.sync();
  const [problem] = await xero.listProblems();

  const response = await otherOwner.request('POST', '/api/xero/resolve', { problemId: problem?.id, action: 'dismiss' });

  expect(response.status).toBe(404);
  expect(await xero.listProblems()).toMatchObject([{ isDismissed: false }]);
});
