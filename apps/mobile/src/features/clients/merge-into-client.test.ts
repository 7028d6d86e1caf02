import { getFirstLocationId } from '@trade-service/domain';
import { buildClientInput } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import type { ClientSummary } from './client-queries.ts';
import { mergeIntoClient } from './merge-into-client.ts';
import type { NewClientValues } from './new-client-schema.ts';

const nameOnlyValues: NewClientValues = {
  name: 'Priya Raman',
  phone: null,
  email: null,
  address: '',
  accessNotes: '',
  notes: '',
};

/** Inserts a client with a phone, no email and one location. */
async function insertClient(phone: TestPhone, { isArchived = false } = {}): Promise<ClientSummary> {
  const location = { label: '', address: '14 Kent St', accessNotes: 'Dog' };
  const input = buildClientInput({ phone: '0491 570 156', email: null, notes: 'Pays late', location });
  await phone.mutate('createClient', input);
  await phone.mutate('updateClient', { clientId: input.clientId, changes: { isArchived } });
  return {
    client: await phone.store.get('clients', input.clientId),
    location: await phone.store.get('locations', getFirstLocationId(input.clientId)),
  };
}

test('the client gains an email that they lack', async ({ phone }) => {
  const summary = await insertClient(phone);

  await mergeIntoClient(phone.account, summary, { ...nameOnlyValues, email: 'priya@example.com' });

  expect(await phone.store.get('clients', summary.client.id)).toEqual({
    ...summary.client,
    email: 'priya@example.com',
  });
});

test('a second phone is appended to the notes', async ({ phone }) => {
  const summary = await insertClient(phone);

  await mergeIntoClient(phone.account, summary, { ...nameOnlyValues, phone: '+61491570006' });

  expect(await phone.store.get('clients', summary.client.id)).toMatchObject({
    phone: '+61491570156',
    notes: 'Pays late\nPhone: 0491 570 006',
  });
});

test('an archived client is restored', async ({ phone }) => {
  const summary = await insertClient(phone, { isArchived: true });

  await mergeIntoClient(phone.account, summary, nameOnlyValues);

  expect(await phone.store.get('clients', summary.client.id)).toMatchObject({ isArchived: false });
});

test("without an address, the client's first location is returned", async ({ phone }) => {
  const summary = await insertClient(phone);

  expect(await mergeIntoClient(phone.account, summary, nameOnlyValues)).toBe(getFirstLocationId(summary.client.id));
});

test('a new address becomes a location of the client', async ({ phone }) => {
  const summary = await insertClient(phone);

  const locationId = await mergeIntoClient(phone.account, summary, { ...nameOnlyValues, address: '9 Park Rd' });

  expect(await phone.store.get('locations', String(locationId))).toMatchObject({
    clientId: summary.client.id,
    address: '9 Park Rd',
  });
});

test('a known address gains the access notes', async ({ phone }) => {
  const summary = await insertClient(phone);

  await mergeIntoClient(phone.account, summary, {
    ...nameOnlyValues,
    address: '14 kent st.',
    accessNotes: 'Gate 1234',
  });

  expect(await phone.store.list('locations', 'clientId', summary.client.id)).toMatchObject([
    { address: '14 Kent St', accessNotes: 'Dog\nGate 1234' },
  ]);
});
