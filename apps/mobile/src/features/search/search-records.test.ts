import { randomUUID } from 'node:crypto';
import { getFirstLocationId } from '@trade-service/domain';
import { buildClientInput, buildContent, buildExpenseInput } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { searchRecords, type SearchResults } from './search-records.ts';

const runSearch = (phone: TestPhone, search: string): Promise<SearchResults> =>
  searchRecords(phone.account.database.reader, { search });

/** A client at 14 Kent St and 12 Evans St, with a job at each. */
async function addClientWithTwoSites(phone: TestPhone): Promise<void> {
  const client = buildClientInput();
  const { clientId } = client;
  const locationId = randomUUID();
  await phone.mutate('createClient', client);
  await phone.mutate('createLocation', { clientId, locationId, label: '', address: '12 Evans St', accessNotes: '' });
  for (const fields of [
    { title: 'Tap', locationId: getFirstLocationId(clientId) },
    { title: 'Drain', locationId },
  ]) {
    await phone.mutate('createJob', { ...buildContent(clientId, fields), jobId: randomUUID(), schedule: null });
  }
}

test('a phone number is found however it is spaced, and before it is complete', async ({ phone }) => {
  await phone.mutate('createClient', buildClientInput({ name: 'Mobile', phone: '0491570156' }));
  await phone.mutate('createClient', buildClientInput({ name: 'Landline', phone: '0255501234' }));
  const expected = {
    '049': 'Mobile',
    '0491 570 156': 'Mobile',
    '04 91 57 01 56': 'Mobile',
    '0491-570-156': 'Mobile',
    '+61 491 570 156': 'Mobile',
    '+61 (0)491 570 156': 'Mobile',
    '570 156': 'Mobile',
    'mobile 0491': 'Mobile',
    '(02) 5550 1234': 'Landline',
    '5550-1234': 'Landline',
    '0491 156 570': '',
  };

  const actual: Record<string, string> = {};
  for (const search of Object.keys(expected)) {
    actual[search] = (await runSearch(phone, search)).clients.map(({ client }) => client.name).join();
  }

  expect(actual).toEqual(expected);
});

test.for([
  ['Łukasz Søren', 'LUKASZ SOREN'],
  ['Đặng Nguyễn', 'dang nguyen'],
  ['Rene Strauss', 'René Strauß'],
  ['王芳', '王'],
] as const)('%s is found by %s', async ([name, search], { phone }) => {
  await phone.mutate('createClient', buildClientInput({ name }));

  expect((await runSearch(phone, search)).clients).toMatchObject([{ client: { name } }]);
});

test.for(['100%', 'a_b', "' or 1=1 --", '"', '\\', '.*', '\0'])(
  'the search %j is text, and matches no client who lacks it',
  async (text, { phone }) => {
    await phone.mutate('createClient', buildClientInput({ name: 'Unit 100 axb' }));

    expect((await runSearch(phone, `unit z${text}`)).clients).toEqual([]);
  },
);

test.for(['100%', 'a_b', "O'Neil"])('the search %s has no wildcard or quote', async (name, { phone }) => {
  await phone.mutate('createClient', buildClientInput({ name }));
  await phone.mutate('createClient', buildClientInput({ name: 'axb 10 Neil' }));

  expect((await runSearch(phone, name)).clients).toMatchObject([{ client: { name } }]);
});

test.for([
  ['gold', true],
  ['smith', false],
  ['luc', true],
  ['@example', true],
  ['芳', true],
] as const)('a word matches from its start or from punctuation: %s gives %s', async ([search, isFound], { phone }) => {
  await phone.mutate('createClient', buildClientInput({ name: 'Jean-Luc Goldsmith 王芳', email: 'jl@example.com' }));

  expect((await runSearch(phone, search)).clients).toHaveLength(isFound ? 1 : 0);
});

test('a client is found by a long email address', async ({ phone }) => {
  const email = 'accounts.payable.department@harbourside-strata-management.com.au';
  await phone.mutate('createClient', buildClientInput({ email }));

  expect((await runSearch(phone, email)).clients).toMatchObject([{ client: { email } }]);
});

test('a client is shown with the address that matched', async ({ phone }) => {
  await addClientWithTwoSites(phone);

  expect((await runSearch(phone, 'evans')).clients).toMatchObject([{ location: { address: '12 Evans St' } }]);
});

test('an address finds only the jobs at it', async ({ phone }) => {
  await addClientWithTwoSites(phone);

  expect((await runSearch(phone, 'priya evans')).jobs).toMatchObject([{ job: { title: 'Drain' } }]);
});

test('a lead is found by its phone number', async ({ phone }) => {
  const lead = { name: 'Noah', phone: '0491570157', email: null, address: '', message: '' };
  await phone.mutate('createLead', { ...lead, leadId: randomUUID() });

  expect((await runSearch(phone, '0491 570 157')).leads).toMatchObject([{ name: 'Noah' }]);
});

test('a project is found by its name and its client', async ({ phone }) => {
  const client = buildClientInput();
  await phone.mutate('createClient', client);
  await phone.mutate('createProject', { projectId: randomUUID(), clientId: client.clientId, name: 'Café fit-out' });

  expect((await runSearch(phone, 'raman cafe')).projects).toMatchObject([{ project: { name: 'Café fit-out' } }]);
});

test('an expense is found by its supplier', async ({ phone }) => {
  await phone.mutate('createExpense', buildExpenseInput({ supplier: 'City Tip' }));

  expect((await runSearch(phone, 'tip')).expenses).toMatchObject([{ expense: { supplier: 'City Tip' } }]);
});
