import { randomUUID } from 'node:crypto';
import { phoneMutations, type Invoice, type MutationName } from '@trade-service/domain';
import {
  buildContent,
  buildItem,
  businessSetup,
  insertClient,
  insertIssuedInvoice,
} from '@trade-service/domain/testing';
import { omit } from 'es-toolkit';
import { expect } from 'vitest';
import { z } from 'zod';
import { buildMutationInputs } from '../../../../dev/testing/foreign-inputs/build-mutation-inputs.ts';
import { listLeaves, replaceAtPath } from '../../../../dev/testing/json-paths.ts';
import { listFieldPaths, listRouteSchemas } from '../../../../dev/testing/route-schemas.ts';
import { test } from '../../../../dev/testing/server-test.ts';
import { TestOwner } from '../../../../dev/testing/test-owner.ts';

const SERVER_OWNED_FIELDS = {
  businessId: randomUUID(),
  ownerUid: randomUUID(),
  version: 7,
  number: 'FORGED-7',
  publicToken: 'forged-forged-forged-7',
  paidCents: 7,
  adjustedCents: 7,
  totalCents: 7,
  paymentLinkUrl: 'https://example.com/forged',
  externalRef: 'forged',
  subscriptionState: 'active',
  trialEndsAt: '2099-01-01T00:00:00.000Z',
  cardPaymentStatus: 'active',
  nextAdjustmentNoteNo: 7,
  slug: 'forged',
  domainVerified: true,
};
const MUTATION_NAMES = Object.keys(phoneMutations) as MutationName[];

test('no mutation or route declares a field that the server owns', ({ server }) => {
  const schemas = [
    ...Object.values(phoneMutations).map(({ inputSchema }) => z.toJSONSchema(inputSchema, { io: 'input' })),
    ...listRouteSchemas(server.app).map(({ body }) => body),
  ];

  const fields = schemas.flatMap((schema) => listFieldPaths(schema));

  const matches = fields.filter((field) => Object.hasOwn(SERVER_OWNED_FIELDS, field.split('.').at(-1) ?? ''));
  expect(new Set(matches)).toEqual(new Set(['changes.bankAccount.number', 'cursor.version']));
});

test('every mutation drops the fields that it does not declare, at any depth', async ({ owner }) => {
  const inputs = await buildMutationInputs(owner);
  const parseInput = (name: MutationName) =>
    phoneMutations[name].inputSchema.safeParse(addServerOwnedFields(inputs[name]));

  const refusedNames = MUTATION_NAMES.filter((name) => !parseInput(name).success);
  const namesThatKeepFields = MUTATION_NAMES.filter((name) =>
    JSON.stringify(parseInput(name).data ?? null).includes(SERVER_OWNED_FIELDS.publicToken),
  );

  expect(namesThatKeepFields).toEqual([]);
  // Its `formChoices` is keyed by template id, so the added fields make it invalid.
  expect(refusedNames).toEqual(['chooseJobForms']);
});

test('a pushed invoice gets no number, token, status or paid amount', async ({ owner }) => {
  const invoiceId = randomUUID();
  const forged = { ...SERVER_OWNED_FIELDS, status: 'paid' };
  const content = { ...buildContent(await owner.write(insertClient)), ...forged };

  await owner.push(
    owner.buildMutation('createInvoice', { ...content, invoiceId, jobId: null, dueDate: null }),
    owner.buildMutation('updateInvoice', { invoiceId, changes: { ...content, title: 'Edited' }, baseItemsHash: null }),
  );

  expect(await owner.store.get('invoices', invoiceId)).toMatchObject({
    title: 'Edited',
    status: 'draft',
    number: null,
    publicToken: null,
    paidCents: 0,
  });
});

test('neither a push nor a repeated setup changes the subscription', async ({ server }) => {
  const owner = await TestOwner.createOnTrial(server);
  const business = await owner.store.get('businesses', owner.businessId);
  const changes = { ...businessSetup, ...SERVER_OWNED_FIELDS, name: 'Renamed' };

  await owner.push(owner.buildMutation('updateBusiness', { changes }));
  await owner.request('POST', '/api/business', changes);

  expect(await owner.store.get('businesses', owner.businessId)).toEqual({ ...business, name: 'Renamed' });
});

test.for(['issueInvoice', 'answerQuote', 'acceptBooking', 'receiveEnquiry', 'constructor'])(
  'the server-side function %s cannot be pushed',
  async (name, { server, owner }) => {
    const results = await owner.push({ id: randomUUID(), name, input: {}, createdAt: server.time.now });

    expect(results).toMatchObject([{ rejection: { code: 'unknown_mutation' } }]);
  },
);

test('no mutation changes what a sent invoice says', async ({ owner }) => {
  const inputs = await buildMutationInputs(owner);
  const items = [buildItem({ kind: 'material' })];
  const invoice = await owner.write((context) => insertIssuedInvoice(context, { items }));
  const { id, clientId, locationId } = invoice;
  const ids: Record<string, unknown> = { invoiceId: id, documentId: id, table: 'invoices', clientId, locationId };
  // Voiding goes last, since a void invoice would refuse the other mutations.
  const names = [...MUTATION_NAMES.filter((name) => name !== 'voidInvoice'), 'voidInvoice' as const];

  const results = await owner.push(
    ...names.map((name) => {
      let input: unknown = inputs[name];
      for (const { path, value } of listLeaves(input)) input = replaceAtPath(input, path, ids[path.join('.')] ?? value);
      return { ...owner.buildMutation(name, inputs[name]), input };
    }),
  );

  expect(results).toHaveLength(MUTATION_NAMES.length);
  expect(getFrozenFields(await owner.store.get('invoices', id))).toEqual(getFrozenFields(invoice));
});

function addServerOwnedFields(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(addServerOwnedFields);
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).map(([key, child]): [string, unknown] => [key, addServerOwnedFields(child)]);
  return { ...SERVER_OWNED_FIELDS, ...Object.fromEntries(entries) };
}

/** Payments, adjustment notes and voiding change the other fields. */
function getFrozenFields(invoice: Invoice): object {
  return omit(invoice, ['status', 'paidCents', 'adjustedCents', 'voidedAt']);
}
